-- name: ListUploadedRejectedLogIDs :many
SELECT id FROM rejected_logs WHERE match_id = @match_id AND author_id = @author_id::uuid AND NOT is_from_reset;

-- name: InsertRejectedLog :exec
INSERT INTO rejected_logs (match_id, id, author_id, events, is_from_reset, uploaded_at)
VALUES (@match_id, @id, @author_id, @events, @is_from_reset, @uploaded_at)
ON CONFLICT DO NOTHING;
