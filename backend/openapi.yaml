openapi: 3.0.3
info:
  title: Hirelight API
  version: 1.0.0
paths:
  /applications:
    get:
      operationId: applications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - applications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedApplicationList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: applications_create
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateApplicationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /applications/{application_id}:
    get:
      operationId: applications_retrieve
      parameters:
      - in: path
        name: applicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    patch:
      operationId: applications_partial_update
      description: Change each given field, unless an edit with a later `editedAt`
        has set it.
      parameters:
      - in: path
        name: applicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateApplicationRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: applications_destroy
      parameters:
      - in: path
        name: applicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/link:
    post:
      operationId: auth_link_create
      description: Send a login e-mail. The response is the same whether or not the
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginLinkRequest'
        required: true
      security:
      - {}
      responses:
        '202':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: Revoke every refresh token of the session.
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
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Issue new tokens for the same session.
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
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: Exchange a login token, or an e-mail address and code, for session
        tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyLoginRequest'
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoginResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /cover-letters:
    get:
      operationId: cover_letters_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - cover-letters
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCoverLetterList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: cover_letters_create
      description: Generate a letter. This counts one cover letter.
      tags:
      - cover-letters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCoverLetterRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoverLetter'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /cover-letters/{letter_id}:
    get:
      operationId: cover_letters_retrieve
      parameters:
      - in: path
        name: letterId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cover-letters
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoverLetter'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    patch:
      operationId: cover_letters_partial_update
      parameters:
      - in: path
        name: letterId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cover-letters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateCoverLetterRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoverLetter'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: cover_letters_destroy
      parameters:
      - in: path
        name: letterId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cover-letters
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /cover-letters/{letter_id}/regenerate:
    post:
      operationId: cover_letters_regenerate_create
      description: Replace the letter with a new draft. This counts one cover letter.
      parameters:
      - in: path
        name: letterId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cover-letters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegenerateCoverLetterRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoverLetter'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /cv-summaries:
    get:
      operationId: cv_summaries_list
      description: List CVs without their text.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - cv-summaries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCvSummaryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /cvs:
    get:
      operationId: cvs_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - cvs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCvDocumentList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: cvs_create
      description: Start parsing and scoring an uploaded file.
      tags:
      - cvs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCvRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CvDocument'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /cvs/{cv_id}:
    get:
      operationId: cvs_retrieve
      parameters:
      - in: path
        name: cvId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cvs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CvDocument'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    patch:
      operationId: cvs_partial_update
      parameters:
      - in: path
        name: cvId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cvs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateCvRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CvDocument'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: cvs_destroy
      parameters:
      - in: path
        name: cvId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cvs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /cvs/{cv_id}/report:
    get:
      operationId: cvs_report_retrieve
      parameters:
      - in: path
        name: cvId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cvs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AtsReport'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /cvs/{cv_id}/reports:
    post:
      operationId: cvs_reports_create
      description: Score again. An unchanged result returns the latest report and
        counts nothing.
      parameters:
      - in: path
        name: cvId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cvs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AtsReport'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /entitlements/current:
    get:
      operationId: entitlements_current_retrieve
      tags:
      - entitlements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /entitlements/sync:
    post:
      operationId: entitlements_sync_create
      tags:
      - entitlements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncEntitlementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /files:
    post:
      operationId: files_create
      description: Store a PDF or DOCX. Its type is detected from its content.
      tags:
      - files
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadFileRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredFile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /files/{file_key}:
    get:
      operationId: files_retrieve
      parameters:
      - in: path
        name: fileKey
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /health:
    get:
      operationId: health_retrieve
      description: Succeed when PostgreSQL and Redis respond.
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
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /interview-progress:
    get:
      operationId: interview_progress_retrieve
      description: Return the scores of the latest completed interviews, and the weakest
        dimension.
      tags:
      - interview-progress
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InterviewProgress'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /interview-summaries:
    get:
      operationId: interview_summaries_list
      description: List unfinished and completed interviews without their answers.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - interview-summaries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInterviewSummaryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /interviews:
    get:
      operationId: interviews_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - interviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInterviewSessionList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: interviews_create
      description: Generate the first question and count one interview.
      tags:
      - interviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartInterviewRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InterviewSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /interviews/{session_id}:
    get:
      operationId: interviews_retrieve
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - interviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InterviewSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: interviews_destroy
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - interviews
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /interviews/{session_id}/answers:
    post:
      operationId: interviews_answers_create
      description: Transcribe and grade a recording, and store it as the current question's
        draft.
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - interviews
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadAnswerRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InterviewAnswer'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /interviews/{session_id}/answers/{index}/submit:
    post:
      operationId: interviews_answers_submit_create
      description: Accept the draft and move on. A corrected transcript is graded
        again first.
      parameters:
      - in: path
        name: index
        schema:
          type: integer
        required: true
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - interviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmitAnswerRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InterviewSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /interviews/{session_id}/end:
    post:
      operationId: interviews_end_create
      description: Score the submitted answers, or refund the interview if there are
        none.
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - interviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InterviewSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /job-descriptions:
    get:
      operationId: job_descriptions_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - job-descriptions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobDescriptionList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: job_descriptions_create
      description: Save a job post. Repeating the same text, title and company returns
        the stored one.
      tags:
      - job-descriptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateJobDescriptionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDescription'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /job-descriptions/{job_description_id}:
    get:
      operationId: job_descriptions_retrieve
      parameters:
      - in: path
        name: jobDescriptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - job-descriptions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDescription'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /job-descriptions/from-posting:
    post:
      operationId: job_descriptions_from_posting_create
      description: Save a posting as a job description, for a match, a letter or an
        interview.
      tags:
      - job-descriptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostingReferenceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDescription'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /jobs:
    get:
      operationId: jobs_list
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: cvId
        schema:
          type: string
          format: uuid
        description: The CV that `matchPercent` is for.
      - in: query
        name: days
        schema:
          type: integer
          maximum: 3650
          minimum: 1
      - in: query
        name: location
        schema:
          type: string
          maxLength: 200
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      - in: query
        name: remote
        schema:
          type: boolean
          nullable: true
      - in: query
        name: seniority
        schema:
          $ref: '#/components/schemas/Seniority'
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobPostingList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /jobs/{external_id}:
    get:
      operationId: jobs_retrieve
      parameters:
      - in: query
        name: cvId
        schema:
          type: string
          format: uuid
        description: The CV that `matchPercent` is for.
      - in: path
        name: externalId
        schema:
          type: string
          pattern: ^[^\x00]+$
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobPosting'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /matches:
    post:
      operationId: matches_create
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateMatchRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /matches/{match_id}:
    get:
      operationId: matches_retrieve
      parameters:
      - in: path
        name: matchId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateUserRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: me_destroy
      description: Delete the account. This cancels nothing in the store.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /me/export:
    get:
      operationId: me_export_retrieve
      description: Download all of the user's records and files.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /plans:
    get:
      operationId: plans_retrieve
      description: List the tiers and their monthly limits. Prices come from the store.
      tags:
      - plans
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /rewrites:
    post:
      operationId: rewrites_create
      description: Suggest a new text for one line. This counts one optimization.
      tags:
      - rewrites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRewriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rewrite'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /rewrites/{rewrite_id}:
    patch:
      operationId: rewrites_partial_update
      description: Accept or discard. Accepting gets line_changed if the line was
        edited meanwhile.
      parameters:
      - in: path
        name: rewriteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rewrites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateRewriteRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResolvedRewrite'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /roles:
    get:
      operationId: roles_retrieve
      description: List the roles that a CV can be scored against.
      parameters:
      - in: query
        name: language
        schema:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
      tags:
      - roles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoleList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /saved-jobs:
    get:
      operationId: saved_jobs_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: cvId
        schema:
          type: string
          format: uuid
        description: The CV that `matchPercent` is for.
      tags:
      - saved-jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedJobList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: saved_jobs_create
      tags:
      - saved-jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostingReferenceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedJob'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /saved-jobs/{external_id}:
    delete:
      operationId: saved_jobs_destroy
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
          pattern: ^[^\x00]+$
        required: true
      tags:
      - saved-jobs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /skill-gaps:
    get:
      operationId: skill_gaps_retrieve
      description: List the skills that a CV most often lacks across the saved jobs.
      parameters:
      - in: query
        name: cvId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - skill-gaps
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SkillGapSummary'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /tailored-cvs:
    post:
      operationId: tailored_cvs_create
      description: Create a scored version of a CV for one job. This counts one tailored
        CV.
      tags:
      - tailored-cvs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTailoredCvRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CvDocument'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /tailored-cvs/{cv_id}:
    get:
      operationId: tailored_cvs_retrieve
      description: Return the match before and after tailoring, and each changed line.
      parameters:
      - in: path
        name: cvId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tailored-cvs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tailoring'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /tailored-cvs/{cv_id}/revert:
    post:
      operationId: tailored_cvs_revert_create
      description: Undo one change. This gets line_changed if the line was edited
        after tailoring.
      parameters:
      - in: path
        name: cvId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tailored-cvs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevertLineRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tailoring'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /usage:
    get:
      operationId: usage_retrieve
      tags:
      - usage
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
components:
  schemas:
    AnswerDelivery:
      type: object
      properties:
        speakingSeconds:
          type: number
          format: double
        wordsPerMinute:
          type: integer
        paceRating:
          $ref: '#/components/schemas/PaceRating'
        fillerCount:
          type: integer
        pauseCount:
          type: integer
        longestPauseSeconds:
          type: number
          format: double
      required:
      - fillerCount
      - longestPauseSeconds
      - paceRating
      - pauseCount
      - speakingSeconds
      - wordsPerMinute
    Application:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        company:
          type: string
        title:
          type: string
        jobUrl:
          type: string
          description: Empty when there is none.
        stage:
          $ref: '#/components/schemas/Stage'
        appliedAt:
          type: string
          format: date
        stageChangedAt:
          type: string
          format: date-time
        stageHistory:
          type: array
          items:
            $ref: '#/components/schemas/StageChange'
        notes:
          type: string
        cvId:
          type: string
          format: uuid
          nullable: true
        coverLetterId:
          type: string
          format: uuid
          nullable: true
        jobDescriptionId:
          type: string
          format: uuid
          nullable: true
      required:
      - appliedAt
      - company
      - coverLetterId
      - cvId
      - id
      - jobDescriptionId
      - jobUrl
      - notes
      - stage
      - stageChangedAt
      - stageHistory
      - title
    AtsFix:
      type: object
      properties:
        section:
          $ref: '#/components/schemas/ScoreSection'
        message:
          $ref: '#/components/schemas/AtsMessage'
        priority:
          $ref: '#/components/schemas/Priority'
        lineId:
          type: string
          nullable: true
          description: A line id, or a section id for a heading.
        scoreDelta:
          type: number
          format: double
        replacement:
          allOf:
          - $ref: '#/components/schemas/Replacement'
          nullable: true
      required:
      - lineId
      - message
      - priority
      - replacement
      - scoreDelta
      - section
    AtsGrades:
      type: object
      properties:
        overall:
          $ref: '#/components/schemas/Grade'
        formatting:
          $ref: '#/components/schemas/Grade'
        keywords:
          $ref: '#/components/schemas/Grade'
        spelling:
          $ref: '#/components/schemas/Grade'
        impact:
          $ref: '#/components/schemas/Grade'
      required:
      - formatting
      - impact
      - keywords
      - overall
      - spelling
    AtsMessage:
      type: object
      properties:
        key:
          $ref: '#/components/schemas/MessageKey'
        params:
          type: object
          additionalProperties:
            oneOf:
            - type: string
            - type: integer
      required:
      - key
      - params
    AtsNote:
      type: object
      properties:
        section:
          $ref: '#/components/schemas/ScoreSection'
        message:
          $ref: '#/components/schemas/AtsMessage'
      required:
      - message
      - section
    AtsReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        overall:
          type: integer
        previousOverall:
          type: integer
          nullable: true
        formatting:
          type: integer
        keywords:
          type: integer
        spelling:
          type: integer
        impact:
          type: integer
        grades:
          $ref: '#/components/schemas/AtsGrades'
        fixes:
          type: array
          items:
            $ref: '#/components/schemas/AtsFix'
        passedChecks:
          type: array
          items:
            $ref: '#/components/schemas/AtsNote'
        notices:
          type: array
          items:
            $ref: '#/components/schemas/AtsNote'
        isOutdated:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - cvId
      - fixes
      - formatting
      - grades
      - id
      - impact
      - isOutdated
      - keywords
      - notices
      - overall
      - passedChecks
      - previousOverall
      - spelling
    BillingPeriod:
      type: string
      enum:
      - month
      - year
    ChangeStatus:
      type: string
      enum:
      - applied
      - reverted
      - edited
    Counter:
      type: string
      enum:
      - atsScores
      - optimizations
      - tailoredCvs
      - coverLetters
      - interviews
    CounterUsage:
      type: object
      properties:
        used:
          type: integer
        limit:
          type: integer
      required:
      - limit
      - used
    CoverLetter:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
          nullable: true
          description: Null once the CV is deleted.
        jobDescriptionId:
          type: string
          format: uuid
        jobTitle:
          type: string
        company:
          type: string
        tone:
          $ref: '#/components/schemas/LetterTone'
        length:
          $ref: '#/components/schemas/LetterLength'
        language:
          type: string
          description: ISO 639-1; the language of the CV.
        senderName:
          type: string
        contactLines:
          type: array
          items:
            type: string
        body:
          type: string
          description: Plain text, from the greeting to the signature.
        warnings:
          type: array
          items:
            type: object
            properties:
              key:
                enum:
                - number_removed
                - unsupported_skill
                - unsupported_name
                type: string
              value:
                type: string
            required:
            - key
            - value
          readOnly: true
        isEdited:
          type: boolean
          description: Whether it was edited since it was generated.
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - body
      - company
      - contactLines
      - createdAt
      - cvId
      - id
      - isEdited
      - jobDescriptionId
      - jobTitle
      - language
      - length
      - revision
      - senderName
      - tone
      - updatedAt
      - userId
      - warnings
    CreateApplicationRequest:
      type: object
      properties:
        editedAt:
          type: string
          format: date-time
          description: When the user made the edit. Required.
        company:
          type: string
          minLength: 1
          maxLength: 200
        title:
          type: string
          minLength: 1
          maxLength: 200
        stage:
          $ref: '#/components/schemas/Stage'
        appliedAt:
          type: string
          format: date
        jobUrl:
          nullable: true
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        notes:
          type: string
          nullable: true
          maxLength: 2000
        cvId:
          type: string
          format: uuid
          nullable: true
        coverLetterId:
          type: string
          format: uuid
          nullable: true
        jobDescriptionId:
          type: string
          format: uuid
          nullable: true
        id:
          type: string
          format: uuid
      required:
      - appliedAt
      - company
      - editedAt
      - id
      - stage
      - title
    CreateCoverLetterRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        jobDescriptionId:
          type: string
          format: uuid
        tone:
          $ref: '#/components/schemas/LetterTone'
        length:
          $ref: '#/components/schemas/LetterLength'
      required:
      - cvId
      - id
      - jobDescriptionId
      - length
      - tone
    CreateCvRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileKey:
          type: string
          format: uuid
        title:
          type: string
          nullable: true
          maxLength: 80
      required:
      - fileKey
      - id
    CreateJobDescriptionRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 80
          maxLength: 20000
        title:
          type: string
          nullable: true
          maxLength: 200
        company:
          type: string
          nullable: true
          maxLength: 200
      required:
      - text
    CreateMatchRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 80
          maxLength: 20000
        title:
          type: string
          nullable: true
          maxLength: 200
        company:
          type: string
          nullable: true
          maxLength: 200
        id:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        jobDescriptionId:
          type: string
          format: uuid
          description: A saved post, in place of text, title and company.
      required:
      - cvId
      - id
    CreateReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    CreateRewriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        lineId:
          type: string
          minLength: 1
          maxLength: 64
        prompt:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - cvId
      - id
      - lineId
      - prompt
    CreateTailoredCvRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        jobDescriptionId:
          type: string
          format: uuid
        confirmedKeywords:
          type: array
          items:
            type: string
            minLength: 1
          description: The missing keywords of the match that the user really has.
          maxItems: 100
      required:
      - cvId
      - id
      - jobDescriptionId
    CvDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          $ref: '#/components/schemas/CvStatus'
        sourceType:
          $ref: '#/components/schemas/SourceType'
        parentCvId:
          type: string
          format: uuid
          nullable: true
        jobDescriptionId:
          type: string
          format: uuid
          nullable: true
        language:
          type: string
          description: ISO 639-1; empty until the CV is ready.
        revision:
          type: integer
        latestReportId:
          type: string
          format: uuid
          nullable: true
        score:
          type: integer
          nullable: true
        grade:
          allOf:
          - $ref: '#/components/schemas/Grade'
          nullable: true
        isReportOutdated:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
        sourceFileKey:
          type: string
          format: uuid
          nullable: true
        templateId:
          type: string
        targetRole:
          type: string
          nullable: true
          description: An id from GET /roles.
        parserRisks:
          type: array
          items:
            $ref: '#/components/schemas/ParserRisk'
        sections:
          type: array
          items:
            $ref: '#/components/schemas/CvSection'
        errorCode:
          allOf:
          - $ref: '#/components/schemas/ErrorCode'
          nullable: true
        errorParams:
          type: object
          additionalProperties:
            type: integer
      required:
      - createdAt
      - errorCode
      - errorParams
      - grade
      - id
      - isReportOutdated
      - jobDescriptionId
      - language
      - latestReportId
      - parentCvId
      - parserRisks
      - revision
      - score
      - sections
      - sourceFileKey
      - sourceType
      - status
      - targetRole
      - templateId
      - title
      - updatedAt
      - userId
    CvLine:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        text:
          type: string
        kind:
          $ref: '#/components/schemas/LineKind'
      required:
      - id
      - kind
      - text
    CvLineRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        text:
          type: string
        kind:
          $ref: '#/components/schemas/LineKind'
      required:
      - id
      - kind
      - text
    CvSection:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        heading:
          type: string
        kind:
          $ref: '#/components/schemas/SectionKind'
        items:
          type: array
          items:
            $ref: '#/components/schemas/CvLine'
          maxItems: 5000
      required:
      - heading
      - id
      - items
      - kind
    CvStatus:
      type: string
      enum:
      - parsing
      - scoring
      - ready
      - failed
    CvSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          $ref: '#/components/schemas/CvStatus'
        sourceType:
          $ref: '#/components/schemas/SourceType'
        parentCvId:
          type: string
          format: uuid
          nullable: true
        jobDescriptionId:
          type: string
          format: uuid
          nullable: true
        language:
          type: string
          description: ISO 639-1; empty until the CV is ready.
        revision:
          type: integer
        latestReportId:
          type: string
          format: uuid
          nullable: true
        score:
          type: integer
          nullable: true
        grade:
          allOf:
          - $ref: '#/components/schemas/Grade'
          nullable: true
        isReportOutdated:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - grade
      - id
      - isReportOutdated
      - jobDescriptionId
      - language
      - latestReportId
      - parentCvId
      - revision
      - score
      - sourceType
      - status
      - title
      - updatedAt
    DimensionScores:
      type: object
      properties:
        confidence:
          type: integer
        relevance:
          type: integer
        clarity:
          type: integer
        delivery:
          type: integer
      required:
      - clarity
      - confidence
      - delivery
      - relevance
    EditedCvSectionRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          description: Generated if omitted.
          maxLength: 64
        heading:
          type: string
        kind:
          $ref: '#/components/schemas/SectionKind'
        items:
          type: array
          items:
            $ref: '#/components/schemas/CvLineRequest'
          maxItems: 5000
      required:
      - heading
      - items
      - kind
    Entitlement:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        tier:
          $ref: '#/components/schemas/Tier'
        period:
          $ref: '#/components/schemas/BillingPeriod'
        status:
          $ref: '#/components/schemas/EntitlementStatus'
        trialEndsAt:
          type: string
          format: date-time
          nullable: true
        renewsAt:
          type: string
          format: date-time
          nullable: true
        graceEndsAt:
          type: string
          format: date-time
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        isTrialAvailable:
          type: boolean
      required:
      - expiresAt
      - graceEndsAt
      - isTrialAvailable
      - period
      - renewsAt
      - status
      - tier
      - trialEndsAt
      - userId
    EntitlementStatus:
      type: string
      enum:
      - trial
      - active
      - grace
      - expired
    ErrorBody:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        params:
          type: object
          additionalProperties:
            type: integer
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        counter:
          $ref: '#/components/schemas/Counter'
        resetDate:
          type: string
          format: date
        retryAfterSeconds:
          type: integer
      required:
      - code
      - message
    ErrorCode:
      type: string
      enum:
      - validation_error
      - not_authenticated
      - not_found
      - method_not_allowed
      - unsupported_media_type
      - request_too_large
      - rate_limited
      - server_error
      - service_unavailable
      - link_expired
      - invalid_code
      - email_unavailable
      - entitlement_required
      - limit_reached
      - invalid_receipt
      - receipt_in_use
      - trial_already_used
      - file_too_large
      - empty_file
      - unsupported_file_type
      - legacy_doc_file
      - encrypted_file
      - corrupt_file
      - no_text_layer
      - too_many_pages
      - too_much_text
      - processing_failed
      - storage_unavailable
      - cv_not_ready
      - edit_conflict
      - line_changed
      - no_keywords
      - ai_timeout
      - ai_unavailable
      - no_speech
      - invalid_audio
      - audio_too_long
      - too_many_attempts
      - interview_ended
      - question_changed
    Grade:
      type: string
      enum:
      - A
      - B
      - C
      - D
      - F
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    InterviewAnswer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        index:
          type: integer
        question:
          type: string
        audioKey:
          type: string
          format: uuid
          description: A key for GET /files/{key}.
        audioExtension:
          type: string
        durationSec:
          type: integer
        remainingAttemptCount:
          type: integer
        transcript:
          type: string
        transcriptSegments:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptSegment'
        scores:
          $ref: '#/components/schemas/DimensionScores'
        delivery:
          $ref: '#/components/schemas/AnswerDelivery'
        feedback:
          type: string
          description: The quote, strength and improvement as one text.
        quote:
          type: string
        strength:
          type: string
        improvement:
          type: string
        sampleAnswer:
          type: string
        sampleAnswerWarnings:
          type: array
          items:
            type: object
            properties:
              key:
                enum:
                - number_removed
                - unsupported_skill
                - unsupported_name
                type: string
              value:
                type: string
            required:
            - key
            - value
          readOnly: true
      required:
      - audioExtension
      - audioKey
      - delivery
      - durationSec
      - feedback
      - id
      - improvement
      - index
      - question
      - quote
      - remainingAttemptCount
      - sampleAnswer
      - sampleAnswerWarnings
      - scores
      - sessionId
      - strength
      - transcript
      - transcriptSegments
    InterviewDimension:
      type: string
      enum:
      - confidence
      - relevance
      - clarity
      - delivery
    InterviewFocus:
      type: object
      properties:
        dimension:
          $ref: '#/components/schemas/InterviewDimension'
        meanScore:
          type: integer
        latestInterview:
          $ref: '#/components/schemas/InterviewSummary'
      required:
      - dimension
      - latestInterview
      - meanScore
    InterviewGrades:
      type: object
      properties:
        overall:
          $ref: '#/components/schemas/Grade'
        confidence:
          $ref: '#/components/schemas/Grade'
        relevance:
          $ref: '#/components/schemas/Grade'
        clarity:
          $ref: '#/components/schemas/Grade'
        delivery:
          $ref: '#/components/schemas/Grade'
      required:
      - clarity
      - confidence
      - delivery
      - overall
      - relevance
    InterviewProgress:
      type: object
      properties:
        points:
          type: array
          items:
            $ref: '#/components/schemas/InterviewProgressPoint'
        focus:
          allOf:
          - $ref: '#/components/schemas/InterviewFocus'
          nullable: true
      required:
      - focus
      - points
    InterviewProgressPoint:
      type: object
      properties:
        confidence:
          type: integer
        relevance:
          type: integer
        clarity:
          type: integer
        delivery:
          type: integer
        id:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        overall:
          type: integer
      required:
      - clarity
      - confidence
      - delivery
      - id
      - overall
      - relevance
      - startedAt
    InterviewQuestion:
      type: object
      properties:
        index:
          type: integer
        text:
          type: string
      required:
      - index
      - text
    InterviewSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          type: string
        seniority:
          $ref: '#/components/schemas/Seniority'
        style:
          $ref: '#/components/schemas/InterviewStyle'
        language:
          $ref: '#/components/schemas/Language'
        questionCount:
          type: integer
        answerCount:
          type: integer
        cvId:
          type: string
          format: uuid
          nullable: true
        jobDescriptionId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/InterviewStatus'
        confidence:
          type: integer
          nullable: true
        relevance:
          type: integer
          nullable: true
        clarity:
          type: integer
          nullable: true
        delivery:
          type: integer
          nullable: true
        overall:
          type: integer
          nullable: true
        grades:
          allOf:
          - $ref: '#/components/schemas/InterviewGrades'
          nullable: true
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        userId:
          type: string
          format: uuid
        answers:
          type: array
          items:
            $ref: '#/components/schemas/InterviewAnswer'
        currentQuestion:
          allOf:
          - $ref: '#/components/schemas/InterviewQuestion'
          nullable: true
        draftAnswer:
          allOf:
          - $ref: '#/components/schemas/InterviewAnswer'
          nullable: true
      required:
      - answerCount
      - answers
      - clarity
      - confidence
      - currentQuestion
      - cvId
      - delivery
      - draftAnswer
      - endedAt
      - grades
      - id
      - jobDescriptionId
      - language
      - overall
      - questionCount
      - relevance
      - role
      - seniority
      - startedAt
      - status
      - style
      - userId
    InterviewStatus:
      type: string
      enum:
      - in_progress
      - scoring
      - complete
      - abandoned
    InterviewStyle:
      type: string
      enum:
      - behavioural
      - technical
      - mixed
    InterviewSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          type: string
        seniority:
          $ref: '#/components/schemas/Seniority'
        style:
          $ref: '#/components/schemas/InterviewStyle'
        language:
          $ref: '#/components/schemas/Language'
        questionCount:
          type: integer
        answerCount:
          type: integer
        cvId:
          type: string
          format: uuid
          nullable: true
        jobDescriptionId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/InterviewStatus'
        confidence:
          type: integer
          nullable: true
        relevance:
          type: integer
          nullable: true
        clarity:
          type: integer
          nullable: true
        delivery:
          type: integer
          nullable: true
        overall:
          type: integer
          nullable: true
        grades:
          allOf:
          - $ref: '#/components/schemas/InterviewGrades'
          nullable: true
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - answerCount
      - clarity
      - confidence
      - cvId
      - delivery
      - endedAt
      - grades
      - id
      - jobDescriptionId
      - language
      - overall
      - questionCount
      - relevance
      - role
      - seniority
      - startedAt
      - status
      - style
    JobDescription:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        company:
          type: string
        text:
          type: string
        url:
          type: string
        seniority:
          allOf:
          - $ref: '#/components/schemas/Seniority'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - company
      - createdAt
      - id
      - seniority
      - text
      - title
      - url
    JobPosting:
      type: object
      description: A job posting. `matchPercent` is null without `cvId`, and when
        it names no skills.
      properties:
        externalId:
          type: string
        title:
          type: string
        company:
          type: string
        location:
          type: string
        remote:
          type: boolean
        seniority:
          allOf:
          - $ref: '#/components/schemas/Seniority'
          nullable: true
        postedAt:
          type: string
          format: date-time
        url:
          type: string
        description:
          type: string
        matchPercent:
          type: integer
          nullable: true
        matchGrade:
          allOf:
          - $ref: '#/components/schemas/Grade'
          nullable: true
      required:
      - company
      - description
      - externalId
      - location
      - matchGrade
      - matchPercent
      - postedAt
      - remote
      - seniority
      - title
      - url
    JobPostingList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobPosting'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Language:
      type: string
      enum:
      - en
      - es
      - fr
      - de
      - pt
      - ar
      - hi
      - zh
      - ja
      - ko
      - ru
    LetterLength:
      type: string
      enum:
      - short
      - standard
    LetterTone:
      type: string
      enum:
      - formal
      - friendly
    LineKind:
      type: string
      enum:
      - name
      - entry
      - bullet
      - text
    LoginLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
      required:
      - email
    LoginResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        isNewUser:
          type: boolean
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - isNewUser
      - refreshToken
      - user
    MatchKeyword:
      type: object
      properties:
        term:
          type: string
        kind:
          $ref: '#/components/schemas/SkillKind'
        weight:
          type: integer
        isMatched:
          type: boolean
      required:
      - isMatched
      - kind
      - term
      - weight
    MatchResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        jobDescriptionId:
          type: string
          format: uuid
        title:
          type: string
        company:
          type: string
        matchPercent:
          type: integer
        grade:
          $ref: '#/components/schemas/Grade'
        missingKeywords:
          type: array
          items:
            type: string
        keywords:
          type: array
          items:
            $ref: '#/components/schemas/MatchKeyword'
        parserRisks:
          type: array
          items:
            $ref: '#/components/schemas/ParserRisk'
        createdAt:
          type: string
          format: date-time
      required:
      - company
      - createdAt
      - cvId
      - grade
      - id
      - jobDescriptionId
      - keywords
      - matchPercent
      - missingKeywords
      - parserRisks
      - title
    MessageKey:
      type: string
      enum:
      - layout_columns
      - layout_tables
      - layout_images
      - layout_headers_footers
      - layout_text_boxes
      - tiny_text
      - hidden_text
      - unreadable_characters
      - missing_name
      - missing_email
      - missing_phone
      - missing_experience
      - missing_education
      - missing_skills
      - missing_headings
      - nonstandard_heading
      - unrecognized_heading
      - missing_dates
      - mixed_date_formats
      - reversed_dates
      - future_date
      - template_text
      - too_short
      - too_long
      - too_many_pages
      - missing_job_keywords
      - missing_role_keywords
      - few_skills
      - misspelled_word
      - more_misspelled_words
      - no_achievements
      - few_achievements
      - weak_phrase
      - more_weak_phrases
      - no_opening_verb
      - no_closing_verb
      - more_without_verb
      - no_result
      - more_without_result
      - unfilled_placeholder
      - more_unfilled_placeholders
      - repeated_verb
      - repeated_line
      - more_repeated_lines
      - long_bullet
      - more_long_bullets
      - passed_layout
      - passed_readable_text
      - passed_contact
      - passed_sections
      - passed_headings
      - passed_dates
      - passed_length
      - passed_job_keywords
      - passed_role_keywords
      - passed_skill_count
      - passed_spelling
      - passed_action_verbs
      - passed_results
      - passed_variety
      - passed_bullet_length
      - latin_spelling_only
      - unsupported_language
      - no_role
    PaceRating:
      type: string
      enum:
      - slow
      - ideal
      - fast
    PaginatedApplicationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Application'
        next:
          type: string
          nullable: true
    PaginatedCoverLetterList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CoverLetter'
        next:
          type: string
          nullable: true
    PaginatedCvDocumentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CvDocument'
        next:
          type: string
          nullable: true
    PaginatedCvSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CvSummary'
        next:
          type: string
          nullable: true
    PaginatedInterviewSessionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InterviewSession'
        next:
          type: string
          nullable: true
    PaginatedInterviewSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InterviewSummary'
        next:
          type: string
          nullable: true
    PaginatedJobDescriptionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobDescription'
        next:
          type: string
          nullable: true
    PaginatedSavedJobList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedJob'
        next:
          type: string
          nullable: true
    ParserRisk:
      type: string
      enum:
      - columns
      - tables
      - images
      - headers_footers
      - text_boxes
    PatchedUpdateApplicationRequest:
      type: object
      properties:
        editedAt:
          type: string
          format: date-time
          description: When the user made the edit. Required.
        company:
          type: string
          minLength: 1
          maxLength: 200
        title:
          type: string
          minLength: 1
          maxLength: 200
        stage:
          $ref: '#/components/schemas/Stage'
        appliedAt:
          type: string
          format: date
        jobUrl:
          nullable: true
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        notes:
          type: string
          nullable: true
          maxLength: 2000
        cvId:
          type: string
          format: uuid
          nullable: true
        coverLetterId:
          type: string
          format: uuid
          nullable: true
        jobDescriptionId:
          type: string
          format: uuid
          nullable: true
    PatchedUpdateCoverLetterRequest:
      type: object
      properties:
        body:
          type: string
          maxLength: 20000
        senderName:
          type: string
          maxLength: 1000
        contactLines:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 1000
          maxItems: 50
        baseRevision:
          type: integer
          description: The revision that the user last saw. A stale one gets edit_conflict.
    PatchedUpdateCvRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        templateId:
          type: string
          minLength: 1
          maxLength: 40
          pattern: ^[-a-zA-Z0-9_]+$
        targetRole:
          type: string
          minLength: 1
        sections:
          type: array
          items:
            $ref: '#/components/schemas/EditedCvSectionRequest'
          maxItems: 500
        baseRevision:
          type: integer
          description: The revision that `sections` was edited from. A stale one gets
            edit_conflict.
    PatchedUpdateRewriteRequest:
      type: object
      properties:
        accepted:
          type: boolean
        text:
          type: string
          minLength: 1
          description: The user's edit of the suggestion, saved in its place without
            fact validation.
          maxLength: 6000
    PatchedUpdateUserRequest:
      type: object
      properties:
        language:
          $ref: '#/components/schemas/Language'
        hasChosenLanguage:
          type: boolean
        hasAiConsent:
          type: boolean
    Plan:
      type: object
      properties:
        tier:
          $ref: '#/components/schemas/Tier'
        periods:
          type: array
          items:
            $ref: '#/components/schemas/BillingPeriod'
        limits:
          $ref: '#/components/schemas/PlanLimits'
        trialDays:
          type: integer
      required:
      - limits
      - periods
      - tier
      - trialDays
    PlanLimits:
      type: object
      properties:
        atsScores:
          type: integer
        optimizations:
          type: integer
        tailoredCvs:
          type: integer
        coverLetters:
          type: integer
        interviews:
          type: integer
      required:
      - atsScores
      - coverLetters
      - interviews
      - optimizations
      - tailoredCvs
    PlanList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PostingReferenceRequest:
      type: object
      properties:
        externalId:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - externalId
    Priority:
      type: string
      enum:
      - high
      - medium
      - low
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refreshToken
    RegenerateCoverLetterRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: New for each regeneration.
        cvId:
          type: string
          format: uuid
          description: Required if the letter has no CV.
        tone:
          $ref: '#/components/schemas/LetterTone'
        length:
          $ref: '#/components/schemas/LetterLength'
        baseRevision:
          type: integer
          description: The revision that the user last saw. A stale one gets edit_conflict.
      required:
      - id
    Replacement:
      type: object
      properties:
        original:
          type: string
        corrected:
          type: string
      required:
      - corrected
      - original
    ResolvedRewrite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        lineId:
          type: string
        prompt:
          type: string
        original:
          type: string
        suggestion:
          type: string
        warnings:
          type: array
          items:
            type: object
            properties:
              key:
                enum:
                - number_removed
                - unsupported_skill
                - unsupported_name
                type: string
              value:
                type: string
            required:
            - key
            - value
          readOnly: true
        accepted:
          type: boolean
          nullable: true
        cv:
          $ref: '#/components/schemas/CvDocument'
      required:
      - accepted
      - cv
      - cvId
      - id
      - lineId
      - original
      - prompt
      - suggestion
      - warnings
    RevertLineRequest:
      type: object
      properties:
        lineId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - lineId
    Rewrite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        lineId:
          type: string
        prompt:
          type: string
        original:
          type: string
        suggestion:
          type: string
        warnings:
          type: array
          items:
            type: object
            properties:
              key:
                enum:
                - number_removed
                - unsupported_skill
                - unsupported_name
                type: string
              value:
                type: string
            required:
            - key
            - value
          readOnly: true
        accepted:
          type: boolean
          nullable: true
      required:
      - accepted
      - cvId
      - id
      - lineId
      - original
      - prompt
      - suggestion
      - warnings
    Role:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
      required:
      - id
      - title
    RoleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    SavedJob:
      type: object
      properties:
        externalId:
          type: string
        snapshot:
          $ref: '#/components/schemas/JobPosting'
        isExpired:
          type: boolean
        savedAt:
          type: string
          format: date-time
      required:
      - externalId
      - isExpired
      - savedAt
      - snapshot
    ScoreSection:
      type: string
      enum:
      - formatting
      - keywords
      - spelling
      - impact
    SectionKind:
      type: string
      enum:
      - contact
      - summary
      - experience
      - education
      - skills
      - projects
      - certifications
      - languages
      - awards
      - publications
      - volunteering
      - interests
      - references
      - other
    Seniority:
      type: string
      enum:
      - entry
      - mid
      - senior
      - lead
    SkillGap:
      type: object
      properties:
        term:
          type: string
        jobCount:
          type: integer
      required:
      - jobCount
      - term
    SkillGapSummary:
      type: object
      properties:
        savedJobCount:
          type: integer
        gaps:
          type: array
          items:
            $ref: '#/components/schemas/SkillGap'
      required:
      - gaps
      - savedJobCount
    SkillKind:
      type: string
      enum:
      - hard
      - soft
    SourceType:
      type: string
      enum:
      - pdf
      - docx
      - tailored
    Stage:
      type: string
      enum:
      - applied
      - screening
      - interview
      - offer
      - rejected
      - withdrawn
    StageChange:
      type: object
      properties:
        stage:
          $ref: '#/components/schemas/Stage'
        changedAt:
          type: string
          format: date-time
      required:
      - changedAt
      - stage
    StartInterviewRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          type: string
          minLength: 1
          maxLength: 200
        seniority:
          $ref: '#/components/schemas/Seniority'
        style:
          $ref: '#/components/schemas/InterviewStyle'
        questionCount:
          type: integer
          maximum: 10
          minimum: 3
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: Defaults to the user's language.
        cvId:
          type: string
          format: uuid
          nullable: true
        jobDescriptionId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - questionCount
      - role
      - seniority
      - style
    StoredFile:
      type: object
      properties:
        fileKey:
          type: string
          format: uuid
      required:
      - fileKey
    SubmitAnswerRequest:
      type: object
      properties:
        transcript:
          type: string
          nullable: true
          minLength: 1
          maxLength: 8000
    SyncEntitlementRequest:
      type: object
      properties:
        store:
          type: string
          minLength: 1
          maxLength: 20
        receipt:
          type: string
          minLength: 1
          maxLength: 200000
      required:
      - receipt
      - store
    TailoredLine:
      type: object
      properties:
        lineId:
          type: string
        original:
          type: string
          nullable: true
          description: Null for an added line.
        tailored:
          type: string
        status:
          $ref: '#/components/schemas/ChangeStatus'
        warnings:
          type: array
          items:
            type: object
            properties:
              key:
                enum:
                - number_removed
                - unsupported_skill
                - unsupported_name
                type: string
              value:
                type: string
            required:
            - key
            - value
          readOnly: true
      required:
      - lineId
      - original
      - status
      - tailored
      - warnings
    Tailoring:
      type: object
      properties:
        cv:
          $ref: '#/components/schemas/CvDocument'
        jobTitle:
          type: string
        company:
          type: string
        matchPercentBefore:
          type: integer
        matchPercentAfter:
          type: integer
          description: The match of the current text.
        changes:
          type: array
          items:
            $ref: '#/components/schemas/TailoredLine'
        warnings:
          type: array
          items:
            type: object
            properties:
              key:
                enum:
                - number_removed
                - unsupported_skill
                - unsupported_name
                type: string
              value:
                type: string
            required:
            - key
            - value
          readOnly: true
          description: Unsupported skills and names, because of which a line kept
            its original text.
      required:
      - changes
      - company
      - cv
      - jobTitle
      - matchPercentAfter
      - matchPercentBefore
      - warnings
    Tier:
      type: string
      enum:
      - none
      - starter
      - pro
      - premium
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    TranscriptSegment:
      type: object
      properties:
        text:
          type: string
        isFiller:
          type: boolean
      required:
      - isFiller
      - text
    UploadAnswerRequest:
      type: object
      properties:
        audio:
          type: string
          format: binary
          description: M4A, MP3 or WAV.
        id:
          type: string
          format: uuid
        index:
          type: integer
          description: The question that was answered. A stale index gets question_changed.
      required:
      - audio
    UploadFileRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Usage:
      type: object
      properties:
        resetDate:
          type: string
          format: date
        counters:
          $ref: '#/components/schemas/UsageCounters'
      required:
      - counters
      - resetDate
    UsageCounters:
      type: object
      properties:
        atsScores:
          $ref: '#/components/schemas/CounterUsage'
        optimizations:
          $ref: '#/components/schemas/CounterUsage'
        tailoredCvs:
          $ref: '#/components/schemas/CounterUsage'
        coverLetters:
          $ref: '#/components/schemas/CounterUsage'
        interviews:
          $ref: '#/components/schemas/CounterUsage'
      required:
      - atsScores
      - coverLetters
      - interviews
      - optimizations
      - tailoredCvs
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        language:
          $ref: '#/components/schemas/Language'
        hasChosenLanguage:
          type: boolean
        hasAiConsent:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - email
      - hasAiConsent
      - hasChosenLanguage
      - id
      - language
    VerifyLoginRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
