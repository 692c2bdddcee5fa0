openapi: 3.0.3
info:
  title: Foldwell API
  version: 1.0.0
  description: |
    Lists are `{items, nextCursor}`. Errors are `{code, message}`, with the message in the language
    of `Accept-Language`. Another user's record is a 404. String lengths count Unicode code points.
    A request that repeats an `idempotencyKey` returns the first result again.
    `x-role` restricts an operation to one role. Until the agreement is accepted, only operations
    with `x-before-agreement` or without security respond.
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [Health]
      summary: Report that the server is running.
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Failure" }
  /auth/code/request:
    post:
      operationId: requestCode
      tags: [Auth]
      summary: Send a 6-digit code by e-mail.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeRequest" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /auth/code/verify:
    post:
      operationId: verifyCode
      tags: [Auth]
      summary: Sign in with a code, creating the account or setting its password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeVerification" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Failure" }
  /auth/password:
    post:
      operationId: signInWithPassword
      tags: [Auth]
      summary: Sign in with a password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordCredentials" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Failure" }
  /auth/agree:
    post:
      operationId: acceptAgreement
      tags: [Account]
      summary: Accept the user agreement.
      x-before-agreement: true
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Failure" }
  /auth/signout:
    post:
      operationId: signOut
      tags: [Auth]
      summary: Revoke this session and its push token.
      x-before-agreement: true
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /account:
    get:
      operationId: getAccount
      tags: [Account]
      summary: Get the signed-in user.
      x-before-agreement: true
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateAccount
      tags: [Account]
      summary: Change the given profile fields.
      x-before-agreement: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AccountUpdate" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteAccount
      tags: [Auth]
      summary: Delete the account and anonymize its orders.
      x-before-agreement: true
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /devices:
    post:
      operationId: registerDevice
      tags: [Devices]
      summary: Set the push token of this session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeviceRegistration" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: unregisterDevice
      tags: [Devices]
      summary: Remove the push token of this session.
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /points:
    get:
      operationId: getPoints
      tags: [Points]
      summary: Get the balance, the prices and the ledger, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PointsPage" }
        default: { $ref: "#/components/responses/Failure" }
  /feedback:
    post:
      operationId: createFeedback
      tags: [Feedback]
      summary: Send feedback to the operators.
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewFeedback" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Feedback" }
        default: { $ref: "#/components/responses/Failure" }
  /conversations:
    get:
      operationId: listConversations
      tags: [Conversations]
      summary: List conversations by last message. `query` matches titles and message text.
      x-role: researcher
      parameters:
        - $ref: "#/components/parameters/Query"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConversationPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createConversation
      tags: [Conversations]
      summary: Create a conversation. Without a title, its first message supplies one.
      x-role: researcher
      requestBody:
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewConversation" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Conversation" }
        default: { $ref: "#/components/responses/Failure" }
  /conversations/{id}:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: getConversation
      tags: [Conversations]
      summary: Get one conversation.
      x-role: researcher
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Conversation" }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: renameConversation
      tags: [Conversations]
      summary: Rename a conversation.
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ConversationUpdate" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Conversation" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteConversation
      tags: [Conversations]
      summary: Delete a conversation, stop its running turn and cancel its queue.
      x-role: researcher
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /conversations/{id}/messages:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: listMessages
      tags: [Messages]
      summary: List the newest messages in ascending order. `nextCursor` leads to older ones.
      x-role: researcher
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MessagePage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: sendMessage
      tags: [Messages]
      summary: Queue a turn. Refused with `insufficient_points` (402) or `queue_full` (409).
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewMessage" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Turn" }
        default: { $ref: "#/components/responses/Failure" }
  /messages/{id}:
    parameters:
      - $ref: "#/components/parameters/ID"
    delete:
      operationId: cancelMessage
      tags: [Messages]
      summary: Cancel a queued assistant message at no charge. 409 once it has started.
      x-role: researcher
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /messages/{id}/stream:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: streamMessage
      tags: [Messages]
      summary: Stream an assistant message from its start as server-sent events.
      description: |
        `token` (TokenEvent) extends the open paragraph. `block` (Block) appends a block and clears
        the open paragraph. `toolcall` (ToolCall) adds or replaces the call with its id. `done` and
        `failed` (TurnResult) end the stream. `heartbeat` only keeps the connection alive.
        A user may have 50 streams of unfinished messages open; more get 429 `too_many_streams`.
      x-role: researcher
      responses:
        "200":
          description: OK
          content:
            text/event-stream:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Failure" }
  /messages/{id}/stop:
    parameters:
      - $ref: "#/components/parameters/ID"
    post:
      operationId: stopMessage
      tags: [Messages]
      summary: Stop a running turn, keeping its text and charging the reserved points.
      x-role: researcher
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TurnResult" }
        default: { $ref: "#/components/responses/Failure" }
  /messages/{id}/retry:
    parameters:
      - $ref: "#/components/parameters/ID"
    post:
      operationId: retryMessage
      tags: [Messages]
      summary: Queue the input of a failed turn again. A repeated call returns the same turn.
      x-role: researcher
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Turn" }
        default: { $ref: "#/components/responses/Failure" }
  /messages/{id}/save:
    parameters:
      - $ref: "#/components/parameters/ID"
    post:
      operationId: saveMessage
      tags: [Drive]
      summary: Save an answer to the drive as Markdown (first item) and its sequences as FASTA.
      x-role: researcher
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FilePage" }
        default: { $ref: "#/components/responses/Failure" }
  /files/uploads:
    post:
      operationId: createUpload
      tags: [Uploads]
      summary: Start an upload and reserve its quota. An empty file completes at once.
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewUpload" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Upload" }
        default: { $ref: "#/components/responses/Failure" }
  /files/uploads/{id}:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: getUpload
      tags: [Uploads]
      summary: Get the offset to resume from.
      x-role: researcher
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Upload" }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: appendUploadChunk
      tags: [Uploads]
      summary: Append up to 1 MiB. 409 when `offset` differs from the stored offset.
      x-role: researcher
      parameters:
        - {
            name: offset,
            in: query,
            required: true,
            schema: { type: integer, format: int64, minimum: 0 },
          }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Upload" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: cancelUpload
      tags: [Uploads]
      summary: Cancel an upload and release its quota.
      x-role: researcher
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /files/usage:
    get:
      operationId: getStorageUsage
      tags: [Drive]
      summary: Get the storage used and its limits.
      x-role: researcher
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StorageUsage" }
        default: { $ref: "#/components/responses/Failure" }
  /files:
    get:
      operationId: listFiles
      tags: [Drive]
      summary: List files, newest first.
      description: Without `folderId`, lists the root, or all folders when `query` or `category` is set.
      x-role: researcher
      parameters:
        - { name: folderId, in: query, schema: { type: string, format: uuid } }
        - { name: category, in: query, schema: { $ref: "#/components/schemas/FileCategory" } }
        - $ref: "#/components/parameters/Query"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FilePage" }
        default: { $ref: "#/components/responses/Failure" }
  /files/{id}:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: getFile
      tags: [Drive]
      summary: Get a file. Staff may read one only while an order or consultation references it.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DriveFile" }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateFile
      tags: [Drive]
      summary: Change the given fields of a file.
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FileUpdate" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DriveFile" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteFile
      tags: [Drive]
      summary: Delete a file. A linked file is retained for its order or consultation.
      x-role: researcher
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /files/{id}/content:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: downloadFile
      tags: [Drive]
      summary: Download a file as an attachment.
      responses:
        "200":
          description: OK
          content:
            "*/*":
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Failure" }
  /files/{id}/preview:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: getFilePreview
      tags: [Previews]
      summary: Parse a bounded part of a file.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FilePreview" }
        default: { $ref: "#/components/responses/Failure" }
  /files/{id}/links:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: listFileLinks
      tags: [Drive]
      summary: List the orders and consultations that reference a file.
      x-role: researcher
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FileLinkList" }
        default: { $ref: "#/components/responses/Failure" }
  /folders:
    get:
      operationId: listFolders
      tags: [Drive]
      summary: List folders by name.
      description: Without `parentId`, lists the root, or all folders when `query` is set.
      x-role: researcher
      parameters:
        - { name: parentId, in: query, schema: { type: string, format: uuid } }
        - $ref: "#/components/parameters/Query"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FolderPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createFolder
      tags: [Drive]
      summary: Create a folder.
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewFolder" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Folder" }
        default: { $ref: "#/components/responses/Failure" }
  /folders/{id}:
    parameters:
      - $ref: "#/components/parameters/ID"
    patch:
      operationId: updateFolder
      tags: [Drive]
      summary: Rename or move a folder.
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FolderUpdate" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Folder" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteFolder
      tags: [Drive]
      summary: Delete a folder recursively.
      x-role: researcher
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Failure" }
  /folders/{id}/links:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: listFolderLinks
      tags: [Drive]
      summary: List the references to all files below a folder.
      x-role: researcher
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FileLinkList" }
        default: { $ref: "#/components/responses/Failure" }
  /orders/options:
    get:
      operationId: getOrderOptions
      tags: [OrderOptions]
      summary: Get the option tables of the order form.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OrderOptions" }
        default: { $ref: "#/components/responses/Failure" }
  /orders:
    get:
      operationId: listOrders
      tags: [Orders]
      summary: List orders, newest first.
      x-role: researcher
      parameters:
        - { name: status, in: query, schema: { $ref: "#/components/schemas/OrderStatus" } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OrderPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createOrder
      tags: [Orders]
      summary: Submit an order.
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewOrder" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Order" }
        default: { $ref: "#/components/responses/Failure" }
  /orders/{id}:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: getOrder
      tags: [Orders]
      summary: Get an order as its owner or as staff.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Order" }
        default: { $ref: "#/components/responses/Failure" }
  /orders/{id}/cancel:
    parameters:
      - $ref: "#/components/parameters/ID"
    post:
      operationId: cancelOrder
      tags: [Orders]
      summary: Cancel an order. 409 unless it is `submitted`.
      x-role: researcher
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Order" }
        default: { $ref: "#/components/responses/Failure" }
  /consults:
    get:
      operationId: listConsultations
      tags: [Consultations]
      summary: List consultations by last activity.
      x-role: researcher
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConsultationPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createConsultation
      tags: [Consultations, Points]
      summary: Request a consultation and charge its cost.
      x-role: researcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewConsultation" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Consultation" }
        default: { $ref: "#/components/responses/Failure" }
  /consults/{id}:
    parameters:
      - $ref: "#/components/parameters/ID"
    get:
      operationId: getConsultation
      tags: [Consultations]
      summary: Get a consultation as its owner or as staff.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Consultation" }
        default: { $ref: "#/components/responses/Failure" }
  /consults/{id}/messages:
    parameters:
      - $ref: "#/components/parameters/ID"
    post:
      operationId: replyToConsultation
      tags: [Consultations]
      summary: Reply as the owner or as staff. 409 once closed.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewConsultMessage" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Consultation" }
        default: { $ref: "#/components/responses/Failure" }
  /consults/{id}/close:
    parameters:
      - $ref: "#/components/parameters/ID"
    post:
      operationId: closeConsultation
      tags: [Consultations]
      summary: Close a consultation as its owner or as staff.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Consultation" }
        default: { $ref: "#/components/responses/Failure" }
  /staff/queue:
    get:
      operationId: getStaffQueue
      tags: [Orders, Consultations]
      summary: List open orders and consultations, oldest first.
      description: >-
        Each word of `query` must occur, in any letter case, in the order's number or name, the
        consultation's question, or the requester's name, organisation or e-mail address.
        `status` keeps only orders with that status. The counts depend on `query` alone.
      x-role: staff
      parameters:
        - { name: kind, in: query, schema: { $ref: "#/components/schemas/RequestKind" } }
        - { name: status, in: query, schema: { $ref: "#/components/schemas/OrderStatus" } }
        - $ref: "#/components/parameters/Query"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffQueuePage" }
        default: { $ref: "#/components/responses/Failure" }
  /staff/orders/{id}/timeline:
    parameters:
      - $ref: "#/components/parameters/ID"
    post:
      operationId: updateOrderTimeline
      tags: [Orders]
      summary: Advance an order one step, add a note, or cancel it with the reason in `note`.
      x-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TimelineUpdate" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Order" }
        default: { $ref: "#/components/responses/Failure" }
  /staff/consults/{id}/schedule:
    parameters:
      - $ref: "#/components/parameters/ID"
    post:
      operationId: scheduleMeeting
      tags: [Consultations]
      summary: Schedule or reschedule a meeting.
      x-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MeetingSchedule" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Consultation" }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100 } }
    Query: { name: query, in: query, schema: { type: string, maxLength: 200 } }

  responses:
    Failure:
      description: A refusal (4xx) or a server error (5xx)
      content:
        application/json:
          schema: { $ref: "#/components/schemas/ErrorBody" }

  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }

    # Accounts
    Role:
      type: string
      enum: [researcher, staff]
      x-enum-varnames: [RoleResearcher, RoleStaff]
    Language:
      type: string
      enum: [zh, en]
      x-enum-varnames: [LanguageZh, LanguageEn]
    User:
      type: object
      required:
        [id, email, displayName, org, jobTitle, role, language, pointsBalance, agreedAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        org: { type: string }
        jobTitle: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        language: { $ref: "#/components/schemas/Language" }
        pointsBalance: { type: integer }
        agreedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
        password: { type: string, description: "8 characters to 72 bytes." }
    PasswordCredentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string }
    AccountUpdate:
      type: object
      properties:
        displayName: { type: string, maxLength: 80 }
        org: { type: string, maxLength: 120 }
        jobTitle: { type: string, maxLength: 80 }
        language: { $ref: "#/components/schemas/Language" }
    DeviceRegistration:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 255 }
    Requester:
      type: object
      description: The owner of a request. Only staff receive it, and not after account deletion.
      required: [displayName, org, email]
      properties:
        displayName: { type: string }
        org: { type: string }
        email: { type: string }

    # Points and feedback
    PointsReason:
      type: string
      enum: [signup, chat, consult, admin]
      x-enum-varnames:
        [PointsReasonSignup, PointsReasonChat, PointsReasonConsult, PointsReasonAdmin]
    PointsEntry:
      type: object
      required: [id, userId, delta, reason, refId, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        delta: { type: integer }
        reason: { $ref: "#/components/schemas/PointsReason" }
        refId:
          type: string
          description: "The assistant message or consultation id, otherwise empty."
        conversationId:
          type: string
          format: uuid
          description: "Absent once the conversation is deleted."
        conversationTitle: { type: string }
        toolCallCount: { type: integer }
        createdAt: { type: string, format: date-time }
    PointsPage:
      type: object
      required: [balance, turnCostPoints, toolCostPoints, consultCostPoints, items, nextCursor]
      properties:
        balance: { type: integer }
        turnCostPoints: { type: integer }
        toolCostPoints: { type: integer }
        consultCostPoints: { type: integer }
        items: { type: array, items: { $ref: "#/components/schemas/PointsEntry" } }
        nextCursor: { type: string, nullable: true }
    NewFeedback:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 2000 }
        screenshotFileId: { type: string, format: uuid, nullable: true }
        idempotencyKey: { type: string, format: uuid }
    Feedback:
      type: object
      required: [id, userId, text, screenshotFileId, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        text: { type: string }
        screenshotFileId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }

    # Chat
    Conversation:
      type: object
      required: [id, ownerId, title, lastMessage, lastMessageAt, isAnswering, queuedCount]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        title: { type: string }
        lastMessage: { type: string, description: "A plain-text excerpt." }
        lastMessageAt: { type: string, format: date-time }
        isAnswering: { type: boolean }
        queuedCount: { type: integer }
    ConversationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Conversation" } }
        nextCursor: { type: string, nullable: true }
    NewConversation:
      type: object
      properties:
        title: { type: string, maxLength: 120 }
        idempotencyKey: { type: string, format: uuid }
    ConversationUpdate:
      type: object
      required: [title]
      properties:
        title: { type: string, minLength: 1, maxLength: 120 }
    MessageRole:
      type: string
      enum: [user, assistant]
      x-enum-varnames: [MessageRoleUser, MessageRoleAssistant]
    MessageStatus:
      type: string
      enum: [queued, running, done, failed, cancelled]
      x-enum-varnames:
        [
          MessageStatusQueued,
          MessageStatusRunning,
          MessageStatusDone,
          MessageStatusFailed,
          MessageStatusCancelled,
        ]
    FailureCode:
      type: string
      enum: [timeout, model_error, interrupted, insufficient_points]
      x-enum-varnames:
        [
          FailureCodeTimeout,
          FailureCodeModelError,
          FailureCodeInterrupted,
          FailureCodeInsufficientPoints,
        ]
    Message:
      type: object
      required:
        [
          id,
          conversationId,
          role,
          text,
          blocks,
          toolCalls,
          attachmentFileIds,
          attachments,
          status,
          isStopped,
          isRetried,
          notices,
          pointsCharged,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        role: { $ref: "#/components/schemas/MessageRole" }
        userMessageId:
          type: string
          format: uuid
          description: "On an assistant message, the message that it answers."
        text:
          type: string
          description: "The text of a user message, or the Markdown prose of an answer."
        blocks: { type: array, items: { $ref: "#/components/schemas/Block" } }
        toolCalls: { type: array, items: { $ref: "#/components/schemas/ToolCall" } }
        attachmentFileIds: { type: array, items: { type: string, format: uuid } }
        attachments: { type: array, items: { $ref: "#/components/schemas/Attachment" } }
        status: { $ref: "#/components/schemas/MessageStatus" }
        failureCode: { $ref: "#/components/schemas/FailureCode" }
        isStopped: { type: boolean, description: "The user stopped the turn, which ended as done." }
        isRetried: { type: boolean }
        notices:
          type: array
          items: { type: string }
          description: "Localized remarks, such as a truncated file or a turn without tools."
        pointsCharged: { type: integer }
        createdAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Message" } }
        nextCursor: { type: string, nullable: true }
    NewMessage:
      type: object
      required: [text]
      properties:
        text:
          type: string
          maxLength: 20000
          description: "May be blank only with an attachment."
        attachmentFileIds: { type: array, items: { type: string, format: uuid }, maxItems: 5 }
        idempotencyKey: { type: string, format: uuid }
    Turn:
      type: object
      required: [userMessage, assistantMessage]
      properties:
        userMessage: { $ref: "#/components/schemas/Message" }
        assistantMessage: { $ref: "#/components/schemas/Message" }
    TurnResult:
      type: object
      required: [message, pointsBalance]
      properties:
        message: { $ref: "#/components/schemas/Message" }
        pointsBalance: { type: integer }
    TokenEvent:
      type: object
      required: [text]
      properties:
        text: { type: string }
    ToolCallStatus:
      type: string
      enum: [running, ok, error]
      x-enum-varnames: [ToolCallStatusRunning, ToolCallStatusOk, ToolCallStatusError]
    Confidence:
      type: string
      enum: [high, medium, low]
      x-enum-varnames: [ConfidenceHigh, ConfidenceMedium, ConfidenceLow]
    ToolCall:
      type: object
      description: Displayed text is in the language of the question.
      required:
        [
          id,
          messageId,
          tool,
          title,
          input,
          inputRows,
          status,
          outputSummary,
          method,
          startedAt,
          durationMs,
        ]
      properties:
        id: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        tool:
          type: string
          description: "The function name, which selects the icon and is never displayed."
        title: { type: string }
        input: { type: object, additionalProperties: true }
        inputRows: { type: array, items: { $ref: "#/components/schemas/ToolInputRow" } }
        status: { $ref: "#/components/schemas/ToolCallStatus" }
        outputSummary: { type: string }
        method: { type: string, description: "The method and its limits." }
        confidence: { $ref: "#/components/schemas/Confidence" }
        startedAt: { type: string, format: date-time }
        durationMs: { type: integer }
    ToolInputRow:
      type: object
      required: [label, value, isMonospace]
      properties:
        label: { type: string }
        value: { type: string }
        isMonospace: { type: boolean }

    # Answer blocks
    Block:
      oneOf:
        - $ref: "#/components/schemas/HeadingBlock"
        - $ref: "#/components/schemas/ParagraphBlock"
        - $ref: "#/components/schemas/ListBlock"
        - $ref: "#/components/schemas/TableBlock"
        - $ref: "#/components/schemas/SequenceBlock"
        - $ref: "#/components/schemas/ChartBlock"
        - $ref: "#/components/schemas/FileBlock"
        - $ref: "#/components/schemas/StepsBlock"
      discriminator:
        propertyName: type
        mapping:
          heading: "#/components/schemas/HeadingBlock"
          paragraph: "#/components/schemas/ParagraphBlock"
          list: "#/components/schemas/ListBlock"
          table: "#/components/schemas/TableBlock"
          sequence: "#/components/schemas/SequenceBlock"
          chart: "#/components/schemas/ChartBlock"
          file: "#/components/schemas/FileBlock"
          steps: "#/components/schemas/StepsBlock"
    HeadingBlock:
      type: object
      required: [type, content]
      properties:
        type: { type: string, enum: [heading] }
        content: { type: string }
    ParagraphBlock:
      type: object
      required: [type, content]
      properties:
        type: { type: string, enum: [paragraph] }
        content: { type: array, items: { $ref: "#/components/schemas/TextSpan" } }
    ListBlock:
      type: object
      required: [type, content]
      properties:
        type: { type: string, enum: [list] }
        content: { $ref: "#/components/schemas/ListContent" }
    TableBlock:
      type: object
      required: [type, content]
      properties:
        type: { type: string, enum: [table] }
        content: { $ref: "#/components/schemas/TableContent" }
    SequenceBlock:
      type: object
      required: [type, content]
      properties:
        type: { type: string, enum: [sequence] }
        content: { $ref: "#/components/schemas/SequenceContent" }
    ChartBlock:
      type: object
      required: [type, content]
      properties:
        type: { type: string, enum: [chart] }
        content: { $ref: "#/components/schemas/ChartContent" }
    FileBlock:
      type: object
      required: [type, content]
      properties:
        type: { type: string, enum: [file] }
        content: { $ref: "#/components/schemas/Attachment" }
    StepsBlock:
      type: object
      required: [type, content]
      properties:
        type: { type: string, enum: [steps] }
        content: { type: array, items: { $ref: "#/components/schemas/NextStep" } }
    TextSpan:
      type: object
      required: [text]
      properties:
        text: { type: string }
        isBold: { type: boolean, x-go-type-skip-optional-pointer: true }
        isItalic: { type: boolean, x-go-type-skip-optional-pointer: true }
        isCode: { type: boolean, x-go-type-skip-optional-pointer: true }
    ListContent:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ListItem" } }
    ListItem:
      type: object
      required: [spans, depth]
      properties:
        spans: { type: array, items: { $ref: "#/components/schemas/TextSpan" } }
        depth: { type: integer, description: "0 at the top level." }
        number: { type: integer, description: "Absent on a bullet item." }
    TableContent:
      type: object
      required: [columns, rows]
      properties:
        title: { type: string }
        columns: { type: array, items: { type: string } }
        rows: { type: array, items: { type: array, items: { type: string } } }
    SeqType:
      type: string
      enum: [dna, protein]
      x-enum-varnames: [SeqTypeDNA, SeqTypeProtein]
    SequenceRange:
      type: object
      description: 1-based and inclusive.
      required: [start, end]
      properties:
        start: { type: integer }
        end: { type: integer }
    SequenceContent:
      type: object
      required: [name, sequence, seqType, highlights]
      properties:
        name: { type: string }
        sequence: { type: string }
        seqType: { $ref: "#/components/schemas/SeqType" }
        highlights: { type: array, items: { $ref: "#/components/schemas/SequenceRange" } }
    ChartContent:
      type: object
      required: [title, xLabel, xStart, values]
      properties:
        title: { type: string }
        xLabel: { type: string }
        xStart:
          type: integer
          description: "The x of the first value of a line chart, where x increases by 1."
        values: { type: array, items: { type: number, format: double } }
        threshold: { $ref: "#/components/schemas/ChartThreshold" }
    ChartThreshold:
      type: object
      required: [value, label]
      properties:
        value: { type: number, format: double }
        label: { type: string }
    NextStepKind:
      type: string
      enum: [question, order, consult]
      x-enum-varnames: [NextStepKindQuestion, NextStepKindOrder, NextStepKindConsult]
    NextStep:
      type: object
      required: [kind, label]
      properties:
        kind: { $ref: "#/components/schemas/NextStepKind" }
        label: { type: string }
        question:
          type: string
          description: "The message to send, or the pre-filled question of a consultation."
        service: { $ref: "#/components/schemas/OrderService" }
        sequence: { $ref: "#/components/schemas/NamedSequence" }
        topic: { $ref: "#/components/schemas/ConsultTopic" }

    # Drive
    FileCategory:
      type: string
      enum: [structure, sequence, wetlab, document, image, other]
      x-enum-varnames:
        [
          FileCategoryStructure,
          FileCategorySequence,
          FileCategoryWetlab,
          FileCategoryDocument,
          FileCategoryImage,
          FileCategoryOther,
        ]
    DriveFile:
      type: object
      required:
        [id, ownerId, folderId, name, category, tags, sizeBytes, mime, isRetained, createdAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        folderId: { type: string, format: uuid, nullable: true }
        name: { type: string }
        category: { $ref: "#/components/schemas/FileCategory" }
        tags: { type: array, items: { type: string } }
        sizeBytes: { type: integer, format: int64 }
        mime: { type: string }
        isRetained:
          type: boolean
          description: "Deleted from the drive and kept, read-only, for a linked record."
        createdAt: { type: string, format: date-time }
    FilePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/DriveFile" } }
        nextCursor: { type: string, nullable: true }
    FileUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 255 }
        folderId:
          type: string
          format: uuid
          x-go-type: "nullable.Nullable[openapi_types.UUID]"
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          description: "null moves the file to the root."
          nullable: true
        category: { $ref: "#/components/schemas/FileCategory" }
        tags:
          type: array
          items: { type: string, maxLength: 40 }
          maxItems: 20
          x-go-type-skip-optional-pointer: false
    Attachment:
      type: object
      required: [id, name, category, sizeBytes, isDeleted]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: "#/components/schemas/FileCategory" }
        sizeBytes: { type: integer, format: int64 }
        isDeleted: { type: boolean, description: "The file can no longer be opened." }
    NewUpload:
      type: object
      required: [name, sizeBytes]
      properties:
        name: { type: string, minLength: 1, maxLength: 255 }
        sizeBytes: { type: integer, format: int64, minimum: 0 }
        folderId: { type: string, format: uuid, nullable: true }
        category: { $ref: "#/components/schemas/FileCategory" }
        idempotencyKey: { type: string, format: uuid }
    Upload:
      type: object
      required: [id, offset]
      properties:
        id: { type: string, format: uuid }
        offset: { type: integer, format: int64 }
        file: { $ref: "#/components/schemas/DriveFile" }
    StorageUsage:
      type: object
      required: [usedBytes, quotaBytes, maxFileBytes]
      properties:
        usedBytes: { type: integer, format: int64 }
        quotaBytes: { type: integer, format: int64 }
        maxFileBytes: { type: integer, format: int64 }
    Folder:
      type: object
      required: [id, ownerId, name, parentId, fileCount, folderCount]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        parentId: { type: string, format: uuid, nullable: true }
        fileCount: { type: integer }
        folderCount: { type: integer }
    FolderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Folder" } }
        nextCursor: { type: string, nullable: true }
    NewFolder:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 255 }
        parentId: { type: string, format: uuid, nullable: true }
        idempotencyKey: { type: string, format: uuid }
    FolderUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 255 }
        parentId:
          type: string
          format: uuid
          x-go-type: "nullable.Nullable[openapi_types.UUID]"
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          description: "null moves the folder to the root."
          nullable: true
    RequestKind:
      type: string
      enum: [order, consultation]
      x-enum-varnames: [RequestKindOrder, RequestKindConsultation]
    FileLink:
      type: object
      required: [fileId, fileName, kind, recordId]
      properties:
        fileId: { type: string, format: uuid }
        fileName: { type: string }
        kind: { $ref: "#/components/schemas/RequestKind" }
        recordId: { type: string, format: uuid }
        orderName: { type: string }
        orderNumber: { type: string }
        service: { $ref: "#/components/schemas/OrderService" }
        topic: { $ref: "#/components/schemas/ConsultTopic" }
    FileLinkList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FileLink" } }
    PreviewKind:
      type: string
      enum: [sequence, structure, table, text, image, none]
      x-enum-varnames:
        [
          PreviewKindSequence,
          PreviewKindStructure,
          PreviewKindTable,
          PreviewKindText,
          PreviewKindImage,
          PreviewKindNone,
        ]
    FilePreview:
      type: object
      required: [kind, sequences, isTruncated, isTextTruncated]
      properties:
        kind: { $ref: "#/components/schemas/PreviewKind" }
        sequences:
          type: array
          items: { $ref: "#/components/schemas/NamedSequence" }
          description: "One for each whole record or chain, never a truncated one."
        structure: { $ref: "#/components/schemas/StructurePreview" }
        table: { $ref: "#/components/schemas/TableContent" }
        text: { type: string, description: "The start of a file in a text format." }
        isTruncated:
          type: boolean
          description: "The preview of this kind covers only a part of the file."
        isTextTruncated: { type: boolean }
        problem: { type: string, description: "Why the file cannot be shown, localized." }
    NamedSequence:
      type: object
      required: [name, sequence, seqType]
      properties:
        name: { type: string }
        sequence: { type: string }
        seqType: { $ref: "#/components/schemas/SeqType" }
        fullSequence:
          type: string
          description: "On a structure chain with unresolved residues, the sequence including them."
    StructurePreview:
      type: object
      required: [chainCount, residueCount, traces, ligands]
      properties:
        title: { type: string }
        chainCount: { type: integer }
        residueCount: { type: integer }
        resolutionAngstrom: { type: number, format: double }
        traces: { type: array, items: { $ref: "#/components/schemas/BackboneTrace" } }
        ligands: { type: array, items: { $ref: "#/components/schemas/LigandModel" } }
    BackboneTrace:
      type: object
      description: An unbroken run of C-alpha atoms.
      required: [chainId, coordinates]
      properties:
        chainId: { type: string }
        coordinates:
          type: array
          items: { type: number, format: double }
          description: "x, y and z of each point, in angstroms."
    LigandModel:
      type: object
      required: [name, elements, coordinates, bonds]
      properties:
        name: { type: string }
        elements: { type: array, items: { type: string } }
        coordinates:
          type: array
          items: { type: number, format: double }
          description: "x, y and z of each atom, in angstroms."
        bonds:
          type: array
          items: { type: array, items: { type: integer } }
          description: "Pairs of 0-based atom indexes."

    # Orders
    OrderService:
      type: string
      enum: [synthesis, expression, purification]
      x-enum-varnames: [OrderServiceSynthesis, OrderServiceExpression, OrderServicePurification]
    OrderStatus:
      type: string
      enum: [submitted, accepted, in_progress, shipped, completed, cancelled]
      x-enum-varnames:
        [
          OrderStatusSubmitted,
          OrderStatusAccepted,
          OrderStatusInProgress,
          OrderStatusShipped,
          OrderStatusCompleted,
          OrderStatusCancelled,
        ]
    ExpressionConditions:
      type: object
      required: [temperatureC, inducer, inducerConc, hours]
      properties:
        temperatureC: { type: number, format: double }
        inducer: { type: string, maxLength: 40 }
        inducerConc:
          type: string
          maxLength: 40
          description: "A number and its unit (0.5 mM), empty without an inducer."
        hours: { type: number, format: double }
    Purification:
      type: object
      required: [method, tag, buffer, purityTargetPct]
      properties:
        method: { type: string, maxLength: 80 }
        tag: { type: string, maxLength: 40 }
        buffer: { type: string, maxLength: 200 }
        purityTargetPct: { type: number, format: double }
    Delivery:
      type: object
      required: [amount, format, deadline]
      properties:
        amount:
          type: string
          maxLength: 40
          description: "One of the amounts of the service, or milligrams (2.5 mg) within its amountRangeMg."
        format: { type: string, maxLength: 40 }
        deadline: { type: string, format: date }
        address: { type: string, maxLength: 500 }
        notes: { type: string, maxLength: 2000 }
    NewOrder:
      type: object
      required: [service, sequence, seqType, host, vector, delivery]
      properties:
        service: { $ref: "#/components/schemas/OrderService" }
        name: { type: string, maxLength: 120 }
        sequence:
          type: string
          maxLength: 100000
          description: "Letter case, whitespace and one FASTA header are ignored."
        seqType: { $ref: "#/components/schemas/SeqType" }
        host:
          type: string
          maxLength: 40
          description: "A host id, or other with a description in delivery.notes."
        vector:
          type: string
          maxLength: 40
          description: "A vector id, or other with a description in delivery.notes."
        sites:
          type: array
          items: { type: string, maxLength: 20 }
          maxItems: 40
          description: "Empty, or the 5′ enzyme, the 3′ enzyme, then enzymes to avoid."
        optimizesCodons: { type: boolean }
        keepsCTerminalTag: { type: boolean }
        expressionConditions: { $ref: "#/components/schemas/ExpressionConditions" }
        purification: { $ref: "#/components/schemas/Purification" }
        delivery: { $ref: "#/components/schemas/Delivery" }
        attachmentFileIds: { type: array, items: { type: string, format: uuid }, maxItems: 5 }
        idempotencyKey: { type: string, format: uuid }
    TimelineEntry:
      type: object
      description: A note without a status change repeats the current status.
      required: [status, note, at]
      properties:
        status: { $ref: "#/components/schemas/OrderStatus" }
        note: { type: string }
        at: { type: string, format: date-time }
    TimelineUpdate:
      type: object
      properties:
        status: { $ref: "#/components/schemas/OrderStatus" }
        note: { type: string, maxLength: 2000 }
        idempotencyKey: { type: string, format: uuid }
    Order:
      type: object
      required:
        [
          id,
          ownerId,
          orderNumber,
          name,
          service,
          sequence,
          seqType,
          host,
          vector,
          sites,
          optimizesCodons,
          keepsCTerminalTag,
          delivery,
          attachmentFileIds,
          attachments,
          status,
          timeline,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, nullable: true }
        requester: { $ref: "#/components/schemas/Requester" }
        orderNumber: { type: string }
        name: { type: string, description: "May be empty." }
        service: { $ref: "#/components/schemas/OrderService" }
        sequence: { type: string }
        seqType: { $ref: "#/components/schemas/SeqType" }
        host: { type: string }
        vector: { type: string }
        sites: { type: array, items: { type: string } }
        optimizesCodons: { type: boolean }
        keepsCTerminalTag: { type: boolean }
        expressionConditions: { $ref: "#/components/schemas/ExpressionConditions" }
        purification: { $ref: "#/components/schemas/Purification" }
        delivery: { $ref: "#/components/schemas/Delivery" }
        attachmentFileIds: { type: array, items: { type: string, format: uuid } }
        attachments: { type: array, items: { $ref: "#/components/schemas/Attachment" } }
        status: { $ref: "#/components/schemas/OrderStatus" }
        timeline: { type: array, items: { $ref: "#/components/schemas/TimelineEntry" } }
        createdAt: { type: string, format: date-time }
    OrderSummary:
      type: object
      required:
        [id, orderNumber, name, service, seqType, sequenceLength, status, deadline, createdAt]
      properties:
        id: { type: string, format: uuid }
        orderNumber: { type: string }
        name: { type: string }
        service: { $ref: "#/components/schemas/OrderService" }
        seqType: { $ref: "#/components/schemas/SeqType" }
        sequenceLength: { type: integer }
        status: { $ref: "#/components/schemas/OrderStatus" }
        deadline: { type: string, format: date }
        createdAt: { type: string, format: date-time }
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/OrderSummary" } }
        nextCursor: { type: string, nullable: true }

    # Order options
    OrderOptions:
      type: object
      required:
        [
          enzymes,
          hosts,
          vectors,
          featureMotifs,
          hardLimits,
          inducers,
          purificationMethods,
          purificationTags,
          buffers,
          purityTargetsPct,
          services,
        ]
      properties:
        enzymes: { type: array, items: { $ref: "#/components/schemas/Enzyme" } }
        hosts: { type: array, items: { $ref: "#/components/schemas/Host" } }
        vectors: { type: array, items: { $ref: "#/components/schemas/Vector" } }
        featureMotifs: { type: object, additionalProperties: { type: string } }
        hardLimits: { $ref: "#/components/schemas/ConditionLimits" }
        inducers: { type: array, items: { $ref: "#/components/schemas/LabeledOption" } }
        purificationMethods:
          type: array
          items: { $ref: "#/components/schemas/PurificationMethod" }
        purificationTags: { type: array, items: { $ref: "#/components/schemas/LabeledOption" } }
        buffers: { type: array, items: { type: string } }
        purityTargetsPct: { type: array, items: { type: number, format: double } }
        services: { $ref: "#/components/schemas/ServiceTable" }
    LocalizedText:
      type: object
      required: [en, zh]
      properties:
        en: { type: string }
        zh: { type: string }
    LabeledOption:
      type: object
      required: [id, label]
      properties:
        id: { type: string }
        label: { $ref: "#/components/schemas/LocalizedText" }
    NumberRange:
      type: object
      required: [min, max]
      properties:
        min: { type: number, format: double }
        max: { type: number, format: double }
    UsualRange:
      type: object
      required: [default, min, max]
      properties:
        default: { type: number, format: double }
        min: { type: number, format: double }
        max: { type: number, format: double }
        unit: { type: string }
    ConditionLimits:
      type: object
      required: [temperatureC, hours]
      properties:
        temperatureC: { $ref: "#/components/schemas/NumberRange" }
        hours: { $ref: "#/components/schemas/NumberRange" }
    OverhangType:
      type: string
      enum: [5prime, 3prime, blunt]
      x-enum-varnames: [OverhangTypeFivePrime, OverhangTypeThreePrime, OverhangTypeBlunt]
    HostType:
      type: string
      enum: [expression, cloning]
      x-enum-varnames: [HostTypeExpression, HostTypeCloning]
    Enzyme:
      type: object
      required: [name, site, overhangType, overhang, typeIIS]
      properties:
        name: { type: string }
        site: { type: string }
        overhangType: { $ref: "#/components/schemas/OverhangType" }
        overhang: { type: string }
        typeIIS: { type: boolean }
    Host:
      type: object
      required: [id, name, hostType, temperatureC, inducer, hours]
      properties:
        id: { type: string }
        name: { type: string }
        hostType: { $ref: "#/components/schemas/HostType" }
        temperatureC: { $ref: "#/components/schemas/UsualRange" }
        inducer: { type: string }
        inducerConc: { $ref: "#/components/schemas/UsualRange" }
        hours: { $ref: "#/components/schemas/UsualRange" }
    Vector:
      type: object
      required: [id, name, promoter, resistance, inducer, compatibleHosts, nTerminalPeptide, sites]
      properties:
        id: { type: string }
        name: { type: string }
        promoter: { type: string, nullable: true }
        resistance: { type: string }
        inducer: { type: string, nullable: true }
        compatibleHosts: { type: array, items: { type: string } }
        nTerminalPeptide:
          type: string
          description: "Empty where the insert supplies its own ATG."
        signalPeptideLength: { type: integer }
        sites:
          type: array
          items: { $ref: "#/components/schemas/VectorSite" }
          description: "The single cutters of the cloning region, 5′ to 3′."
    VectorSite:
      type: object
      required: [enzyme]
      properties:
        enzyme: { type: string }
        nTerminalLength: { type: integer }
        cTerminalPeptide: { type: string }
    PurificationMethod:
      type: object
      required: [id, label]
      properties:
        id: { type: string }
        label: { $ref: "#/components/schemas/LocalizedText" }
        requiredTag: { type: string }
    ServiceTable:
      type: object
      required: [synthesis, expression, purification]
      properties:
        synthesis: { $ref: "#/components/schemas/ServiceOptions" }
        expression: { $ref: "#/components/schemas/ServiceOptions" }
        purification: { $ref: "#/components/schemas/ServiceOptions" }
    ServiceOptions:
      type: object
      required: [defaultHost, defaultVector, usualDays, amounts, formats]
      properties:
        defaultHost: { type: string }
        defaultVector: { type: string }
        usualDays: { type: integer }
        amounts: { type: array, items: { type: string } }
        amountRangeMg: { $ref: "#/components/schemas/NumberRange" }
        formats: { type: array, items: { $ref: "#/components/schemas/LabeledOption" } }

    # Consultations
    ConsultTopic:
      type: string
      enum: [ai_review, protocol, md_analysis, design_eval, troubleshooting]
      x-enum-varnames:
        [
          ConsultTopicAIReview,
          ConsultTopicProtocol,
          ConsultTopicMDAnalysis,
          ConsultTopicDesignEval,
          ConsultTopicTroubleshooting,
        ]
    ConsultMode:
      type: string
      enum: [message, meeting]
      x-enum-varnames: [ConsultModeMessage, ConsultModeMeeting]
    ConsultStatus:
      type: string
      enum: [open, answered, scheduled, closed]
      x-enum-varnames:
        [ConsultStatusOpen, ConsultStatusAnswered, ConsultStatusScheduled, ConsultStatusClosed]
    AuthorRole:
      type: string
      enum: [user, staff]
      x-enum-varnames: [AuthorRoleUser, AuthorRoleStaff]
    NewConsultation:
      type: object
      required: [topic, mode, question]
      properties:
        topic: { $ref: "#/components/schemas/ConsultTopic" }
        mode: { $ref: "#/components/schemas/ConsultMode" }
        question: { type: string, minLength: 1, maxLength: 4000 }
        preferredSlots:
          type: array
          items: { type: string, format: date-time }
          maxItems: 3
          description: "For a meeting, all in the future and one at least 24 hours ahead."
        attachmentFileIds: { type: array, items: { type: string, format: uuid }, maxItems: 5 }
        idempotencyKey: { type: string, format: uuid }
    ConsultMessage:
      type: object
      required: [id, consultationId, authorRole, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        consultationId: { type: string, format: uuid }
        authorRole: { $ref: "#/components/schemas/AuthorRole" }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    NewConsultMessage:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 4000 }
        idempotencyKey: { type: string, format: uuid }
    Consultation:
      type: object
      required:
        [
          id,
          ownerId,
          topic,
          mode,
          status,
          preferredSlots,
          meetingAt,
          meetingLink,
          attachmentFileIds,
          attachments,
          messages,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        requester: { $ref: "#/components/schemas/Requester" }
        topic: { $ref: "#/components/schemas/ConsultTopic" }
        mode: { $ref: "#/components/schemas/ConsultMode" }
        status: { $ref: "#/components/schemas/ConsultStatus" }
        preferredSlots: { type: array, items: { type: string, format: date-time } }
        meetingAt: { type: string, format: date-time, nullable: true }
        meetingLink: { type: string, nullable: true }
        attachmentFileIds: { type: array, items: { type: string, format: uuid } }
        attachments: { type: array, items: { $ref: "#/components/schemas/Attachment" } }
        messages:
          type: array
          items: { $ref: "#/components/schemas/ConsultMessage" }
          description: "Oldest first. The first is the question."
        createdAt: { type: string, format: date-time }
    ConsultationSummary:
      type: object
      required: [id, topic, mode, status, question, meetingAt, needsReply, updatedAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        topic: { $ref: "#/components/schemas/ConsultTopic" }
        mode: { $ref: "#/components/schemas/ConsultMode" }
        status: { $ref: "#/components/schemas/ConsultStatus" }
        question: { type: string, description: "An excerpt." }
        meetingAt: { type: string, format: date-time, nullable: true }
        needsReply: { type: boolean, description: "The last message is from the user." }
        updatedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ConsultationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ConsultationSummary" } }
        nextCursor: { type: string, nullable: true }
    MeetingSchedule:
      type: object
      required: [meetingAt, meetingLink]
      properties:
        meetingAt: { type: string, format: date-time }
        meetingLink: { type: string, maxLength: 2000, description: "An https URL." }

    # Staff
    StaffQueueItem:
      type: object
      description: Has `order` or `consultation`, as `kind` says.
      required: [id, kind, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/RequestKind" }
        requester: { $ref: "#/components/schemas/Requester" }
        order: { $ref: "#/components/schemas/OrderSummary" }
        consultation: { $ref: "#/components/schemas/ConsultationSummary" }
        createdAt: { type: string, format: date-time }
    StaffQueuePage:
      type: object
      required: [orderCount, consultationCount, items, nextCursor]
      properties:
        orderCount: { type: integer }
        consultationCount: { type: integer }
        items: { type: array, items: { $ref: "#/components/schemas/StaffQueueItem" } }
        nextCursor: { type: string, nullable: true }
