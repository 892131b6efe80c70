-- name: LockIPAddress :exec
SELECT pg_advisory_xact_lock(hashtextextended(@ip_address::text, 0));

-- name: CreateOrLockSignInCode :one
INSERT INTO sign_in_codes (email, expires_at) VALUES (@email, @now)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING *;

-- name: LockSignInCode :one
SELECT * FROM sign_in_codes WHERE email = @email FOR UPDATE;

-- name: ReplaceSignInCode :exec
UPDATE sign_in_codes SET code_hash = @code_hash, expires_at = @expires_at WHERE email = @email;

-- name: CountSignInFailure :exec
UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email = @email;

-- name: StartSignInLockout :exec
UPDATE sign_in_codes SET failure_count = 0, code_hash = NULL, locked_until = @locked_until WHERE email = @email;

-- name: DeleteSignInCode :exec
DELETE FROM sign_in_codes WHERE email = @email;

-- name: CountSignInCodeRequests :one
SELECT
    count(*) FILTER (WHERE email = @email)::integer AS email_count,
    count(*) FILTER (WHERE ip_address = @ip_address)::integer AS ip_address_count
FROM sign_in_code_requests
WHERE (email = @email OR ip_address = @ip_address) AND requested_at > @window_start;

-- name: InsertSignInCodeRequest :exec
INSERT INTO sign_in_code_requests (email, ip_address, requested_at) VALUES (@email, @ip_address, @requested_at);

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes
WHERE expires_at < @now
    AND (locked_until IS NULL OR locked_until < @now)
    AND (failure_count = 0 OR expires_at < @failures_kept_since);

-- name: DeleteSignInCodeRequestsBefore :exec
DELETE FROM sign_in_code_requests WHERE requested_at < @window_start;
