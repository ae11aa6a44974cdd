-- +goose Up
-- A row outlives either account, so a deletion neither lowers the inviter's count nor lets the
-- invitee claim again.
CREATE TABLE referrals (
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  code CHAR(8) NOT NULL,
  inviter_id CHAR(36) NULL,
  invitee_id CHAR(36) NULL,
  days_granted INT NOT NULL,
  credited_at DATETIME(3) NOT NULL,
  UNIQUE KEY referrals_invitee_id (invitee_id),
  CONSTRAINT referrals_inviter FOREIGN KEY (inviter_id) REFERENCES accounts (id) ON DELETE SET NULL,
  CONSTRAINT referrals_invitee FOREIGN KEY (invitee_id) REFERENCES accounts (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE referrals;
