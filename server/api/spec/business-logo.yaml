paths:
  /business/logo:
    post:
      operationId: uploadLogo
      description: |
        Replaces the logo with a JPEG, PNG or WebP image, which is stored as a square JPEG without metadata.
        Fails with 422 `invalid_image` or 422 `image_too_large`.
      tags: [Business]
      x-access-level: settings
      x-upload-megabytes: 15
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
        '200':
          description: The updated business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteLogo
      tags: [Business]
      x-access-level: settings
      responses:
        '200':
          description: The updated business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/businesses/{slug}/logo:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    get:
      operationId: getPublicLogo
      description: Use `logoPath`, whose query changes with the logo, because the response is cached.
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The logo.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
