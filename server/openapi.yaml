openapi: 3.0.3
info:
  title: Field Job Photo API
  version: 1.0.0
paths:
  /annotations/{id}/file:
    put:
      operationId: uploadAnnotationFile
      description: Upload the file, or a part of it. Bytes that the server holds are
        never replaced.
      parameters:
      - in: header
        name: Content-Range
        schema:
          type: string
        description: '`bytes START-END/TOTAL`, if the body is a part of the file'
      - in: header
        name: X-Content-MD5
        schema:
          type: string
        description: Hexadecimal MD5 of this request's body
        required: true
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - annotations
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Acknowledgement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /captures:
    post:
      operationId: createCapture
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaptureCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /captures/{id}:
    get:
      operationId: getCapture
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateCapture
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCaptureUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteCapture
      description: Move the capture to the trash. A member who is not an admin must
        be its author.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /captures/{id}/annotation:
    delete:
      operationId: clearAnnotation
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /captures/{id}/annotations:
    post:
      operationId: createAnnotation
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnotationCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /captures/{id}/comments:
    post:
      operationId: addComment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /captures/{id}/comments/{commentId}:
    delete:
      operationId: deleteComment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /captures/{id}/file:
    get:
      operationId: downloadCaptureFile
      description: Download the file or a rendition. Of a capture in the trash, only
        the thumbnail.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - original
          - annotated
          - preview
          - thumbnail
          - playback
          - jpeg
          - originalPreview
          type: string
          default: original
          minLength: 1
      tags:
      - captures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The bytes that Range names
        '304':
          description: If-None-Match names the current ETag
        '416':
          description: Range starts beyond the end of the file
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: uploadCaptureFile
      description: Upload the file, or a part of it. Bytes that the server holds are
        never replaced.
      parameters:
      - in: header
        name: Content-Range
        schema:
          type: string
        description: '`bytes START-END/TOTAL`, if the body is a part of the file'
      - in: header
        name: X-Content-MD5
        schema:
          type: string
        description: Hexadecimal MD5 of this request's body
        required: true
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Acknowledgement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /captures/{id}/restore:
    post:
      operationId: restoreCapture
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - captures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capture'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Answers 200 when the database, Redis and storage answer, else 503.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects:
    get:
      operationId: listProjects
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: status
        schema:
          enum:
          - active
          - archived
          type: string
          minLength: 1
      tags:
      - projects
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createProject
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{projectId}:
    get:
      operationId: getProject
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateProject
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProjectUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteProject
      description: Moves the project to the trash for 30 days.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{projectId}/restore:
    post:
      operationId: restoreProject
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trash:
    get:
      operationId: listTrash
      description: 'List what the requester may restore: a page of captures, and for
        admins all projects.'
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - trash
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trash'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trash/projects:
    get:
      operationId: listDeletedProjects
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - trash
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedProjectPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Acknowledgement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        uploadState:
          enum:
          - pending
          - uploading
          - uploaded
          type: string
        receivedBytes:
          type: integer
        sha256:
          type: string
        md5:
          type: string
        epoch:
          type: string
      required:
      - id
      - receivedBytes
      - uploadState
    Annotation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        layer:
          $ref: '#/components/schemas/AnnotationLayer'
        uploadState:
          enum:
          - pending
          - uploading
          - uploaded
          type: string
          readOnly: true
      required:
      - id
      - layer
      - uploadState
    AnnotationCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        layer:
          $ref: '#/components/schemas/AnnotationLayerRequest'
      required:
      - id
      - layer
    AnnotationLayer:
      type: object
      description: Shapes in the pixel coordinates of the upright photo of `width`
        by `height`.
      properties:
        version:
          type: integer
          maximum: 1
          minimum: 1
        width:
          type: integer
          maximum: 65500
          minimum: 1
        height:
          type: integer
          maximum: 65500
          minimum: 1
        shapes:
          type: array
          items:
            $ref: '#/components/schemas/AnnotationShape'
          maxItems: 500
      required:
      - height
      - shapes
      - version
      - width
    AnnotationLayerRequest:
      type: object
      description: Shapes in the pixel coordinates of the upright photo of `width`
        by `height`.
      properties:
        version:
          type: integer
          maximum: 1
          minimum: 1
        width:
          type: integer
          maximum: 65500
          minimum: 1
        height:
          type: integer
          maximum: 65500
          minimum: 1
        shapes:
          type: array
          items:
            $ref: '#/components/schemas/AnnotationShapeRequest'
          maxItems: 500
      required:
      - height
      - shapes
      - version
      - width
    AnnotationShape:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        type:
          enum:
          - arrow
          - circle
          - rectangle
          - freehand
          - text
          type: string
        color:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
        strokeWidth:
          type: number
          format: double
          maximum: 65500
          minimum: 0
        points:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
              maximum: 131000
              minimum: -65500
            maxItems: 2
            minItems: 2
          minItems: 1
        text:
          type: string
          maxLength: 500
        fontSize:
          type: number
          format: double
          maximum: 65500
          minimum: 0
      required:
      - color
      - id
      - points
      - strokeWidth
      - type
    AnnotationShapeRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          enum:
          - arrow
          - circle
          - rectangle
          - freehand
          - text
          type: string
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        strokeWidth:
          type: number
          format: double
          maximum: 65500
          minimum: 0
        points:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
              maximum: 131000
              minimum: -65500
            maxItems: 2
            minItems: 2
          minItems: 1
        text:
          type: string
          minLength: 1
          maxLength: 500
        fontSize:
          type: number
          format: double
          maximum: 65500
          minimum: 0
      required:
      - color
      - id
      - points
      - strokeWidth
      - type
    Capture:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        projectId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        kind:
          enum:
          - photo
          - video
          type: string
          readOnly: true
        source:
          enum:
          - camera
          - import
          type: string
          readOnly: true
        takenAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        accuracyM:
          type: number
          format: double
          readOnly: true
          nullable: true
        isLocationMocked:
          type: boolean
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
        width:
          type: integer
          readOnly: true
          nullable: true
        height:
          type: integer
          readOnly: true
          nullable: true
        durationS:
          type: integer
          readOnly: true
          nullable: true
        checklistItemId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        area:
          type: string
          readOnly: true
        stage:
          enum:
          - before
          - during
          - after
          - null
          type: string
          readOnly: true
          nullable: true
        beforeCaptureId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        isInternal:
          type: boolean
          readOnly: true
        caption:
          type: string
          readOnly: true
        uploadState:
          enum:
          - pending
          - uploading
          - uploaded
          type: string
          readOnly: true
        receivedBytes:
          type: integer
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        sha256:
          type: string
          readOnly: true
        md5:
          type: string
          readOnly: true
        contentType:
          type: string
          readOnly: true
        renditionKey:
          type: string
          nullable: true
        annotation:
          allOf:
          - $ref: '#/components/schemas/Annotation'
          nullable: true
        comments:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        deletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - accuracyM
      - annotation
      - area
      - authorId
      - authorName
      - beforeCaptureId
      - caption
      - checklistItemId
      - comments
      - contentType
      - deletedAt
      - durationS
      - height
      - id
      - isInternal
      - isLocationMocked
      - kind
      - lat
      - lng
      - md5
      - projectId
      - receivedAt
      - receivedBytes
      - renditionKey
      - sha256
      - sizeBytes
      - source
      - stage
      - takenAt
      - uploadState
      - version
      - width
    CaptureCreateRequest:
      type: object
      description: The uploaded file later corrects `width`, `height` and `durationS`.
      properties:
        projectId:
          type: string
          format: uuid
        caption:
          type: string
          maxLength: 2000
        area:
          type: string
          maxLength: 80
        stage:
          enum:
          - before
          - during
          - after
          - null
          type: string
          nullable: true
        beforeCaptureId:
          type: string
          format: uuid
          nullable: true
        isInternal:
          type: boolean
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isLocationMocked:
          type: boolean
        id:
          type: string
          format: uuid
        kind:
          enum:
          - photo
          - video
          type: string
        source:
          enum:
          - camera
          - import
          type: string
        takenAt:
          type: string
          format: date-time
        sizeBytes:
          type: integer
          minimum: 0
        width:
          type: integer
          maximum: 65500
          minimum: 0
          nullable: true
        height:
          type: integer
          maximum: 65500
          minimum: 0
          nullable: true
        durationS:
          type: number
          format: double
          minimum: 0
          nullable: true
        checklistItemId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - kind
      - projectId
      - sizeBytes
      - takenAt
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        text:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - authorId
      - authorName
      - createdAt
      - id
      - text
    CommentCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - id
      - text
    DeletedProject:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        name:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        status:
          enum:
          - active
          - archived
          type: string
          readOnly: true
        coverCaptureId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        cover:
          allOf:
          - $ref: '#/components/schemas/ProjectCover'
          nullable: true
          readOnly: true
        captureCount:
          type: integer
          readOnly: true
        lastCaptureAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        contentVersion:
          type: integer
          readOnly: true
        customerName:
          type: string
          readOnly: true
        customerPhone:
          type: string
          readOnly: true
        claimNumber:
          type: string
          readOnly: true
        lossDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        notes:
          type: string
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        deletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - address
      - captureCount
      - claimNumber
      - contentVersion
      - cover
      - coverCaptureId
      - createdAt
      - createdBy
      - customerName
      - customerPhone
      - deletedAt
      - id
      - lastCaptureAt
      - lat
      - lng
      - lossDate
      - name
      - notes
      - status
      - version
    DeletedProjectPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeletedProject'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    PatchedCaptureUpdateRequest:
      type: object
      description: After creation, only the author can set the location, and only
        while there is none.
      properties:
        projectId:
          type: string
          format: uuid
        caption:
          type: string
          maxLength: 2000
        area:
          type: string
          maxLength: 80
        stage:
          enum:
          - before
          - during
          - after
          - null
          type: string
          nullable: true
        beforeCaptureId:
          type: string
          format: uuid
          nullable: true
        isInternal:
          type: boolean
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isLocationMocked:
          type: boolean
    PatchedProjectUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        address:
          type: string
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        status:
          enum:
          - active
          - archived
          type: string
        customerName:
          type: string
          maxLength: 120
        customerPhone:
          type: string
          maxLength: 40
        claimNumber:
          type: string
          maxLength: 60
        lossDate:
          type: string
          format: date
          nullable: true
        notes:
          type: string
          maxLength: 2000
        coverCaptureId:
          type: string
          format: uuid
          nullable: true
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
        name:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        status:
          enum:
          - active
          - archived
          type: string
          readOnly: true
        coverCaptureId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        cover:
          allOf:
          - $ref: '#/components/schemas/ProjectCover'
          nullable: true
          readOnly: true
        captureCount:
          type: integer
          readOnly: true
        lastCaptureAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        contentVersion:
          type: integer
          readOnly: true
        customerName:
          type: string
          readOnly: true
        customerPhone:
          type: string
          readOnly: true
        claimNumber:
          type: string
          readOnly: true
        lossDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        notes:
          type: string
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - captureCount
      - claimNumber
      - contentVersion
      - cover
      - coverCaptureId
      - createdAt
      - createdBy
      - customerName
      - customerPhone
      - id
      - lastCaptureAt
      - lat
      - lng
      - lossDate
      - name
      - notes
      - status
      - version
    ProjectCover:
      type: object
      properties:
        id:
          type: string
          format: uuid
        renditionKey:
          type: string
      required:
      - id
      - renditionKey
    ProjectCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        address:
          type: string
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        status:
          enum:
          - active
          - archived
          type: string
        customerName:
          type: string
          maxLength: 120
        customerPhone:
          type: string
          maxLength: 40
        claimNumber:
          type: string
          maxLength: 60
        lossDate:
          type: string
          format: date
          nullable: true
        notes:
          type: string
          maxLength: 2000
        id:
          type: string
          format: uuid
      required:
      - id
      - name
    ProjectPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Trash:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Capture'
        nextCursor:
          type: string
          nullable: true
        projects:
          type: array
          items:
            $ref: '#/components/schemas/TrashedProject'
        retentionDays:
          type: integer
      required:
      - nextCursor
      - projects
      - results
      - retentionDays
    TrashedProject:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        captureCount:
          type: integer
          readOnly: true
        deletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - address
      - captureCount
      - deletedAt
      - id
      - name
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
