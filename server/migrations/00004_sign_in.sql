-- +goose Up
-- One row per accepted code request. Addresses and codes are stored only as keyed hashes.
CREATE TABLE sign_in_codes (
    id                     bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash             bytea NOT NULL,
    code_hash              bytea NOT NULL,
    created_at             timestamptz NOT NULL,
    wrong_attempt_count    integer NOT NULL,
    is_consumed            boolean NOT NULL,
    -- False after a sign-in reset: the request no longer counts against the address's limits.
    is_counted             boolean NOT NULL,
    -- True if the code was mailed to an address that is neither registered nor staff.
    counts_toward_mail_cap boolean NOT NULL
);

CREATE INDEX sign_in_codes_email_hash ON sign_in_codes (email_hash, id);
CREATE INDEX sign_in_codes_mail_cap ON sign_in_codes (created_at) WHERE counts_toward_mail_cap;

CREATE TABLE sign_in_wrong_attempts (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash   bytea NOT NULL,
    attempted_at timestamptz NOT NULL
);

CREATE INDEX sign_in_wrong_attempts_email_hash ON sign_in_wrong_attempts (email_hash, attempted_at);
