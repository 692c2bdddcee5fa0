-- +goose Up
CREATE TABLE consultations (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    idempotency_key uuid,
    topic text NOT NULL,
    mode text NOT NULL,
    status text NOT NULL,
    question_excerpt text NOT NULL,
    needs_reply boolean NOT NULL,
    preferred_slots jsonb NOT NULL,
    meeting_at timestamptz,
    meeting_link text,
    attachment_file_ids jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (owner_id, idempotency_key)
);
CREATE INDEX consultations_by_owner ON consultations (owner_id, updated_at, id);
CREATE INDEX consultations_open ON consultations (created_at, id) WHERE status <> 'closed';

CREATE TABLE consult_messages (
    id uuid PRIMARY KEY,
    consultation_id uuid NOT NULL REFERENCES consultations ON DELETE CASCADE,
    idempotency_key uuid,
    serial_number bigint GENERATED ALWAYS AS IDENTITY,
    author_role text NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (consultation_id, idempotency_key)
);

-- +goose Down
DROP TABLE consult_messages, consultations;
