-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    email             text NOT NULL UNIQUE,
    display_name      text NOT NULL,
    is_curator        boolean NOT NULL DEFAULT false,
    terms_accepted_at timestamptz,
    created_at        timestamptz NOT NULL
);
CREATE INDEX users_curators ON users (id) WHERE is_curator;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE sign_in_codes, sessions, users;
