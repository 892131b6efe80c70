-- name: ListUploadedRejectedLogIDs :many
SELECT id FROM rejected_logs WHERE match_id = @match_id AND author_id = @author_id::uuid AND NOT is_from_reset;

-- name: InsertRejectedLog :exec
-- A reset deletes the accepted events, so their copy replaces an upload that has the same id.
INSERT INTO rejected_logs (match_id, id, author_id, events, is_from_reset, uploaded_at)
VALUES (@match_id, @id, @author_id, @events, @is_from_reset, @uploaded_at)
ON CONFLICT (match_id, id) DO UPDATE
SET author_id = excluded.author_id, events = excluded.events, is_from_reset = true, uploaded_at = excluded.uploaded_at
WHERE excluded.is_from_reset;
