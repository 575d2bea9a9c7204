-- Nanoseconds of invite reward, used or not, that follow plan_expires_at. The two expiry times do
-- not give it, because a reward can start long after a plan whose renewal is not yet reported.
ALTER TABLE users ADD COLUMN reward_duration_after_plan bigint NOT NULL DEFAULT 0;
