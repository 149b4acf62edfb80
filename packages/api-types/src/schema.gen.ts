// Generated from services/server/api/openapi.yaml by `npm run generate`. Do not edit.
export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database and the media directory are usable */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/studio": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the studio's public details */
        get: operations["getStudio"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign in
         * @description Failures 1 to 4 within 10 minutes return 401 `invalid_credentials`. The fifth, and every
         *     attempt in the next 10 minutes, returns 429 `sign_in_locked` with `Retry-After`.
         */
        post: operations["createSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the calling session */
        post: operations["deleteSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List couples by wedding date, with delivered couples last */
        get: operations["listCouples"];
        put?: never;
        /**
         * Create a couple and send its credentials
         * @description A failed send does not roll back the couple; see `credentials.deliveryStatus`.
         */
        post: operations["createCouple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** Get a couple */
        get: operations["getCouple"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/credentials": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Generate and send a new password, and revoke the couple's sessions */
        post: operations["resetCredentials"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/photo-batches": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get the couple's open batch, creating it if there is none */
        post: operations["openPhotoBatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photo-batches/{batchId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batchId: components["parameters"]["BatchId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete an open batch with its photos and files
         * @description A published batch returns 409 `batch_published`.
         */
        delete: operations["discardPhotoBatch"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photo-batches/{batchId}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batchId: components["parameters"]["BatchId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add photos to an open batch
         * @description A rejected file does not affect the others. An interrupted request keeps the photos that it
         *     had stored, and a retry reports them as `duplicate`. More than 100 files return 413
         *     `too_many_files` and store nothing. A published batch returns 409 `batch_published`.
         */
        post: operations["uploadPhotos"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photo-batches/{batchId}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batchId: components["parameters"]["BatchId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Show a batch's photos to the couple
         * @description Idempotent. Sends one `photos_ready`, or none if the batch is empty.
         */
        post: operations["publishPhotoBatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /**
         * List a couple's published photos in gallery order
         * @description The order is: scenes by their earliest photo, capture time (none last), natural filename
         *     order, id.
         */
        get: operations["listPhotos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{photoId}/renditions/{rendition}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: components["parameters"]["PhotoId"];
            };
            cookie?: never;
        };
        /**
         * Get a photo as a JPEG without location data
         * @description Clients use a photo's `thumbUrl`, `previewUrl` or `fullUrl` unchanged.
         */
        get: operations["getPhotoRendition"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{photoId}/original": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: components["parameters"]["PhotoId"];
            };
            cookie?: never;
        };
        /** Get the uploaded file, byte for byte */
        get: operations["getPhotoOriginal"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{photoId}/favourite": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: components["parameters"]["PhotoId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Set whether a photo is a favourite
         * @description Idempotent. Returns 409 `favourite_limit_reached` or `selection_locked`.
         */
        put: operations["setFavourite"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/selection": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** Get a couple's favourites */
        get: operations["getSelection"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/selection/submit": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Lock the selection and notify staff
         * @description Returns 409 `selection_locked`, `selection_changed` or `selection_empty`.
         */
        post: operations["submitSelection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/selection/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Unlock a submitted selection and notify the couple
         * @description A selection that is not submitted is returned unchanged.
         */
        post: operations["reopenSelection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the calling account's notifications, newest first */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Problem: {
            status: number;
            title: string;
            code: components["schemas"]["ErrorCode"];
            /** @description For developers. The app translates `code`. */
            detail: string;
            /** @description The invalid input as a dotted path. */
            field?: string;
            retryAfterSeconds?: number;
        };
        /** @enum {string} */
        ErrorCode: "batch_published" | "body_too_large" | "favourite_limit_reached" | "forbidden" | "image_corrupt" | "image_too_large" | "image_too_many_pixels" | "image_unsupported_format" | "image_unsupported_heic" | "internal_error" | "invalid_credentials" | "invalid_phone" | "malformed_request" | "method_not_allowed" | "not_found" | "phone_in_use" | "photo_limit_reached" | "selection_changed" | "selection_empty" | "selection_locked" | "service_unavailable" | "sign_in_locked" | "too_many_files" | "unauthenticated" | "validation_failed";
        Studio: {
            name: string;
            phoneE164: string;
            /** @example Europe/Istanbul */
            timeZone: string;
        };
        /** @enum {string} */
        Role: "couple" | "staff";
        Account: {
            /** Format: uuid */
            id: string;
            role: components["schemas"]["Role"];
            /** @description The phone number in E.164 format. */
            username: string;
            /**
             * Format: uuid
             * @description Present for the couple role.
             */
            coupleId?: string;
            /** @description Present for the staff role. */
            staffName?: string;
        };
        SignInInput: {
            /** @description As typed; the default region is TR. */
            phone: string;
            password: string;
        };
        Session: {
            token: string;
            /** Format: date-time */
            expiresAt: string;
            account: components["schemas"]["Account"];
        };
        /** @enum {string} */
        Stage: "agreement" | "shoot_scheduled" | "shot" | "editing" | "selection" | "album_production" | "delivered";
        /** @enum {string} */
        SelectionStatus: "open" | "submitted" | "reopened";
        /** @enum {string} */
        DeliveryStatus: "sent" | "failed";
        /** @description Only staff receive `openBatch`. `coverPhoto` is absent without published photos. */
        Couple: {
            /** Format: uuid */
            id: string;
            partnerNames: string[];
            phoneE164: string;
            /** Format: date */
            weddingDate: string;
            stage: components["schemas"]["Stage"];
            favouriteLimit: number;
            favouriteCount: number;
            selectionStatus: components["schemas"]["SelectionStatus"];
            /** @description The number of published photos. */
            photoCount: number;
            coverPhoto?: components["schemas"]["PhotoSummary"];
            openBatch?: components["schemas"]["PhotoBatch"];
            credentialsDeliveryStatus: components["schemas"]["DeliveryStatus"];
            /** Format: date-time */
            credentialsIssuedAt: string;
            /** @description Whether the couple has signed in since `credentialsIssuedAt`. */
            hasSignedIn: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        CoupleInput: {
            partnerNames: string[];
            /** @description As typed; the default region is TR. */
            phone: string;
            /** Format: date */
            weddingDate: string;
            /** @default 80 */
            favouriteLimit?: number;
        };
        CouplePage: {
            items: components["schemas"]["Couple"][];
            nextCursor: string | null;
        };
        /** @description Returned once. The server stores only the password's hash. */
        Credentials: {
            username: string;
            password: string;
            deliveryStatus: components["schemas"]["DeliveryStatus"];
            /** @description The SMS text in the studio's language. */
            messageText: string;
        };
        CoupleWithCredentials: {
            couple: components["schemas"]["Couple"];
            credentials: components["schemas"]["Credentials"];
        };
        PhotoBatch: {
            /** Format: uuid */
            id: string;
            photoCount: number;
        };
        /** @enum {string} */
        UploadStatus: "created" | "duplicate" | "rejected";
        /** @description A `rejected` file has `errorCode`; the others have `photoId`. */
        UploadResult: {
            filename: string;
            uploadStatus: components["schemas"]["UploadStatus"];
            /** Format: uuid */
            photoId?: string;
            errorCode?: components["schemas"]["ErrorCode"];
        };
        UploadResults: {
            results: components["schemas"]["UploadResult"][];
        };
        /** @description What a client needs to draw a photo. URLs are paths that require the token. */
        PhotoSummary: {
            /** Format: uuid */
            id: string;
            /** @description In pixels after rotation. */
            width: number;
            /** @description In pixels after rotation. */
            height: number;
            /**
             * @description The average colour.
             * @example #c9b8a3
             */
            placeholder: string;
            thumbUrl: string;
            previewUrl: string;
        };
        Photo: components["schemas"]["PhotoSummary"] & {
            filename: string;
            /** Format: date-time */
            capturedAt?: string;
            scene?: string;
            /** @description Changes with the image and its URLs. */
            version: number;
            isFavourite: boolean;
            /** Format: date-time */
            uploadedAt: string;
            fullUrl: string;
            /** @description Present for staff. */
            originalUrl?: string;
        };
        PhotoPage: {
            items: components["schemas"]["Photo"][];
            nextCursor: string | null;
        };
        /**
         * @example {
         *       "isFavourite": true
         *     }
         */
        FavouriteInput: {
            isFavourite: boolean;
        };
        Selection: {
            status: components["schemas"]["SelectionStatus"];
            favouriteCount: number;
            favouriteLimit: number;
            /** @description In gallery order. */
            favouritePhotoIds: string[];
            /** @description Increases when the favourites or the status change. */
            version: number;
            /**
             * Format: date-time
             * @description The latest submission.
             */
            submittedAt?: string;
        };
        /**
         * @example {
         *       "version": 1
         *     }
         */
        SubmitSelectionInput: {
            /** @description The version that the couple reviewed. */
            version: number;
        };
        /** @enum {string} */
        NotificationType: "photos_ready" | "selection_reopened" | "selection_submitted";
        Notification: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["NotificationType"];
            /** Format: uuid */
            coupleId: string;
            /**
             * Format: uuid
             * @description The record that caused the notification.
             */
            refId: string;
            /** Format: date-time */
            sentAt: string;
            read: boolean;
        };
        NotificationPage: {
            items: components["schemas"]["Notification"][];
            nextCursor: string | null;
        };
    };
    responses: {
        /** @description An error. */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description The image, or the requested range of it. Clients may cache it for a year. */
        Image: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "image/*": string;
            };
        };
    };
    parameters: {
        CoupleId: string;
        BatchId: string;
        PhotoId: string;
        /** @description The photo's `version`. It only separates cache entries. */
        PhotoVersion: number;
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
        /** @description The page size; 100 when omitted. */
        Limit: number;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Problem = components['schemas']['Problem'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Studio = components['schemas']['Studio'];
export type Role = components['schemas']['Role'];
export type Account = components['schemas']['Account'];
export type SignInInput = components['schemas']['SignInInput'];
export type Session = components['schemas']['Session'];
export type Stage = components['schemas']['Stage'];
export type SelectionStatus = components['schemas']['SelectionStatus'];
export type DeliveryStatus = components['schemas']['DeliveryStatus'];
export type Couple = components['schemas']['Couple'];
export type CoupleInput = components['schemas']['CoupleInput'];
export type CouplePage = components['schemas']['CouplePage'];
export type Credentials = components['schemas']['Credentials'];
export type CoupleWithCredentials = components['schemas']['CoupleWithCredentials'];
export type PhotoBatch = components['schemas']['PhotoBatch'];
export type UploadStatus = components['schemas']['UploadStatus'];
export type UploadResult = components['schemas']['UploadResult'];
export type UploadResults = components['schemas']['UploadResults'];
export type PhotoSummary = components['schemas']['PhotoSummary'];
export type Photo = components['schemas']['Photo'];
export type PhotoPage = components['schemas']['PhotoPage'];
export type FavouriteInput = components['schemas']['FavouriteInput'];
export type Selection = components['schemas']['Selection'];
export type SubmitSelectionInput = components['schemas']['SubmitSelectionInput'];
export type NotificationType = components['schemas']['NotificationType'];
export type Notification = components['schemas']['Notification'];
export type NotificationPage = components['schemas']['NotificationPage'];
export type ResponseProblem = components['responses']['Problem'];
export type ResponseImage = components['responses']['Image'];
export type ParameterCoupleId = components['parameters']['CoupleId'];
export type ParameterBatchId = components['parameters']['BatchId'];
export type ParameterPhotoId = components['parameters']['PhotoId'];
export type ParameterPhotoVersion = components['parameters']['PhotoVersion'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterLimit = components['parameters']['Limit'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server is healthy. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getStudio: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The studio. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Studio"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInInput"];
            };
        };
        responses: {
            /** @description A session that is valid for 30 days. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listCouples: {
        parameters: {
            query?: {
                /** @description Names, ignoring case and diacritics, or digits of a phone number. */
                search?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of couples. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CouplePage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createCouple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CoupleInput"];
            };
        };
        responses: {
            /** @description The couple and its credentials. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoupleWithCredentials"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getCouple: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The couple. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Couple"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    resetCredentials: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The couple and its new credentials. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoupleWithCredentials"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    openPhotoBatch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The open batch. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoBatch"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    discardPhotoBatch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batchId: components["parameters"]["BatchId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The batch is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadPhotos: {
        parameters: {
            query?: {
                /** @description The part of the day that the photos show. */
                scene?: string;
            };
            header?: never;
            path: {
                batchId: components["parameters"]["BatchId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** @description JPEG, PNG, WebP, TIFF or HEIC, up to 100 MB and 200 megapixels each. */
                    files: string[];
                };
            };
        };
        responses: {
            /** @description One result per file, in request order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResults"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    publishPhotoBatch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batchId: components["parameters"]["BatchId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The published batch. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoBatch"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listPhotos: {
        parameters: {
            query?: {
                isFavourite?: boolean;
                /** @description Lists one batch. For staff, it can be the open batch. */
                batchId?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of photos. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getPhotoRendition: {
        parameters: {
            query?: {
                /** @description The photo's `version`. It only separates cache entries. */
                v?: components["parameters"]["PhotoVersion"];
            };
            header?: never;
            path: {
                photoId: components["parameters"]["PhotoId"];
                rendition: "thumbnail" | "preview" | "full";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Image"];
            206: components["responses"]["Image"];
            /** @description The cached image is current. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The range is outside the file. */
            416: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getPhotoOriginal: {
        parameters: {
            query?: {
                /** @description The photo's `version`. It only separates cache entries. */
                v?: components["parameters"]["PhotoVersion"];
            };
            header?: never;
            path: {
                photoId: components["parameters"]["PhotoId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Image"];
            206: components["responses"]["Image"];
            /** @description The cached image is current. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The range is outside the file. */
            416: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    setFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: components["parameters"]["PhotoId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FavouriteInput"];
            };
        };
        responses: {
            /** @description The selection after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Selection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getSelection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The selection. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Selection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    submitSelection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubmitSelectionInput"];
            };
        };
        responses: {
            /** @description The submitted selection. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Selection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reopenSelection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The unlocked selection. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Selection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of notifications. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
}
type FlattenedDeepRequired<T> = {
    [K in keyof T]-?: FlattenedDeepRequired<T[K] extends unknown[] | undefined | null ? Extract<T[K], unknown[]>[number] : T[K]>;
};
type ReadonlyArray<T> = [
    Exclude<T, undefined>
] extends [
    unknown[]
] ? Readonly<Exclude<T, undefined>> : Readonly<Exclude<T, undefined>[]>;
export const pathsPhotosPhotoIdRenditionsRenditionGetParametersPathRenditionValues: ReadonlyArray<FlattenedDeepRequired<paths>["/photos/{photoId}/renditions/{rendition}"]["get"]["parameters"]["path"]["rendition"]> = ["thumbnail", "preview", "full"];
export const errorCodeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ErrorCode"]> = ["batch_published", "body_too_large", "favourite_limit_reached", "forbidden", "image_corrupt", "image_too_large", "image_too_many_pixels", "image_unsupported_format", "image_unsupported_heic", "internal_error", "invalid_credentials", "invalid_phone", "malformed_request", "method_not_allowed", "not_found", "phone_in_use", "photo_limit_reached", "selection_changed", "selection_empty", "selection_locked", "service_unavailable", "sign_in_locked", "too_many_files", "unauthenticated", "validation_failed"];
export const roleValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Role"]> = ["couple", "staff"];
export const stageValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Stage"]> = ["agreement", "shoot_scheduled", "shot", "editing", "selection", "album_production", "delivered"];
export const selectionStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["SelectionStatus"]> = ["open", "submitted", "reopened"];
export const deliveryStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DeliveryStatus"]> = ["sent", "failed"];
export const uploadStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["UploadStatus"]> = ["created", "duplicate", "rejected"];
export const notificationTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["NotificationType"]> = ["photos_ready", "selection_reopened", "selection_submitted"];
