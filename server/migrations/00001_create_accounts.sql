-- +goose Up
CREATE TABLE accounts (
  id CHAR(36) NOT NULL PRIMARY KEY,
  -- Normalized and verified. The binary collation keeps joao@ and joão@ apart.
  email VARCHAR(254) NULL,
  plan ENUM('free', 'pro', 'max') NOT NULL DEFAULT 'free',
  plan_expires_at DATETIME(3) NULL,
  pro_until DATETIME(3) NULL,
  invite_code CHAR(8) NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY accounts_email (email),
  UNIQUE KEY accounts_invite_code (invite_code)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE accounts;
