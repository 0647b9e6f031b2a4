-- +goose Up
CREATE TABLE uploads (
    key uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    couple_id uuid REFERENCES couples ON DELETE CASCADE,
    kind text NOT NULL,
    content_type text NOT NULL,
    size_bytes bigint NOT NULL,
    is_attached boolean NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'avatar') = (couple_id IS NULL))
);
CREATE INDEX ON uploads (user_id);
CREATE INDEX ON uploads (couple_id) INCLUDE (size_bytes);
CREATE INDEX ON uploads (created_at) WHERE NOT is_attached;

ALTER TABLE users ADD COLUMN avatar_key uuid REFERENCES uploads ON DELETE SET NULL;
CREATE INDEX ON users (avatar_key) WHERE avatar_key IS NOT NULL;

CREATE TABLE object_deletions (
    key uuid PRIMARY KEY,
    upload_created_at timestamptz NOT NULL
);
CREATE INDEX ON object_deletions (upload_created_at);

-- A trigger also sees cascading deletes, so no path can orphan a stored object.
-- +goose StatementBegin
CREATE FUNCTION enqueue_object_deletions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO object_deletions (key, upload_created_at) SELECT key, created_at FROM deleted_uploads;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER enqueue_object_deletions AFTER DELETE ON uploads
    REFERENCING OLD TABLE AS deleted_uploads
    FOR EACH STATEMENT EXECUTE FUNCTION enqueue_object_deletions();

CREATE TABLE trips (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    iso2 text NOT NULL,
    title text,
    start_date date NOT NULL,
    end_date date CHECK (end_date >= start_date),
    note text,
    created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON trips (couple_id, iso2);
CREATE INDEX ON trips (created_by);

CREATE TABLE memories (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    iso2 text NOT NULL,
    trip_id uuid REFERENCES trips ON DELETE SET NULL,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('photo', 'video', 'voice')),
    media_key uuid NOT NULL UNIQUE REFERENCES uploads ON DELETE CASCADE,
    thumbnail_key uuid UNIQUE REFERENCES uploads ON DELETE CASCADE,
    duration_sec integer,
    width integer,
    height integer,
    waveform jsonb,
    caption text,
    taken_at date,
    posted_on date NOT NULL,
    -- The trip's start_date, or posted_on without a trip. Stored so that one index orders a page.
    timeline_date date NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON memories (couple_id, timeline_date, created_at, id);
CREATE INDEX ON memories (couple_id, iso2, timeline_date, created_at, id);
CREATE INDEX ON memories (trip_id) WHERE trip_id IS NOT NULL;
CREATE INDEX ON memories (author_id);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON comments (memory_id, created_at);
CREATE INDEX ON comments (author_id);

-- +goose Down
DROP TABLE comments, memories, trips, object_deletions;
ALTER TABLE users DROP COLUMN avatar_key;
DROP TABLE uploads;
DROP FUNCTION enqueue_object_deletions;
