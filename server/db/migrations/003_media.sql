-- A picture is its uploader's until it becomes a crest or a photo, and from then on its team's.
-- It is deleted with whichever of the two holds it.
CREATE TABLE pictures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid REFERENCES users ON DELETE CASCADE,
  team_id uuid REFERENCES teams ON DELETE CASCADE,
  content_type text NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(uploader_id, team_id) = 1)
);
CREATE INDEX ON pictures (uploader_id) WHERE uploader_id IS NOT NULL;
CREATE INDEX ON pictures (team_id);

-- JPEG and PNG are compressed already.
ALTER TABLE pictures ALTER content SET STORAGE EXTERNAL;
