-- name: CreateOrGetUser :one
INSERT INTO users (email) VALUES (@email)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: UpdateUserProfile :one
UPDATE users SET display_name = @display_name, birth_date = @birth_date, gender = @gender
WHERE id = @id
RETURNING *;

-- name: UpdateUserNotificationPreferences :one
UPDATE users
SET notify_results = @notify_results, notify_schedule = @notify_schedule,
    notify_scoring = @notify_scoring, notify_by_email = @notify_by_email
WHERE id = @id
RETURNING *;

-- name: UpdateUserPushToken :exec
UPDATE users SET push_token = @push_token WHERE id = @id;
