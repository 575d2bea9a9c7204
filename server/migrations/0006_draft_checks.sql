-- Only a user's latest check is kept, because it is the only one that the app shows and can delete.
CREATE TABLE draft_checks (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    relationship_id uuid REFERENCES relationships ON DELETE CASCADE,
    request_id      uuid NOT NULL,
    draft           ciphertext NOT NULL,
    advice          ciphertext,
    support_risk    ciphertext,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON draft_checks (relationship_id);
