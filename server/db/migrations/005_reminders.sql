-- What a member is to be told by mail. The mail itself is worded when it is sent.
CREATE TABLE mail_notices (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  -- No foreign key, as the news of a match's deletion outlives it.
  match_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  cause jsonb NOT NULL,
  due_at timestamptz NOT NULL,
  -- Set for a notice that must not be repeated.
  once_key text,
  -- One process is sending it. If that process dies, the claim runs out.
  claimed_until timestamptz,
  sent boolean NOT NULL DEFAULT false,
  UNIQUE (team_id, match_id, user_id, once_key)
);
CREATE INDEX ON mail_notices (user_id, team_id);
CREATE INDEX ON mail_notices (due_at) WHERE NOT sent;

CREATE INDEX ON matches (starts_at) WHERE status = 'scheduled';

CREATE TABLE nudges (
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  nudged_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, match_id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches ON DELETE CASCADE
);

CREATE TABLE unsubscribe_links (
  hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON unsubscribe_links (user_id);

CREATE TABLE answer_links (
  hash bytea PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  membership_id uuid NOT NULL,
  -- The manager who asked for it. Null for a link in a mail.
  made_by uuid REFERENCES users ON DELETE CASCADE,
  -- Deferred, as the links of a merged player are handed on after their row has gone.
  FOREIGN KEY (team_id, membership_id) REFERENCES memberships INITIALLY DEFERRED
);
CREATE INDEX ON answer_links (team_id, membership_id);
CREATE INDEX ON answer_links (made_by);

CREATE TABLE calendar_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  hash bytea NOT NULL UNIQUE
);
