openapi: 3.0.3
info:
  title: Rendeu API
  version: 1.0.0
  description: >-
    Sign-in, accounts, plans, referrals and tax tables. Shifts and payments stay on the phone.
    Instants are RFC 3339 in UTC. Clients branch on an error's `code`, never on its `message`.
security:
  - sessionToken: []
paths:
  /auth/email/request:
    post:
      operationId: requestEmailCode
      summary: Send a six-digit sign-in code by e-mail
      description: >-
        The reply is the same whether or not the address has an account. A new code replaces the
        previous one. Errors: `invalid_email`, `resend_too_soon`, `rate_limited`,
        `email_delivery_failed`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeRequest' }
      responses:
        '200':
          description: The SMTP server accepted the message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmailCodeDelivery' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      summary: Exchange an e-mailed code for a session
      description: >-
        Creates the account on first use. A code that is wrong, expired, already used or past its
        five attempts gives `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeVerification' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /auth/apple:
    post:
      operationId: signInWithApple
      summary: Exchange an Apple identity token for a session
      description: 'Errors: `invalid_identity_token`, `provider_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignIn' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a session
      description: 'Errors: `invalid_identity_token`, `provider_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignIn' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      summary: Read the account and renew the session
      description: The returned token is valid for another 90 days.
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the account
      description: Repeating the request gives 401 `account_deleted`.
      responses:
        '204': { description: The account is deleted. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /account/invite-code:
    put:
      operationId: registerInviteCode
      summary: Register the account's invite code, once
      description: >-
        Repeating the registered code succeeds. `invite_code_taken`: another account has the code, so
        generate another. `invite_code_already_set`: this account has a different one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteCodeRegistration' }
      responses:
        '200': { $ref: '#/components/responses/Account' }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /account/purchases:
    post:
      operationId: recordPurchase
      summary: Record the plan that a store receipt proves
      description: >-
        `purchases_unavailable`: the server has no purchase verifier. `invalid_receipt`: the verifier
        refused the receipt. A subscription never replaces the Max plan.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Purchase' }
      responses:
        '200': { $ref: '#/components/responses/Account' }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/Error' }
        '422': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /referrals/claim:
    post:
      operationId: claimReferral
      summary: Claim a friend's invite code
      description: >-
        Adds 30 days of Pro to both accounts and returns the caller's. A rejected claim credits nobody
        and gives 422 with one of the `referral_` codes.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReferralClaim' }
      responses:
        '200': { $ref: '#/components/responses/Account' }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/Error' }
        '422': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/Error' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /tax-tables/latest:
    get:
      operationId: getLatestTaxTable
      summary: Read the table with the latest validFrom
      security: []
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The latest table.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaxTable' }
        '304': { $ref: '#/components/responses/NotModified' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /tax-tables:
    get:
      operationId: listTaxTables
      summary: List every table, oldest first
      security: []
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: Every published table.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/TaxTable' }
        '304': { $ref: '#/components/responses/NotModified' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /invite/{code}:
    get:
      operationId: getInvitePage
      summary: The page that an invite link opens when the app is not installed
      description: In Brazilian Portuguese or English, by `Accept-Language`.
      security: []
      parameters:
        - { name: code, in: path, required: true, schema: { type: string } }
        - { name: Accept-Language, in: header, schema: { type: string } }
      responses:
        '200':
          description: The page, with the code.
          content:
            text/html:
              schema: { type: string }
        '400': { $ref: '#/components/responses/Error' }
        '404':
          description: The code is malformed.
          content:
            text/html:
              schema: { type: string }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: Associate invite links with the iOS app
      security: []
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { type: object, additionalProperties: true }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: Associate invite links with the Android app
      security: []
      responses:
        '200':
          description: The Digital Asset Links statements.
          content:
            application/json:
              schema:
                type: array
                items: { type: object, additionalProperties: true }
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '204': { description: The process is serving requests. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness
      description: Requires MySQL. Without Redis the server carries on and reports `degraded`.
      security: []
      responses:
        '200':
          description: The replica can take traffic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }
        '503': { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    IfNoneMatch: { name: If-None-Match, in: header, schema: { type: string } }
  headers:
    ETag: { required: true, schema: { type: string } }
  responses:
    Session:
      description: A session token and its account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    Account:
      description: The account after the change.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Account' }
    NotModified:
      description: The ETag in If-None-Match is current.
      headers:
        ETag: { $ref: '#/components/headers/ETag' }
    Unauthorized:
      description: >-
        `unauthorized`: the token is missing, expired or forged. `account_deleted`: the token is valid
        and its account was deleted.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Error:
      description: The request failed; `code` says why.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'For developers, in English. Not for display.' }
        retryAfterSeconds:
          type: integer
          minimum: 1
          description: Present with `resend_too_soon` and `rate_limited`.
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - not_found
        - method_not_allowed
        - unauthorized
        - account_deleted
        - invalid_email
        - invalid_code
        - invalid_identity_token
        - resend_too_soon
        - rate_limited
        - invite_code_taken
        - invite_code_already_set
        - referral_code_not_found
        - referral_self_invite
        - referral_already_claimed
        - referral_window_expired
        - referral_email_unverified
        - referral_limit_reached
        - invalid_receipt
        - purchases_unavailable
        - email_delivery_failed
        - provider_unavailable
        - service_unavailable
        - internal_error
    Language:
      type: string
      enum: [pt-BR, en]
    EmailCodeRequest:
      type: object
      required: [email, language]
      properties:
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    EmailCodeDelivery:
      type: object
      additionalProperties: false
      required: [expiresInSeconds, resendAfterSeconds]
      properties:
        expiresInSeconds: { type: integer, example: 600 }
        resendAfterSeconds: { type: integer, example: 60 }
    EmailCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    AppleSignIn:
      type: object
      required: [identityToken, nonce, authorizationCode]
      properties:
        identityToken: { type: string, minLength: 1 }
        nonce:
          type: string
          minLength: 1
          description: The raw nonce. The token's `nonce` claim holds its SHA-256 in hexadecimal.
        authorizationCode:
          type: string
          minLength: 1
          description: Exchanged for the refresh token that account deletion revokes.
    GoogleSignIn:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string, minLength: 1 }
    Session:
      type: object
      additionalProperties: false
      required: [token, account]
      properties:
        token: { type: string, description: Valid for 90 days. Send it as a bearer token. }
        account: { $ref: '#/components/schemas/Account' }
    Plan:
      type: string
      enum: [free, pro, max]
      description: The purchased plan. Pro reads as `free` once it expires. Referrals do not change it.
    Account:
      type: object
      additionalProperties: false
      required:
        - id
        - email
        - plan
        - planExpiresAt
        - proUntil
        - inviteCode
        - inviteUrl
        - creditedReferralCount
        - canClaimReferral
        - createdAt
      properties:
        id: { type: string, description: A UUID. }
        email: { type: string, nullable: true, description: Null unless an address was verified. }
        plan: { $ref: '#/components/schemas/Plan' }
        planExpiresAt:
          type: string
          format: date-time
          nullable: true
          description: The Pro subscription's expiry. Null for the other plans.
        proUntil:
          type: string
          format: date-time
          nullable: true
          description: The end of the Pro time earned by referrals.
        inviteCode: { type: string, nullable: true }
        inviteUrl: { type: string, nullable: true }
        creditedReferralCount: { type: integer, minimum: 0, maximum: 12 }
        canClaimReferral:
          type: boolean
          description: True for 7 days after sign-up, with a verified address and no earlier claim.
        createdAt: { type: string, format: date-time }
    InviteCodeRegistration:
      type: object
      required: [code]
      properties:
        code: { type: string, pattern: '^[ABCDEFGHJKMNPQRSTUVWXYZ23456789]{8}$' }
    ProductId:
      type: string
      enum: [pro_monthly, pro_yearly, max_lifetime]
    Purchase:
      type: object
      required: [productId, receipt]
      properties:
        productId: { $ref: '#/components/schemas/ProductId' }
        receipt: { type: string, minLength: 1 }
    ReferralClaim:
      type: object
      required: [code]
      properties:
        code: { type: string, description: 'Case, spaces and hyphens are ignored.' }
    Readiness:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ready, degraded] }
    TaxTable:
      type: object
      description: Amounts are BRL with at most two decimals. Brackets are in ascending order.
      additionalProperties: false
      required:
        - version
        - validFrom
        - socialBrackets
        - socialCeiling
        - incomeBrackets
        - dependentDeduction
      properties:
        version: { type: string, minLength: 1, maxLength: 64 }
        validFrom: { type: string, format: date }
        source: { type: string, maxLength: 1000, description: The legal basis. }
        socialBrackets: { $ref: '#/components/schemas/SocialBrackets' }
        socialCeiling:
          description: The ceiling of the contribution base, not the largest contribution.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        federalBrackets:
          description: Every bracket of the federal public-service scheme, from the first.
          allOf: [{ $ref: '#/components/schemas/SocialBrackets' }]
        incomeBrackets: { $ref: '#/components/schemas/IncomeBrackets' }
        dependentDeduction: { $ref: '#/components/schemas/Amount' }
        simplifiedDiscount:
          description: Replaces the legal deductions when it is larger.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        minimumWithholding:
          description: Income tax of this amount or less is not withheld.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        reduction: { $ref: '#/components/schemas/TaxReduction' }
        annual: { $ref: '#/components/schemas/AnnualTaxTable' }
    Amount: { type: number, format: double, minimum: 0, maximum: 10000000 }
    RatePct: { type: number, format: double, minimum: 0, maximum: 100 }
    BracketLimit:
      type: number
      format: double
      minimum: 0
      maximum: 10000000
      nullable: true
      description: The inclusive upper limit. Null, in the last bracket only, means no limit.
    SocialBrackets:
      type: array
      minItems: 1
      maxItems: 20
      items: { $ref: '#/components/schemas/SocialBracket' }
    SocialBracket:
      type: object
      additionalProperties: false
      required: [upTo, ratePct]
      properties:
        upTo: { $ref: '#/components/schemas/BracketLimit' }
        ratePct: { $ref: '#/components/schemas/RatePct' }
    IncomeBrackets:
      type: array
      minItems: 1
      maxItems: 20
      items: { $ref: '#/components/schemas/IncomeBracket' }
    IncomeBracket:
      type: object
      additionalProperties: false
      required: [upTo, ratePct, deduction]
      properties:
        upTo: { $ref: '#/components/schemas/BracketLimit' }
        ratePct: { $ref: '#/components/schemas/RatePct' }
        deduction: { $ref: '#/components/schemas/Amount' }
    TaxReduction:
      type: object
      description: >-
        Subtracted from the tax, by taxable income before any deduction: `fullAmount` up to `fullUpTo`,
        then `partialBase - partialFactor * income` up to `partialUpTo`, and nothing above.
      additionalProperties: false
      required: [fullUpTo, fullAmount, partialUpTo, partialBase, partialFactor]
      properties:
        fullUpTo: { $ref: '#/components/schemas/Amount' }
        fullAmount: { $ref: '#/components/schemas/Amount' }
        partialUpTo: { $ref: '#/components/schemas/Amount' }
        partialBase: { $ref: '#/components/schemas/Amount' }
        partialFactor:
          type: number
          format: double
          minimum: 0
          maximum: 1
          description: At most six decimals.
    AnnualTaxTable:
      type: object
      description: The annual return for one calendar year.
      additionalProperties: false
      required: [year, brackets, simplifiedRatePct, simplifiedLimit, dependentDeduction]
      properties:
        year: { type: integer, minimum: 2000, maximum: 2100 }
        brackets: { $ref: '#/components/schemas/IncomeBrackets' }
        simplifiedRatePct: { $ref: '#/components/schemas/RatePct' }
        simplifiedLimit: { $ref: '#/components/schemas/Amount' }
        dependentDeduction: { $ref: '#/components/schemas/Amount' }
        reduction: { $ref: '#/components/schemas/TaxReduction' }
