-- name: GetScoringState :one
-- One statement, so that the match and its log come from one snapshot.
SELECT
    sqlc.embed(matches), tournaments.status AS tournament_status, tournaments.time_zone,
    log.event_types::text[] AS event_types, log.target_seqs::integer[] AS target_seqs,
    log.held_event_ids::uuid[] AS held_event_ids
FROM matches
JOIN tournaments ON tournaments.id = matches.tournament_id
CROSS JOIN (
    SELECT
        array_agg(events.type) AS event_types,
        array_agg(coalesce(events.target_seq, 0)) AS target_seqs,
        array_agg(events.id) FILTER (WHERE events.id = ANY(@event_ids::uuid[])) AS held_event_ids
    FROM (
        SELECT point_events.id, point_events.type, point_events.target_seq
        FROM point_events WHERE point_events.match_id = @match_id ORDER BY point_events.seq
    ) AS events
) AS log
WHERE matches.id = @match_id
    AND (matches.scorer_id = @user_id::uuid OR has_tournament_access(matches.tournament_id, @user_id::uuid));

-- name: StoreEventBatch :execrows
-- Stores the events and the score atomically, or nothing when the match has changed since it was read.
WITH updated_match AS (
    UPDATE matches
    SET status = @status, set_scores = @set_scores, sets_won = @sets_won, play = @play,
        winner_side = @winner_side, result_type = @result_type, event_count = @event_count,
        scoring_device_id = @scoring_device_id, started_at = @started_at, last_event_at = @last_event_at,
        ended_at = @ended_at
    WHERE matches.id = @match_id AND matches.match_version = @expected_match_version
    RETURNING matches.id, matches.scorer_id, matches.last_event_at
)
INSERT INTO point_events (match_id, scorer_id, server_time, seq, id, type, target_seq, device_time)
SELECT
    updated_match.id, updated_match.scorer_id, updated_match.last_event_at,
    unnest(@seqs::integer[]), unnest(@event_ids::uuid[]), unnest(@event_types::text[]),
    nullif(unnest(@target_seqs::integer[]), 0), unnest(@device_times::timestamptz[])
FROM updated_match;

-- name: ListPointEvents :many
SELECT match_id, id, seq, type, target_seq, device_time FROM point_events
WHERE match_id = ANY(@match_ids::uuid[])
ORDER BY match_id, seq;

-- name: ListAssignedMatchIDs :many
SELECT matches.id FROM matches JOIN tournaments ON tournaments.id = matches.tournament_id
WHERE matches.scorer_id = @user_id::uuid AND tournaments.status = 'running'
    AND matches.status IN ('scheduled', 'live', 'awaiting_confirmation')
ORDER BY matches.scheduled_at
LIMIT @row_limit::integer;
