-- +goose Up
-- Append-only, except when a registration is deleted: its rows move to another registration of the same person, or
-- are deleted with the last one.
CREATE TABLE scans (
    sequence        bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    scan_id         text NOT NULL UNIQUE,
    -- NULL for an unknown badge.
    registration_id text REFERENCES registrations ON DELETE CASCADE,
    scanned_at      timestamptz NOT NULL,
    -- The date of an accepted scan in the event's time zone, NULL for a refused one. A date, unlike a day number,
    -- does not carry attendance over to an event with other dates.
    attendance_date date,
    -- The remaining columns are the answer, which a repeated scan_id receives again.
    result          text NOT NULL,
    checked_in_at   timestamptz,
    attendee        json
);

CREATE INDEX scans_attendance ON scans (registration_id, attendance_date, scanned_at);

-- Of concurrent scans of one person, only one can be stored as admitted.
CREATE UNIQUE INDEX scans_one_admission ON scans (registration_id, attendance_date) WHERE result = 'admitted';
