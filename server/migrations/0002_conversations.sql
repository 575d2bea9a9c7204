CREATE TABLE relationships (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name               ciphertext NOT NULL,
    type               text NOT NULL CHECK (type IN
        ('spouse', 'fiance', 'friend', 'sibling', 'mother', 'father', 'colleague', 'manager')),
    grammatical_gender text NOT NULL CHECK (grammatical_gender IN ('male', 'female')),
    birth_date         ciphertext,
    memory_summary     ciphertext,
    memory_version     integer NOT NULL,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL
);
CREATE INDEX ON relationships (user_id, updated_at, id);

CREATE TABLE sessions (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    relationship_id uuid NOT NULL REFERENCES relationships ON DELETE CASCADE,
    help_style      text NOT NULL CHECK (help_style IN ('vent', 'direct', 'what_to_do')),
    status          text NOT NULL CHECK (status IN ('open', 'awaiting_followup', 'closed')),
    follow_up_at    timestamptz,
    outcome_note    ciphertext,
    created_at      timestamptz NOT NULL,
    CHECK ((status = 'awaiting_followup') = (follow_up_at IS NOT NULL))
);
CREATE INDEX ON sessions (user_id, follow_up_at);
CREATE INDEX ON sessions (relationship_id, created_at, id);
CREATE INDEX ON sessions (relationship_id, created_at, id) WHERE status <> 'closed';
CREATE UNIQUE INDEX ON sessions (relationship_id) WHERE status = 'awaiting_followup';

CREATE TABLE messages (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id   uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    reply_to_id  uuid UNIQUE REFERENCES messages ON DELETE CASCADE,
    request_id   uuid,
    role         text NOT NULL CHECK (role IN ('user', 'assistant')),
    help_style   text NOT NULL,
    text         ciphertext,
    support_risk ciphertext,
    created_at   timestamptz NOT NULL,
    CHECK ((role = 'assistant') = (reply_to_id IS NOT NULL))
);
CREATE INDEX ON messages (user_id, request_id);
CREATE INDEX ON messages (session_id, created_at, id);

CREATE TABLE readings (
    id              uuid PRIMARY KEY,
    message_id      uuid NOT NULL UNIQUE REFERENCES messages ON DELETE CASCADE,
    situation       ciphertext NOT NULL,
    evidence        ciphertext NOT NULL,
    next_step       ciphertext,
    suggested_reply ciphertext NOT NULL,
    created_at      timestamptz NOT NULL
);

-- The material of a relationship's memory: a user message with its reading, or an outcome note when
-- message_id is null.
CREATE TABLE memory_entries (
    id              uuid PRIMARY KEY,
    relationship_id uuid NOT NULL REFERENCES relationships ON DELETE CASCADE,
    session_id      uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    message_id      uuid UNIQUE REFERENCES messages ON DELETE CASCADE,
    content         ciphertext NOT NULL,
    is_summarized   boolean NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON memory_entries (relationship_id, is_summarized, created_at);
CREATE INDEX ON memory_entries (session_id);
