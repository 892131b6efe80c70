-- name: InsertDecisions :copyfrom
INSERT INTO result_decisions (match_id, author_id, author_side, action, reason, set_scores, result_type, decided_at)
VALUES (@match_id, @author_id, @author_side, @action, @reason, @set_scores, @result_type, @decided_at);

-- name: ListMatchDecisions :many
SELECT sqlc.embed(result_decisions), users.display_name AS author_name
FROM result_decisions LEFT JOIN users ON users.id = result_decisions.author_id
WHERE result_decisions.match_id = @match_id
ORDER BY result_decisions.decision_order;

-- name: ListOpenDisputes :many
-- The last decision on a disputed match is always its dispute.
SELECT sqlc.embed(result_decisions), users.display_name AS author_name
FROM matches
JOIN result_decisions ON result_decisions.match_id = matches.id AND result_decisions.decision_order = (
    SELECT max(decisions.decision_order) FROM result_decisions AS decisions WHERE decisions.match_id = matches.id
)
LEFT JOIN users ON users.id = result_decisions.author_id
WHERE matches.tournament_id = @tournament_id AND matches.status = 'disputed'
ORDER BY result_decisions.decision_order;

-- name: ListRejectedLogs :many
SELECT rejected_logs.id, rejected_logs.events, rejected_logs.uploaded_at, users.display_name AS author_name
FROM rejected_logs LEFT JOIN users ON users.id = rejected_logs.author_id
WHERE rejected_logs.match_id = @match_id
ORDER BY rejected_logs.uploaded_at, rejected_logs.id;

-- name: GetMatchCaptains :one
SELECT home_teams.captain_id AS home_captain_id, away_teams.captain_id AS away_captain_id
FROM matches
LEFT JOIN teams AS home_teams ON home_teams.id = matches.home_team_id
LEFT JOIN teams AS away_teams ON away_teams.id = matches.away_team_id
WHERE matches.id = @id;

-- name: ListTournamentsWithOverdueResults :many
SELECT DISTINCT matches.tournament_id
FROM matches JOIN tournaments ON tournaments.id = matches.tournament_id
WHERE matches.status = 'awaiting_confirmation' AND matches.ended_at <= @ended_before::timestamptz
    AND tournaments.status = 'running';

-- name: LockOverdueMatches :many
SELECT * FROM matches
WHERE tournament_id = @tournament_id AND status = 'awaiting_confirmation' AND ended_at <= @ended_before::timestamptz
FOR NO KEY UPDATE;
