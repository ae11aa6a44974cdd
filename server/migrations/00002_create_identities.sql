-- +goose Up
CREATE TABLE identities (
  provider ENUM('apple', 'google') NOT NULL,
  subject VARBINARY(255) NOT NULL,
  account_id CHAR(36) NOT NULL,
  encrypted_refresh_token BLOB NULL,
  PRIMARY KEY (provider, subject),
  CONSTRAINT identities_account FOREIGN KEY (account_id) REFERENCES accounts (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE identities;
