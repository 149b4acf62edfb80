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
          description: The part of the day that the photos show.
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
        - name: rendition
          in: path
          required: true
          schema: { type: string, enum: [thumbnail, preview, full] }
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

    ErrorCode:
      type: string
      enum:
        - batch_published
        - body_too_large
        - favourite_limit_reached
        - forbidden
        - image_corrupt
        - image_too_large
        - image_too_many_pixels
        - image_unsupported_format
        - image_unsupported_heic
        - internal_error
        - invalid_credentials
        - invalid_phone
        - malformed_request
        - method_not_allowed
        - not_found
        - phone_in_use
        - photo_limit_reached
        - selection_changed
        - selection_empty
        - selection_locked
        - service_unavailable
        - sign_in_locked
        - too_many_files
        - unauthenticated
        - validation_failed

    Studio:
      type: object
      required: [name, phoneE164, timeZone]
      properties:
        name: { type: string }
        phoneE164: { type: string }
        timeZone: { type: string, example: Europe/Istanbul }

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

    NotificationType:
      type: string
      enum: [photos_ready, selection_reopened, selection_submitted]

    Notification:
      type: object
      required: [id, type, coupleId, refId, sentAt, read]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        coupleId: { type: string, format: uuid }
        refId: { type: string, format: uuid, description: The record that caused the notification. }
        sentAt: { type: string, format: date-time }
        read: { type: boolean }

    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
