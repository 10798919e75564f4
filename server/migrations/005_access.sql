-- A shared code opens its competition. A personal code opens every sport that its athlete is entered in.
CREATE TABLE invitation_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid REFERENCES competitions ON DELETE CASCADE,
  athlete_id uuid REFERENCES athletes ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  -- The value in the QR code of a personal code's pass. It grants no access.
  pass_payload text NOT NULL UNIQUE DEFAULT 'loadcall-pass:' || gen_random_uuid(),
  created_at timestamptz NOT NULL,
  revoked_at timestamptz,
  CHECK (num_nonnulls(competition_id, athlete_id) = 1)
);
CREATE INDEX ON invitation_codes (competition_id);
CREATE INDEX ON invitation_codes (athlete_id);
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

-- Recent wrong invitation codes, from which a device's lockout is derived.
CREATE TABLE unlock_failures (
  device_id text NOT NULL,
  failed_at timestamptz NOT NULL
);
CREATE INDEX ON unlock_failures (device_id);
CREATE INDEX ON unlock_failures (failed_at);
