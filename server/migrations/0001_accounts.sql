-- Every encrypted column has this type. The check matches the header that internal/encryption
-- writes, so a query that bypasses the serializer fails instead of storing plaintext.
CREATE DOMAIN ciphertext AS bytea CHECK (substring(VALUE FROM 1 FOR 2) = '\xff01'::bytea);

CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    email              text NOT NULL UNIQUE,
    locale             text NOT NULL,
    time_zone          text NOT NULL,
    country            text NOT NULL,
    grammatical_gender text NOT NULL CHECK (grammatical_gender IN ('', 'male', 'female')),
    birth_date         ciphertext,
    consent_analysis   boolean NOT NULL,
    consent_at         timestamptz,
    plan               text NOT NULL CHECK (plan IN ('free', 'plus_weekly', 'plus_monthly')),
    plan_expires_at    timestamptz,
    reward_expires_at  timestamptz,
    notifications_on   boolean NOT NULL,
    widget_ready       boolean NOT NULL,
    created_at         timestamptz NOT NULL
);

CREATE TABLE auth_sessions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_platform text NOT NULL,
    push_token    text NOT NULL,
    expires_at    timestamptz NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);
CREATE INDEX ON auth_sessions (push_token);
CREATE INDEX ON auth_sessions (expires_at);

CREATE TABLE sign_in_codes (
    email_digest  text PRIMARY KEY,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE throttle_counters (
    key_digest text PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON throttle_counters (expires_at);
