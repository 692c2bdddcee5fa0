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

    -- These columns can quote a NUL character of an attachment, which json accepts and jsonb does not.
    answer              json NOT NULL DEFAULT '{}',
    tool_results        json,
    labeled_sequences   json,
    UNIQUE (conversation_id, idempotency_key)
);
CREATE INDEX turns_by_conversation ON turns (conversation_id, ordinal, id);
CREATE INDEX turns_by_owner ON turns (owner_id);
CREATE INDEX turns_unfinished ON turns (conversation_id) WHERE status IN ('queued', 'running');
CREATE UNIQUE INDEX turns_one_running ON turns (conversation_id) WHERE status = 'running';

-- One row holds the words of one done or failed turn.
CREATE TABLE search_entries (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    terms           tsvector NOT NULL
) WITH (toast_tuple_target = 128);
CREATE INDEX search_entries_by_conversation ON search_entries (conversation_id);
-- With fastupdate, every search would scan the pending list, and single turns would wait for its merge.
CREATE INDEX search_entries_by_term ON search_entries USING gin (terms) WITH (fastupdate = off);

-- +goose Down
DROP TABLE search_entries, turns, conversations;
