CREATE TABLE teams (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    discipline text NOT NULL CHECK (discipline IN ('indoor6', 'beach2', 'beach3', 'beach4', 'green')),
    captain_id uuid REFERENCES users ON DELETE SET NULL,
    invite_code text UNIQUE,
    logo_name text,
    is_organizer_added boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- A deleted team keeps its row, because finished tournaments still show it.
    deleted_at timestamptz
);
CREATE INDEX ON teams (captain_id);

-- A member is a user or a guest.
CREATE TABLE team_members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    guest_name text,
    guest_birth_date date,
    guest_gender text CHECK (guest_gender IN ('female', 'male', 'other')),
    role text NOT NULL DEFAULT 'any' CHECK (role IN ('setter', 'outside', 'opposite', 'middle', 'libero', 'any')),
    joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (team_id, user_id),
    CONSTRAINT team_members_user_or_guest CHECK (num_nonnulls(user_id, guest_name) = 1)
);
CREATE INDEX ON team_members (user_id);
