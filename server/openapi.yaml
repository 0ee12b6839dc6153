openapi: 3.0.3
info:
  title: Mealjot API
  version: 1.0.0
  description: |
    Accounts, journal synchronization, photos and nutrition estimates.

    Optional fields are absent, never null. Text lengths count Unicode code points.
    A request body is limited to 64 KiB unless its operation has `x-max-body-bytes`.
    The handler of an operation with `x-handler-validates-body` checks the body itself, and
    one with `x-handler-checks-session` checks for revocation in its own database query.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      security: []
      responses:
        '204':
          description: The process is running.
    head:
      operationId: probeHealth
      summary: Answer the app's reachability probe
      security: []
      responses:
        '204':
          description: The process is running.
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether PostgreSQL is reachable
      security: []
      responses:
        '204':
          description: The server can handle requests.
        default:
          $ref: '#/components/responses/Error'
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account
      description: 'Errors: `underage`, `age_confirmation_required`, `email_taken`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
      responses:
        '200':
          description: The first session of the new account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: logIn
      summary: Sign in with an email address and a password
      description: 'Errors: `invalid_credentials`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogInRequest'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'
  /auth/apple:
    post:
      operationId: signInWithApple
      summary: Sign in or create an account with Apple
      description: |
        Errors: `invalid_apple_token`, `birth_year_required`, `underage`,
        `age_confirmation_required`, `service_unavailable`. The three age errors consume
        neither the token nor the code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Extend the current session
      description: The previous token stays valid until its own expiry or the session's end.
      responses:
        '200':
          description: A token with a later expiry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the current session
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Error'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Email a password reset code
      description: 'Errors: `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
      responses:
        '204':
          description: The same response whether or not the account exists.
        default:
          $ref: '#/components/responses/Error'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password and revoke every other session
      description: 'Errors: `invalid_reset_code`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmation'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'
  /account:
    get:
      operationId: getAccount
      summary: Read the account and its entitlement
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAccount
      summary: Delete the account with all its rows and photos
      responses:
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Error'
  /sync:
    get:
      operationId: pullChanges
      summary: Read one page of the records changed after a cursor
      description: |
        Errors: `invalid_cursor`; `resync_required` when the server was restored from a
        backup, after which the client pushes every record and pulls from the start.
      x-handler-checks-session: true
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Empty or absent reads from the start.
          x-go-type-skip-optional-pointer: true
          allowEmptyValue: true
          schema:
            type: string
      responses:
        '200':
          description: Up to 1,000 records.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: pushChanges
      summary: Store records, each accepted or refused on its own
      description: |
        Idempotent. The later `updatedAt` wins, and the greater `deviceId` breaks a tie.
        Unknown fields are dropped. More than 500 records in all is `payload_too_large`.
      x-max-body-bytes: 4194304
      x-handler-checks-session: true
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
      responses:
        '200':
          description: One result for each record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
        default:
          $ref: '#/components/responses/Error'
  /realtime:
    get:
      operationId: connectRealtime
      summary: Open a WebSocket that announces changes
      description: |
        The client sends a `RealtimeAuthentication` within 10 seconds, then receives
        `RealtimeEvent` messages. Close code 4401 means that the token is invalid or the
        session has ended.
      security: []
      responses:
        '101':
          description: The connection is upgraded.
        default:
          $ref: '#/components/responses/Error'
  /estimate:
    post:
      operationId: estimateMeal
      summary: Estimate the items of a meal from text, a photo or both
      description: |
        Errors: `subscription_required`, `estimate_in_progress`, `estimate_failed`,
        `photo_not_found`, `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EstimateRequest'
      responses:
        '200':
          description: The estimated items.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EstimateResponse'
        default:
          $ref: '#/components/responses/Error'
  /transcribe:
    post:
      operationId: transcribeRecording
      summary: Transcribe a recording of up to 60 seconds
      description: |
        Errors: `subscription_required`, `unsupported_media_type`, `no_speech`,
        `transcription_failed`, `rate_limited`.
      x-max-body-bytes: 3145728
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          audio/*:
            schema:
              type: string
              format: binary
      responses:
        '200':
          description: The transcript.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
        default:
          $ref: '#/components/responses/Error'
  /foods:
    get:
      operationId: searchFoods
      summary: Search the food catalog
      parameters:
        - name: query
          in: query
          required: true
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 200
      responses:
        '200':
          description: The matching foods, best first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FoodSearchResponse'
        default:
          $ref: '#/components/responses/Error'
  /photos:
    post:
      operationId: uploadPhoto
      summary: Store a JPEG under a path that the client chose
      description: 'Idempotent. Errors: `invalid_photo`, `service_unavailable`.'
      x-max-body-bytes: 5242880
      x-handler-validates-body: true
      parameters:
        - name: photoPath
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/PhotoPath'
      requestBody:
        required: true
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      responses:
        '200':
          description: The photo is stored.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredPhoto'
        default:
          $ref: '#/components/responses/Error'
  /photos/{photoPath}:
    parameters:
      - name: photoPath
        in: path
        required: true
        schema:
          $ref: '#/components/schemas/PhotoPath'
    get:
      operationId: getPhoto
      summary: Download one of the account's photos
      description: 'Errors: `photo_not_found`, `service_unavailable`.'
      responses:
        '200':
          description: The photo.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
    head:
      operationId: checkPhoto
      summary: Check that the server has one of the account's photos
      responses:
        '200':
          description: The photo exists.
        '404':
          description: The photo does not exist.
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request failed. A 413 or 429 response has a `Retry-After` header.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    ErrorCode:
      type: string
      description: |
        | Status | Codes |
        |---|---|
        | 400 | `invalid_request`, `invalid_cursor`, `invalid_photo`, `invalid_reset_code`, `clock_skew` |
        | 401 | `unauthorized`, `account_deleted`, `invalid_credentials`, `invalid_apple_token` |
        | 402 | `subscription_required` |
        | 403 | `underage` |
        | 404 | `not_found`, `photo_not_found` |
        | 405 | `method_not_allowed` |
        | 409 | `email_taken`, `estimate_in_progress`, `resync_required` |
        | 413 | `payload_too_large` |
        | 415 | `unsupported_media_type` |
        | 422 | `age_confirmation_required`, `birth_year_required`, `no_speech` |
        | 429 | `rate_limited` |
        | 500 | `internal_error` |
        | 502 | `estimate_failed`, `transcription_failed` |
        | 503 | `service_unavailable` |
      enum:
        - invalid_request
        - invalid_cursor
        - invalid_photo
        - invalid_reset_code
        - clock_skew
        - unauthorized
        - account_deleted
        - invalid_credentials
        - invalid_apple_token
        - subscription_required
        - underage
        - not_found
        - photo_not_found
        - method_not_allowed
        - email_taken
        - estimate_in_progress
        - resync_required
        - payload_too_large
        - unsupported_media_type
        - age_confirmation_required
        - birth_year_required
        - no_speech
        - rate_limited
        - internal_error
        - estimate_failed
        - transcription_failed
        - service_unavailable
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English, not for display.
        fields:
          type: array
          description: Paths of the fields at fault, such as `email` or `items.0.kcal`.
          x-go-type-skip-optional-pointer: true
          items:
            type: string
        serverTime:
          type: string
          format: date-time
          description: The server's time. Present with `clock_skew`.

    Email:
      type: string
      description: Compared without case and surrounding spaces.
      minLength: 3
      maxLength: 254
    NewPassword:
      type: string
      description: At least 8 characters and at most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    BirthYear:
      type: integer
      minimum: 1900
      maximum: 9999
    SignUpRequest:
      type: object
      required: [email, password, birthYear]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          $ref: '#/components/schemas/NewPassword'
        birthYear:
          $ref: '#/components/schemas/BirthYear'
        isAdultConfirmed:
          type: boolean
          description: Needed only in the year in which the user turns 18.
          x-go-type-skip-optional-pointer: true
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          type: string
    AppleSignInRequest:
      type: object
      required: [identityToken, authorizationCode, nonce]
      properties:
        identityToken:
          type: string
          minLength: 1
        authorizationCode:
          type: string
          minLength: 1
        nonce:
          type: string
          description: The raw value whose SHA-256 hex digest was given to Apple.
          minLength: 1
          maxLength: 256
        birthYear:
          $ref: '#/components/schemas/BirthYear'
        isAdultConfirmed:
          type: boolean
          x-go-type-skip-optional-pointer: true
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/Email'
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          type: string
          pattern: '^[0-9]{6}$'
        password:
          $ref: '#/components/schemas/NewPassword'
    AuthResponse:
      type: object
      required: [token, expiresAt, account]
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
        account:
          $ref: '#/components/schemas/Account'
    Account:
      type: object
      required: [id, birthYear, freeEstimateUsed, entitlement]
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          x-go-type-skip-optional-pointer: true
        birthYear:
          type: integer
        freeEstimateUsed:
          type: boolean
        entitlement:
          $ref: '#/components/schemas/Entitlement'
    Plan:
      type: string
      enum: [monthly, yearly]
    Entitlement:
      type: object
      description: After expiry, `pro` is false while `plan` and `expiresAt` remain.
      required: [pro]
      properties:
        pro:
          type: boolean
        plan:
          $ref: '#/components/schemas/Plan'
        expiresAt:
          type: string
          format: date-time

    Id:
      type: string
      format: uuid
    SingletonId:
      type: string
      description: The nil UUID. An account has one record of this type.
      enum: ['00000000-0000-0000-0000-000000000000']
    Timestamp:
      type: string
      format: date-time
    LocalDate:
      type: string
      format: date
    PhotoPath:
      type: string
      description: A lowercase UUID followed by `.jpg`.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$'
    Name:
      type: string
      minLength: 1
      maxLength: 80
      pattern: '\S'
    PortionText:
      type: string
      maxLength: 80
    MealText:
      type: string
      maxLength: 1000
    Amount:
      type: number
      format: double
      minimum: 0
      maximum: 5000
    MealType:
      type: string
      enum: [breakfast, lunch, dinner, snack]
    InputMode:
      type: string
      enum: [text, photo, voice, manual, favorite]
    MealItem:
      type: object
      required: [id, name, portionText, kcal, proteinG, carbsG, fatG]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        portionText:
          $ref: '#/components/schemas/PortionText'
        grams:
          $ref: '#/components/schemas/Amount'
        kcal:
          $ref: '#/components/schemas/Amount'
        proteinG:
          $ref: '#/components/schemas/Amount'
        carbsG:
          $ref: '#/components/schemas/Amount'
        fatG:
          $ref: '#/components/schemas/Amount'
    MealItems:
      type: array
      minItems: 1
      maxItems: 100
      items:
        $ref: '#/components/schemas/MealItem'
    Meal:
      type: object
      required:
        - id
        - eatenAt
        - localDate
        - utcOffsetMinutes
        - mealType
        - sourceText
        - inputMode
        - items
        - updatedAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        eatenAt:
          $ref: '#/components/schemas/Timestamp'
        localDate:
          $ref: '#/components/schemas/LocalDate'
        utcOffsetMinutes:
          type: integer
          description: Minutes east of UTC where the meal was eaten; Tokyo is 540.
          minimum: -1080
          maximum: 1080
        mealType:
          $ref: '#/components/schemas/MealType'
        sourceText:
          $ref: '#/components/schemas/MealText'
        inputMode:
          $ref: '#/components/schemas/InputMode'
        photoPath:
          $ref: '#/components/schemas/PhotoPath'
        favoriteId:
          $ref: '#/components/schemas/Id'
        items:
          $ref: '#/components/schemas/MealItems'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    MealTombstone:
      type: object
      required: [id, localDate, updatedAt, deletedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        localDate:
          $ref: '#/components/schemas/LocalDate'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        deletedAt:
          $ref: '#/components/schemas/Timestamp'
    Favorite:
      type: object
      required: [id, name, items, createdAt, updatedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        items:
          $ref: '#/components/schemas/MealItems'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    FavoriteTombstone:
      type: object
      required: [id, updatedAt, deletedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        deletedAt:
          $ref: '#/components/schemas/Timestamp'
    WeightEntry:
      type: object
      description: |
        `id` is the UUIDv5 of `date` in the namespace
        `6f1d3c52-8a47-4b9e-9c35-2e7b5d0a41f8`, so a date has one entry.
      required: [id, date, kg, updatedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        date:
          $ref: '#/components/schemas/LocalDate'
        kg:
          type: number
          format: double
          minimum: 25
          maximum: 350
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    WeightTombstone:
      type: object
      required: [id, date, updatedAt, deletedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        date:
          $ref: '#/components/schemas/LocalDate'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        deletedAt:
          $ref: '#/components/schemas/Timestamp'
    MacroTarget:
      type: integer
      minimum: 0
      maximum: 2000
    Targets:
      type: object
      description: A record without values means that the user has no targets.
      required: [id, source, updatedAt]
      properties:
        id:
          $ref: '#/components/schemas/SingletonId'
        kcal:
          type: integer
          minimum: 0
          maximum: 10000
        proteinG:
          $ref: '#/components/schemas/MacroTarget'
        carbsG:
          $ref: '#/components/schemas/MacroTarget'
        fatG:
          $ref: '#/components/schemas/MacroTarget'
        source:
          type: string
          enum: [manual, suggested]
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    Profile:
      type: object
      required: [id, pregnantOrBreastfeeding, updatedAt]
      properties:
        id:
          $ref: '#/components/schemas/SingletonId'
        sex:
          type: string
          enum: [female, male, unspecified]
        heightCm:
          type: number
          format: double
          minimum: 50
          maximum: 275
        activity:
          type: string
          enum: [sedentary, light, moderate, high]
        pregnantOrBreastfeeding:
          type: boolean
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    Preferences:
      type: object
      required: [id, units, appearance, reminderEnabled, reminderTime, updatedAt]
      properties:
        id:
          $ref: '#/components/schemas/SingletonId'
        units:
          type: string
          enum: [metric, imperial]
        appearance:
          type: string
          enum: [system, light, dark]
        reminderEnabled:
          type: boolean
        reminderTime:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
        disclaimerAcceptedAt:
          $ref: '#/components/schemas/Timestamp'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    Consent:
      type: object
      required: [id, aiProcessingAllowed, updatedAt]
      properties:
        id:
          $ref: '#/components/schemas/SingletonId'
        aiProcessingAllowed:
          type: boolean
        updatedAt:
          $ref: '#/components/schemas/Timestamp'

    RecordType:
      type: string
      description: The name of the array that carries a record.
      enum: [meals, favorites, weights, targets, profiles, preferences, consents]
    Changes:
      type: object
      description: A record with `deletedAt` is a tombstone, and loses its other contents.
      properties:
        meals:
          type: array
          items:
            anyOf:
              - $ref: '#/components/schemas/Meal'
              - $ref: '#/components/schemas/MealTombstone'
        favorites:
          type: array
          items:
            anyOf:
              - $ref: '#/components/schemas/Favorite'
              - $ref: '#/components/schemas/FavoriteTombstone'
        weights:
          type: array
          items:
            anyOf:
              - $ref: '#/components/schemas/WeightEntry'
              - $ref: '#/components/schemas/WeightTombstone'
        targets:
          type: array
          items:
            $ref: '#/components/schemas/Targets'
        profiles:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        preferences:
          type: array
          items:
            $ref: '#/components/schemas/Preferences'
        consents:
          type: array
          items:
            $ref: '#/components/schemas/Consent'
    PullResponse:
      description: Every array is present, even when empty.
      allOf:
        - $ref: '#/components/schemas/Changes'
        - type: object
          required: [cursor, hasMore, remainingCount, serverTime]
          properties:
            cursor:
              type: string
              description: Opaque. Pass it as `since` to read on.
            hasMore:
              type: boolean
            remainingCount:
              type: integer
              description: An upper bound on the records after this page, for a progress bar.
            serverTime:
              $ref: '#/components/schemas/Timestamp'
    PushRequest:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/Changes'
        - type: object
          required: [deviceId]
          properties:
            deviceId:
              $ref: '#/components/schemas/DeviceId'
    DeviceId:
      type: string
      pattern: '^[A-Za-z0-9._-]{1,64}$'
    PushResult:
      type: object
      required: [type, id, status]
      properties:
        type:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
          description: The record's `id` as sent; empty if it had none.
        status:
          type: string
          enum: [accepted, superseded, rejected]
        winner:
          description: The stored record. Present with `superseded`.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
          anyOf:
            - $ref: '#/components/schemas/Meal'
            - $ref: '#/components/schemas/MealTombstone'
            - $ref: '#/components/schemas/Favorite'
            - $ref: '#/components/schemas/FavoriteTombstone'
            - $ref: '#/components/schemas/WeightEntry'
            - $ref: '#/components/schemas/WeightTombstone'
            - $ref: '#/components/schemas/Targets'
            - $ref: '#/components/schemas/Profile'
            - $ref: '#/components/schemas/Preferences'
            - $ref: '#/components/schemas/Consent'
        error:
          $ref: '#/components/schemas/Error'
    PushResponse:
      type: object
      required: [results]
      properties:
        results:
          type: array
          description: |
            In the order of `RecordType`, then of the request. A `rejected` result has
            `error`: `invalid_request`, or `clock_skew` when `updatedAt` is more than
            5 minutes ahead of the server.
          items:
            $ref: '#/components/schemas/PushResult'
    RealtimeAuthentication:
      type: object
      required: [token]
      properties:
        token:
          type: string
    RealtimeEvent:
      type: object
      description: '`ready` follows authentication. The client pulls after either type.'
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, changes]

    EstimateRequest:
      type: object
      description: Needs `text`, `photoPath` or both.
      required: [mealType, requestId]
      properties:
        text:
          $ref: '#/components/schemas/MealText'
        photoPath:
          $ref: '#/components/schemas/PhotoPath'
        mealType:
          $ref: '#/components/schemas/MealType'
        requestId:
          type: string
          format: uuid
          description: Reused only to retry the same input after a failure.
    EstimatedItem:
      type: object
      required: [name, portionText, kcal, proteinG, carbsG, fatG]
      properties:
        name:
          $ref: '#/components/schemas/Name'
        portionText:
          $ref: '#/components/schemas/PortionText'
        grams:
          $ref: '#/components/schemas/Amount'
        kcal:
          $ref: '#/components/schemas/Amount'
        proteinG:
          $ref: '#/components/schemas/Amount'
        carbsG:
          $ref: '#/components/schemas/Amount'
        fatG:
          $ref: '#/components/schemas/Amount'
    EstimateResponse:
      type: object
      required: [items]
      properties:
        items:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: '#/components/schemas/EstimatedItem'
    Transcript:
      type: object
      required: [text]
      properties:
        text:
          type: string
    StoredPhoto:
      type: object
      required: [photoPath]
      properties:
        photoPath:
          $ref: '#/components/schemas/PhotoPath'

    Nutrients:
      type: object
      required: [kcal, proteinG, carbsG, fatG]
      properties:
        kcal:
          $ref: '#/components/schemas/Amount'
        proteinG:
          $ref: '#/components/schemas/Amount'
        carbsG:
          $ref: '#/components/schemas/Amount'
        fatG:
          $ref: '#/components/schemas/Amount'
    FoodPortion:
      type: object
      description: A household portion, such as `1 large` or `1 cup`.
      required: [text, grams]
      properties:
        text:
          $ref: '#/components/schemas/PortionText'
        grams:
          $ref: '#/components/schemas/Amount'
    Food:
      type: object
      required: [id, name, per100g, portions, defaultPortion]
      properties:
        id:
          type: string
        name:
          $ref: '#/components/schemas/Name'
        per100g:
          $ref: '#/components/schemas/Nutrients'
        portions:
          type: array
          description: Includes `defaultPortion`.
          items:
            $ref: '#/components/schemas/FoodPortion'
        defaultPortion:
          $ref: '#/components/schemas/FoodPortion'
    FoodSearchResponse:
      type: object
      required: [foods]
      properties:
        foods:
          type: array
          items:
            $ref: '#/components/schemas/Food'
