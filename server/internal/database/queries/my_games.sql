-- name: ListMyTournaments :many
-- Tournaments in play come first, then those to come by date, then past ones from the latest.
SELECT sqlc.embed(tournaments), sqlc.embed(facilities), parts.role::text AS role,
    (CASE WHEN parts.role = 'organizer' AND tournaments.status = 'open' THEN (
        SELECT count(*) FROM enrolments WHERE enrolments.tournament_id = tournaments.id AND enrolments.status = 'pending'
    ) ELSE 0 END)::integer AS pending_team_count
FROM (
    SELECT DISTINCT ON (tournament_id) tournament_id, role FROM tournament_participants
    WHERE user_id = @user_id::uuid
    ORDER BY tournament_id, array_position(ARRAY['organizer', 'player', 'scorer', 'invitee'], role)
) AS parts
JOIN tournaments ON tournaments.id = parts.tournament_id
JOIN facilities ON facilities.id = tournaments.facility_id
ORDER BY
    tournaments.status <> 'running',
    CASE WHEN tournaments.status IN ('draft', 'open', 'running') THEN tournaments.start_date END,
    tournaments.start_date DESC, tournaments.created_at DESC
LIMIT @row_limit::integer;

-- name: ListMatchIDsToConfirm :many
SELECT matches.id FROM matches JOIN tournaments ON tournaments.id = matches.tournament_id
WHERE matches.tournament_id = ANY(@tournament_ids::uuid[]) AND tournaments.status = 'running'
    AND matches.status = 'awaiting_confirmation' AND get_confirmer_id(matches.id) = @user_id::uuid;

-- name: ListMatchIDsToResolve :many
SELECT matches.id FROM matches JOIN tournaments ON tournaments.id = matches.tournament_id
WHERE tournaments.organizer_id = @user_id::uuid AND tournaments.status = 'running' AND matches.status = 'disputed';

-- name: ListUpcomingMatchIDs :many
-- The unfinished matches of the teams that the user captains or is selected to play for.
SELECT matches.id
FROM team_members
JOIN teams ON teams.id = team_members.team_id
JOIN enrolments ON enrolments.team_id = teams.id AND enrolments.status = 'confirmed'
JOIN tournaments ON tournaments.id = enrolments.tournament_id AND tournaments.status = 'running'
JOIN matches ON matches.tournament_id = tournaments.id AND teams.id IN (matches.home_team_id, matches.away_team_id)
WHERE team_members.user_id = @user_id::uuid AND matches.status IN ('scheduled', 'live')
    AND (teams.captain_id = @user_id::uuid OR EXISTS (
        SELECT 1 FROM enrolment_players
        WHERE enrolment_players.enrolment_id = enrolments.id AND enrolment_players.member_id = team_members.id
    ))
ORDER BY matches.scheduled_at
LIMIT @row_limit::integer;
