-- name: ListConfirmedTeams :many
SELECT teams.id, teams.name, teams.logo_name
FROM enrolments JOIN teams ON teams.id = enrolments.team_id
WHERE enrolments.tournament_id = @tournament_id AND enrolments.status = 'confirmed'
ORDER BY enrolments.enrolment_order;

-- name: ListTournamentCourtIDs :many
SELECT court_id FROM tournament_courts WHERE tournament_id = @tournament_id ORDER BY sort_index;

-- name: InsertPools :copyfrom
INSERT INTO pools (id, tournament_id, name, sort_index) VALUES (@id, @tournament_id, @name, @sort_index);

-- name: InsertPoolTeams :copyfrom
INSERT INTO pool_teams (pool_id, team_id) VALUES (@pool_id, @team_id);

-- name: InsertMatches :copyfrom
INSERT INTO matches (tournament_id, pool_id, bracket, home_team_id, away_team_id, court_id, scheduled_at, rules)
VALUES (@tournament_id, @pool_id, @bracket, @home_team_id, @away_team_id, @court_id, @scheduled_at, @rules);

-- name: MarkTournamentRunning :one
UPDATE tournaments
SET status = 'running', schedule_settings = @schedule_settings, pool_count = @pool_count,
    advance_per_pool = @advance_per_pool
WHERE id = @id
RETURNING *;

-- name: DeleteSchedule :exec
WITH deleted_matches AS (
    DELETE FROM matches WHERE matches.tournament_id = @tournament_id
), deleted_pools AS (
    DELETE FROM pools WHERE pools.tournament_id = @tournament_id
)
UPDATE tournaments SET status = 'open', schedule_settings = NULL, champion_team_id = NULL
WHERE tournaments.id = @tournament_id;

-- name: ListPoolTeams :many
SELECT
    pools.id AS pool_id, pools.name AS pool_name, teams.id AS team_id, teams.name AS team_name, teams.logo_name,
    (enrolments.status = 'withdrawn')::boolean AS is_withdrawn, pool_teams.has_lost_seeding
FROM pools
JOIN pool_teams ON pool_teams.pool_id = pools.id
JOIN teams ON teams.id = pool_teams.team_id
JOIN enrolments ON enrolments.tournament_id = pools.tournament_id AND enrolments.team_id = teams.id
WHERE pools.tournament_id = @tournament_id
ORDER BY pools.sort_index, enrolments.enrolment_order;

-- name: ListTournamentMatchIDs :many
SELECT id FROM matches WHERE tournament_id = @tournament_id;

-- name: ListTournamentMatches :many
SELECT * FROM matches WHERE tournament_id = @tournament_id ORDER BY scheduled_at, id;

-- name: LockTournamentMatches :many
SELECT * FROM matches WHERE tournament_id = @tournament_id ORDER BY scheduled_at, id FOR NO KEY UPDATE;

-- name: UpdateMatchSlot :exec
UPDATE matches SET court_id = @court_id, scheduled_at = @scheduled_at WHERE id = @id;

-- name: ShiftScheduledMatches :many
UPDATE matches SET scheduled_at = scheduled_at + make_interval(mins => @minutes::integer)
WHERE tournament_id = @tournament_id AND status = 'scheduled'
    AND (sqlc.narg(day_start)::timestamptz IS NULL
        OR (scheduled_at >= sqlc.narg(day_start) AND scheduled_at < sqlc.narg(day_end)::timestamptz))
RETURNING *;

-- name: ListEnrolledUsers :many
-- The selected players and the captain of each team.
SELECT enrolments.team_id, users.id AS user_id
FROM enrolments
JOIN teams ON teams.id = enrolments.team_id
JOIN users ON users.id = ANY(
    ARRAY(SELECT enrolment_players.user_id FROM enrolment_players WHERE enrolment_id = enrolments.id) || teams.captain_id
)
WHERE enrolments.tournament_id = @tournament_id AND enrolments.status = 'confirmed';

-- name: DeclinePendingEnrolments :exec
WITH declined_enrolments AS (
    UPDATE enrolments SET status = 'withdrawn'
    WHERE enrolments.tournament_id = @tournament_id AND enrolments.status = 'pending'
    RETURNING enrolments.id
)
DELETE FROM enrolment_players WHERE enrolment_id IN (SELECT id FROM declined_enrolments);
