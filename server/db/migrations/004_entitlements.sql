-- One row for each store purchase. It outlives its buyer's account and its team, so that paid time
-- stays and can be restored.
CREATE TABLE entitlements (
  source text NOT NULL CHECK (source IN ('apple', 'google')),
  purchase_id text NOT NULL,
  -- The purchase_id that this one took over from.
  replaces text,
  product_id text NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  team_id uuid REFERENCES teams ON DELETE SET NULL,
  -- Null once the store has said that it grants nothing.
  expires_at timestamptz,
  unpaid_since timestamptz,
  -- When to ask the store again; null for never.
  check_at timestamptz,
  PRIMARY KEY (source, purchase_id)
);
CREATE INDEX ON entitlements (source, replaces);
CREATE INDEX ON entitlements (user_id);
CREATE INDEX ON entitlements (team_id);
CREATE INDEX ON entitlements (check_at);
