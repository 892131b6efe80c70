-- name: UpsertTournament :one
-- The organizer and request_id identify a tournament, so concurrent retries of one request write one row.
INSERT INTO tournaments (
    organizer_id, request_id, invite_code, name, discipline, visibility, start_date, end_date, time_zone, ends_at,
    age_category, min_women_on_court, roster_min, roster_max, requires_approval, capacity, pool_count,
    advance_per_pool, rules, bracket_rules, ranking_rule, facility_id, lat, lng
) VALUES (
    @organizer_id::uuid, @request_id, @invite_code, @name, @discipline, @visibility, @start_date, @end_date,
    @time_zone, @ends_at, @age_category, @min_women_on_court, @roster_min, @roster_max, @requires_approval,
    @capacity, @pool_count, @advance_per_pool, @rules, @bracket_rules, @ranking_rule, @facility_id, @lat, @lng
)
ON CONFLICT (organizer_id, request_id) DO UPDATE SET
    name = excluded.name, discipline = excluded.discipline, visibility = excluded.visibility,
    start_date = excluded.start_date, end_date = excluded.end_date, time_zone = excluded.time_zone,
    ends_at = excluded.ends_at, age_category = excluded.age_category,
    min_women_on_court = excluded.min_women_on_court, roster_min = excluded.roster_min,
    roster_max = excluded.roster_max, requires_approval = excluded.requires_approval, capacity = excluded.capacity,
    pool_count = excluded.pool_count, advance_per_pool = excluded.advance_per_pool, rules = excluded.rules,
    bracket_rules = excluded.bracket_rules, ranking_rule = excluded.ranking_rule, facility_id = excluded.facility_id,
    lat = excluded.lat, lng = excluded.lng
RETURNING *;

-- name: LockTournamentByRequestID :one
SELECT * FROM tournaments WHERE organizer_id = @organizer_id::uuid AND request_id = @request_id FOR NO KEY UPDATE;

-- name: DeleteTournamentCourts :exec
DELETE FROM tournament_courts WHERE tournament_id = @tournament_id;

-- name: InsertTournamentCourts :exec
INSERT INTO tournament_courts (tournament_id, court_id, sort_index)
SELECT @tournament_id, court_id, array_position(@court_ids::uuid[], court_id) - 1
FROM unnest(@court_ids::uuid[]) AS court_id;

-- name: ListTournamentCourtsWithFacilities :many
SELECT sqlc.embed(courts), sqlc.embed(facilities)
FROM tournament_courts
JOIN courts ON courts.id = tournament_courts.court_id
JOIN facilities ON facilities.id = courts.facility_id
WHERE tournament_courts.tournament_id = @tournament_id
ORDER BY tournament_courts.sort_index;

-- name: GetTournamentContext :one
SELECT
    users.display_name AS organizer_name,
    EXISTS (
        SELECT FROM enrolments WHERE enrolments.tournament_id = tournaments.id AND enrolments.status <> 'withdrawn'
    ) AS has_enrolments
FROM tournaments LEFT JOIN users ON users.id = tournaments.organizer_id
WHERE tournaments.id = @id;

-- name: MarkTournamentOpen :one
UPDATE tournaments SET status = 'open', opened_at = @opened_at::timestamptz WHERE id = @id RETURNING *;

-- name: MarkTournamentCancelled :one
UPDATE tournaments SET status = 'cancelled' WHERE id = @id RETURNING *;

-- name: DeleteTournament :exec
DELETE FROM tournaments WHERE id = @id;

-- name: ListTournamentAudience :many
SELECT DISTINCT user_id::uuid FROM tournament_participants
WHERE tournament_id = @tournament_id AND user_id IS NOT NULL AND user_id IS DISTINCT FROM sqlc.narg(organizer_id)::uuid;
