-- An uploaded screenshot. It expires unless a message claims it.
CREATE TABLE images (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    relationship_id uuid NOT NULL REFERENCES relationships ON DELETE CASCADE,
    message_id      uuid REFERENCES messages ON DELETE CASCADE,
    index           integer NOT NULL,
    width           integer NOT NULL,
    height          integer NOT NULL,
    transcript      ciphertext NOT NULL,
    support_risk    ciphertext NOT NULL,
    expires_at      timestamptz,
    created_at      timestamptz NOT NULL,
    CHECK ((message_id IS NULL) = (expires_at IS NOT NULL))
);
CREATE INDEX ON images (user_id);
CREATE INDEX ON images (relationship_id);
CREATE UNIQUE INDEX ON images (message_id, index);
CREATE INDEX ON images (expires_at) WHERE expires_at IS NOT NULL;

-- A table of its own, so that no query of images or messages loads the bytes.
CREATE TABLE image_files (
    image_id uuid PRIMARY KEY REFERENCES images ON DELETE CASCADE,
    content  ciphertext NOT NULL
);
