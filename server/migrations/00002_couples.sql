-- +goose Up
CREATE TABLE couples (
    id uuid PRIMARY KEY,
    member_a uuid REFERENCES users ON DELETE SET NULL,
    member_b uuid REFERENCES users ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('pending', 'active', 'dissolved')),
    anniversary date,
    created_at timestamptz NOT NULL,
    dissolved_at timestamptz,
    dissolved_by uuid REFERENCES users ON DELETE SET NULL,
    CHECK ((status = 'dissolved') = (dissolved_at IS NOT NULL)),
    CHECK (status <> 'active' OR (member_a IS NOT NULL AND member_b IS NOT NULL))
);
CREATE INDEX ON couples (member_a);
CREATE INDEX ON couples (member_b);
CREATE INDEX ON couples (dissolved_by) WHERE dissolved_by IS NOT NULL;
CREATE INDEX ON couples (dissolved_at) WHERE dissolved_at IS NOT NULL;

-- The user's pending or active couple, never a dissolved one.
ALTER TABLE users ADD COLUMN couple_id uuid REFERENCES couples ON DELETE SET NULL;
CREATE INDEX ON users (couple_id);

CREATE TABLE invite_codes (
    code text PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    created_by uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    used_at timestamptz
);
CREATE INDEX ON invite_codes (couple_id);
CREATE INDEX ON invite_codes (expires_at);

CREATE TABLE scratches (
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    iso2 text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    progress double precision NOT NULL CHECK (progress BETWEEN 0 AND 1),
    finished_at timestamptz,
    revision integer NOT NULL,
    is_celebrated boolean NOT NULL,
    PRIMARY KEY (couple_id, iso2, user_id)
);
CREATE INDEX ON scratches (user_id);

CREATE TABLE ask_requests (
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    iso2 text NOT NULL,
    from_user uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (couple_id, iso2, from_user)
);
CREATE INDEX ON ask_requests (from_user);

-- +goose Down
DROP TABLE ask_requests, scratches, invite_codes;
ALTER TABLE users DROP COLUMN couple_id;
DROP TABLE couples;
