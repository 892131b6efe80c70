-- name: ListMatchesByID :many
SELECT
    sqlc.embed(matches),
    tournaments.name AS tournament_name, tournaments.status AS tournament_status,
    tournaments.discipline, tournaments.time_zone,
    -- Every facility has a "Court 1", so a court outside the main venue is named with its facility.
    concat_ws(' · ', courts.label, other_facilities.name)::text AS court_label,
    pools.name AS pool_name, scorers.display_name AS scorer_name,
    home_teams.name AS home_team_name, home_teams.logo_name AS home_logo_name,
    away_teams.name AS away_team_name, away_teams.logo_name AS away_logo_name
FROM matches
JOIN tournaments ON tournaments.id = matches.tournament_id
JOIN courts ON courts.id = matches.court_id
LEFT JOIN facilities AS other_facilities
    ON other_facilities.id = courts.facility_id AND other_facilities.id <> tournaments.facility_id
LEFT JOIN pools ON pools.id = matches.pool_id
LEFT JOIN users AS scorers ON scorers.id = matches.scorer_id
LEFT JOIN teams AS home_teams ON home_teams.id = matches.home_team_id
LEFT JOIN teams AS away_teams ON away_teams.id = matches.away_team_id
WHERE matches.id = ANY(@ids::uuid[])
ORDER BY matches.scheduled_at, other_facilities.id NULLS FIRST, courts.sort_index, matches.id;

-- name: GetMatchRoles :one
SELECT
    (tournaments.organizer_id IS NOT DISTINCT FROM @user_id::uuid)::boolean AS is_organizer,
    (matches.scorer_id IS NOT DISTINCT FROM @user_id::uuid)::boolean AS is_scorer,
    (matches.status = 'awaiting_confirmation'
        AND get_confirmer_id(matches.id) IS NOT DISTINCT FROM @user_id::uuid)::boolean AS is_confirmer,
    EXISTS (
        SELECT 1 FROM teams
        WHERE teams.id IN (matches.home_team_id, matches.away_team_id) AND teams.captain_id = @user_id::uuid
    ) AS is_captain
FROM matches JOIN tournaments ON tournaments.id = matches.tournament_id
WHERE matches.id = @id AND has_tournament_access(matches.tournament_id, @user_id::uuid);

-- name: ListConfirmerIDs :many
-- Returns no row when the confirmer's account has been deleted.
SELECT users.id FROM users WHERE users.id = (SELECT get_confirmer_id(@match_id::uuid));
