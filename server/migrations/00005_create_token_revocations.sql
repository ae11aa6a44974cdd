-- +goose Up
-- Apple refresh tokens of deleted accounts, kept until Apple confirms their revocation.
CREATE TABLE token_revocations (
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  encrypted_refresh_token BLOB NOT NULL,
  next_attempt_at DATETIME(3) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY token_revocations_next_attempt_at (next_attempt_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE token_revocations;
