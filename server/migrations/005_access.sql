-- A code with an athlete is personal and opens every sport that the athlete is entered in.
CREATE TABLE invitation_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  athlete_id uuid REFERENCES athletes ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX ON invitation_codes (competition_id);
CREATE UNIQUE INDEX ON invitation_codes (athlete_id) WHERE revoked_at IS NULL;

-- One row per redemption. A repeated device_id gets a new row, because a device id proves nothing.
CREATE TABLE participants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  invitation_code_id uuid NOT NULL REFERENCES invitation_codes ON DELETE CASCADE,
  device_id text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  granted_at timestamptz NOT NULL
);
CREATE INDEX ON participants (invitation_code_id);
