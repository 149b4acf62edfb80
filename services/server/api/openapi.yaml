openapi: 3.0.3
info:
  title: Duvak API
  version: 1.0.0
  description: |
    The API of one wedding photo and film studio.

    Each operation declares who may call it in `x-roles`: `anonymous`, `couple` or `staff`. A record
    of another couple is reported as 404. `x-timeout-seconds` replaces the default of 30.

    Every string in a JSON request body is trimmed and normalized to NFC before validation. Lengths
    count Unicode code points. A JSON body is at most 256 KB.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the database and the media directory are usable
      x-roles: [anonymous]
      security: []
      responses:
        '200':
          description: The server is healthy.
        default: { $ref: '#/components/responses/Problem' }

  /studio:
    get:
      operationId: getStudio
      summary: Get the studio's public details
      x-roles: [anonymous]
      security: []
      responses:
        '200':
          description: The studio.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Studio' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/login:
    post:
      operationId: createSession
      summary: Sign in
      description: |
        Failures 1 to 4 within 10 minutes return 401 `invalid_credentials`. The fifth, and every
        attempt in the next 10 minutes, returns 429 `sign_in_locked` with `Retry-After`.
      x-roles: [anonymous]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200':
          description: A session that is valid for 30 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/logout:
    post:
      operationId: deleteSession
      summary: Revoke the calling session
      x-roles: [couple, staff]
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Problem' }

  /auth/password:
    put:
      operationId: changePassword
      summary: Change the caller's password and revoke the account's other sessions
      description: |
        Returns 422 `incorrect_password` or `password_too_long`. A wrong `currentPassword` counts as
        a failed sign-in, so the route can also return 429 `sign_in_locked`.
      x-roles: [couple, staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeInput' }
      responses:
        '204':
          description: The password is changed.
        default: { $ref: '#/components/responses/Problem' }

  /couples:
    get:
      operationId: listCouples
      summary: List couples by wedding date, with delivered couples last
      x-roles: [staff]
      parameters:
        - name: search
          in: query
          description: Names, ignoring case and diacritics, or digits of a phone number.
          allowEmptyValue: true
          schema: { type: string, maxLength: 100 }
        - name: hasPendingActions
          in: query
          description: Selects the couples with, or without, `pendingActions`.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of couples.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CouplePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createCouple
      summary: Create a couple and send its credentials
      description: A failed send does not roll back the couple; see `credentials.deliveryStatus`.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoupleInput' }
      responses:
        '201':
          description: The couple and its credentials.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoupleWithCredentials' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: getCouple
      summary: Get a couple
      x-roles: [couple, staff]
      responses:
        '200':
          description: The couple.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Couple' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateCouple
      summary: Replace a couple's details
      description: |
        A new phone number becomes the username. Returns 409 `phone_in_use` or
        `favourite_limit_below_count`, with `field`.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoupleUpdateInput' }
      responses:
        '200':
          description: The couple.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Couple' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCouple
      summary: Delete a couple with its records and files, and revoke its sessions
      description: |
        Its orders remain, without personal data. An order that is neither shipped nor cancelled
        returns 409 `order_unfinished`.
      x-roles: [staff]
      x-timeout-seconds: 300
      responses:
        '204':
          description: The couple is deleted.
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/stage:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    put:
      operationId: setStage
      summary: Move a couple to any stage and notify it
      description: |
        The current stage changes nothing. An earlier stage without `isRollbackConfirmed` returns
        409 `rollback_not_confirmed`.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StageInput' }
      responses:
        '200':
          description: The couple.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Couple' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/cover:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    put:
      operationId: setCover
      summary: Choose one of the couple's published photos as its cover
      description: |
        Any other photo returns 404.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoverInput' }
      responses:
        '200':
          description: The couple.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Couple' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/credentials:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: resetCredentials
      summary: Generate and send a new password, and revoke the couple's sessions
      x-roles: [staff]
      responses:
        '201':
          description: The couple and its new credentials.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoupleWithCredentials' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/photo-batches:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: openPhotoBatch
      summary: Get the couple's open batch, creating it if there is none
      x-roles: [staff]
      responses:
        '201':
          description: The open batch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoBatch' }
        default: { $ref: '#/components/responses/Problem' }

  /photo-batches/{batchId}:
    parameters:
      - $ref: '#/components/parameters/BatchId'
    delete:
      operationId: discardPhotoBatch
      summary: Delete an open batch with its photos and files
      description: A published batch returns 409 `batch_published`.
      x-roles: [staff]
      x-timeout-seconds: 300
      responses:
        '204':
          description: The batch is deleted.
        default: { $ref: '#/components/responses/Problem' }

  /photo-batches/{batchId}/photos:
    parameters:
      - $ref: '#/components/parameters/BatchId'
    post:
      operationId: uploadPhotos
      summary: Add photos to an open batch
      description: |
        A rejected file does not affect the others. An interrupted request keeps the photos that it
        had stored, and a retry reports them as `duplicate`. More than 100 files return 413
        `too_many_files` and store nothing. A published batch returns 409 `batch_published`.
      x-roles: [staff]
      x-timeout-seconds: 3600
      parameters:
        - name: scene
          in: query
          description: The part of the day. It joins an existing scene whose name differs only in case.
          allowEmptyValue: true
          schema: { type: string, maxLength: 60 }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [files]
              properties:
                files:
                  type: array
                  description: JPEG, PNG, WebP, TIFF or HEIC, up to 100 MB and 200 megapixels each.
                  minItems: 1
                  maxItems: 100
                  items: { type: string, format: binary }
      responses:
        '200':
          description: One result per file, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadResults' }
        default: { $ref: '#/components/responses/Problem' }

  /photo-batches/{batchId}/publish:
    parameters:
      - $ref: '#/components/parameters/BatchId'
    post:
      operationId: publishPhotoBatch
      summary: Show a batch's photos to the couple
      description: Idempotent. Sends one `photos_ready`, or none if the batch is empty.
      x-roles: [staff]
      responses:
        '200':
          description: The published batch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoBatch' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/photos:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: listPhotos
      summary: List a couple's published photos in gallery order
      description: |
        The order is: scenes by their earliest photo, capture time (none last), natural filename
        order, id.
      x-roles: [couple, staff]
      parameters:
        - name: isFavourite
          in: query
          schema: { type: boolean }
        - name: batchId
          in: query
          description: Lists one batch. For staff, it can be the open batch.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of photos.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoPage' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/photos/delete:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: deletePhotos
      summary: Delete several photos and their files, or none of them
      description: |
        Returns 409 `photo_in_selection` for favourites of a submitted selection, or else
        `photo_in_order` for photos of an unfinished order. Both name the photos in `filenames`. An
        id that is not one of the couple's photos returns 404.
      x-roles: [staff]
      x-timeout-seconds: 300
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeletePhotosInput' }
      responses:
        '204':
          description: The photos are deleted.
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/photos/move:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: movePhotos
      summary: Move photos to a new or existing scene, or out of every scene
      description: An id that is not one of the couple's photos returns 404, and nothing moves.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MovePhotosInput' }
      responses:
        '200':
          description: The scenes after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SceneList' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/scenes:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: listScenes
      summary: List a couple's scenes in gallery order
      description: For staff it includes the open batch, whose new scenes are last.
      x-roles: [couple, staff]
      responses:
        '200':
          description: Every scene that has a photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SceneList' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/scenes/rename:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: renameScene
      summary: Rename a scene, or merge it into another
      description: |
        Names match ignoring case. If `newName` matches another scene, the photos join that scene and
        it keeps its spelling. An unknown `name` returns 404.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenameSceneInput' }
      responses:
        '200':
          description: The scenes after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SceneList' }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{photoId}/replace:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    post:
      operationId: replacePhoto
      summary: Replace a photo's image with its retouched version
      description: |
        The photo keeps its id, filename, scene, capture time and favourite state, also in a
        submitted selection. Sending its current file changes nothing, so a retry is safe. The file
        of another of the couple's photos returns 409 `photo_duplicate`, with that photo in
        `filenames`. A bad image returns an `image_` code.
      x-roles: [staff]
      x-timeout-seconds: 900
      requestBody: { $ref: '#/components/requestBodies/ImageFile' }
      responses:
        '200':
          description: The photo, with its new version and URLs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{photoId}/renditions/{rendition}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getPhotoRendition
      summary: Get a photo as a JPEG without location data
      description: Clients use a photo's `thumbUrl`, `previewUrl` or `fullUrl` unchanged.
      x-roles: [couple, staff]
      x-timeout-seconds: 900
      parameters:
        - $ref: '#/components/parameters/Rendition'
        - $ref: '#/components/parameters/PhotoVersion'
      responses:
        '200': { $ref: '#/components/responses/Image' }
        '206': { $ref: '#/components/responses/Image' }
        '304': { description: The cached image is current. }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{photoId}/original:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getPhotoOriginal
      summary: Get the uploaded file, byte for byte
      x-roles: [staff]
      x-timeout-seconds: 900
      parameters:
        - $ref: '#/components/parameters/PhotoVersion'
      responses:
        '200': { $ref: '#/components/responses/Image' }
        '206': { $ref: '#/components/responses/Image' }
        '304': { description: The cached image is current. }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{photoId}/favourite:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    put:
      operationId: setFavourite
      summary: Set whether a photo is a favourite
      description: Idempotent. Returns 409 `favourite_limit_reached` or `selection_locked`.
      x-roles: [couple]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FavouriteInput' }
      responses:
        '200':
          description: The selection after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Selection' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/selection:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: getSelection
      summary: Get a couple's favourites
      x-roles: [couple, staff]
      responses:
        '200':
          description: The selection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Selection' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/selection/submit:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: submitSelection
      summary: Lock the selection and notify staff
      description: Returns 409 `selection_locked`, `selection_changed` or `selection_empty`.
      x-roles: [couple]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmitSelectionInput' }
      responses:
        '200':
          description: The submitted selection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Selection' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/selection/reopen:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: reopenSelection
      summary: Unlock a submitted selection and notify the couple
      description: A selection that is not submitted is returned unchanged.
      x-roles: [staff]
      responses:
        '200':
          description: The unlocked selection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Selection' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/selection/export:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: exportSelection
      summary: Get the filenames of the favourites, in gallery order
      description: |
        `lightroom` is the `line` of `SelectionExport`. `csv` is UTF-8 with a byte order mark, and has
        one row per favourite: filename, scene, capture time and warning.
      x-roles: [staff]
      parameters:
        - name: format
          in: query
          required: true
          schema: { type: string, enum: [lightroom, csv] }
        - name: language
          in: query
          description: |
            The language of the CSV; `STUDIO_LANGUAGE` when omitted. It also sets the delimiter that
            Excel expects in that locale: a semicolon for `tr` and a comma for `en`.
          schema: { type: string, enum: [en, tr] }
      responses:
        '200':
          description: The export.
          content:
            text/plain:
              schema: { type: string }
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/selection/export-summary:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: getSelectionExport
      summary: Get the Lightroom line with a warning for each ambiguous name
      x-roles: [staff]
      responses:
        '200':
          description: The export of the current favourites, submitted or not.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SelectionExport' }
        default: { $ref: '#/components/responses/Problem' }

  /album-options:
    get:
      operationId: listAlbumOptions
      summary: List models and colours, oldest first; couples receive only active ones
      x-roles: [couple, staff]
      responses:
        '200':
          description: The options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumOptionList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAlbumOption
      summary: Add a model or a colour
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlbumOptionInput' }
      responses:
        '201':
          description: The option.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumOption' }
        default: { $ref: '#/components/responses/Problem' }

  /album-options/{optionId}:
    parameters:
      - $ref: '#/components/parameters/OptionId'
    put:
      operationId: updateAlbumOption
      summary: Replace an option's details
      description: |
        `kind` cannot change. A deactivated option stays on the designs that have it.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlbumOptionInput' }
      responses:
        '200':
          description: The option.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumOption' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/album-design:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: getAlbumDesign
      summary: Get a couple's album design
      x-roles: [couple, staff]
      responses:
        '200':
          description: The design, if the couple has saved one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumDesignResult' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveAlbumDesign
      summary: Save the design; a new one is a draft and a submitted one stays submitted
      description: |
        Returns 409 `album_design_locked`, or 422 `album_option_unavailable` with `field`.
      x-roles: [couple]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlbumDesignInput' }
      responses:
        '200':
          description: The design.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumDesign' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/album-design/submit:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: submitAlbumDesign
      summary: Send the saved design to the studio and notify staff
      description: |
        Idempotent. Returns 409 `album_design_missing` or `album_design_locked`.
      x-roles: [couple]
      responses:
        '200':
          description: The submitted design.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumDesign' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/album-design/accept:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: acceptAlbumDesign
      summary: Lock a submitted design and notify the couple
      description: |
        Idempotent. Returns 409 `album_design_missing`, `album_design_not_submitted` or
        `album_design_changed`.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcceptAlbumDesignInput' }
      responses:
        '200':
          description: The accepted design.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumDesign' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/album-design/reopen:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: reopenAlbumDesign
      summary: Make a submitted or accepted design a draft and notify the couple
      description: |
        Idempotent. Returns 409 `album_design_missing`.
      x-roles: [staff]
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumDesign' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/songs:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: listSongs
      summary: List a couple's songs in order
      x-roles: [couple, staff]
      responses:
        '200':
          description: The songs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SongList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSong
      summary: Add a song
      description: |
        Returns 409 `song_limit_reached` or `songs_locked`.
      x-roles: [couple]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SongInput' }
      responses:
        '201':
          description: The song.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Song' }
        default: { $ref: '#/components/responses/Problem' }

  /songs/{songId}:
    parameters:
      - $ref: '#/components/parameters/SongId'
    put:
      operationId: updateSong
      summary: Replace a song's details
      description: |
        Returns 409 `songs_locked`.
      x-roles: [couple]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SongInput' }
      responses:
        '200':
          description: The song.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Song' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSong
      summary: Delete a song
      description: |
        Returns 409 `songs_locked`.
      x-roles: [couple]
      responses:
        '204':
          description: The song is deleted.
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/delivery-links:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: listDeliveryLinks
      summary: List a couple's links, newest first; couples receive no hidden ones
      x-roles: [couple, staff]
      responses:
        '200':
          description: The links.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryLinkList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createDeliveryLink
      summary: Add a link, hidden or published
      description: |
        The couple receives `links_open` whenever a link becomes open, on this route or another.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliveryLinkInput' }
      responses:
        '201':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryLink' }
        default: { $ref: '#/components/responses/Problem' }

  /delivery-links/{linkId}:
    parameters:
      - $ref: '#/components/parameters/LinkId'
    put:
      operationId: updateDeliveryLink
      summary: Replace a link's details
      description: |
        An expired link opens again if `expiresAt` changes and is not in the past.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliveryLinkUpdateInput' }
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryLink' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDeliveryLink
      summary: Delete a link
      x-roles: [staff]
      responses:
        '204':
          description: The link is deleted.
        default: { $ref: '#/components/responses/Problem' }

  /delivery-links/{linkId}/publish:
    parameters:
      - $ref: '#/components/parameters/LinkId'
    post:
      operationId: publishDeliveryLink
      summary: Show a hidden link to the couple
      description: |
        Idempotent. Returns 422 `expiry_in_past` if the hidden link has passed its `expiresAt`.
      x-roles: [staff]
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryLink' }
        default: { $ref: '#/components/responses/Problem' }

  /delivery-links/{linkId}/extend:
    parameters:
      - $ref: '#/components/parameters/LinkId'
    post:
      operationId: extendDeliveryLink
      summary: Set a new expiry date, which opens an expired link again
      description: |
        Returns 422 `expiry_in_past`.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliveryLinkExtensionInput' }
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryLink' }
        default: { $ref: '#/components/responses/Problem' }

  /delivery-links/{linkId}/expire:
    parameters:
      - $ref: '#/components/parameters/LinkId'
    post:
      operationId: expireDeliveryLink
      summary: Expire a link now
      description: |
        Idempotent. A hidden link returns 409 `link_not_published`.
      x-roles: [staff]
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryLink' }
        default: { $ref: '#/components/responses/Problem' }

  /guide-notes:
    get:
      operationId: listGuideNotes
      summary: List the shoot guide in order
      x-roles: [couple, staff]
      responses:
        '200':
          description: The notes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideNoteList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createGuideNote
      summary: Add a note at the end
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuideNoteInput' }
      responses:
        '201':
          description: The note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideNote' }
        default: { $ref: '#/components/responses/Problem' }

  /guide-notes/order:
    put:
      operationId: reorderGuideNotes
      summary: Set the order of all notes
      description: |
        Returns 409 `guide_notes_changed` unless `noteIds` names every note once.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuideNoteOrderInput' }
      responses:
        '200':
          description: The notes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideNoteList' }
        default: { $ref: '#/components/responses/Problem' }

  /guide-notes/{noteId}:
    parameters:
      - $ref: '#/components/parameters/NoteId'
    put:
      operationId: updateGuideNote
      summary: Replace a note's title and text
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuideNoteInput' }
      responses:
        '200':
          description: The note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideNote' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteGuideNote
      summary: Delete a note
      x-roles: [staff]
      responses:
        '204':
          description: The note is deleted.
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/threads:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: listCoupleThreads
      summary: List a couple's threads, latest message first
      x-roles: [couple, staff]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of threads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createThread
      summary: Open a request and notify staff
      description: A photo that is not one of the couple's published photos returns 404.
      x-roles: [couple]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadInput' }
      responses:
        '201':
          description: The thread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadDetail' }
        default: { $ref: '#/components/responses/Problem' }

  /threads:
    get:
      operationId: listInboxThreads
      summary: List the threads of all couples that have one status
      description: Open threads are ordered longest waiting first, the others latest message first.
      x-roles: [staff]
      parameters:
        - name: status
          in: query
          description: '`open` when omitted.'
          schema: { $ref: '#/components/schemas/ThreadStatus' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of threads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadPage' }
        default: { $ref: '#/components/responses/Problem' }

  /threads/{threadId}:
    parameters:
      - $ref: '#/components/parameters/ThreadId'
    get:
      operationId: getThread
      summary: Get a thread with its messages; this does not mark it as read
      x-roles: [couple, staff]
      responses:
        '200':
          description: The thread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadDetail' }
        default: { $ref: '#/components/responses/Problem' }

  /threads/{threadId}/messages:
    parameters:
      - $ref: '#/components/parameters/ThreadId'
    post:
      operationId: createMessage
      summary: Reply to a thread and notify the other side
      description: |
        From any status, a staff reply makes the thread `answered` and a couple's reply makes it
        `open`. A photo that is not one of the couple's published photos returns 404.
      x-roles: [couple, staff]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '201':
          description: The message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Problem' }

  /threads/{threadId}/read:
    parameters:
      - $ref: '#/components/parameters/ThreadId'
    post:
      operationId: markThreadRead
      summary: Mark a thread, and the caller's notifications about it, as read
      description: Idempotent. Only the couple's call clears `unreadReplyCount`.
      x-roles: [couple, staff]
      responses:
        '204':
          description: The thread is read.
        default: { $ref: '#/components/responses/Problem' }

  /threads/{threadId}/close:
    parameters:
      - $ref: '#/components/parameters/ThreadId'
    post:
      operationId: closeThread
      summary: Close a thread
      description: Idempotent.
      x-roles: [staff]
      responses:
        '200':
          description: The closed thread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadDetail' }
        default: { $ref: '#/components/responses/Problem' }

  /products:
    get:
      operationId: listProducts
      summary: List products, oldest first; couples receive only active ones
      x-roles: [couple, staff]
      responses:
        '200':
          description: The products.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createProduct
      summary: Add a product
      description: |
        Returns 422 `option_label_repeated`, with `field`.
      x-roles: [staff]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductInput' }
      responses:
        '201':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Problem' }

  /products/{productId}:
    parameters:
      - $ref: '#/components/parameters/ProductId'
    put:
      operationId: updateProduct
      summary: Replace a product's details
      description: |
        An option with `id` keeps it, one without is added, and an omitted one is withdrawn. Orders
        do not change. Returns 422 `option_label_repeated`, with `field`.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductInput' }
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Problem' }

  /product-images:
    post:
      operationId: uploadProductImage
      summary: Store an image for `ProductInput.imageId`
      description: |
        A repeated file returns the first image. A refused file returns an `image_*` code.
      x-roles: [staff]
      x-timeout-seconds: 900
      requestBody: { $ref: '#/components/requestBodies/ImageFile' }
      responses:
        '201':
          description: The image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/shop-uploads:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: uploadShopImage
      summary: Store a couple's own image, outside the gallery, for `CartLineInput.uploadId`
      description: |
        A repeated file returns the first image. A refused file returns an `image_*` code. After
        200 images, the route returns 422 `upload_limit_reached`.
      x-roles: [couple]
      x-timeout-seconds: 900
      requestBody: { $ref: '#/components/requestBodies/ImageFile' }
      responses:
        '201':
          description: The image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /shop-images/{imageId}/renditions/{rendition}:
    parameters:
      - $ref: '#/components/parameters/ImageId'
    get:
      operationId: getShopImageRendition
      summary: Get a product image or a couple's upload as a JPEG without location data
      x-roles: [couple, staff]
      x-timeout-seconds: 900
      parameters:
        - $ref: '#/components/parameters/Rendition'
      responses:
        '200': { $ref: '#/components/responses/Image' }
        '206': { $ref: '#/components/responses/Image' }
        '304': { description: The cached image is current. }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/cart:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: getCart
      summary: Get the couple's cart at current prices
      x-roles: [couple]
      responses:
        '200':
          description: The cart.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cart' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/cart/lines:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    post:
      operationId: addCartLine
      summary: Add a line, or add to the quantity of the line with the same option and image
      description: |
        Returns 409 `product_unavailable`, `quantity_limit_reached` (the merged quantity would pass
        10) or `cart_full` (50 lines). An image that is not one of the couple's published photos or
        uploads returns 404.
      x-roles: [couple]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CartLineInput' }
      responses:
        '201':
          description: The cart.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cart' }
        default: { $ref: '#/components/responses/Problem' }

  /cart-lines/{lineId}:
    parameters:
      - $ref: '#/components/parameters/LineId'
    put:
      operationId: setCartLineQuantity
      summary: Set a line's quantity
      x-roles: [couple]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CartQuantityInput' }
      responses:
        '200':
          description: The cart.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cart' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCartLine
      summary: Remove a line
      x-roles: [couple]
      responses:
        '200':
          description: The cart.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cart' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/addresses:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: listAddresses
      summary: List the couple's addresses, oldest first
      x-roles: [couple]
      responses:
        '200':
          description: The addresses.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAddress
      summary: Add an address; the first one is the default
      description: |
        Returns 422 `invalid_phone` with `field`, or 409 `address_limit_reached` (20 addresses).
      x-roles: [couple]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '201':
          description: The address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Problem' }

  /addresses/{addressId}:
    parameters:
      - $ref: '#/components/parameters/AddressId'
    put:
      operationId: updateAddress
      summary: Replace an address's details; orders do not change
      description: |
        Returns 422 `invalid_phone` with `field`.
      x-roles: [couple]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '200':
          description: The address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAddress
      summary: Delete an address; if it was the default, the newest other one becomes the default
      x-roles: [couple]
      responses:
        '204':
          description: The address is deleted.
        default: { $ref: '#/components/responses/Problem' }

  /addresses/{addressId}/default:
    parameters:
      - $ref: '#/components/parameters/AddressId'
    post:
      operationId: setDefaultAddress
      summary: Make an address the default
      x-roles: [couple]
      responses:
        '200':
          description: The address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Problem' }

  /couples/{coupleId}/orders:
    parameters:
      - $ref: '#/components/parameters/CoupleId'
    get:
      operationId: listCoupleOrders
      summary: List a couple's orders, newest first
      x-roles: [couple, staff]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of orders.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: placeOrder
      summary: Order the cart, empty it and notify staff
      description: |
        Returns 409 `cart_empty`, `cart_line_unavailable` or `price_changed`, each with the current
        `cart`. An address that is not the couple's returns 404.
      x-roles: [couple]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderInput' }
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }

  /orders:
    get:
      operationId: listOrders
      summary: List the orders of all couples, newest first
      x-roles: [staff]
      parameters:
        - name: status
          in: query
          description: Every status when omitted.
          schema: { $ref: '#/components/schemas/OrderStatus' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of orders.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Problem' }

  /orders/{orderId}:
    parameters:
      - $ref: '#/components/parameters/OrderId'
    get:
      operationId: getOrder
      summary: Get an order
      x-roles: [couple, staff]
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }

  /orders/{orderId}/status:
    parameters:
      - $ref: '#/components/parameters/OrderId'
    put:
      operationId: setOrderStatus
      summary: Move an order forward and notify the couple
      description: |
        The current status changes nothing. Any other that is not in `nextStatuses` returns 409
        `order_status_not_allowed`.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderStatusInput' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }

  /notifications:
    get:
      operationId: listNotifications
      summary: List the calling account's notifications, newest first
      x-roles: [couple, staff]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }

  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      summary: Mark all of the calling account's notifications as read
      x-roles: [couple, staff]
      responses:
        '204':
          description: The notifications are read.
        default: { $ref: '#/components/responses/Problem' }

  /notifications/{notificationId}/read:
    parameters:
      - $ref: '#/components/parameters/NotificationId'
    post:
      operationId: markNotificationRead
      summary: Mark one of the calling account's notifications as read
      description: Idempotent.
      x-roles: [couple, staff]
      responses:
        '204':
          description: The notification is read.
        default: { $ref: '#/components/responses/Problem' }

  /badges:
    get:
      operationId: getBadges
      summary: Count what waits for the calling account
      description: The counts change with the `notifications`, `threads` and `orders` events.
      x-roles: [couple, staff]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Badges' }
        default: { $ref: '#/components/responses/Problem' }

  /device:
    put:
      operationId: registerDevice
      summary: Set where and how the calling session receives pushes
      description: |
        Replaces the session's registration, and takes the token from any other session. The
        registration ends with the session.
      x-roles: [couple, staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceInput' }
      responses:
        '204':
          description: The device is registered.
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unregisterDevice
      summary: Stop the calling session's pushes
      description: Idempotent.
      x-roles: [couple, staff]
      responses:
        '204':
          description: The device is not registered.
        default: { $ref: '#/components/responses/Problem' }

  /events:
    get:
      operationId: streamEvents
      summary: Receive live events over a WebSocket
      description: |
        The upgrade is anonymous. Within the timeout, the client sends `{"token": "..."}` as its
        first and only frame. The server answers `{"type": "ready"}` and then sends one `LiveEvent`
        per text frame. Events are not replayed, so a client refetches its data after `ready`.

        Close code 4401 means that the session is refused, revoked or expired. After any other
        close, the client reconnects with backoff.
      x-roles: [anonymous]
      x-timeout-seconds: 10
      security: []
      responses:
        '101':
          description: The connection is a WebSocket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveEvent' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    CoupleId:
      name: coupleId
      in: path
      required: true
      schema: { type: string, format: uuid }
    BatchId:
      name: batchId
      in: path
      required: true
      schema: { type: string, format: uuid }
    PhotoId:
      name: photoId
      in: path
      required: true
      schema: { type: string, format: uuid }
    OptionId:
      name: optionId
      in: path
      required: true
      schema: { type: string, format: uuid }
    SongId:
      name: songId
      in: path
      required: true
      schema: { type: string, format: uuid }
    LinkId:
      name: linkId
      in: path
      required: true
      schema: { type: string, format: uuid }
    NoteId:
      name: noteId
      in: path
      required: true
      schema: { type: string, format: uuid }
    ThreadId:
      name: threadId
      in: path
      required: true
      schema: { type: string, format: uuid }
    NotificationId:
      name: notificationId
      in: path
      required: true
      schema: { type: string, format: uuid }
    ProductId:
      name: productId
      in: path
      required: true
      schema: { type: string, format: uuid }
    ImageId:
      name: imageId
      in: path
      required: true
      schema: { type: string, format: uuid }
    LineId:
      name: lineId
      in: path
      required: true
      schema: { type: string, format: uuid }
    AddressId:
      name: addressId
      in: path
      required: true
      schema: { type: string, format: uuid }
    OrderId:
      name: orderId
      in: path
      required: true
      schema: { type: string, format: uuid }
    Rendition:
      name: rendition
      in: path
      required: true
      schema: { type: string, enum: [thumbnail, preview, full] }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: |
        A value that is unique within the account, such as a UUID. A repeated request creates
        nothing and returns the record of the first. A different request with a used key returns
        409 `idempotency_key_reused`. A refused request does not use its key.
      schema: { type: string, minLength: 1, maxLength: 100, pattern: '^[!-~]+$' }
    PhotoVersion:
      name: v
      in: query
      description: The photo's `version`. It only separates cache entries.
      schema: { type: integer }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      description: The page size; 100 when omitted.
      schema: { type: integer, minimum: 1, maximum: 1000 }

  requestBodies:
    ImageFile:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [files]
            properties:
              files:
                type: string
                format: binary
                description: One JPEG, PNG, WebP, TIFF or HEIC, up to 100 MB and 200 megapixels.

  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Image:
      description: The image, or the requested range of it. Clients may cache it for a year.
      content:
        image/*:
          schema: { type: string, format: binary }

  schemas:
    Problem:
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: For developers. The app translates `code`. }
        field: { type: string, description: The invalid input as a dotted path. }
        retryAfterSeconds: { type: integer }
        filenames:
          type: array
          description: The photos that caused the error.
          items: { type: string }
        cart: { $ref: '#/components/schemas/Cart' }

    ErrorCode:
      type: string
      enum:
        - address_limit_reached
        - album_design_changed
        - album_design_locked
        - album_design_missing
        - album_design_not_submitted
        - album_option_unavailable
        - batch_published
        - body_too_large
        - cart_empty
        - cart_full
        - cart_line_unavailable
        - expiry_in_past
        - favourite_limit_below_count
        - favourite_limit_reached
        - forbidden
        - guide_notes_changed
        - idempotency_key_reused
        - image_corrupt
        - image_too_large
        - image_too_many_pixels
        - image_unsupported_format
        - image_unsupported_heic
        - incorrect_password
        - internal_error
        - invalid_credentials
        - invalid_link
        - invalid_phone
        - link_not_https
        - link_not_published
        - malformed_request
        - method_not_allowed
        - not_found
        - option_label_repeated
        - order_status_not_allowed
        - order_unfinished
        - password_too_long
        - phone_in_use
        - photo_duplicate
        - photo_in_order
        - photo_in_selection
        - photo_limit_reached
        - price_changed
        - product_unavailable
        - quantity_limit_reached
        - rollback_not_confirmed
        - selection_changed
        - selection_empty
        - selection_locked
        - service_unavailable
        - sign_in_locked
        - song_limit_reached
        - songs_locked
        - too_many_files
        - unauthenticated
        - upload_limit_reached
        - validation_failed

    Studio:
      type: object
      required: [name, phoneE164, timeZone, today]
      properties:
        name: { type: string }
        phoneE164: { type: string }
        timeZone: { type: string, example: Europe/Istanbul }
        today: { type: string, format: date, description: The current date in `timeZone`. }

    Role:
      type: string
      enum: [couple, staff]

    Account:
      type: object
      required: [id, role, username]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        username: { type: string, description: The phone number in E.164 format. }
        coupleId: { type: string, format: uuid, description: Present for the couple role. }
        staffName: { type: string, description: Present for the staff role. }

    SignInInput:
      type: object
      required: [phone, password]
      properties:
        phone: { type: string, maxLength: 40, description: As typed; the default region is TR. }
        password: { type: string, maxLength: 200 }

    PasswordChangeInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { type: string, minLength: 10, maxLength: 72, description: At most 72 bytes. }

    Session:
      type: object
      required: [token, expiresAt, account]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        account: { $ref: '#/components/schemas/Account' }

    Stage:
      type: string
      enum: [agreement, shoot_scheduled, shot, editing, selection, album_production, delivered]

    SelectionStatus:
      type: string
      enum: [open, submitted, reopened]

    DeliveryStatus:
      type: string
      enum: [sent, failed]

    Couple:
      type: object
      description: Only staff receive `openBatch`. `coverPhoto` is absent without published photos.
      required:
        - id
        - partnerNames
        - phoneE164
        - weddingDate
        - stage
        - timeline
        - pendingActions
        - favouriteLimit
        - favouriteCount
        - selectionStatus
        - photoCount
        - credentialsDeliveryStatus
        - credentialsIssuedAt
        - hasSignedIn
        - createdAt
      properties:
        id: { type: string, format: uuid }
        partnerNames: { type: array, minItems: 2, maxItems: 2, items: { type: string } }
        phoneE164: { type: string }
        weddingDate: { type: string, format: date }
        stage: { $ref: '#/components/schemas/Stage' }
        timeline:
          type: array
          description: |
            The stages up to the current one, in order. A skipped stage is absent. Moving backward
            removes the later stages and keeps the date of a stage that was reached before.
          items: { $ref: '#/components/schemas/TimelineEntry' }
        pendingActions: { type: array, items: { $ref: '#/components/schemas/PendingAction' } }
        albumDesignStatus: { $ref: '#/components/schemas/AlbumDesignStatus' }
        favouriteLimit: { type: integer }
        favouriteCount: { type: integer }
        selectionStatus: { $ref: '#/components/schemas/SelectionStatus' }
        photoCount: { type: integer, description: The number of published photos. }
        coverPhoto: { $ref: '#/components/schemas/PhotoSummary' }
        openBatch: { $ref: '#/components/schemas/PhotoBatch' }
        credentialsDeliveryStatus: { $ref: '#/components/schemas/DeliveryStatus' }
        credentialsIssuedAt: { type: string, format: date-time }
        hasSignedIn:
          type: boolean
          description: Whether the couple has signed in since `credentialsIssuedAt`.
        createdAt: { type: string, format: date-time }

    CoupleInput:
      type: object
      required: [partnerNames, phone, weddingDate]
      properties:
        partnerNames:
          type: array
          minItems: 2
          maxItems: 2
          items: { type: string, minLength: 1, maxLength: 60 }
        phone: { type: string, maxLength: 40, description: As typed; the default region is TR. }
        weddingDate: { type: string, format: date }
        favouriteLimit: { type: integer, minimum: 1, maximum: 1000, default: 80 }

    CoupleUpdateInput:
      type: object
      required: [partnerNames, phone, weddingDate, favouriteLimit]
      properties:
        partnerNames:
          type: array
          minItems: 2
          maxItems: 2
          items: { type: string, minLength: 1, maxLength: 60 }
        phone: { type: string, maxLength: 40, description: As typed; the default region is TR. }
        weddingDate: { type: string, format: date }
        favouriteLimit: { type: integer, minimum: 1, maximum: 1000 }

    StageInput:
      type: object
      required: [stage]
      properties:
        stage: { $ref: '#/components/schemas/Stage' }
        isRollbackConfirmed: { type: boolean }

    TimelineEntry:
      type: object
      required: [stage, reachedOn]
      properties:
        stage: { $ref: '#/components/schemas/Stage' }
        reachedOn: { type: string, format: date, description: In the studio's time zone. }

    PendingAction:
      type: string
      description: |
        What waits for staff: a submitted selection before the stage `album_production`, or a
        submitted album design.
      enum: [review_selection, review_album_design]

    CoverInput:
      type: object
      required: [photoId]
      properties:
        photoId: { type: string, format: uuid }

    CouplePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Couple' } }
        nextCursor: { type: string, nullable: true }

    Credentials:
      type: object
      description: Returned once. The server stores only the password's hash.
      required: [username, password, deliveryStatus, messageText]
      properties:
        username: { type: string }
        password: { type: string }
        deliveryStatus: { $ref: '#/components/schemas/DeliveryStatus' }
        messageText: { type: string, description: The SMS text in the studio's language. }

    CoupleWithCredentials:
      type: object
      required: [couple, credentials]
      properties:
        couple: { $ref: '#/components/schemas/Couple' }
        credentials: { $ref: '#/components/schemas/Credentials' }

    PhotoBatch:
      type: object
      required: [id, photoCount]
      properties:
        id: { type: string, format: uuid }
        photoCount: { type: integer }

    UploadStatus:
      type: string
      enum: [created, duplicate, rejected]

    UploadResult:
      type: object
      description: A `rejected` file has `errorCode`; the others have `photoId`.
      required: [filename, uploadStatus]
      properties:
        filename: { type: string }
        uploadStatus: { $ref: '#/components/schemas/UploadStatus' }
        photoId: { type: string, format: uuid }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }

    UploadResults:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/UploadResult' } }

    PhotoSummary:
      type: object
      description: What a client needs to draw a photo. URLs are paths that require the token.
      required: [id, width, height, placeholder, thumbUrl, previewUrl]
      properties:
        id: { type: string, format: uuid }
        width: { type: integer, description: In pixels after rotation. }
        height: { type: integer, description: In pixels after rotation. }
        placeholder: { type: string, description: The average colour., example: '#c9b8a3' }
        thumbUrl: { type: string }
        previewUrl: { type: string }

    Photo:
      allOf:
        - $ref: '#/components/schemas/PhotoSummary'
        - type: object
          required: [filename, version, isFavourite, uploadedAt, fullUrl]
          properties:
            filename: { type: string }
            capturedAt: { type: string, format: date-time }
            scene: { type: string }
            version: { type: integer, description: Changes with the image and its URLs. }
            isFavourite: { type: boolean }
            uploadedAt: { type: string, format: date-time }
            fullUrl: { type: string }
            originalUrl: { type: string, description: Present for staff. }

    PhotoPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        nextCursor: { type: string, nullable: true }

    FavouriteInput:
      type: object
      required: [isFavourite]
      properties:
        isFavourite: { type: boolean }
      example: { isFavourite: true }

    DeletePhotosInput:
      type: object
      required: [photoIds]
      properties:
        photoIds:
          type: array
          minItems: 1
          maxItems: 5000
          items: { type: string, format: uuid }
      example: { photoIds: ['0190a6f0-0000-7000-8000-000000000001'] }

    MovePhotosInput:
      type: object
      required: [photoIds]
      properties:
        photoIds:
          type: array
          minItems: 1
          maxItems: 5000
          items: { type: string, format: uuid }
        scene: { type: string, maxLength: 60, description: Omitted or empty for no scene. }
      example: { photoIds: ['0190a6f0-0000-7000-8000-000000000001'], scene: Portraits }

    RenameSceneInput:
      type: object
      required: [name, newName]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        newName: { type: string, minLength: 1, maxLength: 60 }
      example: { name: Portraits, newName: Golden hour }

    Scene:
      type: object
      required: [photoCount, publishedPhotoCount]
      properties:
        name: { type: string, description: Absent for the photos without a scene. }
        photoCount: { type: integer, description: For staff it includes the open batch. }
        publishedPhotoCount: { type: integer }

    SceneList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Scene' } }

    ExportWarningReason:
      type: string
      description: |
        - `duplicate_name`: another photo has this name, ignoring case and extension.
        - `partial_match`: the name is part of the filename of a photo that is not a favourite.
        - `filter_syntax`: Lightroom splits the name at a space or comma, or reads its `!` or `+` as
          an operator.
      enum: [duplicate_name, partial_match, filter_syntax]

    ExportWarning:
      type: object
      required: [photoId, filename, reason]
      properties:
        photoId: { type: string, format: uuid }
        filename: { type: string }
        reason: { $ref: '#/components/schemas/ExportWarningReason' }
        otherFilename:
          type: string
          description: A photo that the name also matches. Absent for `filter_syntax`.

    SelectionExport:
      type: object
      required: [line, photoCount, warnings]
      properties:
        line:
          type: string
          description: Each distinct name without its extension, for Lightroom's Contains filter.
          example: AB_0012, CD.v2_0345
        photoCount: { type: integer, description: The number of favourites. }
        warnings:
          type: array
          description: In gallery order, with at most one per favourite.
          items: { $ref: '#/components/schemas/ExportWarning' }

    Selection:
      type: object
      required: [status, favouriteCount, favouriteLimit, favouritePhotoIds, version]
      properties:
        status: { $ref: '#/components/schemas/SelectionStatus' }
        favouriteCount: { type: integer }
        favouriteLimit: { type: integer }
        favouritePhotoIds:
          type: array
          description: In gallery order.
          items: { type: string, format: uuid }
        version: { type: integer, description: Increases when the favourites or the status change. }
        submittedAt: { type: string, format: date-time, description: The latest submission. }

    SubmitSelectionInput:
      type: object
      required: [version]
      properties:
        version: { type: integer, description: The version that the couple reviewed. }
      example: { version: 1 }

    AlbumOptionKind:
      type: string
      enum: [model, color]

    AlbumOption:
      type: object
      required: [id, kind, name, active]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AlbumOptionKind' }
        name: { type: string }
        swatchHex: { type: string, description: Present for a colour., example: '#2f4a3c' }
        active: { type: boolean }

    AlbumOptionInput:
      type: object
      required: [kind, name]
      properties:
        kind: { $ref: '#/components/schemas/AlbumOptionKind' }
        name: { type: string, minLength: 1, maxLength: 40 }
        swatchHex:
          type: string
          description: Required for a colour and ignored for a model.
          pattern: '^#?[0-9a-fA-F]{6}$'
        active: { type: boolean, default: true }

    AlbumOptionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AlbumOption' } }
        nextCursor: { type: string, nullable: true, description: Null; the list has one page. }

    AlbumDesignStatus:
      type: string
      enum: [draft, submitted, accepted]

    AlbumDesign:
      type: object
      description: '`model` and `coverColor` are present even if they are no longer active.'
      required:
        [id, modelId, coverColorId, model, coverColor, coverText, status, version, updatedAt]
      properties:
        id: { type: string, format: uuid }
        modelId: { type: string, format: uuid }
        coverColorId: { type: string, format: uuid }
        model: { $ref: '#/components/schemas/AlbumOption' }
        coverColor: { $ref: '#/components/schemas/AlbumOption' }
        coverText: { type: string }
        status: { $ref: '#/components/schemas/AlbumDesignStatus' }
        version: { type: integer, description: 'Increases when the model, colour or text changes.' }
        updatedAt: { type: string, format: date-time }

    AlbumDesignResult:
      type: object
      properties:
        design: { $ref: '#/components/schemas/AlbumDesign' }

    AlbumDesignInput:
      type: object
      required: [modelId, coverColorId, coverText]
      properties:
        modelId: { type: string, format: uuid }
        coverColorId: { type: string, format: uuid }
        coverText: { type: string, minLength: 1, maxLength: 40 }
      example:
        modelId: 0198c5a0-0000-7000-8000-000000000001
        coverColorId: 0198c5a0-0000-7000-8000-000000000002
        coverText: Elif & Mert

    AcceptAlbumDesignInput:
      type: object
      required: [version]
      properties:
        version: { type: integer, description: The version that staff reviewed. }

    Song:
      type: object
      required: [id, title, artist, order]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        artist: { type: string }
        link: { type: string }
        order: { type: integer, description: From 1 to 3. }

    SongInput:
      type: object
      required: [title, artist]
      properties:
        title: { type: string, minLength: 1, maxLength: 100 }
        artist: { type: string, minLength: 1, maxLength: 100 }
        link:
          type: string
          maxLength: 2000
          description: |
            As pasted: the scheme may be missing, and text may surround the link. Empty means none.
            Other input returns 422 `invalid_link` or `link_not_https`, with `field`.
      example: { title: At Last, artist: Etta James }

    SongList:
      type: object
      required: [items, nextCursor, isLocked, songLimit]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Song' } }
        nextCursor: { type: string, nullable: true, description: Null; the list has one page. }
        isLocked: { type: boolean, description: True from the stage `editing` on. }
        songLimit: { type: integer }

    DeliveryLinkKind:
      type: string
      enum: [photos, film, clip]

    DeliveryLinkState:
      type: string
      enum: [hidden, open, expired]

    DeliveryLink:
      type: object
      required: [id, kind, label, state]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DeliveryLinkKind' }
        label: { type: string }
        url: { type: string, description: Absent when a couple reads an expired link. }
        state: { $ref: '#/components/schemas/DeliveryLinkState' }
        publishedAt: { type: string, format: date-time }
        expiresAt:
          type: string
          format: date
          description: The link is valid through the end of this day in the studio's time zone.
        daysRemaining:
          type: integer
          description: Present for an open link with `expiresAt`. It is 0 on the last day.

    DeliveryLinkInput:
      type: object
      required: [kind, label, url]
      properties:
        kind: { $ref: '#/components/schemas/DeliveryLinkKind' }
        label: { type: string, minLength: 1, maxLength: 80 }
        url:
          {
            type: string,
            minLength: 1,
            maxLength: 2000,
            description: As pasted; see `SongInput.link`.,
          }
        expiresAt: { type: string, format: date, description: Omitted for no expiry. }
        state: { type: string, enum: [hidden, open], default: hidden }

    DeliveryLinkUpdateInput:
      type: object
      required: [kind, label, url]
      properties:
        kind: { $ref: '#/components/schemas/DeliveryLinkKind' }
        label: { type: string, minLength: 1, maxLength: 80 }
        url:
          {
            type: string,
            minLength: 1,
            maxLength: 2000,
            description: As pasted; see `SongInput.link`.,
          }
        expiresAt: { type: string, format: date, description: Omitted for no expiry. }

    DeliveryLinkExtensionInput:
      type: object
      required: [expiresAt]
      properties:
        expiresAt: { type: string, format: date }

    DeliveryLinkList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeliveryLink' } }
        nextCursor: { type: string, nullable: true, description: Null; the list has one page. }

    GuideNote:
      type: object
      required: [id, title, bodyMarkdown, order]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        bodyMarkdown: { type: string }
        order: { type: integer }

    GuideNoteInput:
      type: object
      required: [title, bodyMarkdown]
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        bodyMarkdown: { type: string, minLength: 1, maxLength: 10000 }

    GuideNoteOrderInput:
      type: object
      required: [noteIds]
      properties:
        noteIds: { type: array, items: { type: string, format: uuid } }

    GuideNoteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuideNote' } }
        nextCursor: { type: string, nullable: true, description: Null; the list has one page. }

    ThreadCategory:
      type: string
      enum: [retouch, album_cover, delivery, other]

    ThreadStatus:
      type: string
      enum: [open, answered, closed]

    Thread:
      type: object
      required:
        - id
        - coupleId
        - partnerNames
        - category
        - status
        - lastMessage
        - lastMessageAt
        - unreadReplyCount
      properties:
        id: { type: string, format: uuid }
        coupleId: { type: string, format: uuid }
        partnerNames: { type: array, minItems: 2, maxItems: 2, items: { type: string } }
        category: { $ref: '#/components/schemas/ThreadCategory' }
        status: { $ref: '#/components/schemas/ThreadStatus' }
        lastMessage: { $ref: '#/components/schemas/MessagePreview' }
        lastMessageAt: { type: string, format: date-time }
        waitingSince:
          type: string
          format: date-time
          description: The time of the first unanswered message. Present for an open thread.
        unreadReplyCount:
          type: integer
          description: The staff replies that the couple has not read, whoever the caller is.

    ThreadDetail:
      allOf:
        - $ref: '#/components/schemas/Thread'
        - type: object
          required: [messages]
          properties:
            messages:
              type: array
              description: Oldest first.
              items: { $ref: '#/components/schemas/Message' }

    ThreadPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: string, nullable: true }

    ThreadInput:
      type: object
      required: [category, text]
      properties:
        category: { $ref: '#/components/schemas/ThreadCategory' }
        text: { type: string, minLength: 1, maxLength: 1000 }
        photoIds:
          type: array
          maxItems: 3
          uniqueItems: true
          items: { type: string, format: uuid }
      example: { category: delivery, text: 'When will the film be ready?' }

    MessageInput:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
        photoIds:
          type: array
          maxItems: 3
          uniqueItems: true
          items: { type: string, format: uuid }
      example: { text: Thank you! }

    MessagePreview:
      type: object
      required: [authorRole, text, photoCount]
      properties:
        authorRole: { $ref: '#/components/schemas/Role' }
        text: { type: string, description: The first 200 characters. }
        photoCount: { type: integer }

    Message:
      type: object
      required: [id, threadId, authorRole, text, photoIds, photos, sentAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        authorRole: { $ref: '#/components/schemas/Role' }
        staffName: { type: string, description: The author of a staff message. }
        text: { type: string }
        photoIds: { type: array, items: { type: string, format: uuid } }
        photos:
          type: array
          description: The photos of `photoIds` that still exist, in that order.
          items: { $ref: '#/components/schemas/MessagePhoto' }
        sentAt: { type: string, format: date-time }
        idempotencyKey: { type: string, description: The `Idempotency-Key` that created it. }

    MessagePhoto:
      allOf:
        - $ref: '#/components/schemas/PhotoSummary'
        - type: object
          required: [filename]
          properties:
            filename: { type: string }

    ProductKind:
      type: string
      enum: [print, canvas, album]

    ProductOption:
      type: object
      required: [id, label, priceMinor]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        priceMinor: { type: integer, description: In kuruş. }

    Product:
      type: object
      required: [id, kind, name, options, active]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ProductKind' }
        name: { type: string }
        description: { type: string }
        options:
          type: array
          description: In the order that staff gave, without withdrawn ones.
          minItems: 1
          items: { $ref: '#/components/schemas/ProductOption' }
        image: { $ref: '#/components/schemas/PhotoSummary' }
        active: { type: boolean }

    ProductOptionInput:
      type: object
      required: [label, priceMinor]
      properties:
        id: { type: string, format: uuid, description: Omitted for a new option. }
        label: { type: string, minLength: 1, maxLength: 40 }
        priceMinor: { type: integer, minimum: 1, maximum: 100000000 }

    ProductInput:
      type: object
      required: [kind, name, options]
      properties:
        kind: { $ref: '#/components/schemas/ProductKind' }
        name: { type: string, minLength: 1, maxLength: 60 }
        description: { type: string, maxLength: 500 }
        options:
          type: array
          minItems: 1
          maxItems: 12
          items: { $ref: '#/components/schemas/ProductOptionInput' }
        imageId:
          type: string
          format: uuid
          description: From `POST /product-images`, or the current `image.id`. Omitted for no image.
        active: { type: boolean, default: true }

    ProductList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        nextCursor: { type: string, nullable: true, description: Null; the list has one page. }

    ImageSource:
      type: string
      enum: [gallery, upload]

    CartLine:
      type: object
      description: Names and prices are the current ones. `image` is the couple's choice, if any.
      required:
        - id
        - productId
        - productKind
        - productName
        - optionId
        - optionLabel
        - unitPriceMinor
        - quantity
        - isAvailable
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        productKind: { $ref: '#/components/schemas/ProductKind' }
        productName: { type: string }
        productImage: { $ref: '#/components/schemas/PhotoSummary' }
        optionId: { type: string, format: uuid }
        optionLabel: { type: string }
        unitPriceMinor: { type: integer }
        quantity: { type: integer }
        image: { $ref: '#/components/schemas/PhotoSummary' }
        imageSource: { $ref: '#/components/schemas/ImageSource' }
        isAvailable:
          type: boolean
          description: False if the product or option was withdrawn, or the photo was deleted.

    Cart:
      type: object
      required: [lines, totalMinor]
      properties:
        lines:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/CartLine' }
        totalMinor: { type: integer, description: The total of the available lines. }

    CartLineInput:
      type: object
      description: At most one of `photoId` and `uploadId` is present.
      required: [productId, optionId, quantity]
      properties:
        productId: { type: string, format: uuid }
        optionId: { type: string, format: uuid }
        quantity: { type: integer, minimum: 1, maximum: 10 }
        photoId: { type: string, format: uuid }
        uploadId: { type: string, format: uuid }
      example:
        productId: 0198c5a0-0000-7000-8000-000000000001
        optionId: 0198c5a0-0000-7000-8000-000000000002
        quantity: 2

    CartQuantityInput:
      type: object
      required: [quantity]
      properties:
        quantity: { type: integer, minimum: 1, maximum: 10 }
      example: { quantity: 3 }

    AddressDetails:
      type: object
      required: [recipient, phoneE164, line, district, city, postalCode]
      properties:
        recipient: { type: string }
        phoneE164: { type: string }
        line: { type: string }
        district: { type: string }
        city: { type: string }
        postalCode: { type: string }

    Address:
      allOf:
        - $ref: '#/components/schemas/AddressDetails'
        - type: object
          required: [id, isDefault]
          properties:
            id: { type: string, format: uuid }
            isDefault: { type: boolean, description: True for exactly one of a couple's addresses. }

    AddressInput:
      type: object
      required: [recipient, phone, line, district, city, postalCode]
      properties:
        recipient: { type: string, minLength: 1, maxLength: 80 }
        phone: { type: string, maxLength: 40, description: As typed; the default region is TR. }
        line: { type: string, minLength: 1, maxLength: 250 }
        district: { type: string, minLength: 1, maxLength: 60 }
        city: { type: string, minLength: 1, maxLength: 60 }
        postalCode: { type: string, minLength: 5, maxLength: 5, pattern: '^[0-9]{5}$' }
        isDefault: { type: boolean, description: True makes it the default; false has no effect. }
      example:
        recipient: Elif Kaya
        phone: 0555 000 00 01
        line: Moda Caddesi 12/4
        district: Kadıköy
        city: İstanbul
        postalCode: '34710'

    AddressList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Address' } }
        nextCursor: { type: string, nullable: true, description: Null; the list has one page. }

    OrderStatus:
      type: string
      enum: [placed, confirmed, in_production, shipped, cancelled]

    OrderStatusEntry:
      type: object
      required: [status, changedAt]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        changedAt: { type: string, format: date-time }

    OrderLine:
      type: object
      description: |
        As it was at placement. A line with an image has `filename`. It also has `image`,
        `imageSource` and `fullUrl`, unless the photo was deleted after the order was finished.
      required: [id, productKind, productName, optionLabel, unitPriceMinor, quantity]
      properties:
        id: { type: string, format: uuid }
        productKind: { $ref: '#/components/schemas/ProductKind' }
        productName: { type: string }
        optionLabel: { type: string }
        unitPriceMinor: { type: integer }
        quantity: { type: integer }
        filename: { type: string }
        image: { $ref: '#/components/schemas/PhotoSummary' }
        imageSource: { $ref: '#/components/schemas/ImageSource' }
        fullUrl: { type: string }

    Order:
      type: object
      description: '`coupleId`, `partnerNames` and `addressSnapshot` are absent for a deleted couple.'
      required:
        [id, number, status, nextStatuses, statusHistory, lines, totalMinor, currency, placedAt]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, description: For people to quote. It starts at 1001. }
        coupleId: { type: string, format: uuid }
        partnerNames: { type: array, minItems: 2, maxItems: 2, items: { type: string } }
        status: { $ref: '#/components/schemas/OrderStatus' }
        nextStatuses:
          type: array
          description: The statuses that staff can set, in order. Empty for a finished order.
          items: { $ref: '#/components/schemas/OrderStatus' }
        statusHistory:
          type: array
          description: Oldest first, from `placed` to `status`. A skipped status is absent.
          items: { $ref: '#/components/schemas/OrderStatusEntry' }
        lines: { type: array, items: { $ref: '#/components/schemas/OrderLine' } }
        addressSnapshot: { $ref: '#/components/schemas/AddressDetails' }
        totalMinor: { type: integer }
        currency: { type: string, enum: [TRY] }
        placedAt: { type: string, format: date-time }

    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor: { type: string, nullable: true }

    OrderInput:
      type: object
      required: [addressId, expectedTotalMinor]
      properties:
        addressId: { type: string, format: uuid }
        expectedTotalMinor: { type: integer, minimum: 0, description: The total that was shown. }
      example: { addressId: 0198c5a0-0000-7000-8000-000000000001, expectedTotalMinor: 100 }

    OrderStatusInput:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }

    NotificationType:
      type: string
      enum:
        - album_design_reviewed
        - album_design_submitted
        - links_open
        - order_placed
        - order_status
        - photos_ready
        - request_received
        - request_reply
        - selection_reopened
        - selection_submitted
        - stage_changed

    Notification:
      type: object
      description: For `request_*` types, `refId` is the thread. For `order_*` types, it is the order.
      required: [id, type, coupleId, refId, sentAt, read]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        coupleId: { type: string, format: uuid }
        partnerNames:
          type: array
          description: Present for staff.
          minItems: 2
          maxItems: 2
          items: { type: string }
        refId: { type: string, format: uuid, description: The record that caused the notification. }
        sentAt: { type: string, format: date-time }
        read: { type: boolean }

    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }

    Badges:
      type: object
      required: [unreadNotificationCount, unreadReplyCount, openThreadCount, placedOrderCount]
      properties:
        unreadNotificationCount: { type: integer }
        unreadReplyCount: { type: integer, description: 0 for staff. }
        openThreadCount: { type: integer, description: 0 for a couple. }
        placedOrderCount:
          { type: integer, description: Orders with status `placed`; 0 for a couple. }

    DeviceInput:
      type: object
      required: [token, platform, language, notifyEnabled]
      properties:
        token:
          type: string
          description: The APNs or FCM device token.
          minLength: 1
          maxLength: 1024
          pattern: '^[!-~]+$'
        platform: { type: string, enum: [ios, android] }
        language: { type: string, enum: [en, tr] }
        notifyEnabled: { type: boolean, description: False stops pushes but not notifications. }

    LiveEventType:
      type: string
      description: '`ready` confirms the token. Every other value names data that has changed.'
      enum:
        - addresses
        - album_design
        - album_options
        - cart
        - couple
        - delivery_links
        - guide_notes
        - notifications
        - orders
        - photos
        - products
        - ready
        - selection
        - songs
        - threads

    LiveEvent:
      type: object
      description: A hint to refetch. It carries no content.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        coupleId: { type: string, format: uuid, description: Present for the data of one couple. }
        refId: { type: string, format: uuid, description: The thread or the order that changed. }
