-- The account that each store subscription serves. The primary key admits only one.
CREATE TABLE purchases (
    subscription_id text PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON purchases (user_id);
