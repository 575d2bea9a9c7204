-- Each person has a row of their own, and the two rows of a joint test share link_digest. The
-- result is computed from both on every read, so deleting either row also removes the result.
CREATE TABLE compatibility_tests (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    request_id   uuid,
    is_owner     boolean NOT NULL,
    context      text NOT NULL CHECK (context IN ('couple', 'friends', 'family', 'work')),
    answers      ciphertext NOT NULL,
    label        ciphertext NOT NULL,
    link_token   ciphertext NOT NULL,
    link_digest  text NOT NULL,
    expires_at   timestamptz NOT NULL,
    completed_at timestamptz,
    created_at   timestamptz NOT NULL,
    UNIQUE (link_digest, is_owner),
    UNIQUE (user_id, request_id)
);
CREATE INDEX ON compatibility_tests (user_id, created_at, id);
