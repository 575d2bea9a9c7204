CREATE TABLE chat_imports (
    id                   uuid PRIMARY KEY,
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    relationship_id      uuid NOT NULL REFERENCES relationships ON DELETE CASCADE,
    session_id           uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    message_id           uuid NOT NULL UNIQUE REFERENCES messages ON DELETE CASCADE,
    reservation_id       uuid NOT NULL,
    source               text NOT NULL CHECK (source IN ('whatsapp', 'telegram')),
    me_name              ciphertext NOT NULL,
    message_count        integer NOT NULL,
    first_at             text NOT NULL,
    last_at              text NOT NULL,
    card                 ciphertext NOT NULL,
    status               text NOT NULL CHECK (status IN ('ready', 'analysing', 'done', 'failed')),
    error_code           text NOT NULL,
    step_count           integer NOT NULL,
    completed_step_count integer NOT NULL,
    retry_expires_at     timestamptz,
    created_at           timestamptz NOT NULL
);
CREATE INDEX ON chat_imports (user_id, created_at, id);
CREATE INDEX ON chat_imports (relationship_id, created_at, id);
CREATE INDEX ON chat_imports (session_id);
CREATE INDEX ON chat_imports (retry_expires_at) WHERE retry_expires_at IS NOT NULL;

-- The raw messages, kept only while the job runs or can be retried.
CREATE TABLE import_transcripts (
    import_id uuid PRIMARY KEY REFERENCES chat_imports ON DELETE CASCADE,
    messages  ciphertext NOT NULL
);

-- Level 0 summarizes a chunk of messages; each higher level merges summaries of the level below.
CREATE TABLE import_checkpoints (
    import_id uuid NOT NULL REFERENCES chat_imports ON DELETE CASCADE,
    level     integer NOT NULL,
    index     integer NOT NULL,
    summary   ciphertext NOT NULL,
    PRIMARY KEY (import_id, level, index)
);

CREATE TABLE indicator_snapshots (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    relationship_id uuid NOT NULL REFERENCES relationships ON DELETE CASCADE,
    message_id      uuid NOT NULL UNIQUE REFERENCES messages ON DELETE CASCADE,
    import_id       uuid UNIQUE REFERENCES chat_imports ON DELETE CASCADE,
    indicators      ciphertext NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON indicator_snapshots (user_id);
CREATE INDEX ON indicator_snapshots (relationship_id, created_at, id);
