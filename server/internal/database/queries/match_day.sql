-- name: UpdateMatches :batchexec
-- The caller holds the lock of each match.
UPDATE matches
SET home_team_id = @home_team_id, away_team_id = @away_team_id, scorer_id = @scorer_id,
    scoring_device_id = @scoring_device_id, scoring_epoch = @scoring_epoch, event_count = @event_count,
    status = @status, set_scores = @set_scores, sets_won = @sets_won, play = @play, winner_side = @winner_side,
    result_type = @result_type, conceding_side = @conceding_side, started_at = @started_at,
    last_event_at = @last_event_at, ended_at = @ended_at, finalised_at = @finalised_at
WHERE id = @id;

-- name: DeletePointEvents :exec
DELETE FROM point_events WHERE match_id = @match_id;

-- name: ListScorerCandidates :many
SELECT users.id, users.display_name::text AS display_name, user_teams.name AS team_name
FROM users
LEFT JOIN teams AS user_teams ON user_teams.id = (
    SELECT enrolments.team_id
    FROM team_members JOIN enrolments ON enrolments.team_id = team_members.team_id
    WHERE team_members.user_id = users.id AND enrolments.tournament_id = @tournament_id
        AND enrolments.status = 'confirmed'
    -- A member of two enrolled teams is shown with the one that selected them.
    ORDER BY EXISTS (
        SELECT FROM enrolment_players WHERE enrolment_id = enrolments.id AND member_id = team_members.id
    ) DESC, enrolments.enrolment_order
    LIMIT 1
)
WHERE users.display_name IS NOT NULL AND users.id IN (
    SELECT tournament_participants.user_id FROM tournament_participants
    WHERE tournament_participants.tournament_id = @tournament_id
)
ORDER BY lower(users.display_name), users.id;

-- name: LockCourtMatchesToScore :many
SELECT * FROM matches
WHERE tournament_id = @tournament_id AND court_id = @court_id AND status IN ('scheduled', 'live')
ORDER BY scheduled_at
FOR NO KEY UPDATE;

-- name: LockUnfinishedTeamMatches :many
SELECT * FROM matches
WHERE tournament_id = @tournament_id AND status <> 'final' AND @team_id::uuid IN (home_team_id, away_team_id)
FOR NO KEY UPDATE;

-- name: MarkSeedingLost :exec
-- Changes nothing once the team's pool has ended.
UPDATE pool_teams SET has_lost_seeding = true
WHERE pool_teams.team_id = @team_id AND pool_teams.pool_id IN (
    SELECT matches.pool_id FROM matches WHERE matches.tournament_id = @tournament_id AND matches.status <> 'final'
);

-- name: LockMatchesToProgress :exec
-- The matches that a result elsewhere can change: the bracket's, and those of withdrawn teams.
SELECT FROM matches
WHERE matches.tournament_id = @tournament_id AND (matches.bracket IS NOT NULL OR EXISTS (
    SELECT FROM enrolments
    WHERE enrolments.tournament_id = @tournament_id AND enrolments.status = 'withdrawn'
        AND enrolments.team_id IN (matches.home_team_id, matches.away_team_id)
))
FOR NO KEY UPDATE OF matches;

-- name: UpdateTournamentOutcome :exec
UPDATE tournaments SET status = @status, champion_team_id = @champion_team_id WHERE id = @id;
