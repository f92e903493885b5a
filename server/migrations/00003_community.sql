-- +goose Up
CREATE TABLE ratings (
    combination_id uuid NOT NULL REFERENCES combinations ON DELETE CASCADE,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    stars          integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    updated_at     timestamptz NOT NULL,
    PRIMARY KEY (combination_id, user_id)
);
CREATE INDEX ratings_user ON ratings (user_id);

-- One row per finished run. It does not say whose run it was.
CREATE TABLE uses (
    combination_id   uuid NOT NULL REFERENCES combinations ON DELETE CASCADE,
    timer_session_id uuid NOT NULL,
    PRIMARY KEY (combination_id, timer_session_id)
);

CREATE TABLE blocks (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);

-- Open reports only; closing a report deletes it.
CREATE TABLE reports (
    id             uuid PRIMARY KEY,
    combination_id uuid NOT NULL REFERENCES combinations ON DELETE CASCADE,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    photo_id       uuid,
    reason         text NOT NULL,
    comment        text NOT NULL,
    mailed         boolean NOT NULL,
    created_at     timestamptz NOT NULL,
    UNIQUE (combination_id, user_id)
);
CREATE INDEX reports_queue ON reports (created_at, id);
CREATE INDEX reports_user ON reports (user_id);

-- Each sort has an index alone and behind each common filter, so a page reads
-- about as many rows as it returns.
CREATE INDEX community_rating ON combinations (weighted_rating, id) WHERE shared;
CREATE INDEX community_newest ON combinations (first_shared_at, id) WHERE shared;
CREATE INDEX community_used ON combinations (use_count, id) WHERE shared;
CREATE INDEX community_film_rating ON combinations (film_key, weighted_rating, id) WHERE shared;
CREATE INDEX community_film_newest ON combinations (film_key, first_shared_at, id) WHERE shared;
CREATE INDEX community_film_used ON combinations (film_key, use_count, id) WHERE shared;
CREATE INDEX community_developer_rating ON combinations (developer_key, weighted_rating, id) WHERE shared;
CREATE INDEX community_developer_newest ON combinations (developer_key, first_shared_at, id) WHERE shared;
CREATE INDEX community_developer_used ON combinations (developer_key, use_count, id) WHERE shared;
CREATE INDEX community_ei_rating ON combinations (ei, weighted_rating, id) WHERE shared;
CREATE INDEX community_ei_newest ON combinations (ei, first_shared_at, id) WHERE shared;
CREATE INDEX community_ei_used ON combinations (ei, use_count, id) WHERE shared;

-- These serve filters that match few rows, which are then sorted.
CREATE INDEX community_recipe ON combinations (film_key, developer_key, ei, dilution_key) WHERE shared;
CREATE INDEX community_dilution ON combinations (dilution_key, format) WHERE shared;
CREATE INDEX community_process ON combinations (process) WHERE shared;
CREATE INDEX community_format ON combinations (format) WHERE shared;
-- Every search scans the pending list and one write flushes it, so it is kept short.
CREATE INDEX community_search ON combinations USING gin (search_terms) WITH (gin_pending_list_limit = 256) WHERE shared;

-- +goose Down
DROP INDEX
    community_rating, community_newest, community_used,
    community_film_rating, community_film_newest, community_film_used,
    community_developer_rating, community_developer_newest, community_developer_used,
    community_ei_rating, community_ei_newest, community_ei_used,
    community_recipe, community_dilution, community_process, community_format, community_search;
DROP TABLE reports, blocks, uses, ratings;
