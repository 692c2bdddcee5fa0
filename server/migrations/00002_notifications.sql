-- +goose Up
CREATE TABLE devices (
    id         uuid PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    token      text NOT NULL UNIQUE
);

-- The outbox: a row is written in the transaction that causes it and deleted once it is sent.
CREATE TABLE pending_pushes (
    id            uuid PRIMARY KEY,
    device_id     uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    title         text NOT NULL,
    body          text NOT NULL,
    target        jsonb NOT NULL,
    attempt_count integer NOT NULL,
    due_at        timestamptz NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX pending_pushes_device_id_idx ON pending_pushes (device_id);
CREATE INDEX pending_pushes_due_at_idx ON pending_pushes (due_at);

CREATE TABLE push_tickets (
    id         text PRIMARY KEY,
    device_id  uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX push_tickets_device_id_idx ON push_tickets (device_id);

-- +goose Down
DROP TABLE push_tickets, pending_pushes, devices;
