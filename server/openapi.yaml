openapi: 3.0.3
info:
  title: Congress Agenda API
  version: 1.0.0
  description: >-
    Content, sign-in, registrations and check-in for the Congress Agenda app.
    An absent optional field is omitted, never null or "". An empty list is [].
    A refused request changes nothing.
servers:
  - url: /
tags:
  - { name: App, description: Routes that the phone app calls. }
  - { name: Organiser, description: Routes that need ADMIN_API_KEY. }
  - { name: Check-in, description: Routes that need CHECK_IN_API_KEY. }
  - { name: Health, description: Probes for a proxy or a supervisor. }
security: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [Health]
      summary: Check that the process serves
      responses:
        '204': { description: The process serves. }
  /health/ready:
    get:
      operationId: getReadiness
      tags: [Health]
      summary: Check PostgreSQL and Redis
      responses:
        '204': { description: Both answer. }
        '503': { $ref: '#/components/responses/Unavailable' }

  /content/version:
    get:
      operationId: getContentVersion
      tags: [App]
      summary: Get the published version
      responses:
        '200':
          description: The published version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContentVersion' }
        '404': { $ref: '#/components/responses/ContentNotPublished' }
  /content:
    get:
      operationId: getContent
      tags: [App]
      summary: Get the published content
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The content, gzipped if Accept-Encoding allows it.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Content' }
        '304': { description: If-None-Match has the current ETag. }
        '404': { $ref: '#/components/responses/ContentNotPublished' }
  /content/updates:
    get:
      operationId: subscribeToContentUpdates
      tags: [App]
      summary: Open a WebSocket that announces each version
      description: >-
        The server sends a ContentVersion as a text message on connect (if content is published) and after each
        publish. The client sends nothing.
      responses:
        '101': { description: The WebSocket is open. }
        '426':
          description: The request is not a WebSocket handshake (`upgrade_required`).
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /files/{name}:
    get:
      operationId: getFile
      tags: [App]
      summary: Get an uploaded image
      parameters:
        - { name: name, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The image. Its name is a hash of its bytes, so it may be cached for ever.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
        '304': { description: The file has not changed since If-Modified-Since. }
        '404': { $ref: '#/components/responses/NotFound' }

  /auth/request-code:
    post:
      operationId: requestCode
      tags: [App]
      summary: Email a one-time sign-in code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '202': { description: 'Accepted for any well-formed address, registered or not.' }
        '400': { $ref: '#/components/responses/Malformed' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [App]
      summary: Exchange a code for a token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: A bearer token that is valid for 90 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Token' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401':
          description: The code is wrong, used or expired (`invalid_code`).
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /registration:
    get:
      operationId: getRegistration
      tags: [App]
      summary: Get the signed-in attendee's registration
      security: [{ attendeeToken: [] }]
      responses:
        '200':
          description: The attendee's registrations, combined into one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Registration' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/RegistrationNotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /admin/content:
    put:
      operationId: publishContent
      tags: [Organiser]
      summary: Publish content
      description: >-
        The server derives `contentVersion`, each session's `day` and `updatedAt`, and each speaker's
        `sessionIds`, and ignores them in the body. Publishing identical content keeps the version.
      security: [{ adminKey: [] }]
      parameters:
        - $ref: '#/components/parameters/DryRun'
        - $ref: '#/components/parameters/BaseVersion'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Content' }
      responses:
        '200': { $ref: '#/components/responses/Published' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/VersionConflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/content/import:
    post:
      operationId: importContent
      tags: [Organiser]
      summary: Publish content from a workbook or a CSV file
      description: Only the sheets that are present are replaced.
      security: [{ adminKey: [] }]
      parameters:
        - $ref: '#/components/parameters/DryRun'
        - $ref: '#/components/parameters/BaseVersion'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary, description: An .xlsx or .csv file. }
                sheet:
                  {
                    type: string,
                    description: 'The sheet that a .csv file holds, such as Sessions.',
                  }
      responses:
        '200': { $ref: '#/components/responses/Published' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/VersionConflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/content/export:
    get:
      operationId: exportContent
      tags: [Organiser]
      summary: Download the published content as a workbook
      description: Before the first publish, the workbook is the empty template.
      security: [{ adminKey: [] }]
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/content/versions:
    get:
      operationId: listContentVersions
      tags: [Organiser]
      summary: List the publish history
      security: [{ adminKey: [] }]
      responses:
        '200':
          description: Every version, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContentVersionList' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/content/versions/{version}/restore:
    post:
      operationId: restoreContentVersion
      tags: [Organiser]
      summary: Publish an earlier document again, always as a new version
      security: [{ adminKey: [] }]
      parameters:
        - { name: version, in: path, required: true, schema: { type: integer, format: int64 } }
        - $ref: '#/components/parameters/DryRun'
        - $ref: '#/components/parameters/BaseVersion'
      responses:
        '200': { $ref: '#/components/responses/Published' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/VersionConflict' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/files:
    post:
      operationId: uploadFile
      tags: [Organiser]
      summary: Upload an image
      description: The image is oriented, resized and stripped of metadata.
      security: [{ adminKey: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
                  description: A JPEG, PNG or WebP image of at most 10 MB and 40 megapixels.
      responses:
        '200':
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedFile' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /admin/registrations:
    get:
      operationId: searchRegistrations
      tags: [Organiser]
      summary: Search registrations
      security: [{ adminKey: [] }]
      parameters:
        - name: query
          in: query
          description: Matches the name, the email or the registration ID.
          schema: { type: string }
        - { name: page, in: query, schema: { type: integer, minimum: 1, default: 1 } }
      responses:
        '200':
          description: One page of matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegistrationPage' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/registrations/import:
    post:
      operationId: importRegistrations
      tags: [Organiser]
      summary: Add and update registrations from a workbook or a CSV file
      security: [{ adminKey: [] }]
      parameters:
        - $ref: '#/components/parameters/DryRun'
        - name: skipInvalidRows
          in: query
          description: Import the valid rows and list the others, instead of refusing the file.
          schema: { type: boolean, default: false }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary, description: An .xlsx or .csv file. }
      responses:
        '200':
          description: What the import changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegistrationImportReport' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/registrations/export:
    get:
      operationId: exportRegistrations
      tags: [Organiser]
      summary: Download the registrations with each day's check-in time
      security: [{ adminKey: [] }]
      parameters:
        - name: includeBadgeCodes
          in: query
          description: Add the badge codes, for printing paper badges.
          schema: { type: boolean, default: false }
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/registrations/{registrationId}:
    parameters:
      - { name: registrationId, in: path, required: true, schema: { type: string } }
    put:
      operationId: putRegistration
      tags: [Organiser]
      summary: Add or update a registration
      description: Idempotent, for the registration website.
      security: [{ adminKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationInput' }
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegistrationRecord' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/BadgeCodeConflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: deleteRegistration
      tags: [Organiser]
      summary: Erase a registration, and with a person's last one their scans
      security: [{ adminKey: [] }]
      responses:
        '204': { description: The registration is erased. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/RegistrationNotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /admin/sign-in-resets:
    post:
      operationId: resetSignInLimits
      tags: [Organiser]
      summary: Clear an address's sign-in limits
      security: [{ adminKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '204': { description: The limits are cleared. }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /check-ins:
    post:
      operationId: createCheckIn
      tags: [Check-in]
      summary: Record a scan at the door
      description: Repeating a `scanId` returns its first answer.
      security: [{ checkInKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckInRequest' }
      responses:
        '200':
          description: The decision, which may be a refusal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckIn' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '422': { $ref: '#/components/responses/Invalid' }
        '503': { $ref: '#/components/responses/Unavailable' }

components:
  securitySchemes:
    attendeeToken:
      { type: http, scheme: bearer, bearerFormat: JWT, description: From POST /auth/verify. }
    adminKey: { type: http, scheme: bearer, description: The ADMIN_API_KEY setting. }
    checkInKey: { type: http, scheme: bearer, description: The CHECK_IN_API_KEY setting. }

  parameters:
    DryRun:
      name: dryRun
      in: query
      description: Report the changes and store nothing.
      schema: { type: boolean, default: false }
    BaseVersion:
      name: baseVersion
      in: query
      description: Refuse with 409 unless this is the published version. 0 means that nothing is published.
      schema: { type: integer, format: int64, minimum: 0 }

  responses:
    Published:
      description: The publish report.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PublishReport' }
    Workbook:
      description: An .xlsx workbook.
      content:
        application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
          schema: { type: string, format: binary }
    Malformed:
      description: The body or a parameter cannot be parsed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: The credentials are missing or wrong (`unauthorized`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: There is no such resource.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ContentNotPublished:
      description: Nothing is published yet (`content_not_published`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RegistrationNotFound:
      description: There is no such registration (`registration_not_found`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    VersionConflict:
      description: Someone else published in between (`content_version_conflict`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    BadgeCodeConflict:
      description: Another person has the badge code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooLarge:
      description: The input exceeds a size limit.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UnsupportedEncoding:
      description: The request has a Content-Encoding (`unsupported_encoding`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Invalid:
      description: The input breaks a rule. `details` lists the first 100 errors.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: The address has reached a sign-in limit.
      headers:
        Retry-After: { required: true, description: Seconds to wait., schema: { type: integer } }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: A dependency is down or the instance is at capacity. Retry later.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message, details]
      properties:
        code: { type: string, pattern: '^[a-z_]+$' }
        message: { type: string, minLength: 1 }
        details:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/Detail' }
      example:
        code: invalid_content
        message: The programme has errors, so nothing was published.
        details:
          - path: sessions[3].endsAt
            message: The session must end after it starts (4 Dec 2026 09:00).
    Detail:
      description: One error or warning, located by a JSON path or by a spreadsheet cell.
      type: object
      additionalProperties: false
      required: [message]
      properties:
        message: { type: string, minLength: 1 }
        path: { type: string }
        relatedPath:
          { type: string, description: 'The other record, when the detail concerns two.' }
        sheet: { type: string }
        row: { type: integer, minimum: 1 }
        column: { type: string, description: The column's header. }

    ContentVersion:
      type: object
      additionalProperties: false
      required: [contentVersion]
      properties:
        contentVersion: { type: integer, format: int64, minimum: 1 }
      example: { contentVersion: 1795000000 }
    Content:
      type: object
      additionalProperties: false
      required:
        [event, halls, sessions, speakers, products, venue, hotels, attractions, contactChannels]
      properties:
        event: { $ref: '#/components/schemas/Event' }
        halls: { type: array, items: { $ref: '#/components/schemas/Hall' } }
        sessions: { type: array, items: { $ref: '#/components/schemas/Session' } }
        speakers: { type: array, items: { $ref: '#/components/schemas/Speaker' } }
        products: { type: array, items: { $ref: '#/components/schemas/Product' } }
        venue: { $ref: '#/components/schemas/Venue' }
        hotels: { type: array, items: { $ref: '#/components/schemas/Hotel' } }
        attractions: { type: array, items: { $ref: '#/components/schemas/Attraction' } }
        contactChannels: { type: array, items: { $ref: '#/components/schemas/ContactChannel' } }
      # The people and organisations of every example are fictional.
      example:
        event:
          id: congress-2026
          name: Example Aesthetics Congress
          startDate: '2026-12-04'
          endDate: '2026-12-05'
          timeZone: Africa/Cairo
          venueId: museum
          contentVersion: 1795000000
        halls:
          - { id: hall-a, name: Hall A, order: 1 }
        sessions:
          - id: midface-injection
            day: 1
            startsAt: '2026-12-04T09:00:00+02:00'
            endsAt: '2026-12-04T09:45:00+02:00'
            hallId: hall-a
            room: Auditorium
            title: Midface injection with a cannula
            type: live_demo
            description: Entry points, planes and danger zones.
            speakerIds: [lucia-diaz, ahmed-mansour]
            updatedAt: '2026-11-18T11:06:40Z'
          - id: lunch-day-2
            day: 2
            startsAt: '2026-12-05T13:00:00+02:00'
            endsAt: '2026-12-05T14:00:00+02:00'
            hallId: hall-a
            room: ''
            title: Lunch
            type: break
            speakerIds: []
            updatedAt: '2026-11-18T11:06:40Z'
        speakers:
          - id: lucia-diaz
            fullName: Lucía Díaz
            title: Consultant dermatologist
            credentials: MD, PhD
            affiliation: Example Skin Institute
            country: Spain
            scope: international
            bio: Teaches facial anatomy to injectors.
            photoUrl: /files/9f86d081884c7d659a2feaa0c55ad015.jpg
            sessionIds: [midface-injection]
          - id: ahmed-mansour
            fullName: Ahmed Mansour
            country: Egypt
            scope: national
            sessionIds: [midface-injection]
        products:
          - id: congress
            kind: congress
            title: Congress
            dateText: 4–5 December 2026
            description: Both days, in every hall.
            registrationUrl: https://registration.example.com/congress
        venue:
          id: museum
          name: Example Museum
          description: The conference centre is on the lake side.
          lat: 30.008
          lng: 31.248
          mapsQuery: Example Museum, Cairo
        hotels:
          - id: nile
            name: Example Nile Hotel
            description: A shuttle leaves at 08:00.
            distanceKm: 3.2
            lat: 30.03
            lng: 31.23
            bookingUrl: https://hotel.example.com/book
        attractions:
          - id: bazaar
            name: The bazaar
            description: The old market is open until late.
            imageUrl: https://images.example.com/bazaar.jpg
        contactChannels:
          - { kind: whatsapp, value: '+201005550100', label: WhatsApp the team }
          - { kind: email, value: team@example.com, label: Email the team }
    Event:
      type: object
      additionalProperties: false
      required: [id, name, startDate, endDate, timeZone, venueId, contentVersion]
      properties:
        id: { type: string, minLength: 1 }
        name: { type: string, minLength: 1 }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: The day after startDate. }
        timeZone: { type: string, minLength: 1, description: An IANA time zone name. }
        venueId: { type: string, minLength: 1 }
        contentVersion: { type: integer, format: int64, minimum: 1, readOnly: true }
    Hall:
      type: object
      additionalProperties: false
      required: [id, name, order]
      properties:
        id: { type: string, minLength: 1 }
        name: { type: string, minLength: 1 }
        order: { type: integer }
    Session:
      type: object
      additionalProperties: false
      required: [id, day, startsAt, endsAt, hallId, room, title, type, speakerIds, updatedAt]
      properties:
        id: { type: string, minLength: 1 }
        day:
          {
            type: integer,
            enum: [1, 2],
            readOnly: true,
            description: The event day on which the session starts.,
          }
        startsAt:
          {
            type: string,
            format: date-time,
            description: Returned with the event time zone's offset.,
          }
        endsAt:
          {
            type: string,
            format: date-time,
            description: Returned with the event time zone's offset.,
          }
        hallId: { type: string, minLength: 1 }
        room: { type: string, description: Always present; may be empty. }
        title: { type: string, minLength: 1 }
        type:
          type: string
          enum: [lecture, panel, live_demo, workshop, break]
          description: '`live demo` is accepted on input as `live_demo`.'
        description: { type: string, minLength: 1 }
        speakerIds: { type: array, items: { type: string } }
        updatedAt: { type: string, format: date-time, readOnly: true }
    Speaker:
      type: object
      additionalProperties: false
      required: [id, fullName, country, scope, sessionIds]
      properties:
        id: { type: string, minLength: 1 }
        fullName: { type: string, minLength: 1 }
        title: { type: string, minLength: 1 }
        credentials: { type: string, minLength: 1 }
        affiliation: { type: string, minLength: 1 }
        country: { type: string, minLength: 1 }
        scope: { type: string, enum: [international, national] }
        bio: { type: string, minLength: 1 }
        photoUrl: { $ref: '#/components/schemas/ImageUrl' }
        sessionIds:
          { type: array, items: { type: string }, readOnly: true, description: In order of start. }
    Product:
      type: object
      additionalProperties: false
      required: [id, kind, title, dateText, description, registrationUrl]
      properties:
        id: { type: string, minLength: 1 }
        kind: { $ref: '#/components/schemas/ProductKind' }
        title: { type: string, minLength: 1 }
        dateText: { type: string, minLength: 1 }
        description: { type: string, minLength: 1 }
        registrationUrl: { $ref: '#/components/schemas/HttpsUrl' }
    ProductKind:
      type: string
      enum: [congress, cadaveric_course, masterclass]
    Venue:
      type: object
      additionalProperties: false
      required: [id, name, description, lat, lng, mapsQuery]
      properties:
        id: { type: string, minLength: 1 }
        name: { type: string, minLength: 1 }
        description: { type: string, minLength: 1 }
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
        mapsQuery: { type: string, minLength: 1 }
    Hotel:
      type: object
      additionalProperties: false
      required: [id, name, description, distanceKm, lat, lng]
      properties:
        id: { type: string, minLength: 1 }
        name: { type: string, minLength: 1 }
        description: { type: string, minLength: 1 }
        distanceKm: { type: number, minimum: 0 }
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
        bookingUrl: { $ref: '#/components/schemas/HttpsUrl' }
    Attraction:
      type: object
      additionalProperties: false
      required: [id, name, description]
      properties:
        id: { type: string, minLength: 1 }
        name: { type: string, minLength: 1 }
        description: { type: string, minLength: 1 }
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
    ContactChannel:
      type: object
      additionalProperties: false
      required: [kind, value, label]
      properties:
        kind: { type: string, enum: [whatsapp, phone, email] }
        value: { type: string, minLength: 1 }
        label: { type: string, minLength: 1 }
    HttpsUrl:
      type: string
      pattern: '^https://'
    ImageUrl:
      description: An https URL, or a /files/ path that the client resolves against the API URL.
      type: string
      pattern: '^(https://|/files/)'

    PublishReport:
      type: object
      additionalProperties: false
      required: [contentVersion, changes, warnings]
      properties:
        contentVersion:
          type: integer
          format: int64
          minimum: 0
          description: >-
            The published version after the request. A dry run therefore gives the `baseVersion` for the publish
            that follows it.
        changes: { type: array, items: { $ref: '#/components/schemas/Change' } }
        warnings: { type: array, items: { $ref: '#/components/schemas/Detail' } }
    Change:
      type: object
      additionalProperties: false
      required: [entity, id, changeType, changedFields]
      properties:
        entity:
          type: string
          enum: [event, hall, session, speaker, product, venue, hotel, attraction, contactChannel]
        id:
          type: string
          description: 'A contact channel is identified by its kind and ordinal: `phone`, `phone-2`.'
        changeType: { type: string, enum: [added, changed, removed] }
        changedFields:
          type: array
          items: { type: string }
          description: >-
            Empty unless `changeType` is `changed`. `position` means that a product, hotel, attraction or contact
            channel moved within its list.
    ContentVersionList:
      type: object
      additionalProperties: false
      required: [versions]
      properties:
        versions:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [contentVersion, publishedAt, publishedBy]
            properties:
              contentVersion: { type: integer, format: int64, minimum: 1 }
              publishedAt: { type: string, format: date-time }
              publishedBy: { type: string, description: "An organiser's email, or `API`." }
    UploadedFile:
      type: object
      additionalProperties: false
      required: [url]
      properties:
        url: { type: string, pattern: '^/files/' }

    EmailRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string }
        code: { type: string, description: Six digits. }
    Token:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, minLength: 1 }

    Registration:
      description: One person. Registrations with the same email and name are combined.
      type: object
      additionalProperties: false
      required: [registrationId, badgeCode, fullName, email, category, products, status, attendance]
      properties:
        registrationId: { type: string, minLength: 1 }
        badgeCode: { type: string, minLength: 1 }
        fullName: { type: string, minLength: 1 }
        email: { type: string, minLength: 1 }
        category: { type: string, minLength: 1 }
        products: { type: array, items: { $ref: '#/components/schemas/ProductKind' } }
        status: { $ref: '#/components/schemas/RegistrationStatus' }
        attendance: { type: array, items: { $ref: '#/components/schemas/Attendance' } }
      example:
        registrationId: R-1042
        badgeCode: '482915730164829573016482'
        fullName: Dr Mona Khalil
        email: mona.khalil@example.com
        category: Dermatologist
        products: [congress, masterclass]
        status: confirmed
        attendance:
          - { day: 1, checkedInAt: '2026-12-04T08:42:00+02:00' }
    RegistrationStatus:
      type: string
      enum: [confirmed, pending_payment, cancelled]
    Attendance:
      type: object
      additionalProperties: false
      required: [day, checkedInAt]
      properties:
        day: { type: integer, enum: [1, 2] }
        checkedInAt: { type: string, format: date-time }
    RegistrationInput:
      type: object
      required: [fullName, email, products, status]
      properties:
        fullName: { type: string }
        email: { type: string }
        category:
          { type: string, description: 'If absent, the stored category is kept or is Attendee.' }
        products: { type: array, items: { $ref: '#/components/schemas/ProductKind' } }
        status: { $ref: '#/components/schemas/RegistrationStatus' }
        badgeCode:
          { type: string, description: 'If absent, the stored code is kept or one is derived.' }
    RegistrationRecord:
      description: One order, as stored.
      type: object
      required: [registrationId, badgeCode, fullName, category, products, status]
      properties:
        registrationId: { type: string, minLength: 1 }
        badgeCode: { type: string, minLength: 1 }
        fullName: { type: string, minLength: 1 }
        email: { type: string, minLength: 1 }
        category: { type: string, minLength: 1 }
        products: { type: array, items: { $ref: '#/components/schemas/ProductKind' } }
        status: { $ref: '#/components/schemas/RegistrationStatus' }
        attendance: { type: array, items: { $ref: '#/components/schemas/Attendance' } }
    RegistrationPage:
      type: object
      required: [registrations, totalCount, page, pageSize]
      properties:
        registrations: { type: array, items: { $ref: '#/components/schemas/RegistrationRecord' } }
        totalCount: { type: integer, minimum: 0 }
        page: { type: integer, minimum: 1 }
        pageSize: { type: integer, minimum: 1 }
    RegistrationImportReport:
      type: object
      required: [addedCount, updatedCount, unchangedCount, changes, warnings, skippedRows]
      properties:
        addedCount: { type: integer, minimum: 0 }
        updatedCount: { type: integer, minimum: 0 }
        unchangedCount: { type: integer, minimum: 0 }
        changes: { type: array, items: { $ref: '#/components/schemas/RegistrationChange' } }
        warnings: { type: array, items: { $ref: '#/components/schemas/Detail' } }
        skippedRows: { type: array, items: { $ref: '#/components/schemas/Detail' } }
    RegistrationChange:
      description: A change of one registration's email, status or products.
      type: object
      required: [registrationId, field]
      properties:
        registrationId: { type: string }
        fullName: { type: string }
        row: { type: integer, minimum: 1 }
        field: { type: string, enum: [email, status, products] }
        oldValue: { type: string }
        newValue: { type: string }

    CheckInRequest:
      description: Has either `badgeCode` or `registrationId`.
      type: object
      required: [scanId]
      properties:
        badgeCode: { type: string }
        registrationId: { type: string, description: Admits an attendee who was found by name. }
        scanId: { type: string, description: Unique to this scan and chosen by the scanner. }
        scannedAt:
          {
            type: string,
            format: date-time,
            description: Defaults to now. Lets a scanner upload later.,
          }
    CheckIn:
      type: object
      additionalProperties: false
      required: [result]
      properties:
        result:
          type: string
          enum:
            - admitted
            - already_checked_in
            - pending_payment
            - cancelled
            - not_registered_for_congress
            - not_event_day
            - unknown_badge
        checkedInAt:
          { type: string, format: date-time, description: The day's first accepted scan. }
        attendee: { $ref: '#/components/schemas/Attendee' }
    Attendee:
      type: object
      additionalProperties: false
      required: [fullName, category, products]
      properties:
        fullName: { type: string }
        category: { type: string }
        products: { type: array, items: { $ref: '#/components/schemas/ProductKind' } }
