paths:
  /media:
    post:
      operationId: uploadPhoto
      description: |
        Adds a JPEG, PNG or WebP image of at most 50 megapixels to a client's file. It is stored as a JPEG
        without metadata. Fails with 422 `invalid_image`, 422 `image_too_large` or 503 `storage_unavailable`.
        The photo belongs to the client's appointment on the day of `takenAt`, if there is one.
      tags: [Clients]
      x-access-level: member
      x-upload-megabytes: 15
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
        - { name: clientId, in: query, required: true, schema: { $ref: '#/components/schemas/ID' } }
        - {
            name: pairId,
            in: query,
            required: true,
            description: Chosen by the app and shared by a before and an after photo.,
            schema: { $ref: '#/components/schemas/ID' },
          }
        - {
            name: kind,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PhotoKind' },
          }
        - {
            name: takenAt,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Instant' },
          }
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
        '201':
          description: The stored photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadedPhoto' } } }
        default: { $ref: '#/components/responses/Error' }
  /media/{key}:
    parameters:
      [{ name: key, in: path, required: true, schema: { $ref: '#/components/schemas/FileKey' } }]
    get:
      operationId: getMedia
      description: A client's file needs access to that client, and a receipt needs `register`.
      tags: [Clients]
      x-access-level: member
      responses:
        '200':
          description: The file.
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/photos:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listPhotos
      tags: [Clients]
      x-access-level: member
      parameters:
        [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: The client's photos, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: deletePhoto
      tags: [Clients]
      x-access-level: member
      responses:
        '204':
          description: The photo and its files are deleted.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    FileKey: { type: string, maxLength: 100, description: 'Names a file at `/media/{key}`.' }
    PhotoKind: { type: string, enum: [before, after] }
    UploadedPhoto:
      type: object
      required: [id, fileKey, thumbnailKey]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        fileKey: { $ref: '#/components/schemas/FileKey' }
        thumbnailKey: { $ref: '#/components/schemas/FileKey' }
    Photo:
      allOf:
        - $ref: '#/components/schemas/UploadedPhoto'
        - type: object
          required: [pairId, kind, takenAt]
          properties:
            pairId: { $ref: '#/components/schemas/ID' }
            kind: { $ref: '#/components/schemas/PhotoKind' }
            takenAt: { $ref: '#/components/schemas/Instant' }
            appointment: { $ref: '#/components/schemas/AppointmentLabel' }
    PhotoPage:
      type: object
      required: [photos]
      properties:
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        nextCursor: { $ref: '#/components/schemas/ID' }
