-- Everyone who has a part in a tournament, once for each part.
CREATE VIEW tournament_participants AS
SELECT id AS tournament_id, organizer_id AS user_id, 'organizer'::text AS role FROM tournaments
UNION ALL
SELECT tournament_id, user_id, 'player' FROM enrolment_players
UNION ALL
SELECT enrolments.tournament_id, teams.captain_id, 'player'
FROM enrolments JOIN teams ON teams.id = enrolments.team_id
WHERE enrolments.status <> 'withdrawn'
UNION ALL
SELECT tournament_id, scorer_id, 'scorer' FROM matches
UNION ALL
SELECT tournament_id, user_id, 'invitee' FROM tournament_invitees;

-- The one rule for who may see a tournament and everything under it.
CREATE FUNCTION has_tournament_access(checked_tournament_id uuid, checked_user_id uuid)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM tournaments
        WHERE id = checked_tournament_id AND visibility = 'public' AND opened_at IS NOT NULL
    ) OR EXISTS (
        SELECT FROM tournament_participants
        WHERE tournament_id = checked_tournament_id AND user_id = checked_user_id
    );
END;
$$;

-- Who confirms a result: the captain who opposes the scorer's team, or the losing captain when the
-- scorer is in neither team or in both. The organizer stands in for a captain who is the scorer or
-- does not exist.
CREATE FUNCTION get_confirmer_id(checked_match_id uuid) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
DECLARE
    checked_match matches := (SELECT matches FROM matches WHERE id = checked_match_id);
    is_scorer_home boolean := EXISTS (
        SELECT FROM team_members WHERE team_id = checked_match.home_team_id AND user_id = checked_match.scorer_id
    );
    is_scorer_away boolean := EXISTS (
        SELECT FROM team_members WHERE team_id = checked_match.away_team_id AND user_id = checked_match.scorer_id
    );
    confirming_team_id uuid := CASE
        WHEN is_scorer_home AND NOT is_scorer_away THEN checked_match.away_team_id
        WHEN is_scorer_away AND NOT is_scorer_home THEN checked_match.home_team_id
        WHEN checked_match.winner_side = 'home' THEN checked_match.away_team_id
        ELSE checked_match.home_team_id
    END;
BEGIN
    RETURN coalesce(
        (SELECT nullif(captain_id, checked_match.scorer_id) FROM teams WHERE id = confirming_team_id),
        (SELECT organizer_id FROM tournaments WHERE id = checked_match.tournament_id)
    );
END;
$$;
