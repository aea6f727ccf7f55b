-- +goose Up
CREATE TABLE content_versions (
    version      bigint PRIMARY KEY,
    -- json, unlike jsonb, preserves the bytes that GET /content serves.
    document     json NOT NULL,
    published_at timestamptz NOT NULL,
    published_by text NOT NULL
);
