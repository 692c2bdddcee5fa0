-- +goose Up

-- container_id is the parent folder, or the owner for the root, so that one index serves both.
-- name_key is the name in lower case.
CREATE TABLE folders (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    parent_id uuid REFERENCES folders ON DELETE CASCADE,
    container_id uuid GENERATED ALWAYS AS (COALESCE(parent_id, owner_id)) STORED,
    name text NOT NULL,
    name_key text COLLATE "C" NOT NULL,
    idempotency_key uuid,
    UNIQUE (container_id, name_key),
    UNIQUE (owner_id, idempotency_key)
);
CREATE INDEX folders_parent ON folders (parent_id);

-- id is also the storage key. A retained file left the drive and is kept for its links. A deleted
-- file has no content, and is kept so that chat can name it.
CREATE TABLE files (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    folder_id uuid REFERENCES folders ON DELETE CASCADE,
    container_id uuid GENERATED ALWAYS AS (COALESCE(folder_id, owner_id)) STORED,
    name text NOT NULL,
    name_key text COLLATE "C" NOT NULL,
    search_text text NOT NULL,
    category text NOT NULL,
    tags jsonb NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes >= 0),
    mime text NOT NULL,
    state text NOT NULL CHECK (state IN ('active', 'retained', 'deleted')),
    created_at timestamptz NOT NULL,
    CHECK (state = 'active' OR folder_id IS NULL)
);
CREATE UNIQUE INDEX files_name ON files (container_id, name_key) WHERE state = 'active';
CREATE INDEX files_container ON files (container_id, created_at, id);
CREATE INDEX files_owner ON files (owner_id, created_at, id);
CREATE INDEX files_folder ON files (folder_id);

-- id becomes the id of the file. An incomplete upload reserves size_bytes of the quota.
CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    folder_id uuid REFERENCES folders ON DELETE SET NULL,
    name text NOT NULL,
    category text NOT NULL,
    size_bytes bigint NOT NULL,
    received_bytes bigint NOT NULL CHECK (received_bytes BETWEEN 0 AND size_bytes),
    idempotency_key uuid,
    expires_at timestamptz NOT NULL,
    UNIQUE (owner_id, idempotency_key)
);

CREATE TABLE file_links (
    file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
    record_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('order', 'consultation', 'feedback')),
    order_name text,
    order_number text,
    service text,
    topic text,
    PRIMARY KEY (file_id, record_id)
);

-- Objects that a background job removes from storage.
CREATE TABLE object_removals (
    object_key uuid PRIMARY KEY
);

-- +goose Down
DROP TABLE object_removals, file_links, uploads, files, folders;
