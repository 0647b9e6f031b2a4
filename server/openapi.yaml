openapi: 3.0.3
info:
  title: Twofoil API
  version: 1.0.0
  description: |
    The HTTP API of the Twofoil app. The Gin server interface and the app's client are generated
    from this file.

    Every error is an `Error`. An id that belongs to another couple is 404. A gated operation
    without an active couple is 403 `couple_required`. A write that a phone may send late carries
    `coupleId`, and gets 409 `couple_mismatch` if that is not the caller's active couple. The client
    generates the `id` of what it creates, so a repeated POST creates one row. Text lengths count
    Unicode code points.

    `GET /events` is a WebSocket. The client sends `AuthenticateMessage` first and then receives
    `ServerEvent` messages. Close code 4401 means that the session is not valid.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether PostgreSQL answers.
      security: []
      responses:
        '200': { description: The server is healthy. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestPasscode
      summary: Send a passcode by e-mail, whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
      responses:
        '204': { description: The passcode was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyPasscode
      summary: Exchange a passcode for a session token. A wrong passcode is 400 `invalid_passcode`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
                code:
                  { type: string, minLength: 1, maxLength: 32, description: Spaces are ignored. }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Extend the caller's session and issue a token with a later expiry.
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revoke the caller's session and close its sockets.
      responses:
        '204': { description: The session was revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      summary: Get the caller, their couple and their partner.
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Update the given fields of the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: { $ref: '#/components/schemas/DisplayName' }
                avatarKey: { type: string, format: uuid, nullable: true }
                notifyPrefs: { $ref: '#/components/schemas/NotifyPrefsUpdate' }
                pushToken: { type: string, maxLength: 4096, nullable: true }
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      summary: Dissolve the caller's couple and delete their records, media and sessions.
      responses:
        '204': { description: The account was deleted. }
        default: { $ref: '#/components/responses/Error' }
  /couples/code:
    post:
      operationId: createInviteCode
      summary: Create an invite code, which replaces the caller's earlier one.
      responses:
        '200':
          description: The new code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InviteCode' }
        default: { $ref: '#/components/responses/Error' }
  /couples/join:
    post:
      operationId: joinCouple
      summary: Pair with a code's creator. Fails with `own_code`, `invalid_code` or `already_paired`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code:
                  type: string
                  minLength: 1
                  maxLength: 32
                  description: Case, spaces and hyphens are ignored.
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Error' }
  /couples/anniversary:
    put:
      operationId: setAnniversary
      summary: Set or clear the anniversary. An unpaired caller's is stored on a pending couple.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [anniversary]
              properties:
                anniversary: { type: string, format: date, nullable: true }
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Error' }
  /couples/{coupleId}:
    delete:
      operationId: dissolveCouple
      summary: Dissolve the couple. Repeating it changes nothing.
      parameters:
        - { name: coupleId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Error' }
  /states:
    get:
      operationId: listCountryStates
      summary: List the countries with any activity. The list is empty without an active couple.
      responses:
        '200':
          description: The states, as the caller sees them.
          content:
            application/json:
              schema:
                type: object
                required: [coupleId, states]
                properties:
                  coupleId: { type: string, format: uuid, nullable: true }
                  states: { type: array, items: { $ref: '#/components/schemas/CountryState' } }
        default: { $ref: '#/components/responses/Error' }
  /states/celebrated:
    post:
      operationId: markCountriesCelebrated
      summary: Record that the caller has seen the opening of these countries.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [coupleId, iso2s]
              properties:
                coupleId: { type: string, format: uuid }
                iso2s: { type: array, maxItems: 245, items: { $ref: '#/components/schemas/Iso2' } }
      responses:
        '204': { description: The open countries among `iso2s` are marked. }
        default: { $ref: '#/components/responses/Error' }
  /scratch/{iso2}:
    parameters:
      - $ref: '#/components/parameters/Iso2'
    put:
      operationId: putScratch
      summary: Store the caller's progress. The highest value is kept, and 0.7 or more finishes.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [coupleId, progress]
              properties:
                coupleId: { type: string, format: uuid }
                progress: { type: number, format: double, minimum: 0, maximum: 1 }
                revision:
                  type: integer
                  format: int32
                  minimum: 0
                  description: Defaults to 0. A write with an older revision changes nothing.
      responses:
        '200': { $ref: '#/components/responses/CountryState' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteScratch
      summary: Undo the caller's scratch and increment its revision. Fails with 409 `country_open`.
      responses:
        '200': { $ref: '#/components/responses/CountryState' }
        default: { $ref: '#/components/responses/Error' }
  /ask/{iso2}:
    post:
      operationId: askPartner
      summary: Ask the partner to scratch a country.
      description: >-
        Fails with 429 `already_asked` and `Retry-After` inside 12 hours, and with 409
        `partner_finished` when there is nothing to ask for.
      parameters:
        - $ref: '#/components/parameters/Iso2'
      responses:
        '200': { $ref: '#/components/responses/CountryState' }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's unread notifications, oldest first.
      responses:
        '200':
          description: The unread notifications.
          content:
            application/json:
              schema:
                type: object
                required: [notifications]
                properties:
                  notifications:
                    type: array
                    items: { $ref: '#/components/schemas/Notification' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the caller's notifications as read.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ids]
              properties:
                ids: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
      responses:
        '204': { description: The notifications are read. }
        default: { $ref: '#/components/responses/Error' }
  /trips:
    get:
      operationId: listTrips
      summary: List trips, latest start date first.
      parameters:
        - $ref: '#/components/parameters/Iso2Filter'
      responses:
        '200':
          description: The trips.
          content:
            application/json:
              schema:
                type: object
                required: [trips]
                properties:
                  trips: { type: array, items: { $ref: '#/components/schemas/Trip' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTrip
      summary: Add a trip to an open country.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, coupleId, iso2, startDate]
              properties:
                id: { type: string, format: uuid }
                coupleId: { type: string, format: uuid }
                iso2: { $ref: '#/components/schemas/Iso2' }
                title: { $ref: '#/components/schemas/TripTitle' }
                startDate: { type: string, format: date }
                endDate: { type: string, format: date, nullable: true }
                note: { $ref: '#/components/schemas/TripNote' }
      responses:
        '201': { $ref: '#/components/responses/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateTrip
      summary: Update the given fields of a trip. Either partner may.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title: { $ref: '#/components/schemas/TripTitle' }
                startDate: { type: string, format: date }
                endDate: { type: string, format: date, nullable: true }
                note: { $ref: '#/components/schemas/TripNote' }
      responses:
        '200': { $ref: '#/components/responses/Trip' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTrip
      summary: Delete a trip and keep its memories.
      responses:
        '204': { description: The trip was deleted. }
        default: { $ref: '#/components/responses/Error' }
  /media/upload-url:
    post:
      operationId: createUploadUrl
      summary: Sign a PUT of one file. Fails with 413 `file_too_large` or `quota_exceeded`.
      description: >-
        The URL lasts 15 minutes. A repeated PUT gets 412 from the storage, which means that the
        first one succeeded. Every kind but `avatar` needs an active couple.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, contentType, sizeBytes]
              properties:
                coupleId: { type: string, format: uuid }
                kind: { $ref: '#/components/schemas/UploadKind' }
                contentType: { type: string, maxLength: 100 }
                sizeBytes: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: Where to PUT the file.
          content:
            application/json:
              schema:
                type: object
                required: [mediaKey, url, headers]
                properties:
                  mediaKey: { type: string, format: uuid }
                  url: { type: string }
                  headers: { type: object, additionalProperties: { type: string } }
        default: { $ref: '#/components/responses/Error' }
  /media/{key}:
    get:
      operationId: getMediaUrl
      summary: Sign a one-hour download of a memory's file, its thumbnail, or a partner's avatar.
      parameters:
        - { name: key, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The signed URL.
          content:
            application/json:
              schema:
                type: object
                required: [url, expiresAt]
                properties:
                  url: { type: string }
                  expiresAt: { type: string, format: date-time }
        default: { $ref: '#/components/responses/Error' }
  /album/countries:
    get:
      operationId: listAlbumCountries
      summary: List the open countries with their counts and covers, latest opened first.
      responses:
        '200':
          description: One entry per open country.
          content:
            application/json:
              schema:
                type: object
                required: [countries]
                properties:
                  countries: { type: array, items: { $ref: '#/components/schemas/AlbumCountry' } }
        default: { $ref: '#/components/responses/Error' }
  /memories:
    get:
      operationId: listMemories
      summary: List a page of 60 memories by `timelineDate`, then `createdAt`, latest first.
      parameters:
        - $ref: '#/components/parameters/Iso2Filter'
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [memories, nextCursor]
                properties:
                  memories: { type: array, items: { $ref: '#/components/schemas/Memory' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMemory
      summary: Post an uploaded file to an open country.
      description: >-
        Fails with 409 `upload_missing` when `mediaKey` or `thumbnailKey` has expired or has no
        stored object, and with 409 `trip_missing` when `tripId` is not a trip of this country.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, coupleId, iso2, kind, mediaKey]
              properties:
                id: { type: string, format: uuid }
                coupleId: { type: string, format: uuid }
                iso2: { $ref: '#/components/schemas/Iso2' }
                kind: { $ref: '#/components/schemas/MemoryKind' }
                mediaKey: { type: string, format: uuid }
                thumbnailKey: { type: string, format: uuid, nullable: true }
                tripId: { type: string, format: uuid, nullable: true }
                caption: { $ref: '#/components/schemas/Caption' }
                durationSec: { type: integer, format: int32, minimum: 0, nullable: true }
                width: { $ref: '#/components/schemas/PixelCount' }
                height: { $ref: '#/components/schemas/PixelCount' }
                waveform: { $ref: '#/components/schemas/Waveform' }
                takenAt: { type: string, format: date, nullable: true }
                postedOn:
                  type: string
                  format: date
                  description: The phone's calendar date. Defaults to today in UTC.
      responses:
        '201': { $ref: '#/components/responses/Memory' }
        default: { $ref: '#/components/responses/Error' }
  /memories/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMemory
      summary: Get one memory.
      responses:
        '200': { $ref: '#/components/responses/Memory' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMemory
      summary: Update the given fields of the caller's own memory.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                caption: { $ref: '#/components/schemas/Caption' }
                tripId: { type: string, format: uuid, nullable: true }
      responses:
        '200': { $ref: '#/components/responses/Memory' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMemory
      summary: Delete the caller's own memory with its comments and files.
      responses:
        '204': { description: The memory was deleted. }
        default: { $ref: '#/components/responses/Error' }
  /comments:
    get:
      operationId: listComments
      summary: List a memory's comments, oldest first.
      parameters:
        - { name: memoryId, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The comments.
          content:
            application/json:
              schema:
                type: object
                required: [comments]
                properties:
                  comments: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createComment
      summary: Comment on a memory.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, memoryId, text]
              properties:
                id: { type: string, format: uuid }
                memoryId: { type: string, format: uuid }
                text: { $ref: '#/components/schemas/CommentText' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Error' }
  /comments/{id}:
    delete:
      operationId: deleteComment
      summary: Delete the caller's own comment.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The comment was deleted. }
        default: { $ref: '#/components/responses/Error' }
  /exports:
    post:
      operationId: createExport
      summary: Create a short-lived link that streams the album as a ZIP.
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema:
                type: object
                required: [url, expiresAt, mediaSizeBytes]
                properties:
                  url: { type: string }
                  expiresAt: { type: string, format: date-time }
                  mediaSizeBytes:
                    type: integer
                    format: int64
                    description: The size of the media files, which the ZIP slightly exceeds.
        default: { $ref: '#/components/responses/Error' }
  /exports/{token}:
    get:
      operationId: downloadExport
      summary: Stream the ZIP. A failure aborts the connection before the ZIP's central directory.
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 1000 } }
      responses:
        '200':
          description: The album.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Iso2: { name: iso2, in: path, required: true, schema: { $ref: '#/components/schemas/Iso2' } }
    Iso2Filter: { name: iso2, in: query, schema: { $ref: '#/components/schemas/Iso2' } }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Session:
      description: A bearer token.
      content:
        application/json:
          schema:
            type: object
            required: [token]
            properties:
              token: { type: string }
    Me:
      description: The caller's account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Me' }
    CountryState:
      description: The country's state, as the caller sees it.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CountryState' }
    Trip:
      description: The trip.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Trip' }
    Memory:
      description: The memory.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Memory' }
  schemas:
    EmailAddress:
      type: string
      minLength: 3
      maxLength: 254
      description: Trimmed and compared without case.
    DisplayName: { type: string, minLength: 1, maxLength: 30 }
    TripTitle: { type: string, maxLength: 60, nullable: true }
    TripNote: { type: string, maxLength: 500, nullable: true }
    Caption: { type: string, maxLength: 300, nullable: true }
    CommentText: { type: string, minLength: 1, maxLength: 500 }
    Iso2: { type: string, pattern: '^[A-Z]{2}$' }
    PixelCount: { type: integer, format: int32, minimum: 1, maximum: 32768, nullable: true }
    Waveform:
      type: array
      nullable: true
      maxItems: 64
      description: Evenly spaced loudness samples of a voice note.
      items: { type: integer, format: int32, minimum: 0, maximum: 100 }
    MemoryKind: { type: string, enum: [photo, video, voice] }
    UploadKind:
      type: string
      enum: [photo, video, voice, thumbnail, avatar]
      x-limits:
        photo: { maxSizeBytes: 20971520, contentTypes: [image/jpeg] }
        video:
          maxSizeBytes: 209715200
          maxDurationSec: 60
          contentTypes: [video/mp4, video/quicktime, video/webm]
        voice:
          { maxSizeBytes: 20971520, maxDurationSec: 300, contentTypes: [audio/mp4, audio/webm] }
        thumbnail: { maxSizeBytes: 1048576, contentTypes: [image/jpeg] }
        avatar: { maxSizeBytes: 2097152, contentTypes: [image/jpeg] }
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - unauthorized
            - forbidden
            - not_found
            - conflict
            - rate_limited
            - body_too_large
            - invalid_passcode
            - own_code
            - invalid_code
            - already_paired
            - couple_required
            - couple_mismatch
            - country_open
            - country_not_open
            - already_asked
            - partner_finished
            - future_anniversary
            - file_too_large
            - quota_exceeded
            - upload_missing
            - trip_missing
            - unavailable
            - internal
        message: { type: string, description: Technical English that names the field at fault. }
    NotifyPrefs:
      type: object
      required: [askScratch, yourTurn, opened, comment, email]
      properties: &notifyPrefsProperties
        askScratch: { type: boolean }
        yourTurn: { type: boolean }
        opened: { type: boolean }
        comment: { type: boolean }
        email: { type: boolean, description: Whether unread notifications are sent as a digest. }
    NotifyPrefsUpdate:
      type: object
      properties: *notifyPrefsProperties
    User:
      type: object
      required:
        [id, email, displayName, hasChosenName, avatarKey, avatarUrl, notifyPrefs, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        hasChosenName:
          type: boolean
          description: False while `displayName` is still the address's local part.
        avatarKey: { type: string, format: uuid, nullable: true }
        avatarUrl: { type: string, nullable: true }
        notifyPrefs: { $ref: '#/components/schemas/NotifyPrefs' }
        createdAt: { type: string, format: date-time }
    Partner:
      type: object
      required: [id, displayName, avatarKey, avatarUrl]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        avatarKey: { type: string, format: uuid, nullable: true }
        avatarUrl: { type: string, nullable: true }
    Couple:
      type: object
      required: [id, status, memberA, memberB, anniversary, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [pending, active] }
        memberA: { type: string, format: uuid }
        memberB: { type: string, format: uuid, nullable: true }
        anniversary: { type: string, format: date, nullable: true }
        createdAt:
          type: string
          format: date-time
          description: When the couple first became active.
    DissolvedCouple:
      type: object
      description: The caller's latest dissolved couple, while they have no active one.
      required: [id, partnerName, dissolvedAt, isDissolvedByMe, restorableUntil]
      properties:
        id: { type: string, format: uuid }
        partnerName: { type: string, nullable: true, description: Null after an account deletion. }
        dissolvedAt: { type: string, format: date-time }
        isDissolvedByMe: { type: boolean }
        restorableUntil:
          type: string
          format: date-time
          nullable: true
          description: Null after an account deletion.
    InviteCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
    Me:
      type: object
      required: [user, couple, partner, inviteCode, dissolvedCouple]
      properties:
        user: { $ref: '#/components/schemas/User' }
        couple: { nullable: true, allOf: [$ref: '#/components/schemas/Couple'] }
        partner: { nullable: true, allOf: [$ref: '#/components/schemas/Partner'] }
        inviteCode: { nullable: true, allOf: [$ref: '#/components/schemas/InviteCode'] }
        dissolvedCouple: { nullable: true, allOf: [$ref: '#/components/schemas/DissolvedCouple'] }
    CountryState:
      type: object
      required:
        - iso2
        - state
        - openedAt
        - revision
        - myProgress
        - myFinishedAt
        - partnerProgress
        - partnerFinishedAt
        - nextAskAt
        - isCelebrated
      properties:
        iso2: { $ref: '#/components/schemas/Iso2' }
        state:
          type: string
          enum: [locked, halfA, halfB, open]
          description: '`halfA` means that only `memberA` has finished.'
        openedAt: { type: string, format: date-time, nullable: true }
        revision: { type: integer, format: int32, description: How often the caller has undone it. }
        myProgress: { type: number, format: double }
        myFinishedAt: { type: string, format: date-time, nullable: true }
        partnerProgress: { type: number, format: double }
        partnerFinishedAt: { type: string, format: date-time, nullable: true }
        nextAskAt:
          type: string
          format: date-time
          nullable: true
          description: 12 hours after the caller's latest ask.
        isCelebrated: { type: boolean, description: Whether the caller has seen the opening. }
    Notification:
      type: object
      required: [id, type, payload, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [askScratch, yourTurn, opened, comment] }
        payload:
          type: object
          required: [iso2]
          properties:
            iso2: { $ref: '#/components/schemas/Iso2' }
            memoryId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    AuthenticateMessage:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
    ServerEvent:
      type: object
      description: >-
        `heartbeat` arrives every 25 seconds, because React Native does not expose ping frames.
        Pairing and unpairing invalidate only `me`.
      required: [type]
      properties:
        type: { type: string, enum: [ready, heartbeat, invalidate, notification] }
        resources:
          type: array
          items: { type: string, enum: [me, states, trips, memories, comments] }
        notification: { $ref: '#/components/schemas/Notification' }
    Trip:
      type: object
      required: [id, iso2, title, startDate, endDate, note, createdBy]
      properties:
        id: { type: string, format: uuid }
        iso2: { $ref: '#/components/schemas/Iso2' }
        title: { $ref: '#/components/schemas/TripTitle' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, nullable: true }
        note: { $ref: '#/components/schemas/TripNote' }
        createdBy: { type: string, format: uuid }
    AlbumCountry:
      type: object
      required: [iso2, memoryCount, tripCount, coverKey, coverUrl]
      properties:
        iso2: { $ref: '#/components/schemas/Iso2' }
        memoryCount: { type: integer }
        tripCount: { type: integer }
        coverKey: { type: string, format: uuid, nullable: true }
        coverUrl: { type: string, nullable: true, description: The latest thumbnail. }
    Memory:
      type: object
      required:
        - id
        - iso2
        - tripId
        - tripTitle
        - authorId
        - kind
        - mediaKey
        - contentType
        - thumbnailKey
        - thumbnailUrl
        - durationSec
        - width
        - height
        - waveform
        - caption
        - takenAt
        - timelineDate
        - commentCount
        - createdAt
      properties:
        id: { type: string, format: uuid }
        iso2: { $ref: '#/components/schemas/Iso2' }
        tripId: { type: string, format: uuid, nullable: true }
        tripTitle: { $ref: '#/components/schemas/TripTitle' }
        authorId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MemoryKind' }
        mediaKey: { type: string, format: uuid }
        contentType: { type: string }
        thumbnailKey: { type: string, format: uuid, nullable: true }
        thumbnailUrl: { type: string, nullable: true, description: Signed for one hour. }
        durationSec: { type: integer, format: int32, nullable: true }
        width: { $ref: '#/components/schemas/PixelCount' }
        height: { $ref: '#/components/schemas/PixelCount' }
        waveform: { $ref: '#/components/schemas/Waveform' }
        caption: { $ref: '#/components/schemas/Caption' }
        takenAt: { type: string, format: date, nullable: true }
        timelineDate:
          type: string
          format: date
          description: The trip's start date, or the posting date without a trip.
        commentCount: { type: integer }
        createdAt: { type: string, format: date-time }
    Comment:
      type: object
      required: [id, memoryId, authorId, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        memoryId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/CommentText' }
        createdAt: { type: string, format: date-time }
