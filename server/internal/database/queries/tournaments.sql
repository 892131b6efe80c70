-- name: InsertTournament :one
-- Returns no row if the organizer has already used request_id.
INSERT INTO tournaments (
    organizer_id, request_id, invite_code, name, discipline, visibility, start_date, end_date, time_zone, ends_at,
    age_category, min_women_on_court, roster_min, roster_max, requires_approval, capacity, pool_count,
    advance_per_pool, rules, bracket_rules, ranking_rule, facility_id, lat, lng
) VALUES (
    @organizer_id::uuid, @request_id, @invite_code, @name, @discipline, @visibility, @start_date, @end_date,
    @time_zone, @ends_at, @age_category, @min_women_on_court, @roster_min, @roster_max, @requires_approval,
    @capacity, @pool_count, @advance_per_pool, @rules, @bracket_rules, @ranking_rule, @facility_id, @lat, @lng
)
ON CONFLICT (organizer_id, request_id) DO NOTHING
RETURNING *;

-- name: LockTournamentByRequestID :one
SELECT * FROM tournaments WHERE organizer_id = @organizer_id::uuid AND request_id = @request_id FOR NO KEY UPDATE;

-- name: UpdateTournamentSettings :one
UPDATE tournaments SET
    name = @name, discipline = @discipline, visibility = @visibility, start_date = @start_date, end_date = @end_date,
    time_zone = @time_zone, ends_at = @ends_at, age_category = @age_category,
    min_women_on_court = @min_women_on_court, roster_min = @roster_min, roster_max = @roster_max,
    requires_approval = @requires_approval, capacity = @capacity, pool_count = @pool_count,
    advance_per_pool = @advance_per_pool, rules = @rules, bracket_rules = @bracket_rules,
    ranking_rule = @ranking_rule, facility_id = @facility_id, lat = @lat, lng = @lng
WHERE id = @id
RETURNING *;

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
