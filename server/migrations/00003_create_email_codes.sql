-- +goose Up
-- One row per send. A row outlives its code, because the send limits count the last 24 hours.
CREATE TABLE email_codes (
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  email_digest BINARY(32) NOT NULL,
  -- Concurrent requests compute the same number, so the unique key lets one of them send.
  sequence_number INT NOT NULL,
  -- NULL before delivery, after use and after expiry.
  code_hash VARBINARY(60) NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  -- NULL before delivery.
  expires_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY email_codes_sequence (email_digest, sequence_number),
  KEY email_codes_created_at (created_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE email_codes;
