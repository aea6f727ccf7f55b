-- +goose Up
CREATE TABLE registrations (
    registration_id text PRIMARY KEY,
    -- The lowest sequence among the registrations of a person marks the oldest.
    sequence        bigint GENERATED ALWAYS AS IDENTITY,
    full_name       text NOT NULL,
    -- Empty if the registration list has no address.
    email           text NOT NULL,
    category        text NOT NULL,
    -- Comma-separated product kinds.
    products        text NOT NULL,
    status          text NOT NULL CHECK (status IN ('confirmed', 'pending_payment', 'cancelled')),
    -- Not unique: the registrations of one person may share a code.
    badge_code      text NOT NULL,
    -- The values that the latest import or PUT supplied. A column that differs is a console correction.
    source_fields   jsonb NOT NULL,
    -- Equal for the registrations of one person.
    person_key      text NOT NULL,
    -- The normalized name, email and ID. It starts with the name, so it is also the sort key.
    search_text     text COLLATE "C" NOT NULL
);

CREATE INDEX registrations_email ON registrations (email);
CREATE INDEX registrations_badge_code ON registrations (badge_code);
CREATE INDEX registrations_person_key ON registrations (person_key);
