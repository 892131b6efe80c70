CREATE TABLE pools (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    name text NOT NULL,
    sort_index integer NOT NULL,
    UNIQUE (tournament_id, sort_index)
);

CREATE TABLE pool_teams (
    pool_id uuid NOT NULL REFERENCES pools ON DELETE CASCADE,
    team_id uuid NOT NULL REFERENCES teams,
    -- True for a team withdrawn before its pool ended. One withdrawn later keeps its bracket slot and forfeits there.
    has_lost_seeding boolean NOT NULL DEFAULT false,
    PRIMARY KEY (pool_id, team_id)
);

CREATE TABLE matches (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    pool_id uuid REFERENCES pools ON DELETE CASCADE,
    -- The round, slot and sources of a bracket match, as the API's BracketPosition.
    bracket jsonb,
    home_team_id uuid REFERENCES teams,
    away_team_id uuid REFERENCES teams,
    court_id uuid NOT NULL REFERENCES courts,
    scheduled_at timestamptz NOT NULL,
    rules jsonb NOT NULL,
    scorer_id uuid REFERENCES users ON DELETE SET NULL,
    scoring_device_id uuid,
    scoring_epoch integer NOT NULL DEFAULT 1,
    match_version integer NOT NULL DEFAULT 1,
    event_count integer NOT NULL DEFAULT 0,
    status text NOT NULL DEFAULT 'scheduled'
        CHECK (status IN ('scheduled', 'live', 'awaiting_confirmation', 'disputed', 'final')),
    set_scores jsonb NOT NULL DEFAULT '[]',
    sets_won jsonb NOT NULL DEFAULT '{"home": 0, "away": 0}',
    -- The API's PlayState, while the match is live.
    play jsonb,
    winner_side text CHECK (winner_side IN ('home', 'away')),
    result_type text CHECK (result_type IN ('played', 'forfeit', 'retired')),
    conceding_side text CHECK (conceding_side IN ('home', 'away', 'both')),
    started_at timestamptz,
    last_event_at timestamptz,
    -- When the match last ended. An undo keeps it, so that a dispute stays possible.
    ended_at timestamptz,
    finalised_at timestamptz,
    CONSTRAINT matches_pool_or_bracket CHECK (num_nonnulls(pool_id, bracket) = 1),
    CONSTRAINT matches_teams_differ CHECK (home_team_id <> away_team_id)
) WITH (fillfactor = 80); -- Every point rewrites its match row; free space keeps that on one page.
CREATE INDEX ON matches (tournament_id, scheduled_at);
CREATE INDEX ON matches (pool_id);
CREATE INDEX ON matches (court_id);
CREATE INDEX ON matches (scorer_id, tournament_id);
CREATE INDEX ON matches (home_team_id);
CREATE INDEX ON matches (away_team_id);
CREATE INDEX ON matches (ended_at) WHERE status = 'awaiting_confirmation';

CREATE TABLE point_events (
    match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
    seq integer NOT NULL CHECK (seq >= 1),
    id uuid NOT NULL,
    type text NOT NULL CHECK (type IN (
        'point_home', 'point_away', 'timeout_home', 'timeout_away', 'set_end', 'undo',
        'first_serve_home', 'first_serve_away'
    )),
    target_seq integer,
    device_time timestamptz NOT NULL,
    server_time timestamptz NOT NULL,
    scorer_id uuid REFERENCES users ON DELETE SET NULL,
    PRIMARY KEY (match_id, seq),
    CONSTRAINT point_events_unique_id UNIQUE (match_id, id),
    CONSTRAINT point_events_undo_has_target CHECK ((type = 'undo') = (target_seq IS NOT NULL))
);
CREATE INDEX ON point_events (scorer_id);

CREATE TABLE rejected_logs (
    match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
    id uuid NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    -- An array of the API's PointEvent.
    events jsonb NOT NULL,
    -- True for an accepted log that a reset moved here; those do not count toward the upload limit.
    is_from_reset boolean NOT NULL DEFAULT false,
    uploaded_at timestamptz NOT NULL,
    PRIMARY KEY (match_id, id)
);
CREATE INDEX ON rejected_logs (author_id);

CREATE TABLE result_decisions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    decision_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    author_side text CHECK (author_side IN ('home', 'away')),
    action text NOT NULL CHECK (action IN ('confirm', 'dispute', 'finalise', 'resolve', 'enter', 'correct')),
    reason text,
    set_scores jsonb NOT NULL,
    result_type text CHECK (result_type IN ('played', 'forfeit', 'retired')),
    decided_at timestamptz NOT NULL
);
CREATE INDEX ON result_decisions (match_id);
CREATE INDEX ON result_decisions (author_id);

-- Clients order snapshots by match_version, and scoring uses it to detect a concurrent change.
CREATE FUNCTION increase_match_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.match_version := OLD.match_version + 1;
    RETURN NEW;
END;
$$;

CREATE TRIGGER matches_increase_version
BEFORE UPDATE ON matches
FOR EACH ROW EXECUTE FUNCTION increase_match_version();
