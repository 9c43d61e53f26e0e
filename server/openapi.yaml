openapi: 3.0.3
info:
  title: Field Job Photo API
  version: 1.0.0
paths:
  /annotations/{annotationId}/file:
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
        name: annotationId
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
  /attachments:
    post:
      operationId: createAttachment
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
      - attachments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttachmentCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attachments/{attachmentId}:
    delete:
      operationId: deleteAttachment
      description: A member who is not an admin must be the author.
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
        name: attachmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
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
  /attachments/{attachmentId}/file:
    get:
      operationId: downloadAttachmentFile
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: attachmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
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
      operationId: uploadAttachmentFile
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
        name: attachmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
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
  /auth/code:
    post:
      operationId: sendCode
      description: Email a 6-digit code. Known and unknown addresses get the same
        reply.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password:
    post:
      operationId: signInWithPassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: A refresh token stays valid until the one that replaces it is used.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out-others:
    post:
      operationId: signOutOtherDevices
      tags:
      - auth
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
  /auth/verify:
    post:
      operationId: verifyCode
      description: Sign in, and create the account if the address is new.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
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
  /captures/{captureId}:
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
        name: captureId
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
        name: captureId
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
        name: captureId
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
  /captures/{captureId}/annotation:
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
        name: captureId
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
  /captures/{captureId}/annotations:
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
        name: captureId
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
  /captures/{captureId}/comments:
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
        name: captureId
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
  /captures/{captureId}/comments/{commentId}:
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
        name: captureId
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
  /captures/{captureId}/file:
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
        name: captureId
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
        name: captureId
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
  /captures/{captureId}/restore:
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
        name: captureId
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
  /captures/{captureId}/tags:
    post:
      operationId: addCaptureTag
      description: Names that differ only in case or white space are one tag.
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
        name: captureId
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
              $ref: '#/components/schemas/TagReferenceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AddedTag'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeCaptureTag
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
        name: captureId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: name
        schema:
          type: string
          minLength: 1
          maxLength: 30
        required: true
      - in: query
        name: tagId
        schema:
          type: string
          format: uuid
        description: Takes precedence over name while that tag exists.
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
  /checklist-templates:
    get:
      operationId: listChecklistTemplates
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
      - checklist-templates
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplatePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createChecklistTemplate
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
      - checklist-templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /checklist-templates/{templateId}:
    get:
      operationId: getChecklistTemplate
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: templateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklist-templates
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateChecklistTemplate
      description: '`items` replaces all the template''s items. No existing checklist
        changes.'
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
        name: templateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklist-templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTemplateUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteChecklistTemplate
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
        name: templateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklist-templates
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
  /checklists:
    get:
      operationId: listChecklists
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
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - checklists
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createChecklist
      description: The client copies a template's items into `items`. Every item starts
        open.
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
      - checklists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /checklists/{checklistId}:
    get:
      operationId: getChecklist
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateChecklist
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
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChecklistUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteChecklist
      description: Its photos stay in the project.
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
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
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
  /checklists/{checklistId}/items:
    post:
      operationId: addChecklistItems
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
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistItemsCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /checklists/{checklistId}/items/{itemId}:
    patch:
      operationId: updateChecklistItem
      description: Only `POST /captures` with `checklistItemId` completes a photo
        item.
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
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChecklistItemUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeChecklistItem
      description: Its photos stay in the project.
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
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /checklists/{checklistId}/items/{itemId}/restore:
    post:
      operationId: restoreChecklistItem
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
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports:
    get:
      operationId: listExports
      description: List the caller's own exports that have not expired.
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
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportJobPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createExport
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
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportJob'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/{exportId}:
    get:
      operationId: getExport
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteExport
      description: Stop the export if it is running, end its link and remove its file.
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
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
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
  /exports/{exportId}/file:
    get:
      operationId: downloadExport
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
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
  /exports/{exportId}/retry:
    post:
      operationId: retryExport
      description: Queue a failed export again. An export in any other state is unchanged.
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
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportJob'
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
      description: Answer 200 when the database, Redis and storage answer, else 503.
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
  /invites:
    get:
      operationId: listInvites
      description: List the invites that are neither revoked nor used, expired ones
        included.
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
      - invites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createInvite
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
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/{inviteId}/resend:
    post:
      operationId: resendInvite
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
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/{inviteId}/revoke:
    post:
      operationId: revokeInvite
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
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/accept:
    post:
      operationId: acceptInvite
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteTokenRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcceptedInvite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/preview:
    post:
      operationId: previewInvite
      description: Describe the invite without accepting it. A body keeps the token
        out of URLs.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteTokenRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /library:
    get:
      operationId: listLibrary
      description: List the team's uploaded captures, newest first.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: authorId
        schema:
          type: string
          format: uuid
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
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Each word must start a word of the captions, tags, area, stage
          or project.
      - in: query
        name: tagId
        schema:
          type: string
          format: uuid
      - in: query
        name: takenFrom
        schema:
          type: string
          format: date
        description: The first date at the job site.
      - in: query
        name: takenTo
        schema:
          type: string
          format: date
        description: The last date at the job site.
      tags:
      - library
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CapturePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /links:
    get:
      operationId: listLinks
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
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - links
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLinkSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createLink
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
      - links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShareLinkCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /links/{linkId}:
    get:
      operationId: getLink
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: linkId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateLink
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
        name: linkId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShareLinkUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /links/{linkId}/revoke:
    post:
      operationId: revokeLink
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
        name: linkId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteMe
      description: Delete the account. A 409, `last_admin` or `confirmation_required`,
        lists `teams`.
      parameters:
      - in: query
        name: deleteTeams
        schema:
          type: boolean
          default: false
        description: Confirms deleting the teams that have no other member
      tags:
      - me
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
  /me/password:
    put:
      operationId: setPassword
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetPasswordRequest'
        required: true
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
  /me/unsent-captures:
    put:
      operationId: reportUnsentCaptures
      description: Replace the counts that this device reported before.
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
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnsentCapturesRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members:
    get:
      operationId: listMembers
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
      - members
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{userId}:
    patch:
      operationId: updateMember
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
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeMember
      description: With one's own id, leaves the team. Removing someone else needs
        an admin.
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
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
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
      description: Move the project to the trash for 30 days.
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
  /projects/{projectId}/merge:
    post:
      operationId: mergeProject
      description: |-
        Move all that this project holds into the target, permanently, and return the target.

        Each gallery link of either project becomes a fixed selection of what it covers now.
        Captures, checklists and files that later name this project go to the target. The reply is
        409 `project_busy` while a report or export that covers this project is being made.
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
              $ref: '#/components/schemas/ProjectMergeRequest'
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
  /reports:
    get:
      operationId: listReports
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
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createReport
      description: Queue a PDF of the chosen captures that are uploaded and not team-only.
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
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{reportId}:
    get:
      operationId: getReport
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: reportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteReport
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
        name: reportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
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
  /reports/{reportId}/file:
    get:
      operationId: downloadReport
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: reportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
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
  /reports/{reportId}/retry:
    post:
      operationId: retryReport
      description: Queue a failed report again. A report in any other state is unchanged.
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
        name: reportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{reportId}/view-link:
    get:
      operationId: getReportViewLink
      description: Return an address at which a browser shows the PDF for the next
        10 minutes.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: reportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportViewLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    get:
      operationId: pullChanges
      description: |-
        List the changes after `cursor` in the team scope, or in the scope of `projectId`.

        A cursor from another epoch starts again from the beginning.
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
        name: projectId
        schema:
          type: string
          format: uuid
      tags:
      - sync
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tags:
    get:
      operationId: listTags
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
      - tags
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tags/{tagId}:
    patch:
      operationId: renameTag
      description: Rename the tag. If another tag has the name, merge into that tag
        and return it.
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
        name: tagId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTagNameRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTag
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
        name: tagId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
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
  /team:
    get:
      operationId: getTeam
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateTeam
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
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTeamUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /team/logo:
    get:
      operationId: downloadTeamLogo
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: v
        schema:
          type: string
        description: The team's logoId, as a cache key
      tags:
      - team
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
      operationId: uploadTeamLogo
      description: Take a PNG, JPEG, WebP or HEIC image of up to 10 MB, in one request.
      parameters:
      - in: header
        name: X-Content-MD5
        schema:
          type: string
        required: true
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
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
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTeamLogo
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
      - team
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /teams:
    post:
      operationId: createTeam
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeamCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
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
  /voice-captions:
    post:
      operationId: createVoiceCaption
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
      - voice-captions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoiceCaptionCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceCaption'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceCaption'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /voice-captions/{voiceCaptionId}:
    get:
      operationId: getVoiceCaption
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: voiceCaptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice-captions
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceCaption'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteVoiceCaption
      description: Delete the audio and its transcript. Only its author or an admin
        may.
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
        name: voiceCaptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice-captions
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
  /voice-captions/{voiceCaptionId}/file:
    get:
      operationId: downloadVoiceCaptionFile
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: voiceCaptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice-captions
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
      operationId: uploadVoiceCaptionFile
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
        name: voiceCaptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice-captions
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
  /voice-captions/{voiceCaptionId}/retry:
    post:
      operationId: retryVoiceCaption
      description: Queue a failed transcription again.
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
        name: voiceCaptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voice-captions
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
components:
  schemas:
    AcceptedInvite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        userId:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
          format: email
        role:
          enum:
          - admin
          - member
          - viewer
          type: string
        joinedAt:
          type: string
          format: date-time
        unsentCaptures:
          type: array
          items:
            $ref: '#/components/schemas/UnsentCaptureCount'
          readOnly: true
        teamName:
          type: string
      required:
      - displayName
      - email
      - id
      - joinedAt
      - role
      - teamId
      - teamName
      - unsentCaptures
      - userId
      - version
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        locale:
          enum:
          - en
          - es
          - fr
          type: string
        hasPassword:
          type: boolean
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/AccountMembership'
          readOnly: true
        epoch:
          type: string
          readOnly: true
      required:
      - displayName
      - email
      - epoch
      - hasPassword
      - id
      - locale
      - memberships
    AccountMembership:
      type: object
      properties:
        teamId:
          type: string
          format: uuid
        teamName:
          type: string
        role:
          type: string
      required:
      - role
      - teamId
      - teamName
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
    Activity:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        projectId:
          type: string
          format: uuid
        actorId:
          type: string
          format: uuid
          nullable: true
        actorName:
          type: string
          nullable: true
        type:
          enum:
          - capture_added
          - caption_added
          - item_done
          - link_created
          - report_made
          - tag_added
          - comment_added
          - file_added
          type: string
        refId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        details:
          type: object
          additionalProperties: {}
      required:
      - actorId
      - actorName
      - at
      - details
      - id
      - projectId
      - refId
      - type
      - version
    AddedTag:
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
        mergedIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
        capture:
          $ref: '#/components/schemas/Capture'
      required:
      - capture
      - id
      - lastUsedAt
      - mergedIds
      - name
      - version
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
    Attachment:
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
        name:
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
        contentType:
          type: string
          readOnly: true
        uploadState:
          enum:
          - pending
          - uploading
          - uploaded
          type: string
          readOnly: true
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
      - authorId
      - contentType
      - createdAt
      - deletedAt
      - id
      - name
      - projectId
      - sizeBytes
      - uploadState
      - version
    AttachmentCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 255
        sizeBytes:
          type: integer
          minimum: 0
      required:
      - id
      - name
      - projectId
      - sizeBytes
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
        voiceCaptions:
          type: array
          items:
            $ref: '#/components/schemas/CaptureVoiceCaption'
          readOnly: true
        tagIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
          description: Each is a tag's id, one of its mergedIds, or the id of a deleted
            tag.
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
      - tagIds
      - takenAt
      - uploadState
      - version
      - voiceCaptions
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
    CapturePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Capture'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    CaptureVoiceCaption:
      type: object
      description: A voice caption inside its capture.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          nullable: true
        language:
          enum:
          - en
          - es
          - fr
          type: string
          readOnly: true
        durationS:
          type: integer
          readOnly: true
          nullable: true
        sizeBytes:
          type: integer
          readOnly: true
        uploadState:
          enum:
          - pending
          - uploading
          - uploaded
          type: string
          readOnly: true
        transcribeState:
          enum:
          - pending
          - queued
          - done
          - failed
          type: string
          readOnly: true
        failureReason:
          enum:
          - silence
          - model_missing
          - damaged_audio
          - too_long
          - server_error
          - null
          type: string
          readOnly: true
          nullable: true
        text:
          type: string
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - authorId
      - createdAt
      - durationS
      - failureReason
      - id
      - language
      - sizeBytes
      - text
      - transcribeState
      - uploadState
    Change:
      type: object
      properties:
        entityType:
          type: string
        entityId:
          type: string
          format: uuid
        version:
          type: integer
        isDeleted:
          type: boolean
        entity:
          type: object
          anyOf:
          - $ref: '#/components/schemas/Team'
          - $ref: '#/components/schemas/Membership'
          - $ref: '#/components/schemas/Project'
          - $ref: '#/components/schemas/Activity'
          - $ref: '#/components/schemas/Capture'
          - $ref: '#/components/schemas/Tag'
          - $ref: '#/components/schemas/ChecklistTemplate'
          - $ref: '#/components/schemas/Checklist'
          - $ref: '#/components/schemas/Attachment'
          - type: object
            nullable: true
            enum:
            - null
          nullable: true
      required:
      - entity
      - entityId
      - entityType
      - isDeleted
      - version
    ChangePage:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
        cursor:
          type: string
        hasMore:
          type: boolean
        epoch:
          type: string
        epochStartVersion:
          type: integer
          nullable: true
          description: The team's last version in the restored backup. Only a first
            page has it.
      required:
      - changes
      - cursor
      - epoch
      - epochStartVersion
      - hasMore
    Checklist:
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
        templateId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        name:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
          readOnly: true
      required:
      - createdAt
      - id
      - items
      - name
      - projectId
      - templateId
      - version
    ChecklistCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemCreateRequest'
          maxItems: 500
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - items
      - name
      - projectId
    ChecklistItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        type:
          enum:
          - photo
          - scan
          - check
          type: string
        order:
          type: integer
        isNotApplicable:
          type: boolean
        done:
          type: boolean
        doneBy:
          type: string
          format: uuid
          nullable: true
        doneByName:
          type: string
          nullable: true
        doneAt:
          type: string
          format: date-time
          nullable: true
        captureId:
          type: string
          format: uuid
          nullable: true
        scanValue:
          type: string
          nullable: true
          readOnly: true
        scanFormat:
          type: string
          nullable: true
          readOnly: true
      required:
      - captureId
      - done
      - doneAt
      - doneBy
      - doneByName
      - id
      - isNotApplicable
      - order
      - scanFormat
      - scanValue
      - title
      - type
    ChecklistItemCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - photo
          - scan
          - check
          type: string
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
        id:
          type: string
          format: uuid
      required:
      - id
      - order
      - title
      - type
    ChecklistItemsCreateRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemCreateRequest'
          maxItems: 500
      required:
      - items
    ChecklistPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Checklist'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ChecklistTemplate:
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
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItem'
      required:
      - id
      - items
      - name
      - version
    ChecklistTemplatePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistTemplate'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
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
        mergedProjectIds:
          type: array
          items:
            type: string
            format: uuid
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
      - mergedProjectIds
      - name
      - notes
      - status
      - version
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
    ExportCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        pendingCaptures:
          type: array
          items:
            $ref: '#/components/schemas/PendingCaptureRequest'
          description: Captures that only the phone knows of, to be listed as excluded.
          maxItems: 5000
        language:
          enum:
          - en
          - es
          - fr
          type: string
          description: The default is the user's locale.
        region:
          type: string
          minLength: 1
          description: An ISO 3166 or UN M49 code. It sets the paper size and the
            formats.
          pattern: ^([A-Z]{2}|[0-9]{3})$
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
          description: The requester's offset, for the date that the file carries.
        scope:
          enum:
          - project
          - all
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        withInternal:
          type: boolean
          default: false
          description: Add team-only captures.
        pendingFiles:
          type: array
          items:
            $ref: '#/components/schemas/PendingFileRequest'
          description: Other files that the phone has yet to send, to be listed as
            excluded.
          maxItems: 5000
      required:
      - scope
    ExportJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        progress:
          type: number
          format: double
          maximum: 1
          minimum: 0
        failureReason:
          enum:
          - no_photos
          - file_unreadable
          - storage_unavailable
          - interrupted
          - internal_error
          - ''
          type: string
        fileName:
          type: string
        sizeBytes:
          type: integer
          nullable: true
        excludedCaptureIds:
          type: array
          items:
            type: string
            format: uuid
        excludedCaptures:
          type: array
          items:
            $ref: '#/components/schemas/PendingCapture'
        excludedInternalCount:
          type: integer
        hasWithdrawnContent:
          type: boolean
          description: The file holds something that has since been deleted, moved
            out or marked team-only, so only a signed-in member can download it.
        scope:
          enum:
          - project
          - all
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        projectTitle:
          type: string
          nullable: true
        withInternal:
          type: boolean
        state:
          enum:
          - queued
          - running
          - ready
          - failed
          type: string
        captureCount:
          type: integer
          nullable: true
        excludedFiles:
          type: array
          items:
            $ref: '#/components/schemas/PendingFile'
        missingFileCount:
          type: integer
          description: Files that the storage has lost. The ZIP's excluded.csv names
            them.
        url:
          type: string
          nullable: true
          readOnly: true
          description: Downloads the ZIP with no account.
        expiresAt:
          type: string
          format: date-time
      required:
      - captureCount
      - createdAt
      - excludedCaptureIds
      - excludedCaptures
      - excludedFiles
      - excludedInternalCount
      - expiresAt
      - failureReason
      - fileName
      - hasWithdrawnContent
      - id
      - missingFileCount
      - progress
      - projectId
      - projectTitle
      - scope
      - sizeBytes
      - state
      - url
      - withInternal
    ExportJobPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ExportJob'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - email
          - link
          type: string
        role:
          enum:
          - member
          - viewer
          type: string
        email:
          type: string
          nullable: true
          readOnly: true
        token:
          type: string
        url:
          type: string
          format: uri
        expiresAt:
          type: string
          format: date-time
        revoked:
          type: boolean
        usedCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - email
      - expiresAt
      - id
      - kind
      - revoked
      - role
      - token
      - url
      - usedCount
    InviteCreateRequest:
      type: object
      properties:
        kind:
          enum:
          - email
          - link
          type: string
        role:
          enum:
          - member
          - viewer
          type: string
        email:
          type: string
          format: email
          nullable: true
          minLength: 1
          maxLength: 254
      required:
      - kind
      - role
    InvitePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    InvitePreview:
      type: object
      properties:
        teamName:
          type: string
        role:
          enum:
          - member
          - viewer
          type: string
        inviterName:
          type: string
          nullable: true
      required:
      - inviterName
      - role
      - teamName
    InviteTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - token
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        userId:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
          format: email
        role:
          enum:
          - admin
          - member
          - viewer
          type: string
        joinedAt:
          type: string
          format: date-time
        unsentCaptures:
          type: array
          items:
            $ref: '#/components/schemas/UnsentCaptureCount'
          readOnly: true
      required:
      - displayName
      - email
      - id
      - joinedAt
      - role
      - teamId
      - unsentCaptures
      - userId
      - version
    MembershipPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PasswordSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    PatchedAccountUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        locale:
          enum:
          - en
          - es
          - fr
          type: string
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
    PatchedChecklistItemUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        isNotApplicable:
          type: boolean
        done:
          type: boolean
          description: For a check item only.
        doneAt:
          type: string
          format: date-time
          description: The time of the check or scan. Defaults to now.
        scanValue:
          type: string
          nullable: true
          minLength: 1
          description: For a scan item only. Null reopens the item.
          maxLength: 7089
        scanFormat:
          type: string
          nullable: true
          minLength: 1
          description: The symbology of scanValue, such as `qr`. Defaults to `typed`.
          maxLength: 32
    PatchedChecklistUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
    PatchedMemberUpdateRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - member
          - viewer
          type: string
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
    PatchedShareLinkUpdateRequest:
      type: object
      properties:
        all:
          type: boolean
          description: Share the whole project, including later captures.
        captureIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        label:
          type: string
          maxLength: 80
        password:
          type: string
          nullable: true
          minLength: 6
          maxLength: 128
        expiresAt:
          type: string
          format: date-time
          nullable: true
        withCaptions:
          type: boolean
    PatchedTagNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
    PatchedTeamUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        phone:
          type: string
          maxLength: 40
        licenceNumber:
          type: string
          maxLength: 60
    PatchedTemplateUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItemRequest'
          maxItems: 500
    PendingCapture:
      type: object
      properties:
        id:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
      required:
      - id
      - takenAt
    PendingCaptureRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
      required:
      - id
      - takenAt
    PendingFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - attachment
          - voiceCaption
          - annotation
          type: string
        name:
          type: string
          default: ''
          maxLength: 255
      required:
      - id
      - kind
    PendingFileRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - attachment
          - voiceCaption
          - annotation
          type: string
        name:
          type: string
          default: ''
          maxLength: 255
      required:
      - id
      - kind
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
        mergedProjectIds:
          type: array
          items:
            type: string
            format: uuid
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
      - mergedProjectIds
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
    ProjectMergeRequest:
      type: object
      properties:
        targetProjectId:
          type: string
          format: uuid
      required:
      - targetProjectId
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
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        progress:
          type: number
          format: double
          maximum: 1
          minimum: 0
        failureReason:
          enum:
          - no_photos
          - file_unreadable
          - storage_unavailable
          - interrupted
          - internal_error
          - ''
          type: string
        fileName:
          type: string
        sizeBytes:
          type: integer
          nullable: true
        excludedCaptureIds:
          type: array
          items:
            type: string
            format: uuid
        excludedCaptures:
          type: array
          items:
            $ref: '#/components/schemas/PendingCapture'
        excludedInternalCount:
          type: integer
        hasWithdrawnContent:
          type: boolean
          description: The file holds something that has since been deleted, moved
            out or marked team-only, so only a signed-in member can download it.
        projectId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          default: ''
          maxLength: 4000
        captureIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
          minItems: 1
        perPage:
          enum:
          - 1
          - 2
          - 4
          type: integer
          default: 2
        withCaptions:
          type: boolean
          default: true
        withLogo:
          type: boolean
          default: true
        withSections:
          type: boolean
          default: true
          description: Group by area and stage.
        withStamp:
          type: boolean
          default: false
          description: Print the time and location on each photo's copy.
        withChecklists:
          type: boolean
          default: false
        state:
          enum:
          - generating
          - ready
          - failed
          type: string
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        pageCount:
          type: integer
          nullable: true
      required:
      - authorId
      - authorName
      - captureIds
      - createdAt
      - excludedCaptureIds
      - excludedCaptures
      - excludedInternalCount
      - failureReason
      - fileName
      - hasWithdrawnContent
      - id
      - pageCount
      - progress
      - projectId
      - sizeBytes
      - state
      - title
    ReportCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        pendingCaptures:
          type: array
          items:
            $ref: '#/components/schemas/PendingCaptureRequest'
          description: Captures that only the phone knows of, to be listed as excluded.
          maxItems: 5000
        language:
          enum:
          - en
          - es
          - fr
          type: string
          description: The default is the user's locale.
        region:
          type: string
          minLength: 1
          description: An ISO 3166 or UN M49 code. It sets the paper size and the
            formats.
          pattern: ^([A-Z]{2}|[0-9]{3})$
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
          description: The requester's offset, for the date that the file carries.
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        summary:
          type: string
          default: ''
          maxLength: 4000
        captureIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
          minItems: 1
        perPage:
          enum:
          - 1
          - 2
          - 4
          type: integer
          default: 2
        withCaptions:
          type: boolean
          default: true
        withLogo:
          type: boolean
          default: true
        withSections:
          type: boolean
          default: true
          description: Group by area and stage.
        withStamp:
          type: boolean
          default: false
          description: Print the time and location on each photo's copy.
        withChecklists:
          type: boolean
          default: false
      required:
      - captureIds
      - projectId
      - title
    ReportPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Report'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ReportViewLink:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
          - en
          - es
          - fr
          type: string
      required:
      - email
    SetPasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - password
    ShareLink:
      type: object
      description: Needs the requester's `membership` in its context.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        url:
          type: string
          nullable: true
          readOnly: true
          description: Null for a viewer.
        label:
          type: string
        state:
          enum:
          - active
          - expired
          - revoked
          type: string
        all:
          type: boolean
        isFrozen:
          type: boolean
          description: A former member has the URL, so the link may gain no capture.
        captureCount:
          type: integer
          description: Captures that the gallery shows now.
        coverCaptureId:
          type: string
          format: uuid
          nullable: true
        withCaptions:
          type: boolean
        hasPassword:
          type: boolean
        expiresAt:
          type: string
          format: date-time
          nullable: true
        revokedAt:
          type: string
          format: date-time
          nullable: true
        viewCount:
          type: integer
        downloadCount:
          type: integer
        createdBy:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        captureIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
          description: Selected captures that are still in the project. Empty when
            `all` is true.
        previewCaptureIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        excludedCounts:
          allOf:
          - $ref: '#/components/schemas/ShareLinkExcludedCounts'
          readOnly: true
      required:
      - all
      - captureCount
      - captureIds
      - coverCaptureId
      - createdAt
      - createdBy
      - downloadCount
      - excludedCounts
      - expiresAt
      - hasPassword
      - id
      - isFrozen
      - label
      - previewCaptureIds
      - projectId
      - revokedAt
      - state
      - url
      - viewCount
      - withCaptions
    ShareLinkCreateRequest:
      type: object
      properties:
        all:
          type: boolean
          description: Share the whole project, including later captures.
        captureIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        label:
          type: string
          maxLength: 80
        password:
          type: string
          nullable: true
          minLength: 6
          maxLength: 128
        expiresAt:
          type: string
          format: date-time
          nullable: true
        withCaptions:
          type: boolean
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
      required:
      - projectId
    ShareLinkExcludedCounts:
      type: object
      properties:
        deleted:
          type: integer
        moved:
          type: integer
        internal:
          type: integer
        pending:
          type: integer
      required:
      - deleted
      - internal
      - moved
      - pending
    ShareLinkSummary:
      type: object
      description: Needs the requester's `membership` in its context.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        url:
          type: string
          nullable: true
          readOnly: true
          description: Null for a viewer.
        label:
          type: string
        state:
          enum:
          - active
          - expired
          - revoked
          type: string
        all:
          type: boolean
        isFrozen:
          type: boolean
          description: A former member has the URL, so the link may gain no capture.
        captureCount:
          type: integer
          description: Captures that the gallery shows now.
        coverCaptureId:
          type: string
          format: uuid
          nullable: true
        withCaptions:
          type: boolean
        hasPassword:
          type: boolean
        expiresAt:
          type: string
          format: date-time
          nullable: true
        revokedAt:
          type: string
          format: date-time
          nullable: true
        viewCount:
          type: integer
        downloadCount:
          type: integer
        createdBy:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - all
      - captureCount
      - coverCaptureId
      - createdAt
      - createdBy
      - downloadCount
      - expiresAt
      - hasPassword
      - id
      - isFrozen
      - label
      - projectId
      - revokedAt
      - state
      - url
      - viewCount
      - withCaptions
    ShareLinkSummaryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShareLinkSummary'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    SignIn:
      type: object
      properties:
        refreshToken:
          type: string
        accessToken:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - accessToken
      - refreshToken
      - user
    Tag:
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
        mergedIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - lastUsedAt
      - mergedIds
      - name
      - version
    TagPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    TagReferenceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        tagId:
          type: string
          format: uuid
          description: Takes precedence over name while that tag exists.
      required:
      - name
    Team:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        name:
          type: string
        ownerId:
          type: string
          format: uuid
          nullable: true
        logoId:
          type: string
          format: uuid
          nullable: true
        phone:
          type: string
        licenceNumber:
          type: string
      required:
      - id
      - licenceNumber
      - logoId
      - name
      - ownerId
      - phone
      - version
    TeamCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - name
    TemplateCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItemRequest'
          maxItems: 500
        id:
          type: string
          format: uuid
      required:
      - id
      - name
    TemplateItem:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        type:
          enum:
          - photo
          - scan
          - check
          type: string
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - order
      - title
      - type
    TemplateItemRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - photo
          - scan
          - check
          type: string
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - order
      - title
      - type
    TokenPair:
      type: object
      properties:
        refreshToken:
          type: string
        accessToken:
          type: string
      required:
      - accessToken
      - refreshToken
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
            $ref: '#/components/schemas/DeletedProject'
        retentionDays:
          type: integer
      required:
      - nextCursor
      - projects
      - results
      - retentionDays
    UnsentCaptureCount:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
        count:
          type: integer
          maximum: 1000000
          minimum: 0
        since:
          type: string
          format: date-time
      required:
      - count
      - projectId
      - since
    UnsentCaptureCountRequest:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
        count:
          type: integer
          maximum: 1000000
          minimum: 0
        since:
          type: string
          format: date-time
      required:
      - count
      - projectId
      - since
    UnsentCapturesRequest:
      type: object
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 64
        projects:
          type: array
          items:
            $ref: '#/components/schemas/UnsentCaptureCountRequest'
          maxItems: 1000
      required:
      - deviceId
      - projects
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
          - en
          - es
          - fr
          type: string
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
    VoiceCaption:
      type: object
      description: A voice caption. `version` is that of its capture.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          nullable: true
        language:
          enum:
          - en
          - es
          - fr
          type: string
          readOnly: true
        durationS:
          type: integer
          readOnly: true
          nullable: true
        sizeBytes:
          type: integer
          readOnly: true
        uploadState:
          enum:
          - pending
          - uploading
          - uploaded
          type: string
          readOnly: true
        transcribeState:
          enum:
          - pending
          - queued
          - done
          - failed
          type: string
          readOnly: true
        failureReason:
          enum:
          - silence
          - model_missing
          - damaged_audio
          - too_long
          - server_error
          - null
          type: string
          readOnly: true
          nullable: true
        text:
          type: string
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        captureId:
          type: string
          format: uuid
        receivedBytes:
          type: integer
          readOnly: true
        version:
          type: integer
      required:
      - authorId
      - captureId
      - createdAt
      - durationS
      - failureReason
      - id
      - language
      - receivedBytes
      - sizeBytes
      - text
      - transcribeState
      - uploadState
      - version
    VoiceCaptionCreateRequest:
      type: object
      description: The uploaded file later corrects `durationS`.
      properties:
        id:
          type: string
          format: uuid
        captureId:
          type: string
          format: uuid
        language:
          enum:
          - en
          - es
          - fr
          type: string
        sizeBytes:
          type: integer
          minimum: 0
        durationS:
          type: number
          format: double
          minimum: 0
          nullable: true
      required:
      - captureId
      - id
      - language
      - sizeBytes
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
