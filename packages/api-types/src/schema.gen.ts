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
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Change the caller's password and revoke the account's other sessions
         * @description Returns 422 `incorrect_password` or `password_too_long`. A wrong `currentPassword` counts as
         *     a failed sign-in, so the route can also return 429 `sign_in_locked`.
         */
        put: operations["changePassword"];
        post?: never;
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
        /**
         * Replace a couple's details
         * @description A new phone number becomes the username. Returns 409 `phone_in_use` or
         *     `favourite_limit_below_count`, with `field`.
         */
        put: operations["updateCouple"];
        post?: never;
        /**
         * Delete a couple with its records and files, and revoke its sessions
         * @description Its orders remain, without personal data. An order that is neither shipped nor cancelled
         *     returns 409 `order_unfinished`.
         */
        delete: operations["deleteCouple"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/stage": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Move a couple to any stage and notify it
         * @description The current stage changes nothing. An earlier stage without `isRollbackConfirmed` returns
         *     409 `rollback_not_confirmed`.
         */
        put: operations["setStage"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/cover": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Choose one of the couple's published photos as its cover
         * @description Any other photo returns 404.
         */
        put: operations["setCover"];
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
    "/couples/{coupleId}/photos/delete": {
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
         * Delete several photos and their files, or none of them
         * @description Returns 409 `photo_in_selection` for favourites of a submitted selection, or else
         *     `photo_in_order` for photos of an unfinished order. Both name the photos in `filenames`. An
         *     id that is not one of the couple's photos returns 404.
         */
        post: operations["deletePhotos"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/photos/move": {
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
         * Move photos to a new or existing scene, or out of every scene
         * @description An id that is not one of the couple's photos returns 404, and nothing moves.
         */
        post: operations["movePhotos"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/scenes": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /**
         * List a couple's scenes in gallery order
         * @description For staff it includes the open batch, whose new scenes are last.
         */
        get: operations["listScenes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/scenes/rename": {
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
         * Rename a scene, or merge it into another
         * @description Names match ignoring case. If `newName` matches another scene, the photos join that scene and
         *     it keeps its spelling. An unknown `name` returns 404.
         */
        post: operations["renameScene"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{photoId}/replace": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: components["parameters"]["PhotoId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Replace a photo's image with its retouched version
         * @description The photo keeps its id, filename, scene, capture time and favourite state, also in a
         *     submitted selection. Sending its current file changes nothing, so a retry is safe. The file
         *     of another of the couple's photos returns 409 `photo_duplicate`, with that photo in
         *     `filenames`. A bad image returns an `image_` code.
         */
        post: operations["replacePhoto"];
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
    "/couples/{coupleId}/selection/export": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /**
         * Get the filenames of the favourites, in gallery order
         * @description `lightroom` is the `line` of `SelectionExport`. `csv` is UTF-8 with a byte order mark, and has
         *     one row per favourite: filename, scene, capture time and warning.
         */
        get: operations["exportSelection"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/selection/export-summary": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** Get the Lightroom line with a warning for each ambiguous name */
        get: operations["getSelectionExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/album-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List models and colours, oldest first; couples receive only active ones */
        get: operations["listAlbumOptions"];
        put?: never;
        /** Add a model or a colour */
        post: operations["createAlbumOption"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/album-options/{optionId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                optionId: components["parameters"]["OptionId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Replace an option's details
         * @description `kind` cannot change. A deactivated option stays on the designs that have it.
         */
        put: operations["updateAlbumOption"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/album-design": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** Get a couple's album design */
        get: operations["getAlbumDesign"];
        /**
         * Save the design; a new one is a draft and a submitted one stays submitted
         * @description Returns 409 `album_design_locked`, or 422 `album_option_unavailable` with `field`.
         */
        put: operations["saveAlbumDesign"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/album-design/submit": {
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
         * Send the saved design to the studio and notify staff
         * @description Idempotent. Returns 409 `album_design_missing` or `album_design_locked`.
         */
        post: operations["submitAlbumDesign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/album-design/accept": {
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
         * Lock a submitted design and notify the couple
         * @description Idempotent. Returns 409 `album_design_missing`, `album_design_not_submitted` or
         *     `album_design_changed`.
         */
        post: operations["acceptAlbumDesign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/album-design/reopen": {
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
         * Make a submitted or accepted design a draft and notify the couple
         * @description Idempotent. Returns 409 `album_design_missing`.
         */
        post: operations["reopenAlbumDesign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/songs": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** List a couple's songs in order */
        get: operations["listSongs"];
        put?: never;
        /**
         * Add a song
         * @description Returns 409 `song_limit_reached` or `songs_locked`.
         */
        post: operations["createSong"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/songs/{songId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                songId: components["parameters"]["SongId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Replace a song's details
         * @description Returns 409 `songs_locked`.
         */
        put: operations["updateSong"];
        post?: never;
        /**
         * Delete a song
         * @description Returns 409 `songs_locked`.
         */
        delete: operations["deleteSong"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/delivery-links": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** List a couple's links, newest first; couples receive no hidden ones */
        get: operations["listDeliveryLinks"];
        put?: never;
        /**
         * Add a link, hidden or published
         * @description The couple receives `links_open` whenever a link becomes open, on this route or another.
         */
        post: operations["createDeliveryLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delivery-links/{linkId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Replace a link's details
         * @description An expired link opens again if `expiresAt` changes and is not in the past.
         */
        put: operations["updateDeliveryLink"];
        post?: never;
        /** Delete a link */
        delete: operations["deleteDeliveryLink"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delivery-links/{linkId}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Show a hidden link to the couple
         * @description Idempotent. Returns 422 `expiry_in_past` if the hidden link has passed its `expiresAt`.
         */
        post: operations["publishDeliveryLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delivery-links/{linkId}/extend": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Set a new expiry date, which opens an expired link again
         * @description Returns 422 `expiry_in_past`.
         */
        post: operations["extendDeliveryLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delivery-links/{linkId}/expire": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Expire a link now
         * @description Idempotent. A hidden link returns 409 `link_not_published`.
         */
        post: operations["expireDeliveryLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guide-notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the shoot guide in order */
        get: operations["listGuideNotes"];
        put?: never;
        /** Add a note at the end */
        post: operations["createGuideNote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guide-notes/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set the order of all notes
         * @description Returns 409 `guide_notes_changed` unless `noteIds` names every note once.
         */
        put: operations["reorderGuideNotes"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guide-notes/{noteId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                noteId: components["parameters"]["NoteId"];
            };
            cookie?: never;
        };
        get?: never;
        /** Replace a note's title and text */
        put: operations["updateGuideNote"];
        post?: never;
        /** Delete a note */
        delete: operations["deleteGuideNote"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/threads": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** List a couple's threads, latest message first */
        get: operations["listCoupleThreads"];
        put?: never;
        /**
         * Open a request and notify staff
         * @description A photo that is not one of the couple's published photos returns 404.
         */
        post: operations["createThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the threads of all couples that have one status
         * @description Open threads are ordered longest waiting first, the others latest message first.
         */
        get: operations["listInboxThreads"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{threadId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: components["parameters"]["ThreadId"];
            };
            cookie?: never;
        };
        /** Get a thread with its messages; this does not mark it as read */
        get: operations["getThread"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{threadId}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: components["parameters"]["ThreadId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reply to a thread and notify the other side
         * @description From any status, a staff reply makes the thread `answered` and a couple's reply makes it
         *     `open`. A photo that is not one of the couple's published photos returns 404.
         */
        post: operations["createMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{threadId}/read": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: components["parameters"]["ThreadId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark a thread, and the caller's notifications about it, as read
         * @description Idempotent. Only the couple's call clears `unreadReplyCount`.
         */
        post: operations["markThreadRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{threadId}/close": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: components["parameters"]["ThreadId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Close a thread
         * @description Idempotent.
         */
        post: operations["closeThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List products, oldest first; couples receive only active ones */
        get: operations["listProducts"];
        put?: never;
        /**
         * Add a product
         * @description Returns 422 `option_label_repeated`, with `field`.
         */
        post: operations["createProduct"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/products/{productId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                productId: components["parameters"]["ProductId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Replace a product's details
         * @description An option with `id` keeps it, one without is added, and an omitted one is withdrawn. Orders
         *     do not change. Returns 422 `option_label_repeated`, with `field`.
         */
        put: operations["updateProduct"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/product-images": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Store an image for `ProductInput.imageId`
         * @description A repeated file returns the first image. A refused file returns an `image_*` code.
         */
        post: operations["uploadProductImage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/shop-uploads": {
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
         * Store a couple's own image, outside the gallery, for `CartLineInput.uploadId`
         * @description A repeated file returns the first image. A refused file returns an `image_*` code. After
         *     200 images, the route returns 422 `upload_limit_reached`.
         */
        post: operations["uploadShopImage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shop-images/{imageId}/renditions/{rendition}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                imageId: components["parameters"]["ImageId"];
            };
            cookie?: never;
        };
        /** Get a product image or a couple's upload as a JPEG without location data */
        get: operations["getShopImageRendition"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/cart": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** Get the couple's cart at current prices */
        get: operations["getCart"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/cart/lines": {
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
         * Add a line, or add to the quantity of the line with the same option and image
         * @description Returns 409 `product_unavailable`, `quantity_limit_reached` (the merged quantity would pass
         *     10) or `cart_full` (50 lines). An image that is not one of the couple's published photos or
         *     uploads returns 404.
         */
        post: operations["addCartLine"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cart-lines/{lineId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lineId: components["parameters"]["LineId"];
            };
            cookie?: never;
        };
        get?: never;
        /** Set a line's quantity */
        put: operations["setCartLineQuantity"];
        post?: never;
        /** Remove a line */
        delete: operations["deleteCartLine"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/addresses": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** List the couple's addresses, oldest first */
        get: operations["listAddresses"];
        put?: never;
        /**
         * Add an address; the first one is the default
         * @description Returns 422 `invalid_phone` with `field`, or 409 `address_limit_reached` (20 addresses).
         */
        post: operations["createAddress"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/addresses/{addressId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                addressId: components["parameters"]["AddressId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Replace an address's details; orders do not change
         * @description Returns 422 `invalid_phone` with `field`.
         */
        put: operations["updateAddress"];
        post?: never;
        /** Delete an address; if it was the default, the newest other one becomes the default */
        delete: operations["deleteAddress"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/addresses/{addressId}/default": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                addressId: components["parameters"]["AddressId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make an address the default */
        post: operations["setDefaultAddress"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/couples/{coupleId}/orders": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        /** List a couple's orders, newest first */
        get: operations["listCoupleOrders"];
        put?: never;
        /**
         * Order the cart, empty it and notify staff
         * @description Returns 409 `cart_empty`, `cart_line_unavailable` or `price_changed`, each with the current
         *     `cart`. An address that is not the couple's returns 404.
         */
        post: operations["placeOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the orders of all couples, newest first */
        get: operations["listOrders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{orderId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                orderId: components["parameters"]["OrderId"];
            };
            cookie?: never;
        };
        /** Get an order */
        get: operations["getOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{orderId}/status": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                orderId: components["parameters"]["OrderId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Move an order forward and notify the couple
         * @description The current status changes nothing. Any other that is not in `nextStatuses` returns 409
         *     `order_status_not_allowed`.
         */
        put: operations["setOrderStatus"];
        post?: never;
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
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark all of the calling account's notifications as read */
        post: operations["markAllNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{notificationId}/read": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notificationId: components["parameters"]["NotificationId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark one of the calling account's notifications as read
         * @description Idempotent.
         */
        post: operations["markNotificationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/badges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count what waits for the calling account
         * @description The counts change with the `notifications`, `threads` and `orders` events.
         */
        get: operations["getBadges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/device": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set where and how the calling session receives pushes
         * @description Replaces the session's registration, and takes the token from any other session. The
         *     registration ends with the session.
         */
        put: operations["registerDevice"];
        post?: never;
        /**
         * Stop the calling session's pushes
         * @description Idempotent.
         */
        delete: operations["unregisterDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Receive live events over a WebSocket
         * @description The upgrade is anonymous. Within the timeout, the client sends `{"token": "..."}` as its
         *     first and only frame. The server answers `{"type": "ready"}` and then sends one `LiveEvent`
         *     per text frame. Events are not replayed, so a client refetches its data after `ready`.
         *
         *     Close code 4401 means that the session is refused, revoked or expired. After any other
         *     close, the client reconnects with backoff.
         */
        get: operations["streamEvents"];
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
            /** @description The photos that caused the error. */
            filenames?: string[];
            cart?: components["schemas"]["Cart"];
        };
        /** @enum {string} */
        ErrorCode: "address_limit_reached" | "album_design_changed" | "album_design_locked" | "album_design_missing" | "album_design_not_submitted" | "album_option_unavailable" | "batch_published" | "body_too_large" | "cart_empty" | "cart_full" | "cart_line_unavailable" | "expiry_in_past" | "favourite_limit_below_count" | "favourite_limit_reached" | "forbidden" | "guide_notes_changed" | "idempotency_key_reused" | "image_corrupt" | "image_too_large" | "image_too_many_pixels" | "image_unsupported_format" | "image_unsupported_heic" | "incorrect_password" | "internal_error" | "invalid_credentials" | "invalid_link" | "invalid_phone" | "link_not_https" | "link_not_published" | "malformed_request" | "method_not_allowed" | "not_found" | "option_label_repeated" | "order_status_not_allowed" | "order_unfinished" | "password_too_long" | "phone_in_use" | "photo_duplicate" | "photo_in_order" | "photo_in_selection" | "photo_limit_reached" | "price_changed" | "product_unavailable" | "quantity_limit_reached" | "rollback_not_confirmed" | "selection_changed" | "selection_empty" | "selection_locked" | "service_unavailable" | "sign_in_locked" | "song_limit_reached" | "songs_locked" | "too_many_files" | "unauthenticated" | "upload_limit_reached" | "validation_failed";
        Studio: {
            name: string;
            phoneE164: string;
            /** @example Europe/Istanbul */
            timeZone: string;
            /**
             * Format: date
             * @description The current date in `timeZone`.
             */
            today: string;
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
        PasswordChangeInput: {
            currentPassword: string;
            /** @description At most 72 bytes. */
            newPassword: string;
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
            /**
             * @description The stages up to the current one, in order. A skipped stage is absent. Moving backward
             *     removes the later stages and keeps the date of a stage that was reached before.
             */
            timeline: components["schemas"]["TimelineEntry"][];
            pendingActions: components["schemas"]["PendingAction"][];
            albumDesignStatus?: components["schemas"]["AlbumDesignStatus"];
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
        CoupleUpdateInput: {
            partnerNames: string[];
            /** @description As typed; the default region is TR. */
            phone: string;
            /** Format: date */
            weddingDate: string;
            favouriteLimit: number;
        };
        StageInput: {
            stage: components["schemas"]["Stage"];
            isRollbackConfirmed?: boolean;
        };
        TimelineEntry: {
            stage: components["schemas"]["Stage"];
            /**
             * Format: date
             * @description In the studio's time zone.
             */
            reachedOn: string;
        };
        /**
         * @description What waits for staff: a submitted selection before the stage `album_production`, or a
         *     submitted album design.
         * @enum {string}
         */
        PendingAction: "review_selection" | "review_album_design";
        CoverInput: {
            /** Format: uuid */
            photoId: string;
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
        /**
         * @example {
         *       "photoIds": [
         *         "0190a6f0-0000-7000-8000-000000000001"
         *       ]
         *     }
         */
        DeletePhotosInput: {
            photoIds: string[];
        };
        /**
         * @example {
         *       "photoIds": [
         *         "0190a6f0-0000-7000-8000-000000000001"
         *       ],
         *       "scene": "Portraits"
         *     }
         */
        MovePhotosInput: {
            photoIds: string[];
            /** @description Omitted or empty for no scene. */
            scene?: string;
        };
        /**
         * @example {
         *       "name": "Portraits",
         *       "newName": "Golden hour"
         *     }
         */
        RenameSceneInput: {
            name: string;
            newName: string;
        };
        Scene: {
            /** @description Absent for the photos without a scene. */
            name?: string;
            /** @description For staff it includes the open batch. */
            photoCount: number;
            publishedPhotoCount: number;
        };
        SceneList: {
            items: components["schemas"]["Scene"][];
        };
        /**
         * @description - `duplicate_name`: another photo has this name, ignoring case and extension.
         *     - `partial_match`: the name is part of the filename of a photo that is not a favourite.
         *     - `filter_syntax`: Lightroom splits the name at a space or comma, or reads its `!` or `+` as
         *       an operator.
         * @enum {string}
         */
        ExportWarningReason: "duplicate_name" | "partial_match" | "filter_syntax";
        ExportWarning: {
            /** Format: uuid */
            photoId: string;
            filename: string;
            reason: components["schemas"]["ExportWarningReason"];
            /** @description A photo that the name also matches. Absent for `filter_syntax`. */
            otherFilename?: string;
        };
        SelectionExport: {
            /**
             * @description Each distinct name without its extension, for Lightroom's Contains filter.
             * @example AB_0012, CD.v2_0345
             */
            line: string;
            /** @description The number of favourites. */
            photoCount: number;
            /** @description In gallery order, with at most one per favourite. */
            warnings: components["schemas"]["ExportWarning"][];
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
        AlbumOptionKind: "model" | "color";
        AlbumOption: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["AlbumOptionKind"];
            name: string;
            /**
             * @description Present for a colour.
             * @example #2f4a3c
             */
            swatchHex?: string;
            active: boolean;
        };
        AlbumOptionInput: {
            kind: components["schemas"]["AlbumOptionKind"];
            name: string;
            /** @description Required for a colour and ignored for a model. */
            swatchHex?: string;
            /** @default true */
            active?: boolean;
        };
        AlbumOptionList: {
            items: components["schemas"]["AlbumOption"][];
            /** @description Null; the list has one page. */
            nextCursor: string | null;
        };
        /** @enum {string} */
        AlbumDesignStatus: "draft" | "submitted" | "accepted";
        /** @description `model` and `coverColor` are present even if they are no longer active. */
        AlbumDesign: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            modelId: string;
            /** Format: uuid */
            coverColorId: string;
            model: components["schemas"]["AlbumOption"];
            coverColor: components["schemas"]["AlbumOption"];
            coverText: string;
            status: components["schemas"]["AlbumDesignStatus"];
            /** @description Increases when the model, colour or text changes. */
            version: number;
            /** Format: date-time */
            updatedAt: string;
        };
        AlbumDesignResult: {
            design?: components["schemas"]["AlbumDesign"];
        };
        /**
         * @example {
         *       "modelId": "0198c5a0-0000-7000-8000-000000000001",
         *       "coverColorId": "0198c5a0-0000-7000-8000-000000000002",
         *       "coverText": "Elif & Mert"
         *     }
         */
        AlbumDesignInput: {
            /** Format: uuid */
            modelId: string;
            /** Format: uuid */
            coverColorId: string;
            coverText: string;
        };
        AcceptAlbumDesignInput: {
            /** @description The version that staff reviewed. */
            version: number;
        };
        Song: {
            /** Format: uuid */
            id: string;
            title: string;
            artist: string;
            link?: string;
            /** @description From 1 to 3. */
            order: number;
        };
        /**
         * @example {
         *       "title": "At Last",
         *       "artist": "Etta James"
         *     }
         */
        SongInput: {
            title: string;
            artist: string;
            /**
             * @description As pasted: the scheme may be missing, and text may surround the link. Empty means none.
             *     Other input returns 422 `invalid_link` or `link_not_https`, with `field`.
             */
            link?: string;
        };
        SongList: {
            items: components["schemas"]["Song"][];
            /** @description Null; the list has one page. */
            nextCursor: string | null;
            /** @description True from the stage `editing` on. */
            isLocked: boolean;
            songLimit: number;
        };
        /** @enum {string} */
        DeliveryLinkKind: "photos" | "film" | "clip";
        /** @enum {string} */
        DeliveryLinkState: "hidden" | "open" | "expired";
        DeliveryLink: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["DeliveryLinkKind"];
            label: string;
            /** @description Absent when a couple reads an expired link. */
            url?: string;
            state: components["schemas"]["DeliveryLinkState"];
            /** Format: date-time */
            publishedAt?: string;
            /**
             * Format: date
             * @description The link is valid through the end of this day in the studio's time zone.
             */
            expiresAt?: string;
            /** @description Present for an open link with `expiresAt`. It is 0 on the last day. */
            daysRemaining?: number;
        };
        DeliveryLinkInput: {
            kind: components["schemas"]["DeliveryLinkKind"];
            label: string;
            /** @description As pasted; see `SongInput.link`. */
            url: string;
            /**
             * Format: date
             * @description Omitted for no expiry.
             */
            expiresAt?: string;
            /**
             * @default hidden
             * @enum {string}
             */
            state?: "hidden" | "open";
        };
        DeliveryLinkUpdateInput: {
            kind: components["schemas"]["DeliveryLinkKind"];
            label: string;
            /** @description As pasted; see `SongInput.link`. */
            url: string;
            /**
             * Format: date
             * @description Omitted for no expiry.
             */
            expiresAt?: string;
        };
        DeliveryLinkExtensionInput: {
            /** Format: date */
            expiresAt: string;
        };
        DeliveryLinkList: {
            items: components["schemas"]["DeliveryLink"][];
            /** @description Null; the list has one page. */
            nextCursor: string | null;
        };
        GuideNote: {
            /** Format: uuid */
            id: string;
            title: string;
            bodyMarkdown: string;
            order: number;
        };
        GuideNoteInput: {
            title: string;
            bodyMarkdown: string;
        };
        GuideNoteOrderInput: {
            noteIds: string[];
        };
        GuideNoteList: {
            items: components["schemas"]["GuideNote"][];
            /** @description Null; the list has one page. */
            nextCursor: string | null;
        };
        /** @enum {string} */
        ThreadCategory: "retouch" | "album_cover" | "delivery" | "other";
        /** @enum {string} */
        ThreadStatus: "open" | "answered" | "closed";
        Thread: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            coupleId: string;
            partnerNames: string[];
            category: components["schemas"]["ThreadCategory"];
            status: components["schemas"]["ThreadStatus"];
            lastMessage: components["schemas"]["MessagePreview"];
            /** Format: date-time */
            lastMessageAt: string;
            /**
             * Format: date-time
             * @description The time of the first unanswered message. Present for an open thread.
             */
            waitingSince?: string;
            /** @description The staff replies that the couple has not read, whoever the caller is. */
            unreadReplyCount: number;
        };
        ThreadDetail: components["schemas"]["Thread"] & {
            /** @description Oldest first. */
            messages: components["schemas"]["Message"][];
        };
        ThreadPage: {
            items: components["schemas"]["Thread"][];
            nextCursor: string | null;
        };
        /**
         * @example {
         *       "category": "delivery",
         *       "text": "When will the film be ready?"
         *     }
         */
        ThreadInput: {
            category: components["schemas"]["ThreadCategory"];
            text: string;
            photoIds?: string[];
        };
        /**
         * @example {
         *       "text": "Thank you!"
         *     }
         */
        MessageInput: {
            text: string;
            photoIds?: string[];
        };
        MessagePreview: {
            authorRole: components["schemas"]["Role"];
            /** @description The first 200 characters. */
            text: string;
            photoCount: number;
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            threadId: string;
            authorRole: components["schemas"]["Role"];
            /** @description The author of a staff message. */
            staffName?: string;
            text: string;
            photoIds: string[];
            /** @description The photos of `photoIds` that still exist, in that order. */
            photos: components["schemas"]["MessagePhoto"][];
            /** Format: date-time */
            sentAt: string;
            /** @description The `Idempotency-Key` that created it. */
            idempotencyKey?: string;
        };
        MessagePhoto: components["schemas"]["PhotoSummary"] & {
            filename: string;
        };
        /** @enum {string} */
        ProductKind: "print" | "canvas" | "album";
        ProductOption: {
            /** Format: uuid */
            id: string;
            label: string;
            /** @description In kuruş. */
            priceMinor: number;
        };
        Product: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ProductKind"];
            name: string;
            description?: string;
            /** @description In the order that staff gave, without withdrawn ones. */
            options: components["schemas"]["ProductOption"][];
            image?: components["schemas"]["PhotoSummary"];
            active: boolean;
        };
        ProductOptionInput: {
            /**
             * Format: uuid
             * @description Omitted for a new option.
             */
            id?: string;
            label: string;
            priceMinor: number;
        };
        ProductInput: {
            kind: components["schemas"]["ProductKind"];
            name: string;
            description?: string;
            options: components["schemas"]["ProductOptionInput"][];
            /**
             * Format: uuid
             * @description From `POST /product-images`, or the current `image.id`. Omitted for no image.
             */
            imageId?: string;
            /** @default true */
            active?: boolean;
        };
        ProductList: {
            items: components["schemas"]["Product"][];
            /** @description Null; the list has one page. */
            nextCursor: string | null;
        };
        /** @enum {string} */
        ImageSource: "gallery" | "upload";
        /** @description Names and prices are the current ones. `image` is the couple's choice, if any. */
        CartLine: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            productId: string;
            productKind: components["schemas"]["ProductKind"];
            productName: string;
            productImage?: components["schemas"]["PhotoSummary"];
            /** Format: uuid */
            optionId: string;
            optionLabel: string;
            unitPriceMinor: number;
            quantity: number;
            image?: components["schemas"]["PhotoSummary"];
            imageSource?: components["schemas"]["ImageSource"];
            /** @description False if the product or option was withdrawn, or the photo was deleted. */
            isAvailable: boolean;
        };
        Cart: {
            /** @description Oldest first. */
            lines: components["schemas"]["CartLine"][];
            /** @description The total of the available lines. */
            totalMinor: number;
        };
        /**
         * @description At most one of `photoId` and `uploadId` is present.
         * @example {
         *       "productId": "0198c5a0-0000-7000-8000-000000000001",
         *       "optionId": "0198c5a0-0000-7000-8000-000000000002",
         *       "quantity": 2
         *     }
         */
        CartLineInput: {
            /** Format: uuid */
            productId: string;
            /** Format: uuid */
            optionId: string;
            quantity: number;
            /** Format: uuid */
            photoId?: string;
            /** Format: uuid */
            uploadId?: string;
        };
        /**
         * @example {
         *       "quantity": 3
         *     }
         */
        CartQuantityInput: {
            quantity: number;
        };
        AddressDetails: {
            recipient: string;
            phoneE164: string;
            line: string;
            district: string;
            city: string;
            postalCode: string;
        };
        Address: components["schemas"]["AddressDetails"] & {
            /** Format: uuid */
            id: string;
            /** @description True for exactly one of a couple's addresses. */
            isDefault: boolean;
        };
        /**
         * @example {
         *       "recipient": "Elif Kaya",
         *       "phone": "0555 000 00 01",
         *       "line": "Moda Caddesi 12/4",
         *       "district": "Kadıköy",
         *       "city": "İstanbul",
         *       "postalCode": "34710"
         *     }
         */
        AddressInput: {
            recipient: string;
            /** @description As typed; the default region is TR. */
            phone: string;
            line: string;
            district: string;
            city: string;
            postalCode: string;
            /** @description True makes it the default; false has no effect. */
            isDefault?: boolean;
        };
        AddressList: {
            items: components["schemas"]["Address"][];
            /** @description Null; the list has one page. */
            nextCursor: string | null;
        };
        /** @enum {string} */
        OrderStatus: "placed" | "confirmed" | "in_production" | "shipped" | "cancelled";
        OrderStatusEntry: {
            status: components["schemas"]["OrderStatus"];
            /** Format: date-time */
            changedAt: string;
        };
        /**
         * @description As it was at placement. A line with an image has `filename`. It also has `image`,
         *     `imageSource` and `fullUrl`, unless the photo was deleted after the order was finished.
         */
        OrderLine: {
            /** Format: uuid */
            id: string;
            productKind: components["schemas"]["ProductKind"];
            productName: string;
            optionLabel: string;
            unitPriceMinor: number;
            quantity: number;
            filename?: string;
            image?: components["schemas"]["PhotoSummary"];
            imageSource?: components["schemas"]["ImageSource"];
            fullUrl?: string;
        };
        /** @description `coupleId`, `partnerNames` and `addressSnapshot` are absent for a deleted couple. */
        Order: {
            /** Format: uuid */
            id: string;
            /** @description For people to quote. It starts at 1001. */
            number: number;
            /** Format: uuid */
            coupleId?: string;
            partnerNames?: string[];
            status: components["schemas"]["OrderStatus"];
            /** @description The statuses that staff can set, in order. Empty for a finished order. */
            nextStatuses: components["schemas"]["OrderStatus"][];
            /** @description Oldest first, from `placed` to `status`. A skipped status is absent. */
            statusHistory: components["schemas"]["OrderStatusEntry"][];
            lines: components["schemas"]["OrderLine"][];
            addressSnapshot?: components["schemas"]["AddressDetails"];
            totalMinor: number;
            /** @enum {string} */
            currency: "TRY";
            /** Format: date-time */
            placedAt: string;
        };
        OrderPage: {
            items: components["schemas"]["Order"][];
            nextCursor: string | null;
        };
        /**
         * @example {
         *       "addressId": "0198c5a0-0000-7000-8000-000000000001",
         *       "expectedTotalMinor": 100
         *     }
         */
        OrderInput: {
            /** Format: uuid */
            addressId: string;
            /** @description The total that was shown. */
            expectedTotalMinor: number;
        };
        OrderStatusInput: {
            status: components["schemas"]["OrderStatus"];
        };
        /** @enum {string} */
        NotificationType: "album_design_reviewed" | "album_design_submitted" | "links_open" | "order_placed" | "order_status" | "photos_ready" | "request_received" | "request_reply" | "selection_reopened" | "selection_submitted" | "stage_changed";
        /** @description For `request_*` types, `refId` is the thread. For `order_*` types, it is the order. */
        Notification: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["NotificationType"];
            /** Format: uuid */
            coupleId: string;
            /** @description Present for staff. */
            partnerNames?: string[];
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
        Badges: {
            unreadNotificationCount: number;
            /** @description 0 for staff. */
            unreadReplyCount: number;
            /** @description 0 for a couple. */
            openThreadCount: number;
            /** @description Orders with status `placed`; 0 for a couple. */
            placedOrderCount: number;
        };
        DeviceInput: {
            /** @description The APNs or FCM device token. */
            token: string;
            /** @enum {string} */
            platform: "ios" | "android";
            /** @enum {string} */
            language: "en" | "tr";
            /** @description False stops pushes but not notifications. */
            notifyEnabled: boolean;
        };
        /**
         * @description `ready` confirms the token. Every other value names data that has changed.
         * @enum {string}
         */
        LiveEventType: "addresses" | "album_design" | "album_options" | "cart" | "couple" | "delivery_links" | "guide_notes" | "notifications" | "orders" | "photos" | "products" | "ready" | "selection" | "songs" | "threads";
        /** @description A hint to refetch. It carries no content. */
        LiveEvent: {
            type: components["schemas"]["LiveEventType"];
            /**
             * Format: uuid
             * @description Present for the data of one couple.
             */
            coupleId?: string;
            /**
             * Format: uuid
             * @description The thread or the order that changed.
             */
            refId?: string;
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
        OptionId: string;
        SongId: string;
        LinkId: string;
        NoteId: string;
        ThreadId: string;
        NotificationId: string;
        ProductId: string;
        ImageId: string;
        LineId: string;
        AddressId: string;
        OrderId: string;
        Rendition: "thumbnail" | "preview" | "full";
        /**
         * @description A value that is unique within the account, such as a UUID. A repeated request creates
         *     nothing and returns the record of the first. A different request with a used key returns
         *     409 `idempotency_key_reused`. A refused request does not use its key.
         */
        IdempotencyKey: string;
        /** @description The photo's `version`. It only separates cache entries. */
        PhotoVersion: number;
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
        /** @description The page size; 100 when omitted. */
        Limit: number;
    };
    requestBodies: {
        ImageFile: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description One JPEG, PNG, WebP, TIFF or HEIC, up to 100 MB and 200 megapixels.
                     */
                    files: string;
                };
            };
        };
    };
    headers: never;
    pathItems: never;
}
export type Problem = components['schemas']['Problem'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Studio = components['schemas']['Studio'];
export type Role = components['schemas']['Role'];
export type Account = components['schemas']['Account'];
export type SignInInput = components['schemas']['SignInInput'];
export type PasswordChangeInput = components['schemas']['PasswordChangeInput'];
export type Session = components['schemas']['Session'];
export type Stage = components['schemas']['Stage'];
export type SelectionStatus = components['schemas']['SelectionStatus'];
export type DeliveryStatus = components['schemas']['DeliveryStatus'];
export type Couple = components['schemas']['Couple'];
export type CoupleInput = components['schemas']['CoupleInput'];
export type CoupleUpdateInput = components['schemas']['CoupleUpdateInput'];
export type StageInput = components['schemas']['StageInput'];
export type TimelineEntry = components['schemas']['TimelineEntry'];
export type PendingAction = components['schemas']['PendingAction'];
export type CoverInput = components['schemas']['CoverInput'];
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
export type DeletePhotosInput = components['schemas']['DeletePhotosInput'];
export type MovePhotosInput = components['schemas']['MovePhotosInput'];
export type RenameSceneInput = components['schemas']['RenameSceneInput'];
export type Scene = components['schemas']['Scene'];
export type SceneList = components['schemas']['SceneList'];
export type ExportWarningReason = components['schemas']['ExportWarningReason'];
export type ExportWarning = components['schemas']['ExportWarning'];
export type SelectionExport = components['schemas']['SelectionExport'];
export type Selection = components['schemas']['Selection'];
export type SubmitSelectionInput = components['schemas']['SubmitSelectionInput'];
export type AlbumOptionKind = components['schemas']['AlbumOptionKind'];
export type AlbumOption = components['schemas']['AlbumOption'];
export type AlbumOptionInput = components['schemas']['AlbumOptionInput'];
export type AlbumOptionList = components['schemas']['AlbumOptionList'];
export type AlbumDesignStatus = components['schemas']['AlbumDesignStatus'];
export type AlbumDesign = components['schemas']['AlbumDesign'];
export type AlbumDesignResult = components['schemas']['AlbumDesignResult'];
export type AlbumDesignInput = components['schemas']['AlbumDesignInput'];
export type AcceptAlbumDesignInput = components['schemas']['AcceptAlbumDesignInput'];
export type Song = components['schemas']['Song'];
export type SongInput = components['schemas']['SongInput'];
export type SongList = components['schemas']['SongList'];
export type DeliveryLinkKind = components['schemas']['DeliveryLinkKind'];
export type DeliveryLinkState = components['schemas']['DeliveryLinkState'];
export type DeliveryLink = components['schemas']['DeliveryLink'];
export type DeliveryLinkInput = components['schemas']['DeliveryLinkInput'];
export type DeliveryLinkUpdateInput = components['schemas']['DeliveryLinkUpdateInput'];
export type DeliveryLinkExtensionInput = components['schemas']['DeliveryLinkExtensionInput'];
export type DeliveryLinkList = components['schemas']['DeliveryLinkList'];
export type GuideNote = components['schemas']['GuideNote'];
export type GuideNoteInput = components['schemas']['GuideNoteInput'];
export type GuideNoteOrderInput = components['schemas']['GuideNoteOrderInput'];
export type GuideNoteList = components['schemas']['GuideNoteList'];
export type ThreadCategory = components['schemas']['ThreadCategory'];
export type ThreadStatus = components['schemas']['ThreadStatus'];
export type Thread = components['schemas']['Thread'];
export type ThreadDetail = components['schemas']['ThreadDetail'];
export type ThreadPage = components['schemas']['ThreadPage'];
export type ThreadInput = components['schemas']['ThreadInput'];
export type MessageInput = components['schemas']['MessageInput'];
export type MessagePreview = components['schemas']['MessagePreview'];
export type Message = components['schemas']['Message'];
export type MessagePhoto = components['schemas']['MessagePhoto'];
export type ProductKind = components['schemas']['ProductKind'];
export type ProductOption = components['schemas']['ProductOption'];
export type Product = components['schemas']['Product'];
export type ProductOptionInput = components['schemas']['ProductOptionInput'];
export type ProductInput = components['schemas']['ProductInput'];
export type ProductList = components['schemas']['ProductList'];
export type ImageSource = components['schemas']['ImageSource'];
export type CartLine = components['schemas']['CartLine'];
export type Cart = components['schemas']['Cart'];
export type CartLineInput = components['schemas']['CartLineInput'];
export type CartQuantityInput = components['schemas']['CartQuantityInput'];
export type AddressDetails = components['schemas']['AddressDetails'];
export type Address = components['schemas']['Address'];
export type AddressInput = components['schemas']['AddressInput'];
export type AddressList = components['schemas']['AddressList'];
export type OrderStatus = components['schemas']['OrderStatus'];
export type OrderStatusEntry = components['schemas']['OrderStatusEntry'];
export type OrderLine = components['schemas']['OrderLine'];
export type Order = components['schemas']['Order'];
export type OrderPage = components['schemas']['OrderPage'];
export type OrderInput = components['schemas']['OrderInput'];
export type OrderStatusInput = components['schemas']['OrderStatusInput'];
export type NotificationType = components['schemas']['NotificationType'];
export type Notification = components['schemas']['Notification'];
export type NotificationPage = components['schemas']['NotificationPage'];
export type Badges = components['schemas']['Badges'];
export type DeviceInput = components['schemas']['DeviceInput'];
export type LiveEventType = components['schemas']['LiveEventType'];
export type LiveEvent = components['schemas']['LiveEvent'];
export type ResponseProblem = components['responses']['Problem'];
export type ResponseImage = components['responses']['Image'];
export type ParameterCoupleId = components['parameters']['CoupleId'];
export type ParameterBatchId = components['parameters']['BatchId'];
export type ParameterPhotoId = components['parameters']['PhotoId'];
export type ParameterOptionId = components['parameters']['OptionId'];
export type ParameterSongId = components['parameters']['SongId'];
export type ParameterLinkId = components['parameters']['LinkId'];
export type ParameterNoteId = components['parameters']['NoteId'];
export type ParameterThreadId = components['parameters']['ThreadId'];
export type ParameterNotificationId = components['parameters']['NotificationId'];
export type ParameterProductId = components['parameters']['ProductId'];
export type ParameterImageId = components['parameters']['ImageId'];
export type ParameterLineId = components['parameters']['LineId'];
export type ParameterAddressId = components['parameters']['AddressId'];
export type ParameterOrderId = components['parameters']['OrderId'];
export type ParameterRendition = components['parameters']['Rendition'];
export type ParameterIdempotencyKey = components['parameters']['IdempotencyKey'];
export type ParameterPhotoVersion = components['parameters']['PhotoVersion'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterLimit = components['parameters']['Limit'];
export type RequestBodyImageFile = components['requestBodies']['ImageFile'];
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
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeInput"];
            };
        };
        responses: {
            /** @description The password is changed. */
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
                /** @description Selects the couples with, or without, `pendingActions`. */
                hasPendingActions?: boolean;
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
    updateCouple: {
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
                "application/json": components["schemas"]["CoupleUpdateInput"];
            };
        };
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
    deleteCouple: {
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
            /** @description The couple is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    setStage: {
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
                "application/json": components["schemas"]["StageInput"];
            };
        };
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
    setCover: {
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
                "application/json": components["schemas"]["CoverInput"];
            };
        };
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
                /** @description The part of the day. It joins an existing scene whose name differs only in case. */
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
    deletePhotos: {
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
                "application/json": components["schemas"]["DeletePhotosInput"];
            };
        };
        responses: {
            /** @description The photos are deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    movePhotos: {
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
                "application/json": components["schemas"]["MovePhotosInput"];
            };
        };
        responses: {
            /** @description The scenes after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SceneList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listScenes: {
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
            /** @description Every scene that has a photo. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SceneList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    renameScene: {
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
                "application/json": components["schemas"]["RenameSceneInput"];
            };
        };
        responses: {
            /** @description The scenes after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SceneList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    replacePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: components["parameters"]["PhotoId"];
            };
            cookie?: never;
        };
        requestBody: components["requestBodies"]["ImageFile"];
        responses: {
            /** @description The photo, with its new version and URLs. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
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
                rendition: components["parameters"]["Rendition"];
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
    exportSelection: {
        parameters: {
            query: {
                format: "lightroom" | "csv";
                /**
                 * @description The language of the CSV; `STUDIO_LANGUAGE` when omitted. It also sets the delimiter that
                 *     Excel expects in that locale: a semicolon for `tr` and a comma for `en`.
                 */
                language?: "en" | "tr";
            };
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The export. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/plain": string;
                    "text/csv": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getSelectionExport: {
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
            /** @description The export of the current favourites, submitted or not. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SelectionExport"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listAlbumOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The options. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumOptionList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createAlbumOption: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlbumOptionInput"];
            };
        };
        responses: {
            /** @description The option. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumOption"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateAlbumOption: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                optionId: components["parameters"]["OptionId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlbumOptionInput"];
            };
        };
        responses: {
            /** @description The option. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumOption"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getAlbumDesign: {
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
            /** @description The design, if the couple has saved one. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumDesignResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    saveAlbumDesign: {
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
                "application/json": components["schemas"]["AlbumDesignInput"];
            };
        };
        responses: {
            /** @description The design. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumDesign"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    submitAlbumDesign: {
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
            /** @description The submitted design. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumDesign"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    acceptAlbumDesign: {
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
                "application/json": components["schemas"]["AcceptAlbumDesignInput"];
            };
        };
        responses: {
            /** @description The accepted design. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumDesign"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reopenAlbumDesign: {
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
            /** @description The draft. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumDesign"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listSongs: {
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
            /** @description The songs. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SongList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createSong: {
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
                "application/json": components["schemas"]["SongInput"];
            };
        };
        responses: {
            /** @description The song. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Song"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateSong: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                songId: components["parameters"]["SongId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SongInput"];
            };
        };
        responses: {
            /** @description The song. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Song"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteSong: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                songId: components["parameters"]["SongId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The song is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listDeliveryLinks: {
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
            /** @description The links. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryLinkList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createDeliveryLink: {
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
                "application/json": components["schemas"]["DeliveryLinkInput"];
            };
        };
        responses: {
            /** @description The link. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryLink"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateDeliveryLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeliveryLinkUpdateInput"];
            };
        };
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryLink"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteDeliveryLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    publishDeliveryLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryLink"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    extendDeliveryLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeliveryLinkExtensionInput"];
            };
        };
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryLink"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    expireDeliveryLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                linkId: components["parameters"]["LinkId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryLink"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listGuideNotes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The notes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuideNoteList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createGuideNote: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuideNoteInput"];
            };
        };
        responses: {
            /** @description The note. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuideNote"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reorderGuideNotes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuideNoteOrderInput"];
            };
        };
        responses: {
            /** @description The notes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuideNoteList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateGuideNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                noteId: components["parameters"]["NoteId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuideNoteInput"];
            };
        };
        responses: {
            /** @description The note. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuideNote"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteGuideNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                noteId: components["parameters"]["NoteId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The note is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listCoupleThreads: {
        parameters: {
            query?: {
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
            /** @description One page of threads. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createThread: {
        parameters: {
            query?: never;
            header?: {
                /**
                 * @description A value that is unique within the account, such as a UUID. A repeated request creates
                 *     nothing and returns the record of the first. A different request with a used key returns
                 *     409 `idempotency_key_reused`. A refused request does not use its key.
                 */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadInput"];
            };
        };
        responses: {
            /** @description The thread. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadDetail"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listInboxThreads: {
        parameters: {
            query?: {
                /** @description `open` when omitted. */
                status?: components["schemas"]["ThreadStatus"];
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
            /** @description One page of threads. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: components["parameters"]["ThreadId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thread. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadDetail"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createMessage: {
        parameters: {
            query?: never;
            header?: {
                /**
                 * @description A value that is unique within the account, such as a UUID. A repeated request creates
                 *     nothing and returns the record of the first. A different request with a used key returns
                 *     409 `idempotency_key_reused`. A refused request does not use its key.
                 */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                threadId: components["parameters"]["ThreadId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageInput"];
            };
        };
        responses: {
            /** @description The message. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    markThreadRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: components["parameters"]["ThreadId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thread is read. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    closeThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: components["parameters"]["ThreadId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The closed thread. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadDetail"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listProducts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The products. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createProduct: {
        parameters: {
            query?: never;
            header?: {
                /**
                 * @description A value that is unique within the account, such as a UUID. A repeated request creates
                 *     nothing and returns the record of the first. A different request with a used key returns
                 *     409 `idempotency_key_reused`. A refused request does not use its key.
                 */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProductInput"];
            };
        };
        responses: {
            /** @description The product. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Product"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                productId: components["parameters"]["ProductId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProductInput"];
            };
        };
        responses: {
            /** @description The product. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Product"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadProductImage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["ImageFile"];
        responses: {
            /** @description The image. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoSummary"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadShopImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody: components["requestBodies"]["ImageFile"];
        responses: {
            /** @description The image. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoSummary"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getShopImageRendition: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                imageId: components["parameters"]["ImageId"];
                rendition: components["parameters"]["Rendition"];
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
    getCart: {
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
            /** @description The cart. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    addCartLine: {
        parameters: {
            query?: never;
            header?: {
                /**
                 * @description A value that is unique within the account, such as a UUID. A repeated request creates
                 *     nothing and returns the record of the first. A different request with a used key returns
                 *     409 `idempotency_key_reused`. A refused request does not use its key.
                 */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CartLineInput"];
            };
        };
        responses: {
            /** @description The cart. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    setCartLineQuantity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lineId: components["parameters"]["LineId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CartQuantityInput"];
            };
        };
        responses: {
            /** @description The cart. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteCartLine: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lineId: components["parameters"]["LineId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cart. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listAddresses: {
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
            /** @description The addresses. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AddressList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createAddress: {
        parameters: {
            query?: never;
            header?: {
                /**
                 * @description A value that is unique within the account, such as a UUID. A repeated request creates
                 *     nothing and returns the record of the first. A different request with a used key returns
                 *     409 `idempotency_key_reused`. A refused request does not use its key.
                 */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddressInput"];
            };
        };
        responses: {
            /** @description The address. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Address"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                addressId: components["parameters"]["AddressId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddressInput"];
            };
        };
        responses: {
            /** @description The address. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Address"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                addressId: components["parameters"]["AddressId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The address is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    setDefaultAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                addressId: components["parameters"]["AddressId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The address. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Address"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listCoupleOrders: {
        parameters: {
            query?: {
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
            /** @description One page of orders. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    placeOrder: {
        parameters: {
            query?: never;
            header?: {
                /**
                 * @description A value that is unique within the account, such as a UUID. A repeated request creates
                 *     nothing and returns the record of the first. A different request with a used key returns
                 *     409 `idempotency_key_reused`. A refused request does not use its key.
                 */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                coupleId: components["parameters"]["CoupleId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderInput"];
            };
        };
        responses: {
            /** @description The order. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Order"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listOrders: {
        parameters: {
            query?: {
                /** @description Every status when omitted. */
                status?: components["schemas"]["OrderStatus"];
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
            /** @description One page of orders. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                orderId: components["parameters"]["OrderId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Order"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    setOrderStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                orderId: components["parameters"]["OrderId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderStatusInput"];
            };
        };
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Order"];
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
    markAllNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The notifications are read. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    markNotificationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notificationId: components["parameters"]["NotificationId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The notification is read. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getBadges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Badges"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceInput"];
            };
        };
        responses: {
            /** @description The device is registered. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    unregisterDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The device is not registered. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    streamEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The connection is a WebSocket. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LiveEvent"];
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
export const pathsCouplesCoupleIdSelectionExportGetParametersQueryFormatValues: ReadonlyArray<FlattenedDeepRequired<paths>["/couples/{coupleId}/selection/export"]["get"]["parameters"]["query"]["format"]> = ["lightroom", "csv"];
export const pathsCouplesCoupleIdSelectionExportGetParametersQueryLanguageValues: ReadonlyArray<FlattenedDeepRequired<paths>["/couples/{coupleId}/selection/export"]["get"]["parameters"]["query"]["language"]> = ["en", "tr"];
export const errorCodeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ErrorCode"]> = ["address_limit_reached", "album_design_changed", "album_design_locked", "album_design_missing", "album_design_not_submitted", "album_option_unavailable", "batch_published", "body_too_large", "cart_empty", "cart_full", "cart_line_unavailable", "expiry_in_past", "favourite_limit_below_count", "favourite_limit_reached", "forbidden", "guide_notes_changed", "idempotency_key_reused", "image_corrupt", "image_too_large", "image_too_many_pixels", "image_unsupported_format", "image_unsupported_heic", "incorrect_password", "internal_error", "invalid_credentials", "invalid_link", "invalid_phone", "link_not_https", "link_not_published", "malformed_request", "method_not_allowed", "not_found", "option_label_repeated", "order_status_not_allowed", "order_unfinished", "password_too_long", "phone_in_use", "photo_duplicate", "photo_in_order", "photo_in_selection", "photo_limit_reached", "price_changed", "product_unavailable", "quantity_limit_reached", "rollback_not_confirmed", "selection_changed", "selection_empty", "selection_locked", "service_unavailable", "sign_in_locked", "song_limit_reached", "songs_locked", "too_many_files", "unauthenticated", "upload_limit_reached", "validation_failed"];
export const roleValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Role"]> = ["couple", "staff"];
export const stageValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Stage"]> = ["agreement", "shoot_scheduled", "shot", "editing", "selection", "album_production", "delivered"];
export const selectionStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["SelectionStatus"]> = ["open", "submitted", "reopened"];
export const deliveryStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DeliveryStatus"]> = ["sent", "failed"];
export const pendingActionValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["PendingAction"]> = ["review_selection", "review_album_design"];
export const uploadStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["UploadStatus"]> = ["created", "duplicate", "rejected"];
export const exportWarningReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ExportWarningReason"]> = ["duplicate_name", "partial_match", "filter_syntax"];
export const albumOptionKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["AlbumOptionKind"]> = ["model", "color"];
export const albumDesignStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["AlbumDesignStatus"]> = ["draft", "submitted", "accepted"];
export const deliveryLinkKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DeliveryLinkKind"]> = ["photos", "film", "clip"];
export const deliveryLinkStateValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DeliveryLinkState"]> = ["hidden", "open", "expired"];
export const deliveryLinkInputStateValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DeliveryLinkInput"]["state"]> = ["hidden", "open"];
export const threadCategoryValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ThreadCategory"]> = ["retouch", "album_cover", "delivery", "other"];
export const threadStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ThreadStatus"]> = ["open", "answered", "closed"];
export const productKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ProductKind"]> = ["print", "canvas", "album"];
export const imageSourceValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ImageSource"]> = ["gallery", "upload"];
export const orderStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["OrderStatus"]> = ["placed", "confirmed", "in_production", "shipped", "cancelled"];
export const orderCurrencyValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Order"]["currency"]> = ["TRY"];
export const notificationTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["NotificationType"]> = ["album_design_reviewed", "album_design_submitted", "links_open", "order_placed", "order_status", "photos_ready", "request_received", "request_reply", "selection_reopened", "selection_submitted", "stage_changed"];
export const deviceInputPlatformValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DeviceInput"]["platform"]> = ["ios", "android"];
export const deviceInputLanguageValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DeviceInput"]["language"]> = ["en", "tr"];
export const liveEventTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["LiveEventType"]> = ["addresses", "album_design", "album_options", "cart", "couple", "delivery_links", "guide_notes", "notifications", "orders", "photos", "products", "ready", "selection", "songs", "threads"];
export const componentsParametersRenditionValues: ReadonlyArray<FlattenedDeepRequired<components>["parameters"]["Rendition"]> = ["thumbnail", "preview", "full"];
