components:
  schemas:
    FormAnswer:
      type: object
      required: [questionId, isYes]
      properties:
        questionId: { type: string, maxLength: 50 }
        isYes: { type: boolean }
        details: { type: string, maxLength: 500 }
    FormSubmission:
      type: object
      required: [templateVersion, answers]
      properties:
        templateVersion: { type: integer, minimum: 1, maximum: 1000000 }
        answers: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/FormAnswer' } }
