paths:
  /form-template:
    get:
      operationId: getFormTemplate
      tags: [Business]
      x-access-level: settings
      responses:
        '200':
          description: The current questions, in both languages.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateFormTemplate
      description: A change creates a new version, which every client then has to sign.
      tags: [Business, Clients, Appointments]
      x-access-level: settings
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/FormTemplateInput' } } }
      responses:
        '200':
          description: The current questions.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
  /blank-form:
    get:
      operationId: getBlankForm
      tags: [Business]
      x-access-level: member
      parameters: [{ $ref: '#/components/parameters/FormLanguage' }]
      responses:
        '200':
          description: The form to sign on the business's own device.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlankForm' } } }
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/forms:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listSignedForms
      tags: [Clients]
      x-access-level: member
      parameters:
        [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: The client's signed forms, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignedFormPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: signForm
      tags: [Clients, Appointments]
      x-access-level: member
      parameters:
        [
          { $ref: '#/components/parameters/IdempotencyKey' },
          { $ref: '#/components/parameters/FormLanguage' },
        ]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FormSubmission' } } }
      responses:
        '204':
          description: The form is stored with its PDF.
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/form-request:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: sendFormRequest
      description: Fails with 422 `form_request_needs_phone` for a client without a phone.
      tags: [Messages]
      x-access-level: member
      responses:
        '204':
          description: A message with a link to the form is queued.
        default: { $ref: '#/components/responses/Error' }
  /public/businesses/{slug}/form:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    get:
      operationId: getPublicForm
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The form in the request's language.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlankForm' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/form:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getLinkForm
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The form in the request's language.
          content: { application/json: { schema: { $ref: '#/components/schemas/LinkForm' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: signLinkForm
      description: Fails with 409 `form_already_signed` when `isSigned` is true.
      tags: [Public]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FormSubmission' } } }
      responses:
        '204':
          description: The form is stored with its PDF, in the request's language.
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    FormLanguage:
      {
        name: language,
        in: query,
        required: true,
        description: The language in which the client reads the form.,
        schema: { $ref: '#/components/schemas/Language' },
      }
  schemas:
    BilingualText:
      type: object
      description: An empty text falls back to the other language.
      required: [en, he]
      properties:
        en: { type: string, maxLength: 300 }
        he: { type: string, maxLength: 300 }
    QuestionID: { type: string, minLength: 1, maxLength: 50 }
    FormQuestion:
      type: object
      required: [id, text, isFlagged, alertLabel]
      properties:
        id: { $ref: '#/components/schemas/QuestionID' }
        text: { $ref: '#/components/schemas/BilingualText' }
        isFlagged:
          {
            type: boolean,
            description: 'A "yes" shows an alert, named by `alertLabel` or else by `text`.',
          }
        alertLabel: { $ref: '#/components/schemas/BilingualText' }
    FormQuestions:
      {
        type: array,
        minItems: 1,
        maxItems: 30,
        items: { $ref: '#/components/schemas/FormQuestion' },
      }
    FormTemplateInput:
      type: object
      required: [questions]
      properties:
        questions: { $ref: '#/components/schemas/FormQuestions' }
    FormTemplate:
      type: object
      required: [version, questions]
      properties:
        version: { type: integer }
        questions: { $ref: '#/components/schemas/FormQuestions' }
    BlankQuestion:
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/QuestionID' }
        text: { type: string }
    BlankForm:
      type: object
      required: [templateVersion, questions, declaration, privacyNotice]
      properties:
        templateVersion: { type: integer }
        questions: { type: array, items: { $ref: '#/components/schemas/BlankQuestion' } }
        declaration: { type: string, description: What the signature affirms. }
        privacyNotice:
          {
            type: string,
            description: 'Who keeps the answers, why, and how to have them corrected or deleted.',
          }
    LinkForm:
      type: object
      required: [clientName, isSigned, form]
      properties:
        clientName: { type: string }
        isSigned:
          {
            type: boolean,
            description: The client has signed the current version since the latest request.,
          }
        form: { $ref: '#/components/schemas/BlankForm' }
    FormAnswer:
      type: object
      required: [questionId, isYes]
      properties:
        questionId: { $ref: '#/components/schemas/QuestionID' }
        isYes: { type: boolean }
        details: { type: string, maxLength: 500, description: Kept only with a "yes". }
    SignaturePoint:
      type: object
      description: In any unit, with y growing downwards. The server scales the drawing to fit.
      required: [x, 'y']
      properties:
        x: { type: number, minimum: -10000, maximum: 10000 }
        'y': { type: number, minimum: -10000, maximum: 10000 }
    SignatureStroke:
      {
        type: array,
        minItems: 1,
        maxItems: 3000,
        items: { $ref: '#/components/schemas/SignaturePoint' },
      }
    Signature:
      type: object
      description: Needs `strokes`, or `typedName` as the keyboard alternative.
      properties:
        strokes:
          { type: array, maxItems: 200, items: { $ref: '#/components/schemas/SignatureStroke' } }
        typedName: { type: string, maxLength: 100 }
    FormSubmission:
      type: object
      description: Answers every question once. An old `templateVersion` fails with 409 `form_outdated`.
      required: [templateVersion, answers, signature]
      properties:
        templateVersion: { type: integer, minimum: 1, maximum: 1000000 }
        answers: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/FormAnswer' } }
        signature: { $ref: '#/components/schemas/Signature' }
    FormStatus:
      type: string
      description: '`outdated`: the latest signed form is of an earlier version.'
      enum: [missing, outdated, current]
    HealthAlert:
      type: object
      description: A "yes" to a flagged question.
      required: [label, details]
      properties:
        label: { $ref: '#/components/schemas/BilingualText' }
        details: { type: string }
    SignedAnswer:
      type: object
      required: [question, isYes, details, isAlert]
      properties:
        question: { type: string, description: The wording that the client read. }
        isYes: { type: boolean }
        details: { type: string }
        isAlert: { type: boolean }
    SignedForm:
      type: object
      required: [id, templateVersion, answers, pdfKey, signedAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        templateVersion: { type: integer }
        answers: { type: array, items: { $ref: '#/components/schemas/SignedAnswer' } }
        pdfKey: { $ref: '#/components/schemas/FileKey' }
        signatureKey: { $ref: '#/components/schemas/FileKey' }
        signedAt: { $ref: '#/components/schemas/Instant' }
    SignedFormPage:
      type: object
      required: [forms]
      properties:
        forms: { type: array, items: { $ref: '#/components/schemas/SignedForm' } }
        nextCursor: { $ref: '#/components/schemas/ID' }
