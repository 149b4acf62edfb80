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
        - body_too_large
        - forbidden
        - internal_error
        - invalid_credentials
        - invalid_phone
        - malformed_request
        - method_not_allowed
        - not_found
        - phone_in_use
        - service_unavailable
        - sign_in_locked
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
      required:
        - id
        - partnerNames
        - phoneE164
        - weddingDate
        - stage
        - favouriteLimit
        - selectionStatus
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
        selectionStatus: { $ref: '#/components/schemas/SelectionStatus' }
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
