-- +goose Up
CREATE TABLE tax_tables (
  valid_from DATE NOT NULL PRIMARY KEY,
  version VARCHAR(64) NOT NULL,
  -- The JSON exactly as served.
  document TEXT NOT NULL,
  -- An imported table takes precedence over the shipped one of the same date.
  is_imported BOOLEAN NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE tax_tables;
