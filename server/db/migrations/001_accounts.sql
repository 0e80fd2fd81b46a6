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
  method text NOT NULL DEFAULT 'password' CHECK (method IN ('password', 'mail')),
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

-- Tied to a sign-in, so that a phone that has signed out is no longer known.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  user_id uuid NOT NULL
);
CREATE INDEX ON push_tokens (sign_in_id);

-- By address, which may have no account yet. The hashes are null until the mail is sent.
CREATE TABLE mail_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'confirmEmail', 'deleteAccount')),
  email text NOT NULL,
  locale text,
  code_hash bytea,
  token_hash bytea UNIQUE,
  wrong_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON mail_codes (email);

-- The layout that rate-limiter-flexible expects. `expire` is in milliseconds since 1970.
CREATE TABLE attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
