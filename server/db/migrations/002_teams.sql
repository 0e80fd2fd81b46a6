-- `revision` is the team's revision at a row's last change. `stamps` holds when each field was
-- last written, which settles conflicts.

-- One row. A new epoch makes every phone sync afresh.
CREATE TABLE sync_epoch (epoch uuid PRIMARY KEY);
INSERT INTO sync_epoch VALUES (gen_random_uuid());

CREATE TABLE teams (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  sport text NOT NULL,
  time_zone text NOT NULL,
  currency text NOT NULL,
  min_players integer NOT NULL,
  max_players integer,
  crest_url text,
  color text NOT NULL,
  payment_note text NOT NULL,
  invite_code text NOT NULL UNIQUE,
  premium_until timestamptz,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  stamps jsonb,
  -- Raised by any change in the team; edited_revision only by a change to this row.
  revision integer NOT NULL DEFAULT 0,
  edited_revision integer NOT NULL DEFAULT 0
);
CREATE INDEX ON teams (created_by);

CREATE TABLE memberships (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid REFERENCES users,
  player_name text NOT NULL,
  shirt_number integer,
  position text,
  photo_url text,
  role text NOT NULL CHECK (role IN ('manager', 'player')),
  active boolean NOT NULL,
  removed boolean NOT NULL,
  joined_at timestamptz NOT NULL,
  former_ids uuid[] NOT NULL,
  stamps jsonb,
  revision integer NOT NULL,
  PRIMARY KEY (team_id, id),
  -- Deferrable, as a merge moves an account between two rows in one statement.
  UNIQUE (user_id, team_id) DEFERRABLE
);

CREATE TABLE matches (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL UNIQUE,
  series_id uuid,
  import_id text,
  opponent text NOT NULL,
  starts_at timestamptz NOT NULL,
  duration_min integer NOT NULL,
  venue_name text NOT NULL,
  lat double precision,
  lng double precision,
  map_url text,
  is_home boolean NOT NULL,
  notes text NOT NULL,
  max_players integer,
  status text NOT NULL CHECK (status IN ('scheduled', 'finished', 'cancelled')),
  team_score integer,
  opponent_score integer,
  player_of_match_id uuid,
  sequence integer NOT NULL,
  moved_from timestamptz,
  asked_again_at timestamptz,
  stamps jsonb,
  -- Also raised by an answer; edited_revision is not.
  revision integer NOT NULL,
  edited_revision integer NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, player_of_match_id) REFERENCES memberships INITIALLY DEFERRED
);
CREATE INDEX ON matches (team_id, revision);
CREATE INDEX ON matches (team_id, starts_at);
CREATE INDEX ON matches (team_id, series_id) WHERE series_id IS NOT NULL;

CREATE TABLE attendance (
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  response text NOT NULL CHECK (response IN ('going', 'notGoing')),
  waitlisted boolean NOT NULL,
  outdated boolean NOT NULL,
  place integer NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, match_id, membership_id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches ON DELETE CASCADE,
  FOREIGN KEY (team_id, membership_id) REFERENCES memberships INITIALLY DEFERRED
);
CREATE INDEX ON attendance (membership_id);

CREATE TABLE player_stats (
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  goals integer NOT NULL,
  assists integer NOT NULL,
  PRIMARY KEY (team_id, match_id, membership_id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches ON DELETE CASCADE,
  FOREIGN KEY (team_id, membership_id) REFERENCES memberships INITIALLY DEFERRED
);
CREATE INDEX ON player_stats (membership_id);

CREATE TABLE expenses (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  match_id uuid,
  description text NOT NULL,
  amount numeric(7, 2) NOT NULL CHECK (amount > 0),
  currency text NOT NULL,
  category text NOT NULL,
  date date NOT NULL,
  stamps jsonb,
  revision integer NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches INITIALLY DEFERRED
);
CREATE INDEX ON expenses (team_id, revision);
CREATE INDEX ON expenses (match_id);

CREATE TABLE expense_shares (
  team_id uuid NOT NULL,
  expense_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  amount numeric(7, 2) NOT NULL,
  paid numeric(10, 2) NOT NULL,
  PRIMARY KEY (team_id, expense_id, membership_id),
  FOREIGN KEY (team_id, expense_id) REFERENCES expenses ON DELETE CASCADE,
  FOREIGN KEY (team_id, membership_id) REFERENCES memberships INITIALLY DEFERRED
);
CREATE INDEX ON expense_shares (membership_id);

CREATE TABLE tombstones (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  revision integer NOT NULL,
  PRIMARY KEY (team_id, id)
);
CREATE INDEX ON tombstones (team_id, revision);

-- The reply to each write that came with an Idempotency-Key.
CREATE TABLE write_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  receipt jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON write_keys (team_id);
