-- +goose Up
CREATE TABLE conversations (
    id                uuid PRIMARY KEY,
    owner_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title             text NOT NULL,
    has_default_title boolean NOT NULL,
    last_message      text NOT NULL,
    last_message_at   timestamptz NOT NULL,
    idempotency_key   uuid,
    UNIQUE (owner_id, idempotency_key)
);
CREATE INDEX conversations_by_last_message ON conversations (owner_id, last_message_at, id);

-- A turn is a user message and its answer. Its id is the id of the assistant message.
CREATE TABLE turns (
    id                  uuid PRIMARY KEY,
    user_message_id     uuid NOT NULL,
    conversation_id     uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    owner_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    ordinal             bigint GENERATED ALWAYS AS IDENTITY,
    idempotency_key     uuid,
    created_at          timestamptz NOT NULL,

    question            text NOT NULL,
    attachment_file_ids jsonb NOT NULL,
    language            text NOT NULL,

    status              text NOT NULL CHECK (status IN ('queued', 'running', 'done', 'failed', 'cancelled')),
    failure_code        text CHECK ((failure_code IS NOT NULL) = (status = 'failed')),
    is_stopped          boolean NOT NULL DEFAULT false,
    is_retried          boolean NOT NULL DEFAULT false,
    heartbeat_at        timestamptz,
    points_charged      integer NOT NULL DEFAULT 0,

    answer              jsonb NOT NULL DEFAULT '{}',
    tool_results        jsonb,
    labeled_sequences   jsonb,
    search_text         text GENERATED ALWAYS AS (lower(question || ' ' || coalesce(answer ->> 'text', ''))) STORED,
    UNIQUE (conversation_id, idempotency_key)
);
-- Search reads this column of many rows, so the JSON columns are moved out of line before it is.
ALTER TABLE turns ALTER search_text SET STORAGE MAIN;
CREATE INDEX turns_by_conversation ON turns (conversation_id, ordinal, id);
CREATE INDEX turns_by_owner ON turns (owner_id);
CREATE INDEX turns_unfinished ON turns (conversation_id) WHERE status IN ('queued', 'running');
CREATE UNIQUE INDEX turns_one_running ON turns (conversation_id) WHERE status = 'running';

-- +goose Down
DROP TABLE turns;
DROP TABLE conversations;
