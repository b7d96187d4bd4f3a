paths:
  /products:
    get:
      operationId: listProducts
      tags: [Products]
      x-access-level: member
      responses:
        '200':
          description: The products in name order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Product' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProduct
      tags: [Products]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductInput' } } }
      responses:
        '201':
          description: The new product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: updateProduct
      tags: [Products]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductInput' } } }
      responses:
        '200':
          description: The updated product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProduct
      tags: [Products]
      x-access-level: settings
      responses:
        '204':
          description: The product is deleted. What was already sold stays as it is.
        default: { $ref: '#/components/responses/Error' }
  /punch-card-packages:
    get:
      operationId: listPunchCardPackages
      tags: [Products]
      x-access-level: member
      responses:
        '200':
          description: The packages in name order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/PunchCardPackage' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPunchCardPackage
      tags: [Products]
      x-access-level: settings
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PunchCardPackageInput' } } }
      responses:
        '201':
          description: The new package.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PunchCardPackage' } } }
        default: { $ref: '#/components/responses/Error' }
  /punch-card-packages/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: updatePunchCardPackage
      tags: [Products]
      x-access-level: settings
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PunchCardPackageInput' } } }
      responses:
        '200':
          description: The updated package.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PunchCardPackage' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePunchCardPackage
      tags: [Products]
      x-access-level: settings
      responses:
        '204':
          description: The package is deleted. What was already sold stays as it is.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ProductInput:
      type: object
      required: [name, priceAgorot]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        priceAgorot: { $ref: '#/components/schemas/Agorot' }
    Product:
      allOf:
        - $ref: '#/components/schemas/ProductInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/ID' }
    PunchCardPackageInput:
      type: object
      required: [name, serviceId, visitCount, priceAgorot]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        serviceId: { $ref: '#/components/schemas/ID' }
        visitCount: { type: integer, minimum: 2, maximum: 50 }
        priceAgorot: { $ref: '#/components/schemas/Agorot' }
        validityMonths:
          {
            type: integer,
            minimum: 1,
            maximum: 60,
            description: Its cards never expire if omitted.,
          }
    PunchCardPackage:
      allOf:
        - $ref: '#/components/schemas/PunchCardPackageInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/ID' }
