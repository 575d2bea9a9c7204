-- has_pending_invite is read with the user's row lock, so settling an analysis needs no query on invites.
ALTER TABLE users
    ADD COLUMN has_pending_invite      boolean NOT NULL DEFAULT false,
    ADD COLUMN unseen_reward_day_count integer NOT NULL DEFAULT 0;

CREATE TABLE invite_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code    text NOT NULL UNIQUE
);

CREATE TABLE invites (
    id                  uuid PRIMARY KEY,
    inviter_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    invitee_id          uuid UNIQUE REFERENCES users ON DELETE SET NULL CHECK (invitee_id <> inviter_id),
    status              text NOT NULL CHECK (status IN ('sent', 'joined', 'rewarded')),
    inviter_rewarded_at timestamptz,
    created_at          timestamptz NOT NULL
);
CREATE INDEX ON invites (inviter_id, created_at, id);
