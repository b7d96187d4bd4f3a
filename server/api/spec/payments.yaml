paths:
  /sale-preview:
    post:
      operationId: previewSale
      description: Prices a sale exactly as `createSale` would, and stores nothing.
      tags: [Payments]
      x-access-level: register
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SaleDraft' } } }
      responses:
        '200':
          description: The lines and totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalePreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /sales:
    post:
      operationId: createSale
      description: |
        Records the sale, counts punch-card visits, completes the appointment and, if money was received,
        issues the next receipt. Fails with 409 `already_charged`, and with 422 `tenders_mismatch` unless
        the tenders match the current preview.
      tags: [Payments, Appointments, Clients]
      x-access-level: register
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SaleInput' } } }
      responses:
        '201':
          description: The sale.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments:
    get:
      operationId: listPayments
      description: '`search` matches part of a client name, a receipt number or a reference.'
      tags: [Payments]
      x-access-level: register
      parameters:
        [
          { $ref: '#/components/parameters/From' },
          { $ref: '#/components/parameters/To' },
          { $ref: '#/components/parameters/Search' },
          { $ref: '#/components/parameters/Cursor' },
          { $ref: '#/components/parameters/Limit' },
        ]
      responses:
        '200':
          description: The payments of a range of at most 5 years, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getPayment
      tags: [Payments]
      x-access-level: register
      responses:
        '200':
          description: The payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/void:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: voidPayment
      description: |
        Voids a sale or a deposit, and writes a refund of the money received. Voiding a sale restores its
        deposit credit and redemptions, closes the cards that it sold and reopens its appointment.
        Fails with 409 `not_voidable` or `deposit_in_use`.
      tags: [Payments, Appointments, Clients]
      x-access-level: register
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      responses:
        '200':
          description: The voided payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/punch-cards:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listPunchCards
      tags: [Payments, Clients]
      x-access-level: member
      responses:
        '200':
          description: The client's latest 100 cards, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/PunchCard' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PaymentKind: { type: string, enum: [deposit, sale, refund] }
    PaymentMethod:
      { type: string, enum: [cash, bit, paybox, transfer, card_terminal, deposit_credit] }
    PaymentReference: { type: string, maxLength: 60 }
    PositiveAgorot: { type: integer, minimum: 1, maximum: 100000000 }
    Tender:
      type: object
      required: [method, amountAgorot]
      properties:
        method: { $ref: '#/components/schemas/PaymentMethod' }
        amountAgorot: { $ref: '#/components/schemas/PositiveAgorot' }
        reference: { $ref: '#/components/schemas/PaymentReference' }
    Discount:
      type: object
      required: [type, value]
      properties:
        type: { type: string, enum: [percent, amount] }
        value:
          {
            type: integer,
            minimum: 0,
            maximum: 100000000,
            description: A percent up to 100 or agorot.,
          }
    SaleLineKind: { type: string, enum: [service, product, punch_card] }
    SaleLineInput:
      type: object
      required: [kind, itemId, quantity, unitPriceAgorot]
      description: '`itemId` is a service, product or package. `staffId` defaults to the caller.'
      properties:
        kind: { $ref: '#/components/schemas/SaleLineKind' }
        itemId: { $ref: '#/components/schemas/ID' }
        staffId: { $ref: '#/components/schemas/ID' }
        quantity:
          { type: integer, minimum: 1, maximum: 99, description: Above 1 only for a product. }
        unitPriceAgorot: { $ref: '#/components/schemas/Agorot' }
        skipPunchCard:
          {
            type: boolean,
            description: Charges for a service although the client has a card for it.,
          }
    SaleDraft:
      type: object
      description: With `appointmentId`, the client is the appointment's. With neither ID, it is a walk-in.
      required: [lines]
      properties:
        appointmentId: { $ref: '#/components/schemas/ID' }
        clientId: { $ref: '#/components/schemas/ID' }
        lines:
          {
            type: array,
            minItems: 1,
            maxItems: 30,
            items: { $ref: '#/components/schemas/SaleLineInput' },
          }
        discount: { $ref: '#/components/schemas/Discount' }
    SaleInput:
      type: object
      required: [draft, tenders, sendReceipt]
      properties:
        draft: { $ref: '#/components/schemas/SaleDraft' }
        tenders:
          description: They sum to the total, and include the preview's deposit credit.
          type: array
          maxItems: 6
          items: { $ref: '#/components/schemas/Tender' }
        sendReceipt: { type: boolean }
    PaymentLine:
      type: object
      required: [kind, description, staffId, quantity, unitPriceAgorot]
      properties:
        kind: { type: string, enum: [service, product, punch_card, deposit] }
        description: { type: string }
        staffId: { $ref: '#/components/schemas/ID' }
        quantity: { type: integer }
        unitPriceAgorot: { $ref: '#/components/schemas/Agorot' }
        punchCardVisit:
          {
            type: integer,
            description: 'Set on a redemption: which visit of the card it is, from 1.',
          }
    SalePreview:
      type: object
      required:
        [
          lines,
          subtotalAgorot,
          discountAgorot,
          totalAgorot,
          depositCreditAgorot,
          dueAgorot,
          refundDueAgorot,
        ]
      description: '`dueAgorot` is the total less the deposit credit; `refundDueAgorot` is the deposit left over.'
      properties:
        lines: { type: array, items: { $ref: '#/components/schemas/PaymentLine' } }
        subtotalAgorot: { $ref: '#/components/schemas/Agorot' }
        discountAgorot: { $ref: '#/components/schemas/Agorot' }
        totalAgorot: { $ref: '#/components/schemas/Agorot' }
        depositCreditAgorot: { $ref: '#/components/schemas/Agorot' }
        dueAgorot: { $ref: '#/components/schemas/Agorot' }
        refundDueAgorot: { $ref: '#/components/schemas/Agorot' }
    Payment:
      type: object
      required:
        [
          id,
          kind,
          date,
          createdAt,
          createdByStaffId,
          lines,
          subtotalAgorot,
          discountAgorot,
          totalAgorot,
          tenders,
          receivedAgorot,
          isVoided,
          canSendReceipt,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        kind: { $ref: '#/components/schemas/PaymentKind' }
        date: { $ref: '#/components/schemas/LocalDate' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        createdByStaffId: { $ref: '#/components/schemas/ID' }
        clientId: { $ref: '#/components/schemas/ID' }
        clientName: { type: string }
        appointmentId: { $ref: '#/components/schemas/ID' }
        refundedPaymentId: { $ref: '#/components/schemas/ID' }
        lines: { type: array, items: { $ref: '#/components/schemas/PaymentLine' } }
        subtotalAgorot: { $ref: '#/components/schemas/Agorot' }
        discountPercent: { type: integer }
        discountAgorot: { $ref: '#/components/schemas/Agorot' }
        totalAgorot: { $ref: '#/components/schemas/Agorot' }
        tenders: { type: array, items: { $ref: '#/components/schemas/Tender' } }
        receivedAgorot:
          {
            type: integer,
            description: 'The money that moved: negative for a refund, and without deposit credit.',
          }
        isVoided: { type: boolean }
        receipt: { $ref: '#/components/schemas/Receipt' }
        canSendReceipt:
          { type: boolean, description: Whether it has a receipt and a client with a phone. }
    MethodTotal:
      type: object
      required: [method, receivedAgorot]
      properties:
        method: { $ref: '#/components/schemas/PaymentMethod' }
        receivedAgorot: { type: integer }
    PaymentPage:
      type: object
      description: The totals cover the whole range, whatever the search and the page.
      required: [payments, receivedAgorot, methodTotals]
      properties:
        payments: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        nextCursor: { $ref: '#/components/schemas/ID' }
        receivedAgorot: { type: integer }
        methodTotals: { type: array, items: { $ref: '#/components/schemas/MethodTotal' } }
    PunchCardVisit:
      type: object
      required: [paymentId, date]
      properties:
        paymentId: { $ref: '#/components/schemas/ID' }
        date: { $ref: '#/components/schemas/LocalDate' }
    PunchCard:
      type: object
      required: [id, name, serviceId, paymentId, totalVisits, usedVisits, status, visits]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        serviceId: { $ref: '#/components/schemas/ID' }
        paymentId: { $ref: '#/components/schemas/ID' }
        totalVisits: { type: integer }
        usedVisits: { type: integer }
        expiresOn: { $ref: '#/components/schemas/LocalDate' }
        status: { type: string, enum: [active, closed, expired, voided] }
        visits: { type: array, items: { $ref: '#/components/schemas/PunchCardVisit' } }
