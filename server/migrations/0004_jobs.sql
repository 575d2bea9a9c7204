-- The record of pending background work. The queue only carries these IDs.
CREATE TABLE jobs (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind             text NOT NULL,
    subject_id       uuid NOT NULL,
    revision         integer NOT NULL,
    attempt_count    integer NOT NULL,
    run_at           timestamptz NOT NULL,
    lease_id         uuid,
    lease_expires_at timestamptz,
    UNIQUE (kind, subject_id)
);
CREATE INDEX ON jobs (user_id);
CREATE INDEX ON jobs (kind, run_at);
