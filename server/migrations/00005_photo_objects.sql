-- +goose Up
-- Clients choose a photo's id and can reuse it, so object keys use another.
ALTER TABLE photos ADD COLUMN object_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();
CREATE INDEX photos_processing ON photos (created_at) WHERE status = 'processing';

-- A row asks the worker to delete the objects of object_id that no photo needs.
-- It stays until the object store has confirmed that.
CREATE TABLE photo_cleanups (
    id        bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    object_id uuid NOT NULL,
    due_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX photo_cleanups_due ON photo_cleanups (due_at);

-- A trigger also covers the cascades from a deleted record or account.
-- +goose StatementBegin
CREATE FUNCTION schedule_photo_cleanup() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO photo_cleanups (object_id) VALUES (OLD.object_id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER photos_cleanup AFTER DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION schedule_photo_cleanup();

-- +goose Down
DROP FUNCTION schedule_photo_cleanup CASCADE;
DROP TABLE photo_cleanups;
DROP INDEX photos_processing;
ALTER TABLE photos DROP COLUMN object_id;
