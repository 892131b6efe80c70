CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    display_name text,
    birth_date date,
    gender text CHECK (gender IN ('female', 'male', 'other')),
    push_token text,
    notify_results boolean NOT NULL DEFAULT true,
    notify_schedule boolean NOT NULL DEFAULT true,
    notify_scoring boolean NOT NULL DEFAULT true,
    notify_by_email boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT users_profile_complete CHECK (num_nulls(display_name, birth_date, gender) IN (0, 3))
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row per address: its current code, and the failures that count toward its lockout.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea,
    expires_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    locked_until timestamptz
);

CREATE TABLE sign_in_code_requests (
    email text NOT NULL,
    ip_address text NOT NULL,
    requested_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_code_requests (email, requested_at);
CREATE INDEX ON sign_in_code_requests (ip_address, requested_at);
