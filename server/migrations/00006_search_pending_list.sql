-- +goose Up
-- The write that fills the pending list merges it into the index while it holds
-- its locks. The smallest limit keeps that merge to a few milliseconds.
ALTER INDEX community_search SET (gin_pending_list_limit = 64);

-- +goose Down
ALTER INDEX community_search SET (gin_pending_list_limit = 256);
