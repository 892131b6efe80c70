-- name: InsertTeam :one
INSERT INTO teams (name, discipline, captain_id, invite_code)
VALUES (@name, @discipline, @captain_id::uuid, @invite_code::text)
RETURNING *;

-- name: GetCaptainedTeamIDByName :one
SELECT id FROM teams
WHERE captain_id = @captain_id::uuid AND name = @name AND discipline = @discipline AND deleted_at IS NULL
LIMIT 1;

-- name: ListTeamsOfMember :many
SELECT teams.* FROM teams JOIN team_members ON team_members.team_id = teams.id
WHERE team_members.user_id = @user_id::uuid AND teams.deleted_at IS NULL
ORDER BY team_members.joined_at DESC;

-- name: GetTeamOfMember :one
SELECT teams.* FROM teams JOIN team_members ON team_members.team_id = teams.id
WHERE teams.id = @id AND team_members.user_id = @user_id::uuid AND teams.deleted_at IS NULL;

-- name: GetTeamByInviteCode :one
SELECT * FROM teams WHERE invite_code = @invite_code::text;

-- name: LockTeamByInviteCode :one
SELECT * FROM teams WHERE invite_code = @invite_code::text FOR NO KEY UPDATE;

-- name: LockTeams :exec
SELECT id FROM teams WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: LockUnfinishedTournamentsOfTeam :many
SELECT tournaments.id, tournaments.status
FROM tournaments JOIN enrolments ON enrolments.tournament_id = tournaments.id
WHERE enrolments.team_id = @team_id AND enrolments.status <> 'withdrawn' AND tournaments.status IN ('open', 'running')
ORDER BY tournaments.id
FOR NO KEY UPDATE OF tournaments;

-- name: UpdateTeamDetails :exec
UPDATE teams SET name = @name, discipline = @discipline WHERE id = @id;

-- name: UpdateTeamLogo :exec
UPDATE teams SET logo_name = @logo_name WHERE id = @id;

-- name: UpdateTeamCaptain :exec
UPDATE teams SET captain_id = @captain_id::uuid WHERE id = @id;

-- name: UpdateTeamInviteCode :exec
UPDATE teams SET invite_code = @invite_code WHERE id = @id;

-- name: MarkTeamDeleted :exec
UPDATE teams SET deleted_at = now() WHERE id = @id;
