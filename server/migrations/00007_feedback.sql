-- +goose Up
CREATE TABLE feedback (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    idempotency_key    uuid,
    text               text NOT NULL,
    screenshot_file_id uuid,
    created_at         timestamptz NOT NULL,
    UNIQUE (user_id, idempotency_key)
);

-- +goose Down
DROP TABLE feedback;
