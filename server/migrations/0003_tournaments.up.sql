CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Haversine distance. The radius equals geo.EarthRadiusKm.
CREATE FUNCTION compute_distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371 * asin(sqrt(least(1,
    (1 - cos(radians(lat2 - lat1))) / 2
    + cos(radians(lat1)) * cos(radians(lat2)) * (1 - cos(radians(lng2 - lng1))) / 2
)));

-- A point on the unit sphere. Chord length orders points as great-circle distance does, and GiST can index it.
CREATE FUNCTION to_unit_vector(lat float8, lng float8) RETURNS cube LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE facilities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    address text NOT NULL,
    -- The name and address without case or diacritics.
    search_text text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    surface text NOT NULL CHECK (surface IN ('indoor', 'sand', 'grass')),
    -- False until a public tournament uses the facility; only its creator finds it until then.
    is_public boolean NOT NULL DEFAULT false,
    created_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON facilities (created_by);
CREATE INDEX facilities_search_text ON facilities USING gin (search_text gin_trgm_ops);
CREATE INDEX facilities_position ON facilities USING gist (to_unit_vector(lat, lng));

CREATE TABLE courts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    label text NOT NULL,
    sort_index integer NOT NULL,
    UNIQUE (facility_id, sort_index)
);

CREATE TABLE tournaments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organizer_id uuid REFERENCES users ON DELETE SET NULL,
    -- Chosen by the app, so that a retried request creates one tournament.
    request_id uuid NOT NULL,
    name text NOT NULL,
    discipline text NOT NULL CHECK (discipline IN ('indoor6', 'beach2', 'beach3', 'beach4', 'green')),
    visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'open', 'running', 'finished', 'cancelled')),
    invite_code text NOT NULL UNIQUE,
    start_date date NOT NULL,
    end_date date NOT NULL,
    time_zone text NOT NULL,
    -- The midnight that ends end_date in time_zone.
    ends_at timestamptz NOT NULL,
    age_category text NOT NULL CHECK (age_category IN ('open', 'u14', 'u16', 'u18', 'u20', 'over35', 'over45')),
    min_women_on_court integer NOT NULL CHECK (min_women_on_court >= 0),
    roster_min integer NOT NULL,
    roster_max integer NOT NULL,
    requires_approval boolean NOT NULL,
    capacity integer NOT NULL CHECK (capacity BETWEEN 2 AND 128),
    -- Maintained by a trigger on enrolments.
    confirmed_count integer NOT NULL DEFAULT 0,
    pool_count integer NOT NULL CHECK (pool_count >= 1),
    advance_per_pool integer NOT NULL CHECK (advance_per_pool >= 1),
    rules jsonb NOT NULL,
    bracket_rules jsonb,
    ranking_rule text NOT NULL CHECK (ranking_rule IN ('points_first', 'wins_first')),
    schedule_settings jsonb,
    champion_team_id uuid REFERENCES teams,
    -- The first court's facility, and a copy of its coordinates for the Discover index.
    facility_id uuid NOT NULL REFERENCES facilities,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    -- Null until enrolment first opens, so that a cancelled draft stays hidden.
    opened_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (organizer_id, request_id),
    CONSTRAINT tournaments_dates_ordered CHECK (start_date <= end_date),
    CONSTRAINT tournaments_roster_ordered CHECK (1 <= roster_min AND roster_min <= roster_max),
    CONSTRAINT tournaments_within_capacity CHECK (confirmed_count BETWEEN 0 AND capacity)
);
CREATE INDEX ON tournaments (facility_id);

-- Covers every column that Discover filters or sorts by, so a search reads only one page of rows from the table.
CREATE INDEX tournaments_discover ON tournaments (lat, lng, ends_at)
INCLUDE (id, start_date, status, discipline, age_category, min_women_on_court, capacity, confirmed_count)
WHERE visibility = 'public' AND status IN ('open', 'running');

CREATE TABLE tournament_courts (
    tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    court_id uuid NOT NULL REFERENCES courts,
    sort_index integer NOT NULL,
    PRIMARY KEY (tournament_id, court_id)
);

CREATE INDEX ON tournament_courts (court_id);

-- The users who opened the current invite.
CREATE TABLE tournament_invitees (
    tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (tournament_id, user_id)
);
CREATE INDEX ON tournament_invitees (user_id);
