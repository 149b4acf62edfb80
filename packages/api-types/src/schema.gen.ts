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
        ErrorCode: "body_too_large" | "forbidden" | "internal_error" | "invalid_credentials" | "invalid_phone" | "malformed_request" | "method_not_allowed" | "not_found" | "phone_in_use" | "service_unavailable" | "sign_in_locked" | "unauthenticated" | "validation_failed";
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
        Couple: {
            /** Format: uuid */
            id: string;
            partnerNames: string[];
            phoneE164: string;
            /** Format: date */
            weddingDate: string;
            stage: components["schemas"]["Stage"];
            favouriteLimit: number;
            selectionStatus: components["schemas"]["SelectionStatus"];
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
    };
    parameters: {
        CoupleId: string;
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
export type NotificationType = components['schemas']['NotificationType'];
export type Notification = components['schemas']['Notification'];
export type NotificationPage = components['schemas']['NotificationPage'];
export type ResponseProblem = components['responses']['Problem'];
export type ParameterCoupleId = components['parameters']['CoupleId'];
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
export const errorCodeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ErrorCode"]> = ["body_too_large", "forbidden", "internal_error", "invalid_credentials", "invalid_phone", "malformed_request", "method_not_allowed", "not_found", "phone_in_use", "service_unavailable", "sign_in_locked", "unauthenticated", "validation_failed"];
export const roleValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Role"]> = ["couple", "staff"];
export const stageValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Stage"]> = ["agreement", "shoot_scheduled", "shot", "editing", "selection", "album_production", "delivered"];
export const selectionStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["SelectionStatus"]> = ["open", "submitted", "reopened"];
export const deliveryStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DeliveryStatus"]> = ["sent", "failed"];
export const notificationTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["NotificationType"]> = ["photos_ready", "selection_reopened", "selection_submitted"];
