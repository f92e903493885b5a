-- +goose Up
-- The films, developers, sources, kits and schemes that records refer to. The
-- primary key allows one row.
CREATE TABLE catalogue_reference (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    content      json NOT NULL,
    revision     bigint NOT NULL
);

-- The records that follow the source tables. A curator's change deletes the
-- row, and later imports then leave that record alone.
CREATE TABLE imported_records (
    combination_id uuid PRIMARY KEY REFERENCES combinations ON DELETE CASCADE,
    -- Empty while the record is absent from the tables.
    content_hash   text NOT NULL
);

-- +goose Down
DROP TABLE imported_records, catalogue_reference;
