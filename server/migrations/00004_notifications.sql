-- +goose Up
-- Every row is unread: reading a notification deletes it.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('askScratch', 'yourTurn', 'opened', 'comment')),
    iso2 text NOT NULL,
    memory_id uuid REFERENCES memories ON DELETE CASCADE,
    comment_id uuid REFERENCES comments ON DELETE CASCADE,
    is_digest_pending boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at);
CREATE INDEX ON notifications (memory_id) WHERE memory_id IS NOT NULL;
CREATE INDEX ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON notifications (created_at) WHERE is_digest_pending;

-- +goose Down
DROP TABLE notifications;
