paths:
  /appointments/{id}/billing:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getAppointmentBilling
      description: Without `register`, it has no payments and no actions.
      tags: [Payments, Appointments]
      x-access-level: member
      responses:
        '200':
          description: The appointment's deposit and sale.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AppointmentBilling' } } }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/deposit-request:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: requestDeposit
      description: |
        Makes the appointment a 30-minute hold and asks the client to pay. Like every deposit operation, it
        fails with 409 `invalid_status` unless `depositActions` lists it.
      tags: [Payments, Appointments]
      x-access-level: register
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/DepositRequestInput' } } }
      responses:
        '204':
          description: The deposit is requested.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: waiveDeposit
      tags: [Payments, Appointments]
      x-access-level: register
      responses:
        '204':
          description: The appointment is booked without a deposit.
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/deposit:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: recordDeposit
      description: Marks the deposit paid, books a held appointment and sends the deposit's receipt.
      tags: [Payments, Appointments, Clients]
      x-access-level: register
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Tender' } } }
      responses:
        '201':
          description: The deposit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/restoration:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: restoreBooking
      description: Books an expired hold again and records its deposit. Fails with 409 `slot_conflict`.
      tags: [Payments, Appointments, Clients]
      x-access-level: register
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Tender' } } }
      responses:
        '201':
          description: The deposit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/deposit-refund:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: refundDeposit
      description: Records that the deposit was sent back. For an unreviewed claim, it first records the deposit.
      tags: [Payments, Appointments, Clients]
      x-access-level: register
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Tender' } } }
      responses:
        '201':
          description: The refund.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/deposit-claim:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: rejectDepositClaim
      description: The money did not arrive. A hold that is still in effect gets 30 more minutes and a new request.
      tags: [Payments, Appointments]
      x-access-level: register
      responses:
        '204':
          description: The claim is no longer listed.
        default: { $ref: '#/components/responses/Error' }
  /deposit-tasks:
    get:
      operationId: listDepositTasks
      tags: [Payments, Appointments]
      x-access-level: register
      responses:
        '200':
          description: The first 200 claims to review and refunds due, by appointment time.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/DepositTask' } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/deposit:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getLinkedDeposit
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The deposit of the link's appointment.
          content: { application/json: { schema: { $ref: '#/components/schemas/LinkedDeposit' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/deposit-claim:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    post:
      operationId: claimDepositPaid
      description: |
        "I've paid": extends the hold and asks staff to review. Repeating it changes nothing. Fails with 409
        `invalid_status` once the hold has ended, and `claim_pending` while the phone has another such hold.
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The deposit with its extended hold.
          content: { application/json: { schema: { $ref: '#/components/schemas/LinkedDeposit' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DepositAction: { type: string, enum: [record, request, waive, restore, refund, reject_claim] }
    DepositRequestInput:
      type: object
      required: [amountAgorot]
      properties:
        amountAgorot: { $ref: '#/components/schemas/PositiveAgorot' }
    AppointmentBilling:
      type: object
      required:
        [
          depositStatus,
          depositAgorot,
          isClaimed,
          isLateToCancel,
          depositActions,
          dueAgorot,
          usesPunchCard,
        ]
      description: '`depositAgorot` is what is left to refund when `depositStatus` is `refund_due`.'
      properties:
        depositStatus: { $ref: '#/components/schemas/DepositStatus' }
        depositAgorot: { $ref: '#/components/schemas/Agorot' }
        isClaimed:
          {
            type: boolean,
            description: Whether the client reported paying and staff have yet to review it.,
          }
        isLateToCancel:
          {
            type: boolean,
            description: Whether a cancellation by the client now forfeits a paid deposit.,
          }
        depositActions: { type: array, items: { $ref: '#/components/schemas/DepositAction' } }
        dueAgorot:
          { type: integer, description: What charging the booked services would leave to pay. }
        usesPunchCard: { type: boolean }
        deposit: { $ref: '#/components/schemas/Payment' }
        sale: { $ref: '#/components/schemas/Payment' }
    DepositTask:
      type: object
      required: [kind, appointmentId, clientId, clientName, startsAt, amountAgorot]
      properties:
        kind:
          type: string
          description: '`lapsed_claim`: the hold expired or was cancelled before staff reviewed the claim.'
          enum: [claim, lapsed_claim, refund_due]
        appointmentId: { $ref: '#/components/schemas/ID' }
        clientId: { $ref: '#/components/schemas/ID' }
        clientName: { type: string }
        clientPhone: { $ref: '#/components/schemas/Phone' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        amountAgorot: { $ref: '#/components/schemas/Agorot' }
    LinkedDeposit:
      type: object
      required: [status, amountAgorot, isClaimed, paymentDetails]
      properties:
        status: { $ref: '#/components/schemas/DepositStatus' }
        amountAgorot: { $ref: '#/components/schemas/Agorot' }
        holdExpiresAt: { $ref: '#/components/schemas/Instant' }
        isClaimed: { type: boolean }
        paymentDetails: { $ref: '#/components/schemas/PaymentDetails' }
