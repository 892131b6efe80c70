-- name: InsertSession :exec
INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES (@user_id, @token_hash, @last_used_at);

-- name: GetSessionByToken :one
SELECT sessions.id, sessions.user_id, sessions.last_used_at, (users.display_name IS NOT NULL)::boolean AS has_profile
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.token_hash = @token_hash AND sessions.last_used_at > @used_since;

-- name: RenewSession :exec
UPDATE sessions SET last_used_at = @last_used_at WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteSessionsUnusedSince :exec
DELETE FROM sessions WHERE last_used_at <= @used_since;

-- name: ListMissingSessionIDs :many
SELECT checked.id::uuid FROM unnest(@ids::uuid[]) AS checked (id)
WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = checked.id);
