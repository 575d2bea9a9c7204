CREATE TABLE deep_reports (
    id                   uuid PRIMARY KEY,
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    relationship_id      uuid NOT NULL REFERENCES relationships ON DELETE CASCADE,
    request_id           uuid NOT NULL,
    reservation_id       uuid NOT NULL,
    status               text NOT NULL CHECK (status IN ('analysing', 'done', 'failed')),
    error_code           text NOT NULL,
    completed_step_count integer NOT NULL,
    content              ciphertext,
    support_risk         ciphertext,
    created_at           timestamptz NOT NULL,
    UNIQUE (user_id, request_id)
);
CREATE INDEX ON deep_reports (relationship_id, created_at, id);
CREATE UNIQUE INDEX ON deep_reports (relationship_id) WHERE status <> 'done';

-- Quotes are stored apart from the content, so that each is deleted with its source message.
CREATE TABLE report_quotes (
    id             uuid PRIMARY KEY,
    deep_report_id uuid NOT NULL REFERENCES deep_reports ON DELETE CASCADE,
    message_id     uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    finding_index  integer NOT NULL,
    evidence       ciphertext NOT NULL
);
CREATE INDEX ON report_quotes (deep_report_id);
CREATE INDEX ON report_quotes (message_id);
