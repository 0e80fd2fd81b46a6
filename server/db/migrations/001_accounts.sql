CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  email_confirmed boolean NOT NULL DEFAULT false,
  password_hash text,
  display_name text NOT NULL,
  locale text NOT NULL,
  reminder_minutes integer NOT NULL,
  mail_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_refresh_hash bytea,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (user_id);

CREATE TABLE access_tokens (
  hash bytea PRIMARY KEY,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  -- Repeated from sign_ins, so that checking a token reads one row.
  user_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (sign_in_id);

CREATE TABLE refresh_tokens (
  hash bytea PRIMARY KEY,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  parent_hash bytea,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (sign_in_id);

-- The layout that rate-limiter-flexible expects. `expire` is in milliseconds since 1970.
CREATE TABLE attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
