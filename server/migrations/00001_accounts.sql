-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    has_chosen_name boolean NOT NULL,
    push_token text,
    notify_ask_scratch boolean NOT NULL,
    notify_your_turn boolean NOT NULL,
    notify_opened boolean NOT NULL,
    notify_comment boolean NOT NULL,
    notify_email boolean NOT NULL,
    digest_sent_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE passcodes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON passcodes (expires_at);

CREATE TABLE rate_counters (
    subject_hash text NOT NULL,
    action text NOT NULL,
    event_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, action)
);
CREATE INDEX ON rate_counters (expires_at);

-- +goose Down
DROP TABLE rate_counters, passcodes, sessions, users;
