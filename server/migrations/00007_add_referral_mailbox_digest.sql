-- +goose Up
-- An HMAC of the invitee's mailbox. It outlives the account, so signing up again earns no credit.
ALTER TABLE referrals
  ADD COLUMN invitee_mailbox_digest BINARY(32) NULL,
  ADD UNIQUE KEY referrals_invitee_mailbox_digest (invitee_mailbox_digest);

-- +goose Down
ALTER TABLE referrals DROP COLUMN invitee_mailbox_digest;
