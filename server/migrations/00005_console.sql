-- +goose Up
-- One row per console sign-in. Logging out deletes the row, which invalidates the token on every instance.
CREATE TABLE console_sessions (
    token_hash bytea PRIMARY KEY,
    -- The message that the next page shows once, or NULL.
    flash      json,
    expires_at timestamptz NOT NULL
);

-- An upload or a restore that is waiting for confirmation.
CREATE TABLE console_previews (
    id         uuid PRIMARY KEY,
    kind       text NOT NULL,
    payload    json NOT NULL,
    expires_at timestamptz NOT NULL
);
