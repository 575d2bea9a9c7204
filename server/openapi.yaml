openapi: 3.0.3
info:
  title: Lammah API
  version: 1.0.0
  description: |
    Lengths count Unicode code points. An optional property without a value is omitted.
    Another user's resource is a 404. A request body is limited to 64 KiB unless its operation
    sets `x-max-body-bytes`.

    `GET /events` upgrades to a WebSocket. The client sends `{"token": "<JWT>"}` first and then
    receives `{"topic", "id"}` events that name what to refetch, starting with the topic `connected`.
servers:
  - url: /api/v1
security:
  - bearerAuth: []

paths:
  # Authentication
  /auth/codes:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit code. The response is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignInCodeInput" }
      responses:
        "204": { description: The code was sent. }
        default: { $ref: "#/components/responses/Error" }
  /auth/sessions:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a token, creating the account on first use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignInInput" }
      responses:
        "201":
          description: The new auth session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SignInResult" }
        default: { $ref: "#/components/responses/Error" }
  /auth/session:
    delete:
      operationId: deleteAuthSession
      summary: Revoke the calling token.
      responses:
        "204": { description: The token was revoked. }
        default: { $ref: "#/components/responses/Error" }
  /auth/session/token:
    post:
      operationId: renewToken
      summary: Extend the auth session by 90 days.
      responses:
        "200":
          description: The new token.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RenewedToken" }
        default: { $ref: "#/components/responses/Error" }
  /auth/session/push-token:
    put:
      operationId: setPushToken
      summary: Store this device's push token.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushToken" }
      responses:
        "204": { description: The token was stored. }
        default: { $ref: "#/components/responses/Error" }

  # Account
  /me:
    get:
      operationId: getUser
      responses:
        "200":
          description: The signed-in user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateUser
      summary: Change settings. Withdrawing consent cancels running analyses and erases all memory.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/UserUpdate" }
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteUser
      summary: Delete the account with everything in it, and revoke all of its tokens.
      responses:
        "204": { description: The account was deleted. }
        default: { $ref: "#/components/responses/Error" }
  /me/quota:
    get:
      operationId: getQuota
      responses:
        "200":
          description: Today's remaining counts and both plans' limits.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Quota" }
        default: { $ref: "#/components/responses/Error" }

  # Purchases
  /purchases:
    post:
      operationId: submitReceipt
      summary: Grant the plan that a store receipt proves. A repeated receipt changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ReceiptInput" }
      responses:
        "200":
          description: The plan and its limits.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Quota" }
        default: { $ref: "#/components/responses/Error" }

  # Passkeys
  /auth/passkey-ceremonies:
    post:
      operationId: beginPasskeySignIn
      summary: Begin a sign-in, which the app continues on the returned page.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasskeyCeremonyInput" }
      responses:
        "201":
          description: The new ceremony.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PasskeyCeremony" }
        default: { $ref: "#/components/responses/Error" }
  /me/passkey-ceremonies:
    post:
      operationId: beginPasskeyEnrolment
      summary: Begin an enrolment, which the app continues on the returned page.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasskeyCeremonyInput" }
      responses:
        "201":
          description: The new ceremony.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PasskeyCeremony" }
        default: { $ref: "#/components/responses/Error" }
  /auth/passkey-codes:
    post:
      operationId: finishPasskeyCeremony
      summary: Verify the authenticator's response. The page calls this, once for each ceremony.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasskeyCredentialInput" }
      responses:
        "201":
          description: Where the page sends the browser.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PasskeyRedirect" }
        default: { $ref: "#/components/responses/Error" }
  /auth/passkey-sessions:
    post:
      operationId: signInWithPasskey
      summary: Exchange the code of a sign-in ceremony for a token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasskeyGrant" }
      responses:
        "201":
          description: The new auth session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SignInResult" }
        default: { $ref: "#/components/responses/Error" }
  /passkeys:
    get:
      operationId: listPasskeys
      summary: List the passkeys, newest first. An account has at most 10.
      responses:
        "200":
          description: Every passkey.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PasskeyList" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createPasskey
      summary: Exchange the code of an enrolment ceremony for a passkey.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasskeyInput" }
      responses:
        "201":
          description: The new passkey.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Passkey" }
        default: { $ref: "#/components/responses/Error" }
  /passkeys/{passkeyId}:
    delete:
      operationId: deletePasskey
      parameters:
        - { name: passkeyId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The passkey was deleted. }
        default: { $ref: "#/components/responses/Error" }

  # Relationships
  /relationships:
    get:
      operationId: listRelationships
      summary: List relationships, most recently active first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RelationshipPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createRelationship
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RelationshipInput" }
      responses:
        "201":
          description: The new relationship.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Relationship" }
        default: { $ref: "#/components/responses/Error" }
  /relationships/{relationshipId}:
    parameters:
      - $ref: "#/components/parameters/RelationshipId"
    put:
      operationId: updateRelationship
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RelationshipInput" }
      responses:
        "200":
          description: The updated relationship.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Relationship" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteRelationship
      responses:
        "204": { description: The relationship and everything in it were deleted. }
        default: { $ref: "#/components/responses/Error" }
  /relationships/{relationshipId}/memory:
    parameters:
      - $ref: "#/components/parameters/RelationshipId"
    get:
      operationId: getMemory
      responses:
        "200":
          description: The summary that later prompts receive.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Memory" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: eraseMemory
      responses:
        "204": { description: The summary was erased. Earlier sessions never feed it again. }
        default: { $ref: "#/components/responses/Error" }

  # Readings
  /relationships/{relationshipId}/messages:
    parameters:
      - $ref: "#/components/parameters/RelationshipId"
    post:
      operationId: createMessage
      summary: Submit a situation and get its reading or a support message. Costs one reply.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MessageInput" }
      responses:
        "201":
          description: The stored message and its answer.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Exchange" }
        default: { $ref: "#/components/responses/Error" }
  /messages/{messageId}:
    parameters:
      - $ref: "#/components/parameters/MessageId"
    delete:
      operationId: deleteMessage
      summary: Delete a user message with its answer, given the ID of either.
      responses:
        "204": { description: Both messages were deleted and the memory is being rebuilt. }
        default: { $ref: "#/components/responses/Error" }
  /messages/{messageId}/regenerations:
    parameters:
      - $ref: "#/components/parameters/MessageId"
    post:
      operationId: regenerateReading
      summary: Replace the reading of an assistant message. Costs one reply.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RegenerationInput" }
      responses:
        "201":
          description: The user message and its new answer.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Exchange" }
        default: { $ref: "#/components/responses/Error" }

  # Draft checks
  /draft-checks:
    get:
      operationId: listDraftChecks
      responses:
        "200":
          description: The latest check, which is the only one stored, or none.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DraftCheckList" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createDraftCheck
      summary: Check an unsent message and replace the stored check. Costs one draft check.
      description: Repeating the `requestId` of a replaced or deleted check is a 404.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DraftCheckInput" }
      responses:
        "201":
          description: The stored check.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DraftCheck" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteDraftChecks
      responses:
        "204": { description: No check is stored. }
        default: { $ref: "#/components/responses/Error" }

  # Screenshots
  /risk-checks:
    post:
      operationId: checkTextRisk
      summary: Ask whether a message's text alone gets a support message, before uploading its images.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RiskCheckInput" }
      responses:
        "200":
          description: The detector's result. Nothing is stored or charged.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RiskCheck" }
        default: { $ref: "#/components/responses/Error" }
  /relationships/{relationshipId}/images:
    parameters:
      - $ref: "#/components/parameters/RelationshipId"
    post:
      operationId: createImage
      summary: Upload and transcribe a JPEG of at most 12 million pixels. Costs one image.
      description: It is refused when no reply is left for its reading.
      x-max-body-bytes: 8388608
      parameters:
        - $ref: "#/components/parameters/RequestId"
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        "201":
          description: The upload, which is deleted unless a message claims it within 24 hours.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImageUpload" }
        default: { $ref: "#/components/responses/Error" }
  /images/{imageId}:
    parameters:
      - { name: imageId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getImage
      responses:
        "200":
          description: The image as it was uploaded.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Error" }

  # Sessions
  /relationships/{relationshipId}/sessions:
    parameters:
      - $ref: "#/components/parameters/RelationshipId"
    get:
      operationId: listSessions
      summary: List sessions, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SessionPage" }
        default: { $ref: "#/components/responses/Error" }
  /sessions/{sessionId}:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    get:
      operationId: getSession
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteSession
      responses:
        "204": { description: The session was deleted and the memory is being rebuilt. }
        default: { $ref: "#/components/responses/Error" }
  /sessions/{sessionId}/messages:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    get:
      operationId: listMessages
      summary: List messages, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MessagePage" }
        default: { $ref: "#/components/responses/Error" }

  # Compatibility
  /compatibility-tests:
    get:
      operationId: listCompatibilityTests
      summary: List the tests that the user started or answered, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CompatibilityTestPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createCompatibilityTest
      summary: Store the owner's answers and issue a link for 7 days. Needs no consent or quota.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CompatibilityTestInput" }
      responses:
        "201":
          description: The waiting test.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CompatibilityTest" }
        default: { $ref: "#/components/responses/Error" }
  /compatibility-tests/{testId}:
    parameters:
      - $ref: "#/components/parameters/TestId"
    get:
      operationId: getCompatibilityTest
      responses:
        "200":
          description: The test.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CompatibilityTest" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteCompatibilityTest
      responses:
        "204": { description: The test was deleted. The other person sees it as removed. }
        default: { $ref: "#/components/responses/Error" }
  /compatibility-tests/{testId}/label:
    parameters:
      - $ref: "#/components/parameters/TestId"
    put:
      operationId: setCompatibilityLabel
      summary: Set the label that only this user sees.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CompatibilityLabelInput" }
      responses:
        "200":
          description: The test.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CompatibilityTest" }
        default: { $ref: "#/components/responses/Error" }
  /compatibility-tests/{testId}/renewals:
    parameters:
      - $ref: "#/components/parameters/TestId"
    post:
      operationId: renewCompatibilityLink
      summary: Replace an expired link. A test in any other state is unchanged.
      responses:
        "200":
          description: The test.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CompatibilityTest" }
        default: { $ref: "#/components/responses/Error" }
  /compatibility-links/{linkToken}:
    parameters:
      - $ref: "#/components/parameters/LinkToken"
    get:
      operationId: getCompatibilityLink
      responses:
        "200":
          description: What the link offers this user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CompatibilityLink" }
        default: { $ref: "#/components/responses/Error" }
  /compatibility-links/{linkToken}/answers:
    parameters:
      - $ref: "#/components/parameters/LinkToken"
    post:
      operationId: answerCompatibilityLink
      summary: Submit the partner's answers. A repeat is ignored and gets the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CompatibilityAnswersInput" }
      responses:
        "201":
          description: The partner's test.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CompatibilityTest" }
        default: { $ref: "#/components/responses/Error" }

  # Invites
  /invites:
    get:
      operationId: listInvites
      summary: List the user's invites, newest first. They identify no invitee.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InvitePage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: recordSentInvite
      summary: Record that the user shared their link.
      responses:
        "204": { description: The invite is listed as sent. }
        default: { $ref: "#/components/responses/Error" }
  /invites/summary:
    get:
      operationId: getInviteSummary
      responses:
        "200":
          description: The user's code and rewards.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InviteSummary" }
        default: { $ref: "#/components/responses/Error" }
  /invites/redemptions:
    post:
      operationId: redeemInviteCode
      summary: Redeem another user's code, once and before any analysis.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InviteRedemptionInput" }
      responses:
        "204": { description: The first charged analysis will reward both users. }
        default: { $ref: "#/components/responses/Error" }
  /invites/reward-notice:
    delete:
      operationId: dismissRewardNotice
      responses:
        "204": { description: The rewards count as seen. }
        default: { $ref: "#/components/responses/Error" }

  # Follow-ups
  /follow-ups:
    get:
      operationId: listFollowUps
      summary: List pending follow-ups, at most one a relationship, earliest first.
      responses:
        "200":
          description: The pending follow-ups.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FollowUpList" }
        default: { $ref: "#/components/responses/Error" }
  /sessions/{sessionId}/outcome:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    put:
      operationId: setOutcome
      summary: Record what happened and close the session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OutcomeInput" }
      responses:
        "200":
          description: The outcome was stored.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OutcomeResult" }
        default: { $ref: "#/components/responses/Error" }
  /sessions/{sessionId}/follow-up:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    delete:
      operationId: dismissFollowUp
      responses:
        "204": { description: The session has no pending follow-up. }
        default: { $ref: "#/components/responses/Error" }

  # Imports
  /relationships/{relationshipId}/imports:
    parameters:
      - $ref: "#/components/parameters/RelationshipId"
    post:
      operationId: createImport
      summary: Upload a chat archive (docs/import-formats.md) and start its job. Costs one import.
      x-max-body-bytes: 16777216
      parameters:
        - $ref: "#/components/parameters/RequestId"
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        "201":
          description: The import, with its card.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChatImport" }
        default: { $ref: "#/components/responses/Error" }
  /imports:
    get:
      operationId: listImports
      summary: List imports, newest first.
      parameters:
        - { name: relationshipId, in: query, schema: { type: string, format: uuid } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChatImportPage" }
        default: { $ref: "#/components/responses/Error" }
  /imports/{importId}:
    parameters:
      - $ref: "#/components/parameters/ImportId"
    get:
      operationId: getImport
      responses:
        "200":
          description: The import.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChatImport" }
        default: { $ref: "#/components/responses/Error" }
  /imports/{importId}/retries:
    parameters:
      - $ref: "#/components/parameters/ImportId"
    post:
      operationId: retryImport
      summary: Resume a failed import from its checkpoints.
      responses:
        "200":
          description: The import.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChatImport" }
        default: { $ref: "#/components/responses/Error" }

  # Deep reports
  /relationships/{relationshipId}/reports:
    parameters:
      - $ref: "#/components/parameters/RelationshipId"
    post:
      operationId: createDeepReport
      summary: Start a report's job, or return the one that is running. Costs one report.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeepReportInput" }
      responses:
        "201":
          description: The report.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeepReport" }
        default: { $ref: "#/components/responses/Error" }
    get:
      operationId: listDeepReports
      summary: List reports, newest first. Only the first can be running or failed.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeepReportPage" }
        default: { $ref: "#/components/responses/Error" }
  /reports/{reportId}:
    parameters:
      - $ref: "#/components/parameters/ReportId"
    delete:
      operationId: deleteDeepReport
      responses:
        "204": { description: The report was deleted. A running one is not charged. }
        default: { $ref: "#/components/responses/Error" }

  # Exports
  /imports/{importId}/export:
    parameters:
      - $ref: "#/components/parameters/ImportId"
    get:
      operationId: exportCard
      summary: Get the data of a relationship card's PDF. Requires Plus.
      responses:
        "200":
          description: The import, with its card.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChatImport" }
        default: { $ref: "#/components/responses/Error" }
  /sessions/{sessionId}/export:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    get:
      operationId: exportSession
      summary: Get the data of a conversation's PDF. Requires Plus.
      responses:
        "200":
          description: The session with every message.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SessionExport" }
        default: { $ref: "#/components/responses/Error" }
  /reports/{reportId}/export:
    parameters:
      - $ref: "#/components/parameters/ReportId"
    get:
      operationId: exportDeepReport
      summary: Get the data of a report's PDF. Requires Plus.
      responses:
        "200":
          description: The report, which has `content`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeepReport" }
        default: { $ref: "#/components/responses/Error" }

  # Indicators
  /relationships/{relationshipId}/indicators:
    parameters:
      - $ref: "#/components/parameters/RelationshipId"
    get:
      operationId: listIndicatorSnapshots
      summary: List the last 10 snapshots, newest first.
      responses:
        "200":
          description: The snapshots.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IndicatorSnapshotList" }
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: The page size. When omitted it is 20, or 5 for reports.
      schema: { type: integer, minimum: 1, maximum: 100 }
    RequestId:
      name: requestId
      in: query
      required: true
      schema: { $ref: "#/components/schemas/IdempotencyKey" }
    RelationshipId:
      { name: relationshipId, in: path, required: true, schema: { type: string, format: uuid } }
    TestId: { name: testId, in: path, required: true, schema: { type: string, format: uuid } }
    LinkToken: { name: linkToken, in: path, required: true, schema: { type: string } }
    SessionId: { name: sessionId, in: path, required: true, schema: { type: string, format: uuid } }
    MessageId: { name: messageId, in: path, required: true, schema: { type: string, format: uuid } }
    ReportId: { name: reportId, in: path, required: true, schema: { type: string, format: uuid } }
    ImportId: { name: importId, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/ErrorEnvelope" }

  schemas:
    # Shared
    ErrorEnvelope:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message, details]
          properties:
            code: { $ref: "#/components/schemas/ErrorCode" }
            message: { type: string, description: Technical English; not for display. }
            details: { type: object, additionalProperties: true }
    ErrorCode:
      type: string
      description: |
        `insufficient_material` (422) has `details.minMessageCount` and `details.missingSituationCount`.
        `quota_exceeded` (429) has `details.quotaKind` and `details.resetsAt`.
        `rate_limited` (429) has `details.retryAfterSeconds`.
      enum:
        - analysis_cancelled
        - billing_unavailable
        - code_expired
        - consent_required
        - content_filtered
        - image_expired
        - import_expired
        - insufficient_material
        - internal_error
        - invalid_code
        - invalid_email
        - invalid_image
        - invalid_receipt
        - invalid_request
        - invite_code_own
        - invite_code_unknown
        - invite_ineligible
        - invite_repeated
        - link_expired
        - link_own
        - link_used
        - mail_unavailable
        - model_failed
        - no_conversation
        - no_evidence
        - not_found
        - passkey_exists
        - passkey_expired
        - passkey_limit_reached
        - passkey_rejected
        - passkey_unavailable
        - payload_too_large
        - plus_required
        - quota_exceeded
        - rate_limited
        - receipt_expired
        - receipt_in_use
        - relationship_limit_reached
        - single_participant
        - unauthorized
        - unsupported_format
    IdempotencyKey:
      type: string
      format: uuid
      description: Client-generated. A retry with the same value gets the stored or running result.
    LocalDateTime:
      type: string
      description: Wall-clock time from a chat export, with no time zone.
      pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}$'
    BirthDate:
      type: string
      description: A Gregorian date. In a request, the empty string clears it.
      pattern: '^(\d{4}-\d{2}-\d{2})?$'
    GrammaticalGender: { type: string, enum: [male, female] }
    Author: { type: string, enum: [me, them] }
    SupportRisk:
      type: string
      description: Present when a support message replaces the advice.
      enum: [self_harm, violence]

    # Authentication
    SignInCodeInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    SignInInput:
      type: object
      additionalProperties: false
      required: [email, code, timeZone]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, pattern: "^[0-9]{6}$" }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
    RenewedToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    PushToken:
      type: object
      additionalProperties: false
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, pattern: "^[!-~]{1,1000}$" }

    # Account
    TimeZone: { type: string, description: An IANA name., minLength: 1, maxLength: 64 }
    Country:
      type: string
      description: Selects the helplines. Follows the time zone until the user sets it.
      enum: [SA, AE, KW, QA, BH, OM, other]
    User:
      type: object
      required:
        [
          id,
          email,
          locale,
          timeZone,
          country,
          consentAnalysis,
          notificationsOn,
          widgetReady,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        locale: { type: string }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        country: { $ref: "#/components/schemas/Country" }
        grammaticalGender: { $ref: "#/components/schemas/GrammaticalGender" }
        birthDate: { $ref: "#/components/schemas/BirthDate" }
        consentAnalysis: { type: boolean }
        consentAt: { type: string, format: date-time }
        notificationsOn: { type: boolean }
        widgetReady: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        country: { $ref: "#/components/schemas/Country" }
        grammaticalGender: { $ref: "#/components/schemas/GrammaticalGender" }
        birthDate: { $ref: "#/components/schemas/BirthDate" }
        consentAnalysis: { type: boolean }
        notificationsOn: { type: boolean }
        widgetReady: { type: boolean }
    Plan: { type: string, enum: [free, plus_weekly, plus_monthly] }
    QuotaCounts:
      type: object
      required: [replies, images, imports, reports]
      properties:
        replies: { type: integer }
        images: { type: integer }
        imports: { type: integer }
        reports: { type: integer }
        draftChecks: { type: integer, description: Omitted when unlimited. }
    PlanLimits:
      type: object
      required: [daily, importMessageCount]
      properties:
        daily: { $ref: "#/components/schemas/QuotaCounts" }
        importMessageCount: { type: integer }
    Quota:
      type: object
      required: [plan, isPlus, remaining, resetsAt, freeLimits, plusLimits]
      properties:
        plan: { $ref: "#/components/schemas/Plan" }
        planExpiresAt: { type: string, format: date-time }
        isPlus: { type: boolean, description: True during a paid plan or an invite reward. }
        plusExpiresAt: { type: string, format: date-time }
        remaining: { $ref: "#/components/schemas/QuotaCounts" }
        resetsAt: { type: string, format: date-time }
        freeLimits: { $ref: "#/components/schemas/PlanLimits" }
        plusLimits: { $ref: "#/components/schemas/PlanLimits" }

    # Purchases
    ReceiptInput:
      type: object
      additionalProperties: false
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1 }

    # Passkeys
    PasskeyCeremonyInput:
      type: object
      additionalProperties: false
      required: [redirectUri, state, codeChallenge]
      properties:
        redirectUri: { type: string, description: One of `PASSKEY_REDIRECT_URIS`. }
        state: { type: string, pattern: "^[!-~]{1,128}$" }
        codeChallenge: { type: string, description: PKCE S256., pattern: "^[A-Za-z0-9_-]{43}$" }
    PasskeyCeremony:
      type: object
      required: [pageUrl]
      properties:
        pageUrl: { type: string, description: Valid for 10 minutes. }
    PasskeyCredentialInput:
      type: object
      additionalProperties: false
      required: [ceremonyId, credential]
      properties:
        ceremonyId: { type: string, format: uuid }
        credential:
          type: object
          description: A WebAuthn PublicKeyCredential as JSON.
          additionalProperties: true
          x-go-type: json.RawMessage
    PasskeyRedirect:
      type: object
      required: [redirectUrl]
      properties:
        redirectUrl: { type: string, description: The `redirectUri` with `code` and `state`. }
    PasskeyGrant:
      type: object
      additionalProperties: false
      required: [code, codeVerifier]
      properties:
        code: { type: string, description: Valid for one attempt within 2 minutes., maxLength: 128 }
        codeVerifier: { type: string, pattern: "^[A-Za-z0-9._~-]{43,128}$" }
    PasskeyInput:
      type: object
      additionalProperties: false
      required: [grant]
      properties:
        grant: { $ref: "#/components/schemas/PasskeyGrant" }
        deviceName: { type: string, maxLength: 255 }
    Passkey:
      type: object
      required: [id, createdAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        lastUsedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    PasskeyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Passkey" } }

    # Relationships
    RelationshipType:
      type: string
      enum: [spouse, fiance, friend, sibling, mother, father, colleague, manager]
    RelationshipInput:
      type: object
      additionalProperties: false
      description: The types `mother` and `father` override `grammaticalGender`.
      required: [name, type, grammaticalGender]
      properties:
        name: { type: string, minLength: 1, maxLength: 40 }
        type: { $ref: "#/components/schemas/RelationshipType" }
        grammaticalGender: { $ref: "#/components/schemas/GrammaticalGender" }
        birthDate: { $ref: "#/components/schemas/BirthDate" }
    Relationship:
      type: object
      required: [id, name, type, grammaticalGender, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: "#/components/schemas/RelationshipType" }
        grammaticalGender: { $ref: "#/components/schemas/GrammaticalGender" }
        birthDate: { $ref: "#/components/schemas/BirthDate" }
        currentSessionId: { type: string, format: uuid, description: The latest unclosed session. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The last edit or message. }
    RelationshipPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Relationship" } }
        nextCursor: { type: string }
    Memory:
      type: object
      required: [memorySummary]
      properties:
        memorySummary: { type: string, maxLength: 2000 }

    # Readings
    HelpStyle: { type: string, enum: [vent, direct, what_to_do] }
    MessageInput:
      type: object
      additionalProperties: false
      required: [requestId, helpStyle]
      properties:
        requestId: { $ref: "#/components/schemas/IdempotencyKey" }
        sessionId:
          type: string
          format: uuid
          description: The session to continue. When omitted, closed or deleted, a new one starts.
        text: { type: string, maxLength: 4000, description: Required without `imageIds`. }
        imageIds:
          type: array
          description: Uploads of this relationship that no message has claimed, oldest first.
          maxItems: 3
          uniqueItems: true
          items: { type: string, format: uuid }
        helpStyle: { $ref: "#/components/schemas/HelpStyle" }
    RegenerationInput:
      type: object
      additionalProperties: false
      required: [requestId]
      properties:
        requestId: { $ref: "#/components/schemas/IdempotencyKey" }
        swapsAuthors: { type: boolean, description: Exchange `me` and `them` in the screenshots. }
    ChatMessage:
      type: object
      required: [author, text]
      properties:
        author: { $ref: "#/components/schemas/Author" }
        text: { type: string }
        sentAt: { $ref: "#/components/schemas/LocalDateTime" }
    QuoteContext:
      type: object
      description: The quoted message with up to two messages on each side.
      required: [messages, quotedIndex]
      properties:
        messages: { type: array, items: { $ref: "#/components/schemas/ChatMessage" } }
        quotedIndex: { type: integer }
    Evidence:
      type: object
      required: [quote, author, source]
      properties:
        quote: { type: string, description: A substring of one source message. }
        author: { $ref: "#/components/schemas/Author" }
        at: { $ref: "#/components/schemas/LocalDateTime" }
        source: { type: string, enum: [typed, image, import] }
        context: { $ref: "#/components/schemas/QuoteContext" }
    Reading:
      type: object
      required: [id, situation, evidence, suggestedReply, createdAt]
      properties:
        id: { type: string, format: uuid }
        situation: { type: string }
        evidence: { type: array, minItems: 1, items: { $ref: "#/components/schemas/Evidence" } }
        nextStep: { type: string }
        suggestedReply: { type: string }
        createdAt: { type: string, format: date-time }
    Message:
      type: object
      description: An assistant message has either `reading` or `supportRisk`.
      required: [id, sessionId, role, createdAt]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        role: { type: string, enum: [user, assistant] }
        replyToId: { type: string, format: uuid, description: The user message that this answers. }
        requestId: { $ref: "#/components/schemas/IdempotencyKey" }
        text: { type: string }
        images: { type: array, items: { $ref: "#/components/schemas/Image" } }
        chatImport: { $ref: "#/components/schemas/ChatImport" }
        reading: { $ref: "#/components/schemas/Reading" }
        supportRisk: { $ref: "#/components/schemas/SupportRisk" }
        createdAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Message" } }
        nextCursor: { type: string }
    Exchange:
      type: object
      required: [userMessage, assistantMessage]
      properties:
        userMessage: { $ref: "#/components/schemas/Message" }
        assistantMessage: { $ref: "#/components/schemas/Message" }

    # Draft checks
    DraftCheckInput:
      type: object
      additionalProperties: false
      required: [requestId, draft]
      properties:
        requestId: { $ref: "#/components/schemas/IdempotencyKey" }
        relationshipId: { type: string, format: uuid }
        draft: { type: string, maxLength: 2000 }
    ReceptionTone: { type: string, enum: [warm, neutral, cold, harsh] }
    DraftAdvice:
      type: object
      required: [receptionTone, reception, calmer, warmer]
      properties:
        receptionTone: { $ref: "#/components/schemas/ReceptionTone" }
        reception: { type: string }
        calmer: { type: string }
        warmer: { type: string }
    DraftCheck:
      type: object
      description: It has either `advice` or `supportRisk`.
      required: [id, requestId, draft, createdAt]
      properties:
        id: { type: string, format: uuid }
        requestId: { $ref: "#/components/schemas/IdempotencyKey" }
        relationshipId: { type: string, format: uuid }
        draft: { type: string }
        advice: { $ref: "#/components/schemas/DraftAdvice" }
        supportRisk: { $ref: "#/components/schemas/SupportRisk" }
        createdAt: { type: string, format: date-time }
    DraftCheckList:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 1, items: { $ref: "#/components/schemas/DraftCheck" } }

    # Screenshots
    RiskCheckInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, maxLength: 4000 }
    RiskCheck:
      type: object
      required: [needsSupport]
      properties:
        needsSupport: { type: boolean }
    ImageUpload:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    Image:
      type: object
      required: [id, width, height]
      properties:
        id: { type: string, format: uuid }
        width: { type: integer }
        height: { type: integer }

    # Sessions
    Session:
      type: object
      required: [id, relationshipId, helpStyle, status, title, createdAt]
      properties:
        id: { type: string, format: uuid }
        relationshipId: { type: string, format: uuid }
        helpStyle: { $ref: "#/components/schemas/HelpStyle" }
        status: { type: string, enum: [open, awaiting_followup, closed] }
        title: { type: string, description: The start of the first message; empty without text. }
        chatImport: { $ref: "#/components/schemas/ChatImport" }
        followUpAt: { type: string, format: date-time }
        outcomeNote: { type: string }
        createdAt: { type: string, format: date-time }
    SessionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Session" } }
        nextCursor: { type: string }

    # Compatibility
    CompatibilityContext: { type: string, enum: [couple, friends, family, work] }
    CompatibilityTopic:
      type: string
      enum:
        - affection
        - conflict
        - contact
        - decisions
        - duties
        - money
        - outings
        - privacy
        - support
        - time
        - visits
    CompatibilityAnswers:
      type: array
      description: In the order of the context's statements. No response holds answers.
      minItems: 12
      maxItems: 12
      items: { type: integer, minimum: 1, maximum: 5 }
    CompatibilityTestInput:
      type: object
      additionalProperties: false
      required: [requestId, context, answers]
      properties:
        requestId: { $ref: "#/components/schemas/IdempotencyKey" }
        context: { $ref: "#/components/schemas/CompatibilityContext" }
        answers: { $ref: "#/components/schemas/CompatibilityAnswers" }
    CompatibilityAnswersInput:
      type: object
      additionalProperties: false
      required: [answers]
      properties:
        answers: { $ref: "#/components/schemas/CompatibilityAnswers" }
    CompatibilityLabelInput:
      type: object
      additionalProperties: false
      required: [label]
      properties:
        label: { type: string, maxLength: 40, description: A blank label clears it. }
    CompatibilityResult:
      type: object
      additionalProperties: false
      required: [score, shared, discuss]
      properties:
        score: { type: integer, minimum: 0, maximum: 100, multipleOf: 5 }
        shared: { type: array, items: { $ref: "#/components/schemas/CompatibilityTopic" } }
        discuss: { type: array, items: { $ref: "#/components/schemas/CompatibilityTopic" } }
    CompatibilityTest:
      type: object
      description: One person's half of a joint test, with an ID and a label of its own.
      additionalProperties: false
      required: [id, context, status, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        context: { $ref: "#/components/schemas/CompatibilityContext" }
        label: { type: string }
        status:
          type: string
          description: A test is `removed` once the other person deletes it or their account.
          enum: [waiting_partner, complete, expired, removed]
        linkUrl: { type: string, description: Present while the status is `waiting_partner`. }
        result: { $ref: "#/components/schemas/CompatibilityResult" }
        expiresAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    CompatibilityTestPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/CompatibilityTest" } }
        nextCursor: { type: string }
    CompatibilityLink:
      type: object
      additionalProperties: false
      required: [status, context]
      properties:
        status:
          type: string
          description: A link is `answered` for its partner, and `used` for any later user.
          enum: [open, own, answered, used, expired]
        context: { $ref: "#/components/schemas/CompatibilityContext" }
        testId: { type: string, format: uuid, description: Present when `own` or `answered`. }

    # Invites
    InviteStatus: { type: string, enum: [sent, joined, rewarded] }
    Invite:
      type: object
      additionalProperties: false
      required: [id, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/InviteStatus" }
        inviterRewardedAt:
          type: string
          format: date-time
          description: Omitted from a rewarded invite past the inviter's limit of 10 in 30 days.
        createdAt: { type: string, format: date-time }
    InvitePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Invite" } }
        nextCursor: { type: string }
    InviteSummary:
      type: object
      required: [code, linkUrl, canRedeem, hasPendingReward, unseenRewardDayCount]
      properties:
        code: { type: string }
        linkUrl: { type: string }
        canRedeem: { type: boolean }
        hasPendingReward: { type: boolean, description: A redeemed code awaits an analysis. }
        rewardExpiresAt: { type: string, format: date-time, description: Omitted once past. }
        unseenRewardDayCount: { type: integer, description: Plus days not yet announced. }
    InviteRedemptionInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, pattern: "^[A-Za-z0-9]{8}$" }

    # Follow-ups
    FollowUp:
      type: object
      required: [sessionId, relationshipId, advisedAt, followUpAt, isDue]
      properties:
        sessionId: { type: string, format: uuid }
        relationshipId: { type: string, format: uuid }
        advisedAt: { type: string, format: date-time }
        followUpAt: { type: string, format: date-time }
        isDue: { type: boolean }
    FollowUpList:
      type: object
      required: [items, delivery]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FollowUp" } }
        delivery:
          type: string
          description: Whether the server pushes to this device or the app schedules locally.
          enum: [push, local]
    OutcomeInput:
      type: object
      additionalProperties: false
      required: [outcomeNote]
      properties:
        outcomeNote: { type: string, minLength: 1, maxLength: 1000 }
    OutcomeResult:
      type: object
      properties:
        supportRisk: { $ref: "#/components/schemas/SupportRisk" }

    # Imports
    RelationshipCard:
      type: object
      description: A median is omitted for a side with no counted reply.
      required:
        [shareMe, shareThem, initiationsMe, initiationsThem, moreInterested, hasMixedSignals]
      properties:
        shareMe: { type: number, format: double }
        shareThem: { type: number, format: double }
        medianReplyMinMe: { type: number, format: double }
        medianReplyMinThem: { type: number, format: double }
        initiationsMe: { type: integer }
        initiationsThem: { type: integer }
        moreInterested: { type: string, enum: [me, them, even] }
        hasMixedSignals: { type: boolean, description: Share and speed point to different sides. }
    ChatImport:
      type: object
      description: Parsing ends within the upload request, so a stored import starts at `ready`.
      required:
        [
          id,
          relationshipId,
          sessionId,
          messageId,
          source,
          meName,
          messageCount,
          firstAt,
          lastAt,
          status,
          progressPercent,
          canRetry,
          card,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        relationshipId: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        messageId: { type: string, format: uuid, description: Deleting it deletes the import. }
        source: { type: string, enum: [whatsapp, telegram] }
        meName: { type: string }
        messageCount: { type: integer }
        firstAt: { $ref: "#/components/schemas/LocalDateTime" }
        lastAt: { $ref: "#/components/schemas/LocalDateTime" }
        status: { type: string, enum: [ready, analysing, done, failed] }
        progressPercent: { type: integer, minimum: 0, maximum: 100 }
        errorCode: { $ref: "#/components/schemas/ErrorCode" }
        canRetry: { type: boolean }
        card: { $ref: "#/components/schemas/RelationshipCard" }
        createdAt: { type: string, format: date-time }
    ChatImportPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ChatImport" } }
        nextCursor: { type: string }

    # Deep reports
    DeepReportInput:
      type: object
      additionalProperties: false
      required: [requestId]
      properties:
        requestId: { $ref: "#/components/schemas/IdempotencyKey" }
    ReportFinding:
      type: object
      required: [topic, title, text, evidence]
      properties:
        topic: { type: string, enum: [communication, strengths, tension, change] }
        title: { type: string }
        text: { type: string }
        evidence:
          type: array
          description: A quote is removed when its message, session or import is deleted.
          items: { $ref: "#/components/schemas/Evidence" }
    ReportContent:
      type: object
      required: [headline, summary, findings, firstWeek, secondWeek, messageCount, sessionCount]
      properties:
        headline: { type: string }
        summary: { type: string }
        findings: { type: array, items: { $ref: "#/components/schemas/ReportFinding" } }
        firstWeek: { type: array, items: { type: string } }
        secondWeek: { type: array, items: { type: string } }
        messageCount: { type: integer, description: The imported messages that were covered. }
        sessionCount: { type: integer, description: The consultations that were covered. }
    DeepReport:
      type: object
      description: A report that is `done` has either `content` or `supportRisk`.
      required: [id, status, progressPercent, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [analysing, done, failed] }
        progressPercent: { type: integer, minimum: 0, maximum: 100 }
        errorCode: { $ref: "#/components/schemas/ErrorCode" }
        content: { $ref: "#/components/schemas/ReportContent" }
        supportRisk: { $ref: "#/components/schemas/SupportRisk" }
        createdAt: { type: string, format: date-time }
    DeepReportPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/DeepReport" } }
        nextCursor: { type: string }

    # Exports
    SessionExport:
      type: object
      required: [session, messages]
      properties:
        session: { $ref: "#/components/schemas/Session" }
        messages:
          type: array
          description: Oldest first.
          items: { $ref: "#/components/schemas/Message" }

    # Indicators
    Score: { type: integer, minimum: 0, maximum: 100 }
    IndicatorSnapshot:
      type: object
      required: [id, interest, tension, effortMe, effortThem, positives, negatives, createdAt]
      properties:
        id: { type: string, format: uuid }
        importId: { type: string, format: uuid }
        interest: { $ref: "#/components/schemas/Score" }
        tension: { $ref: "#/components/schemas/Score" }
        effortMe: { $ref: "#/components/schemas/Score" }
        effortThem: { $ref: "#/components/schemas/Score" }
        positives: { type: array, items: { type: string } }
        negatives: { type: array, items: { type: string } }
        createdAt: { type: string, format: date-time }
    IndicatorSnapshotList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/IndicatorSnapshot" } }
