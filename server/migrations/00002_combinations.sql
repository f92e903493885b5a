-- +goose Up
-- scope is a user's id, or the nil UUID for the catalogue.
CREATE TABLE revision_counters (
    scope    uuid PRIMARY KEY,
    revision bigint NOT NULL
);

CREATE TABLE applied_mutations (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id)
);

-- owner_id is null and slug is set on the catalogue's schemes.
CREATE TABLE agitation_schemes (
    id               uuid PRIMARY KEY,
    owner_id         uuid REFERENCES users ON DELETE CASCADE,
    slug             text UNIQUE,
    name             text NOT NULL,
    initial_seconds  integer NOT NULL,
    interval_seconds integer NOT NULL,
    agitate_seconds  integer NOT NULL,
    custom_events    jsonb,
    inversion_count  integer,
    updated_at       timestamptz NOT NULL,
    deleted          boolean NOT NULL,
    revision         bigint NOT NULL
);
CREATE INDEX agitation_schemes_changes ON agitation_schemes (owner_id, revision);

-- owner_id is null on catalogue records. agitation_scheme_id has no foreign
-- key because the tombstone of a record that was never uploaded has no scheme.
CREATE TABLE combinations (
    id                      uuid PRIMARY KEY,
    owner_id                uuid REFERENCES users ON DELETE CASCADE,
    film                    text NOT NULL,
    manufacturer            text NOT NULL,
    format                  text NOT NULL,
    applicable_formats      jsonb,
    ei                      integer NOT NULL,
    developer               text NOT NULL,
    dilution                text NOT NULL,
    process                 text NOT NULL,
    base_seconds            integer NOT NULL,
    base_temp_c             double precision NOT NULL,
    temperature_compensated boolean NOT NULL,
    agitation_scheme_id     uuid NOT NULL,
    notes                   text NOT NULL,
    publication             jsonb,
    updated_at              timestamptz NOT NULL,
    deleted                 boolean NOT NULL,
    revision                bigint NOT NULL,

    shared                  boolean NOT NULL DEFAULT false,
    first_shared_at         timestamptz,
    hidden                  boolean NOT NULL DEFAULT false,
    rating_sum              integer NOT NULL DEFAULT 0,
    rating_count            integer NOT NULL DEFAULT 0,
    use_count               integer NOT NULL DEFAULT 0,
    -- The average after adding five votes of 3 stars, in millionths of a star.
    weighted_rating         bigint NOT NULL GENERATED ALWAYS AS (
        (rating_sum + 5 * 3) * 1000000::bigint / (rating_count + 5)
    ) STORED,

    -- Written by package search.
    film_key                text NOT NULL,
    developer_key           text NOT NULL,
    dilution_key            text NOT NULL,
    search_terms            tsvector NOT NULL,

    CONSTRAINT combinations_shareable CHECK (
        NOT shared OR (owner_id IS NOT NULL AND first_shared_at IS NOT NULL AND NOT deleted AND NOT hidden)
    )
);
CREATE INDEX combinations_changes ON combinations (owner_id, revision);

-- A child's id is scoped to its record, so no request can reach the children
-- of another record.
CREATE TABLE variations (
    combination_id uuid NOT NULL REFERENCES combinations ON DELETE CASCADE,
    id             uuid NOT NULL,
    position       integer NOT NULL,
    temp_c         double precision NOT NULL,
    seconds        integer NOT NULL,
    computed       boolean NOT NULL,
    published      jsonb,
    PRIMARY KEY (combination_id, id)
);

CREATE TABLE steps (
    combination_id      uuid NOT NULL REFERENCES combinations ON DELETE CASCADE,
    id                  uuid NOT NULL,
    position            integer NOT NULL,
    name                text NOT NULL,
    kind                text NOT NULL,
    seconds             integer NOT NULL,
    use_agitation       boolean NOT NULL,
    agitation_scheme_id uuid,
    temp_c              double precision,
    temp_c_max          double precision,
    note                text,
    PRIMARY KEY (combination_id, id)
);

CREATE TABLE photos (
    id             uuid PRIMARY KEY,
    combination_id uuid NOT NULL REFERENCES combinations ON DELETE CASCADE,
    status         text NOT NULL,
    width          integer NOT NULL,
    height         integer NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX photos_combination ON photos (combination_id);

-- +goose Down
DROP TABLE photos, steps, variations, combinations, agitation_schemes, applied_mutations, revision_counters;
