openapi: 3.0.3
info:
  title: Wetside API
  version: 1.0.0
  description: |
    Requests are validated against this document. Unknown and server-owned
    request fields are ignored. Optional response fields are omitted, never
    null. `x-curator-only` restricts an operation to curators, and
    `x-max-body-bytes` replaces the body limit of 64 KiB.

security:
  - session: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report readiness; 503 while PostgreSQL is unreachable
      security: []
      responses:
        '200':
          {
            description: Ready.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Health' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestCode
      tags: [account]
      summary: Mail a six-digit sign-in code
      description: The code expires in 10 minutes, allows 5 attempts and replaces any earlier code.
      security: []
      requestBody:
        {
          required: true,
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/CodeInput' } },
            },
        }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Failure' }

  /auth/login:
    post:
      operationId: login
      tags: [account]
      summary: Exchange a sign-in code for a session, creating the account if it is new
      description: A wrong, used or expired code is a 400 with the code `invalid_code`.
      security: []
      requestBody:
        {
          required: true,
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/LoginInput' } },
            },
        }
      responses:
        '200':
          {
            description: Signed in.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Session' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [account]
      summary: Issue a new token for the current session
      description: A token lasts 365 days. The previous token stays valid, so a lost response is harmless.
      responses:
        '200':
          {
            description: Renewed.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Session' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /auth/logout:
    post:
      operationId: logout
      tags: [account]
      summary: Revoke every token of the current session
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Get the signed-in user
      responses:
        '200':
          {
            description: The user.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/User' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Set the display name or accept the community terms
      requestBody:
        {
          required: true,
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/UserInput' } },
            },
        }
      responses:
        '200':
          {
            description: The user.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/User' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteMe
      tags: [account]
      summary: Delete the account with its records, photos, ratings and sessions
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }

  /catalogue:
    get:
      operationId: getCatalogue
      tags: [catalogue]
      summary: Get the whole catalogue, or its changes after a cursor
      security: []
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          {
            description: The changes.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/CatalogueChanges' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /catalogue/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putCatalogueRecord
      tags: [catalogue]
      summary: Add or edit a catalogue record
      x-curator-only: true
      requestBody:
        {
          required: true,
          content:
            {
              application/json:
                {
                  schema: { $ref: '#/components/schemas/CatalogueRecordInput' },
                },
            },
        }
      responses:
        '200':
          {
            description: The stored record.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Combination' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCatalogueRecord
      tags: [catalogue]
      summary: Retire a catalogue record
      x-curator-only: true
      responses:
        '204': { description: Retired. }
        default: { $ref: '#/components/responses/Failure' }

  /combinations:
    get:
      operationId: listChanges
      tags: [sync]
      summary: Get the user's combinations and schemes that changed after a cursor
      parameters:
        - $ref: '#/components/parameters/Since'
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 200, default: 50 },
          }
      responses:
        '200':
          {
            description: One page of changes.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/SyncChanges' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /combinations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCombination
      tags: [community]
      summary: Get an own, shared or catalogue record
      description: 404 when it is private, deleted or by an author whom the caller blocked.
      security: [{}, { session: [] }]
      responses:
        '200':
          {
            description: The record.,
            content:
              {
                application/json:
                  {
                    schema: { $ref: '#/components/schemas/CombinationDetail' },
                  },
              },
          }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: putCombination
      tags: [sync]
      summary: Create or replace an own record; the later updatedAt wins
      description: Upload its schemes first. 403 for a catalogue record or another member's.
      requestBody:
        {
          required: true,
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/CombinationInput' } },
            },
        }
      responses:
        '200':
          {
            description: The winning record or tombstone.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Combination' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCombination
      tags: [sync]
      summary: Delete an own record, unless it was edited after updatedAt
      description: An unknown id gets a tombstone, so that a delayed PUT cannot create the record.
      parameters:
        - $ref: '#/components/parameters/DeletedAt'
        - $ref: '#/components/parameters/MutationId'
      responses:
        '200':
          {
            description: The winning record or tombstone.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Combination' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /agitation-schemes/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putScheme
      tags: [sync]
      summary: Create or replace an own scheme; the later updatedAt wins
      requestBody:
        {
          required: true,
          content:
            {
              application/json:
                {
                  schema: { $ref: '#/components/schemas/AgitationSchemeInput' },
                },
            },
        }
      responses:
        '200':
          {
            description: The winning scheme or tombstone.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/AgitationScheme' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteScheme
      tags: [sync]
      summary: Delete an own scheme, unless it was edited after updatedAt
      description: The tombstone keeps its pattern for the records that still reference it.
      parameters:
        - $ref: '#/components/parameters/DeletedAt'
        - $ref: '#/components/parameters/MutationId'
      responses:
        '200':
          {
            description: The winning scheme or tombstone.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/AgitationScheme' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /combinations/{id}/share:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: shareCombination
      tags: [community]
      summary: Share an own record
      description: Leaves updatedAt unchanged. 403 until the user has accepted the terms, and with the code `record_hidden` after a curator hid it.
      responses:
        '200':
          {
            description: The record.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Combination' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unshareCombination
      tags: [community]
      summary: Unshare an own record, keeping its ratings
      responses:
        '200':
          {
            description: The record.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Combination' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /combinations/{id}/rating:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: rateCombination
      tags: [community]
      summary: Rate a catalogue record or another member's shared record
      requestBody:
        {
          required: true,
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/RatingInput' } },
            },
        }
      responses:
        '200':
          {
            description: The new average.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/RatingSummary' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /combinations/{id}/uses/{sessionId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - {
          name: sessionId,
          in: path,
          required: true,
          description: The timer session's id.,
          schema: { type: string, format: uuid },
        }
    put:
      operationId: recordUse
      tags: [community]
      summary: Count a finished run, once per timer session
      responses:
        '200':
          {
            description: The new count.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/UseSummary' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /community:
    get:
      operationId: listCommunity
      tags: [community]
      summary: List shared records
      description: Text filters match the whole name, ignoring case, spacing and punctuation. A catalogue film or developer also matches by its aliases. An empty parameter is no filter.
      security: [{}, { session: [] }]
      parameters:
        - {
            name: sort,
            in: query,
            schema: { $ref: '#/components/schemas/CommunitySort' },
          }
        - {
            name: q,
            in: query,
            description: 'Word prefixes in any order, such as `hp5 id11 1:1`.',
            schema: { type: string, maxLength: 100 },
          }
        - { name: film, in: query, schema: { type: string, maxLength: 60 } }
        - {
            name: developer,
            in: query,
            schema: { type: string, maxLength: 60 },
          }
        - { name: dilution, in: query, schema: { type: string, maxLength: 20 } }
        - {
            name: ei,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 12800 },
          }
        - {
            name: process,
            in: query,
            schema: { $ref: '#/components/schemas/Process' },
          }
        - {
            name: format,
            in: query,
            schema: { $ref: '#/components/schemas/FilmFormat' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          {
            description: One page.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/CommunityPage' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /combinations/{id}/reports:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createReport
      tags: [moderation]
      summary: Report another member's shared record or one of its photos
      description: A repeat replaces the caller's open report of the record.
      requestBody:
        {
          required: true,
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/ReportInput' } },
            },
        }
      responses:
        '204': { description: Reported. }
        default: { $ref: '#/components/responses/Failure' }

  /reports:
    get:
      operationId: listReports
      tags: [moderation]
      summary: List the open reports of shared records, oldest first
      x-curator-only: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          {
            description: One page.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/ReportPage' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /reports/{id}/dismiss:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: dismissReport
      tags: [moderation]
      summary: Close a report and leave its record shared
      x-curator-only: true
      responses:
        '204': { description: Closed. }
        default: { $ref: '#/components/responses/Failure' }

  /reports/{id}/hide:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: hideReportedRecord
      tags: [moderation]
      summary: Unshare the reported record permanently and close all its reports
      x-curator-only: true
      responses:
        '204': { description: Hidden. }
        default: { $ref: '#/components/responses/Failure' }

  /blocks:
    get:
      operationId: listBlocks
      tags: [moderation]
      summary: List the members whom the caller blocked, at most 1,000
      responses:
        '200':
          {
            description: All of them.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/BlockList' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /blocks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: blockUser
      tags: [moderation]
      summary: Hide the records of the member with this id from the caller
      responses:
        '204': { description: Blocked. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockUser
      tags: [moderation]
      summary: Remove a block
      responses:
        '204': { description: Unblocked. }
        default: { $ref: '#/components/responses/Failure' }

  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: Receive change notices over a WebSocket
      description: |
        Each text message is an `Event`. A signed-in client sends the
        Authorization header, or offers the subprotocols `wetside` and its
        token: `new WebSocket(url, ['wetside', token])`. Notices are not
        replayed, so pull after connecting.
      security: [{}, { session: [] }]
      responses:
        '101':
          {
            description: Upgraded.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Event' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }

  /combinations/{id}/photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/PhotoId'
    put:
      operationId: uploadPhoto
      tags: [photo]
      summary: Add one of up to four photos to an own shared record
      description: The client chooses photoId, so a retry adds no second photo.
      x-max-body-bytes: 12582912
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '202':
          {
            description: Stored and queued for processing.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Photo' } },
              },
          }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePhoto
      tags: [photo]
      summary: Remove a photo from an own record
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Failure' }

  /photos/{photoId}/{size}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
      - {
          name: size,
          in: path,
          required: true,
          schema: { $ref: '#/components/schemas/PhotoSize' },
        }
    get:
      operationId: downloadPhoto
      tags: [photo]
      summary: Get a processed photo of a shared record
      security: []
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    PhotoId:
      {
        name: photoId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    Since:
      name: since
      in: query
      description: The previous `nextCursor`. After a 400 with the code `invalid_cursor`, start again without it.
      schema: { type: string, maxLength: 100 }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The previous page's `nextCursor`.,
        schema: { type: string, maxLength: 200 },
      }
    Limit:
      {
        name: limit,
        in: query,
        schema: { type: integer, minimum: 1, maximum: 50, default: 20 },
      }
    DeletedAt:
      {
        name: updatedAt,
        in: query,
        description: When the user deleted it; the server's time by default.,
        schema: { type: string, format: date-time },
      }
    MutationId:
      {
        name: mutationId,
        in: query,
        description: A repeated id changes nothing.,
        schema: { type: string, format: uuid },
      }

  responses:
    Failure:
      description: Any 4xx or 5xx. Retry after a 429 or 5xx; a 429 has a Retry-After header.
      content:
        { application/json: { schema: { $ref: '#/components/schemas/Error' } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          {
            type: string,
            description: For developers; the app translates `code`.,
          }
        fields:
          type: object
          description: Keyed by path, such as `steps.0.name`.
          additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          invalid_code,
          invalid_cursor,
          unauthorized,
          account_deleted,
          forbidden,
          own_record,
          record_hidden,
          not_found,
          not_shared,
          limit_reached,
          body_too_large,
          unsupported_image,
          corrupt_image,
          image_too_large,
          rate_limited,
          unavailable,
          internal,
        ]
    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          too_short,
          too_long,
          too_small,
          too_large,
          too_few,
          too_many,
          duplicate,
          one_develop_step,
          unknown_scheme,
        ]

    Health:
      type: object
      required: [status]
      properties:
        status:
          {
            type: string,
            enum: [ok, degraded],
            description: '`degraded` while Redis is unreachable.',
          }

    Email:
      {
        type: string,
        maxLength: 254,
        description: Case and surrounding space are ignored.,
      }
    CodeInput:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language:
          {
            type: string,
            maxLength: 35,
            description: 'Language tag for the mail; English unless it is German, French or Spanish.',
            x-go-type-skip-optional-pointer: true,
          }
    LoginInput:
      type: object
      required: [provider, email, token]
      properties:
        provider: { type: string, enum: [email] }
        email: { $ref: '#/components/schemas/Email' }
        token:
          {
            type: string,
            maxLength: 20,
            description: The mailed code. Spaces are ignored.,
          }
    Session:
      type: object
      required: [token, user, serverTime]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    User:
      type: object
      required: [id, email, displayName, isCurator, termsAccepted, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName:
          {
            type: string,
            description: A new account starts with a generated name.,
          }
        isCurator: { type: boolean }
        termsAccepted:
          {
            type: boolean,
            description: False on a new account; the app then asks for a name and the terms.,
          }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    UserInput:
      type: object
      properties:
        displayName:
          { type: string, minLength: 2, maxLength: 30, pattern: '\S.*\S' }
        termsAccepted:
          {
            type: boolean,
            description: Acceptance cannot be withdrawn; false is ignored.,
          }

    Timestamp:
      type: string
      format: date-time
      description: UTC with three fractional digits, so that values sort as text.
      x-go-type: Instant
    Source: { type: string, enum: [catalogue, mine, community] }
    FilmFormat: { type: string, enum: ['35mm', '120', sheet, other] }
    Process: { type: string, enum: [bw, c41, e6] }
    StepKind:
      {
        type: string,
        enum: [presoak, develop, stop, fix, wash, bleach, stabilize, other],
      }
    TempC: { type: number, format: double, minimum: 0, maximum: 100 }

    Combination:
      type: object
      description: A tombstone has `deleted` set; only its id, ownerId and updatedAt are meaningful.
      required:
        [
          id,
          ownerId,
          source,
          film,
          manufacturer,
          format,
          ei,
          developer,
          dilution,
          process,
          baseSeconds,
          baseTempC,
          temperatureCompensated,
          agitationSchemeId,
          notes,
          variations,
          steps,
          shared,
          ratingAvg,
          ratingCount,
          useCount,
          updatedAt,
          deleted,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, nullable: true }
        source: { $ref: '#/components/schemas/Source' }
        film: { type: string }
        manufacturer: { type: string }
        format: { $ref: '#/components/schemas/FilmFormat' }
        applicableFormats:
          {
            type: array,
            items: { $ref: '#/components/schemas/FilmFormat' },
            x-go-type-skip-optional-pointer: true,
          }
        ei: { type: integer }
        developer: { type: string }
        dilution: { type: string }
        process: { $ref: '#/components/schemas/Process' }
        baseSeconds: { type: integer }
        baseTempC: { type: number, format: double }
        temperatureCompensated: { type: boolean }
        agitationSchemeId: { type: string, format: uuid }
        notes: { type: string }
        variations:
          { type: array, items: { $ref: '#/components/schemas/Variation' } }
        steps: { type: array, items: { $ref: '#/components/schemas/Step' } }
        shared: { type: boolean }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        useCount: { type: integer }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        publication: { $ref: '#/components/schemas/Publication' }
        authorName: { type: string, description: On community records. }
        photos:
          type: array
          description: On shared records. Only the owner gets photos that are not ready.
          items: { $ref: '#/components/schemas/Photo' }
          x-go-type-skip-optional-pointer: true
    Variation:
      type: object
      required: [id, tempC, seconds, computed]
      properties:
        id: { type: string, format: uuid }
        tempC: { type: number, format: double }
        seconds: { type: integer }
        computed: { type: boolean }
        published: { $ref: '#/components/schemas/PublishedTime' }
    Step:
      type: object
      required: [id, order, name, kind, seconds, useAgitation]
      properties:
        id: { type: string, format: uuid }
        order: { type: integer }
        name: { type: string }
        kind: { $ref: '#/components/schemas/StepKind' }
        seconds: { type: integer }
        useAgitation: { type: boolean }
        agitationSchemeId: { type: string, format: uuid }
        tempC: { type: number, format: double }
        tempCMax: { type: number, format: double }
        note: { type: string }
    PublishedTime:
      type: object
      properties:
        sourceId: { type: string, maxLength: 100 }
        page: { type: string, maxLength: 20 }
        secondsMax: { type: integer, minimum: 5, maximum: 7200 }
        notes: { type: string, maxLength: 500 }
        caution: { type: string, maxLength: 500 }
    Publication:
      allOf:
        - $ref: '#/components/schemas/PublishedTime'
        - type: object
          required: [byManufacturer, rotary, agitationStated]
          properties:
            byManufacturer: { type: boolean }
            rotary: { type: boolean }
            agitationStated: { type: boolean }
            citation: { type: string, maxLength: 200 }

    Mutation:
      type: object
      required: [updatedAt]
      properties:
        updatedAt:
          {
            type: string,
            format: date-time,
            description: A future value is clamped to the server's time.,
          }
        mutationId:
          {
            type: string,
            format: uuid,
            description: A repeated id changes nothing.,
          }
        deleted:
          {
            type: boolean,
            default: false,
            description: True acts as DELETE.,
            x-go-type-skip-optional-pointer: true,
          }
    RecipeInput:
      type: object
      required: [film, ei, developer, process, baseSeconds, baseTempC]
      properties:
        film: { type: string, minLength: 1, maxLength: 60, pattern: '\S' }
        manufacturer:
          {
            type: string,
            maxLength: 60,
            default: '',
            x-go-type-skip-optional-pointer: true,
          }
        format: { $ref: '#/components/schemas/FilmFormat' }
        applicableFormats:
          {
            type: array,
            maxItems: 4,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/FilmFormat' },
            x-go-type-skip-optional-pointer: true,
          }
        ei: { type: integer, minimum: 1, maximum: 12800 }
        developer: { type: string, minLength: 1, maxLength: 60, pattern: '\S' }
        dilution:
          {
            type: string,
            maxLength: 20,
            default: '',
            x-go-type-skip-optional-pointer: true,
          }
        process: { $ref: '#/components/schemas/Process' }
        baseSeconds: { type: integer, minimum: 10, maximum: 7200 }
        baseTempC: { $ref: '#/components/schemas/TempC' }
        temperatureCompensated:
          {
            type: boolean,
            default: true,
            description: Always stored as false for colour.,
            x-go-type-skip-optional-pointer: true,
          }
        agitationSchemeId:
          {
            type: string,
            format: uuid,
            description: An own or catalogue scheme; Ilford's by default.,
          }
        notes:
          {
            type: string,
            maxLength: 500,
            default: '',
            x-go-type-skip-optional-pointer: true,
          }
        variations:
          {
            type: array,
            maxItems: 50,
            items: { $ref: '#/components/schemas/VariationInput' },
            x-go-type-skip-optional-pointer: true,
          }
        steps:
          type: array
          description: Exactly one is a develop step, which is also the default. Only a B&W catalogue record may have none.
          maxItems: 15
          items: { $ref: '#/components/schemas/StepInput' }
          x-go-type-skip-optional-pointer: true
    CombinationInput:
      allOf:
        - $ref: '#/components/schemas/RecipeInput'
        - $ref: '#/components/schemas/Mutation'
      x-go-type: SyncedRecipeInput
    CatalogueRecordInput:
      allOf:
        - $ref: '#/components/schemas/RecipeInput'
        - type: object
          properties:
            publication: { $ref: '#/components/schemas/Publication' }
      x-go-type: PublishedRecipeInput
    VariationInput:
      type: object
      required: [tempC, seconds]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: Unique within the record; generated by default.,
          }
        tempC: { $ref: '#/components/schemas/TempC' }
        seconds: { type: integer, minimum: 5, maximum: 7200 }
        computed:
          {
            type: boolean,
            default: false,
            x-go-type-skip-optional-pointer: true,
          }
        published: { $ref: '#/components/schemas/PublishedTime' }
    StepInput:
      type: object
      required: [order, name, kind, seconds]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: Unique within the record; generated by default.,
          }
        order: { type: integer, minimum: 1, maximum: 15 }
        name: { type: string, minLength: 1, maxLength: 30, pattern: '\S' }
        kind: { $ref: '#/components/schemas/StepKind' }
        seconds: { type: integer, minimum: 5, maximum: 7200 }
        useAgitation:
          {
            type: boolean,
            default: false,
            x-go-type-skip-optional-pointer: true,
          }
        agitationSchemeId: { type: string, format: uuid }
        tempC: { $ref: '#/components/schemas/TempC' }
        tempCMax: { $ref: '#/components/schemas/TempC' }
        note: { type: string, maxLength: 500 }

    AgitationEvent:
      type: object
      required: [offsetSeconds, seconds]
      properties:
        offsetSeconds: { type: integer, minimum: 0, maximum: 7200 }
        seconds: { type: integer, minimum: 1, maximum: 7200 }
    AgitationScheme:
      type: object
      required:
        [
          id,
          ownerId,
          name,
          initialSeconds,
          intervalSeconds,
          agitateSeconds,
          customEvents,
          updatedAt,
          deleted,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, nullable: true }
        name: { type: string }
        initialSeconds: { type: integer }
        intervalSeconds: { type: integer }
        agitateSeconds: { type: integer }
        customEvents:
          {
            type: array,
            items: { $ref: '#/components/schemas/AgitationEvent' },
          }
        inversionCount: { type: integer }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    AgitationSchemeInput:
      type: object
      required: [name, initialSeconds, intervalSeconds, agitateSeconds]
      properties:
        name: { type: string, minLength: 1, maxLength: 60, pattern: '\S' }
        initialSeconds: { type: integer, minimum: 0, maximum: 120 }
        intervalSeconds: { type: integer, minimum: 0, maximum: 600 }
        agitateSeconds: { type: integer, minimum: 0, maximum: 60 }
        customEvents:
          {
            type: array,
            maxItems: 60,
            items: { $ref: '#/components/schemas/AgitationEvent' },
            x-go-type-skip-optional-pointer: true,
          }
        inversionCount: { type: integer, minimum: 0, maximum: 100 }
        updatedAt:
          {
            type: string,
            format: date-time,
            description: The server's time by default. A future value is clamped.,
          }
        mutationId:
          {
            type: string,
            format: uuid,
            description: A repeated id changes nothing.,
          }
        deleted:
          {
            type: boolean,
            default: false,
            description: True acts as DELETE.,
            x-go-type-skip-optional-pointer: true,
          }

    SyncChanges:
      type: object
      description: Includes tombstones. A record's scheme can arrive on a later page.
      required: [items, schemes, nextCursor, hasMore, serverTime]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Combination' } }
        schemes:
          {
            type: array,
            items: { $ref: '#/components/schemas/AgitationScheme' },
          }
        nextCursor: { type: string }
        hasMore: { type: boolean }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    CatalogueChanges:
      type: object
      description: '`reference` is present when it changed. A new rating changes its record.'
      required: [items, deletedIds, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Combination' } }
        deletedIds: { type: array, items: { type: string, format: uuid } }
        nextCursor: { type: string }
        reference: { $ref: '#/components/schemas/CatalogueReference' }
    CatalogueReference:
      type: object
      required: [schemes, films, developers, sources, kits]
      properties:
        schemes:
          {
            type: array,
            items: { $ref: '#/components/schemas/CatalogueScheme' },
          }
        films: { type: array, items: { $ref: '#/components/schemas/Film' } }
        developers:
          { type: array, items: { $ref: '#/components/schemas/Developer' } }
        sources:
          {
            type: array,
            items: { $ref: '#/components/schemas/SourceDocument' },
          }
        kits: { type: array, items: { $ref: '#/components/schemas/ColourKit' } }
    CatalogueScheme:
      allOf:
        - $ref: '#/components/schemas/AgitationScheme'
        - type: object
          required: [slug]
          properties:
            slug: { type: string }
    Film:
      type: object
      required: [name, manufacturer, process, aliases]
      properties:
        name: { type: string }
        manufacturer: { type: string }
        boxIso: { type: integer }
        process: { $ref: '#/components/schemas/Process' }
        aliases: { type: array, items: { type: string } }
    Developer:
      type: object
      required: [name, manufacturer, process, aliases]
      properties:
        name: { type: string }
        manufacturer: { type: string }
        process: { $ref: '#/components/schemas/Process' }
        aliases: { type: array, items: { type: string } }
    SourceDocument:
      type: object
      required: [id, publisher, title, edition]
      properties:
        id: { type: string }
        publisher: { type: string }
        title: { type: string }
        edition: { type: string }
        transcribedBy: { type: string }
        transcriptionLicence: { type: string }
        url: { type: string }
    ColourKit:
      type: object
      required: [developer, process, steps, pushPullTimes]
      properties:
        developer: { type: string }
        process: { $ref: '#/components/schemas/Process' }
        steps: { type: array, items: { $ref: '#/components/schemas/Step' } }
        pushPullTimes:
          { type: array, items: { $ref: '#/components/schemas/PushPullTime' } }
    PushPullTime:
      type: object
      required: [stops, tempC, agitationSchemeId, sourceId]
      properties:
        stops: { type: number, format: double }
        tempC: { type: number, format: double }
        seconds: { type: integer }
        deltaSeconds: { type: integer }
        agitationSchemeId: { type: string, format: uuid }
        sourceId: { type: string }

    CommunitySort:
      { type: string, enum: [rating, newest, used], default: rating }
    CommunityPage:
      type: object
      required: [items, schemes]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Combination' } }
        schemes:
          {
            type: array,
            description: Every scheme that the items reference.,
            items: { $ref: '#/components/schemas/AgitationScheme' },
          }
        nextCursor: { type: string, description: Omitted on the last page. }
    CombinationDetail:
      type: object
      required: [combination, schemes]
      properties:
        combination: { $ref: '#/components/schemas/Combination' }
        schemes:
          {
            type: array,
            description: Every scheme that the record references.,
            items: { $ref: '#/components/schemas/AgitationScheme' },
          }
        myRating: { type: integer, description: The caller's stars. }
        shareUrl:
          {
            type: string,
            description: '`PUBLIC_URL/c/{id}`; omitted on a private record.',
          }
    RatingInput:
      type: object
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
    RatingSummary:
      type: object
      required: [ratingAvg, ratingCount, myRating]
      properties:
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        myRating: { type: integer }
    UseSummary:
      type: object
      required: [useCount]
      properties:
        useCount: { type: integer }

    ReportReason:
      { type: string, enum: [spam, offensive, dangerous, copyright, other] }
    ReportInput:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
        comment:
          {
            type: string,
            maxLength: 500,
            default: '',
            x-go-type-skip-optional-pointer: true,
          }
        photoId: { type: string, format: uuid }
    Report:
      type: object
      required: [id, reason, comment, createdAt, combination]
      properties:
        id: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        comment: { type: string }
        photoId: { type: string, format: uuid }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        combination: { $ref: '#/components/schemas/Combination' }
    ReportPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string, description: Omitted on the last page. }
    BlockedUser:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    BlockList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }

    EventType:
      type: string
      description: |
        `rating`: a public record's average changed.
        `community`: a record was shared, edited while shared, or withdrawn; without combinationId, several were.
        `catalogue`: the catalogue has a delta.
        `sync`: the user's own records changed.
      enum: [rating, community, catalogue, sync]
    Event:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        combinationId: { type: string, format: uuid }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }

    PhotoStatus: { type: string, enum: [processing, ready, failed] }
    PhotoSize: { type: string, enum: [thumbnail, display] }
    Photo:
      type: object
      description: The paths are relative to the API's address, and return 404 until the photo is ready.
      required: [id, status, width, height, thumbnailPath, displayPath]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PhotoStatus' }
        width:
          { type: integer, description: Of the display size; 0 until ready. }
        height: { type: integer }
        thumbnailPath: { type: string }
        displayPath: { type: string }
