CREATE TABLE enrolments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    enrolment_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    team_id uuid NOT NULL REFERENCES teams,
    status text NOT NULL CHECK (status IN ('pending', 'confirmed', 'withdrawn')),
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT enrolments_one_per_team UNIQUE (tournament_id, team_id)
);
CREATE INDEX ON enrolments (team_id);

-- The selected players of the enrolments that are not withdrawn.
CREATE TABLE enrolment_players (
    enrolment_id uuid NOT NULL REFERENCES enrolments ON DELETE CASCADE,
    tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES team_members ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (enrolment_id, member_id),
    CONSTRAINT enrolment_players_one_team_per_user UNIQUE (tournament_id, user_id)
);
CREATE INDEX ON enrolment_players (member_id);
CREATE INDEX ON enrolment_players (user_id);

-- With tournaments_within_capacity, this refuses an enrolment past the capacity.
CREATE FUNCTION update_confirmed_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    difference integer := (NEW.status IS NOT DISTINCT FROM 'confirmed')::integer
        - (OLD.status IS NOT DISTINCT FROM 'confirmed')::integer;
BEGIN
    UPDATE tournaments SET confirmed_count = confirmed_count + difference
    WHERE id = coalesce(NEW.tournament_id, OLD.tournament_id) AND difference <> 0;
    RETURN NULL;
END;
$$;

CREATE TRIGGER enrolments_update_confirmed_count
AFTER INSERT OR UPDATE OF status OR DELETE ON enrolments
FOR EACH ROW EXECUTE FUNCTION update_confirmed_count();
