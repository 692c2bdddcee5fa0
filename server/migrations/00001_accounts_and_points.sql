-- +goose Up
CREATE TABLE users (
    id             uuid PRIMARY KEY,
    email          text NOT NULL UNIQUE,
    -- Empty for an account that signs in only with codes.
    password_hash  text NOT NULL DEFAULT '',
    display_name   text NOT NULL DEFAULT '',
    org            text NOT NULL DEFAULT '',
    job_title      text NOT NULL DEFAULT '',
    role           text NOT NULL DEFAULT 'researcher' CHECK (role IN ('researcher', 'staff')),
    language       text NOT NULL DEFAULT 'en' CHECK (language IN ('zh', 'en')),
    points_balance integer NOT NULL DEFAULT 0 CHECK (points_balance >= 0),
    agreed_at      timestamptz,
    created_at     timestamptz NOT NULL
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- The next two tables also cover addresses without an account, and hold only keyed hashes of them.
CREATE TABLE sign_in_codes (
    email_hash    bytea PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    sent_at       timestamptz NOT NULL
);

CREATE TABLE attempt_counters (
    email_hash    bytea NOT NULL,
    action        text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (email_hash, action)
);

-- For each user: points_balance + sum(points_reservations.amount) = sum(points_entries.delta).
CREATE TABLE points_entries (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    delta           integer NOT NULL CHECK (delta <> 0),
    reason          text NOT NULL CHECK (reason IN ('signup', 'chat', 'consult', 'admin')),
    ref_id          text NOT NULL DEFAULT '',
    conversation_id uuid,
    tool_call_count integer,
    created_at      timestamptz NOT NULL
);
CREATE INDEX points_entries_user_id_created_at_idx ON points_entries (user_id, created_at, id);
CREATE UNIQUE INDEX points_entries_ref_id_idx ON points_entries (ref_id) WHERE ref_id <> '';

CREATE TABLE points_reservations (
    message_id uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    amount     integer NOT NULL CHECK (amount > 0)
);
CREATE INDEX points_reservations_user_id_idx ON points_reservations (user_id);

-- +goose Down
DROP TABLE points_reservations, points_entries, attempt_counters, sign_in_codes, sessions, users;
