paths:
  /auth/signup:
    post:
      operationId: signUp
      tags: [Session]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpInput' } } }
      responses:
        '201':
          description: The new user's session, in no business yet.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionGrant' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      tags: [Session]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionGrant' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/request:
    post:
      operationId: requestCode
      tags: [Codes]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequestInput' } } }
      responses:
        '204':
          description: The code is queued. Known and unknown addresses get the same response.
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: verifyCode
      description: Signs in, creating the user if the address is new, and accepts its invitations.
      tags: [Session]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/CodeVerificationInput' } } }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionGrant' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/password/reset:
    post:
      operationId: resetPassword
      tags: [Session]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } } }
      responses:
        '200':
          description: A new session. The user's other sessions are revoked.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionGrant' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [Codes]
      x-access-level: user
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /session:
    get:
      operationId: getSession
      tags: [Session]
      x-access-level: user
      responses:
        '200':
          description: The caller's session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Address:
      {
        type: string,
        minLength: 1,
        maxLength: 254,
        description: An email address or a phone number.,
      }
    Password: { type: string, minLength: 8, maxLength: 72 }
    CodePurpose:
      {
        type: string,
        enum: [sign_in, password_reset, email_verification, invitation, account_deletion],
      }
    SignUpInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Address' }
        password: { $ref: '#/components/schemas/Password' }
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Address' }
        password: { type: string, minLength: 1, maxLength: 200 }
    CodeRequestInput:
      type: object
      required: [address, purpose]
      properties:
        address: { $ref: '#/components/schemas/Address' }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
    CodeVerificationInput:
      type: object
      required: [address, code]
      properties:
        address: { $ref: '#/components/schemas/Address' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
    PasswordResetInput:
      type: object
      required: [address, code, password]
      properties:
        address: { $ref: '#/components/schemas/Address' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
        password: { $ref: '#/components/schemas/Password' }
    SessionGrant:
      type: object
      required: [token, session]
      properties:
        token: { type: string }
        session: { $ref: '#/components/schemas/Session' }
    Session:
      type: object
      required: [user, businesses]
      properties:
        user: { $ref: '#/components/schemas/User' }
        membership: { $ref: '#/components/schemas/Membership' }
        businesses: { type: array, items: { $ref: '#/components/schemas/BusinessSummary' } }
        expiredInvitationBusinessName:
          type: string
          description: For a verified user in no business, the business whose invitation to them has expired.
    User:
      type: object
      required: [id, isVerified, hasPassword]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        email: { type: string }
        phone: { $ref: '#/components/schemas/Phone' }
        isVerified: { type: boolean }
        hasPassword: { type: boolean }
    Membership:
      type: object
      required: [businessId, staffId, staffName, roleId, permissions]
      properties:
        businessId: { $ref: '#/components/schemas/ID' }
        staffId: { $ref: '#/components/schemas/ID' }
        staffName: { type: string }
        roleId: { $ref: '#/components/schemas/ID' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    BusinessSummary:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
