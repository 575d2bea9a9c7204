CREATE TABLE usages (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date         date NOT NULL,
    resets_at    timestamptz NOT NULL,
    replies      integer NOT NULL,
    images       integer NOT NULL,
    imports      integer NOT NULL,
    draft_checks integer NOT NULL,
    reports      integer NOT NULL,
    PRIMARY KEY (user_id, date)
);

CREATE TABLE quota_reservations (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    relationship_id uuid REFERENCES relationships ON DELETE SET NULL,
    request_id      uuid NOT NULL,
    kind            text NOT NULL,
    usage_date      date NOT NULL,
    status          text NOT NULL CHECK (status IN ('reserved', 'charged', 'released', 'exempt')),
    result_id       uuid,
    expires_at      timestamptz NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON quota_reservations (user_id, request_id, kind)
    WHERE status = 'reserved' OR result_id IS NOT NULL;
CREATE INDEX ON quota_reservations (user_id, status, expires_at);
CREATE INDEX ON quota_reservations (relationship_id);
