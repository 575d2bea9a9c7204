CREATE TABLE passkeys (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    credential_id bytea NOT NULL UNIQUE,
    credential    jsonb NOT NULL,
    device_name   ciphertext NOT NULL,
    last_used_at  timestamptz,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON passkeys (user_id);

-- user_id is NULL for a sign-in. The options of an enrolment hold the email address.
CREATE TABLE passkey_ceremonies (
    id             uuid PRIMARY KEY,
    purpose        text NOT NULL CHECK (purpose IN ('enrolment', 'sign_in')),
    user_id        uuid REFERENCES users ON DELETE CASCADE,
    redirect_uri   text NOT NULL,
    state          text NOT NULL,
    code_challenge text NOT NULL,
    options        ciphertext NOT NULL,
    session_data   jsonb NOT NULL,
    expires_at     timestamptz NOT NULL
);
CREATE INDEX ON passkey_ceremonies (user_id);
CREATE INDEX ON passkey_ceremonies (expires_at);

CREATE TABLE passkey_codes (
    code_digest    text PRIMARY KEY,
    purpose        text NOT NULL CHECK (purpose IN ('enrolment', 'sign_in')),
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code_challenge text NOT NULL,
    credential     jsonb NOT NULL,
    expires_at     timestamptz NOT NULL
);
CREATE INDEX ON passkey_codes (user_id);
