paths:
  /payment-settings:
    get:
      operationId: getPaymentSettings
      tags: [Business]
      x-access-level: settings
      responses:
        '200':
          description: The tax and payment details.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PaymentSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updatePaymentSettings
      description: Issued documents keep the details that they were issued with.
      tags: [Business]
      x-access-level: settings
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PaymentSettingsInput' } } }
      responses:
        '200':
          description: The updated details.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PaymentSettings' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/receipt.pdf:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getReceiptCopy
      tags: [Payments]
      x-access-level: register
      responses:
        '200': { $ref: '#/components/responses/ReceiptDocument' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/receipt-files:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: issueReceiptFile
      description: Issues the original if it was neither sent nor issued before, and a copy otherwise. A retry within 10 minutes gets the same original.
      tags: [Payments]
      x-access-level: register
      responses:
        '200':
          description: Where to download the PDF.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptFile' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/receipt-messages:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: sendReceipt
      description: Fails with 409 `receipt_not_sendable` unless the payment's `canSendReceipt` is true.
      tags: [Payments, Messages]
      x-access-level: register
      responses:
        '204':
          description: A message with the receipt's link is queued.
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/receipt:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getLinkedReceipt
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The summary of the link's receipt.
          content: { application/json: { schema: { $ref: '#/components/schemas/LinkedReceipt' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/receipt.pdf:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getLinkedReceiptFile
      description: The original if the receipt was sent before staff issued it as a file, and a copy otherwise.
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200': { $ref: '#/components/responses/ReceiptDocument' }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    ReceiptDocument:
      description: The receipt as a PDF.
      content: { application/pdf: { schema: { type: string, format: binary } } }
  schemas:
    DealerType: { type: string, enum: [exempt, licensed] }
    DocumentType:
      type: string
      description: An exempt dealer issues the first two, and a licensed dealer the last two.
      enum: [receipt, refund_receipt, tax_invoice_receipt, credit_note]
    PaymentLink: { type: string, maxLength: 300, description: An https URL or empty. }
    PaymentDetails:
      type: object
      description: Where clients send a deposit. An empty value is not offered.
      required: [bitPhone, bitLink, payboxPhone, payboxLink, bankDetails]
      properties:
        bitPhone: { $ref: '#/components/schemas/Phone' }
        bitLink: { $ref: '#/components/schemas/PaymentLink' }
        payboxPhone: { $ref: '#/components/schemas/Phone' }
        payboxLink: { $ref: '#/components/schemas/PaymentLink' }
        bankDetails: { type: string, maxLength: 200 }
    PaymentSettingsInput:
      type: object
      required: [dealerType, taxId, vatBasisPoints, firstReceiptNumber, paymentDetails]
      properties:
        dealerType: { $ref: '#/components/schemas/DealerType' }
        taxId:
          {
            type: string,
            maxLength: 20,
            description: The 9-digit dealer number. An exempt dealer can leave it empty.,
          }
        vatBasisPoints: { type: integer, minimum: 0, maximum: 10000, description: 1800 is 18%. }
        firstReceiptNumber:
          {
            type: integer,
            minimum: 1,
            maximum: 999999999,
            description: Fixed once a receipt exists.,
          }
        paymentDetails: { $ref: '#/components/schemas/PaymentDetails' }
    PaymentSettings:
      allOf:
        - $ref: '#/components/schemas/PaymentSettingsInput'
        - type: object
          required: [nextReceiptNumber]
          properties:
            nextReceiptNumber: { type: integer }
    Receipt:
      type: object
      required: [number, documentType, vatBasisPoints, vatAgorot]
      properties:
        number: { type: integer }
        documentType: { $ref: '#/components/schemas/DocumentType' }
        vatBasisPoints: { type: integer }
        vatAgorot:
          { type: integer, description: Included in the money received; negative for a refund. }
    ReceiptFile:
      type: object
      required: [path, isOriginal]
      properties:
        path: { type: string, description: An API path to GET. }
        isOriginal: { type: boolean }
    LinkedReceiptLine:
      type: object
      required: [description, quantity, amountAgorot]
      properties:
        description: { type: string }
        quantity: { type: integer }
        amountAgorot: { $ref: '#/components/schemas/Agorot' }
    LinkedReceipt:
      type: object
      required:
        [
          receipt,
          date,
          clientName,
          lines,
          discountAgorot,
          totalAgorot,
          tenders,
          receivedAgorot,
          isVoided,
        ]
      properties:
        receipt: { $ref: '#/components/schemas/Receipt' }
        date: { $ref: '#/components/schemas/LocalDate' }
        clientName: { type: string }
        lines: { type: array, items: { $ref: '#/components/schemas/LinkedReceiptLine' } }
        discountAgorot: { $ref: '#/components/schemas/Agorot' }
        totalAgorot: { $ref: '#/components/schemas/Agorot' }
        tenders: { type: array, items: { $ref: '#/components/schemas/Tender' } }
        receivedAgorot: { type: integer, description: Negative for a refund. }
        isVoided: { type: boolean }
