-- A shared code has a competition_id, and a personal code an athlete_id.
CREATE TABLE invitation_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid REFERENCES competitions ON DELETE CASCADE,
  athlete_id uuid REFERENCES athletes ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  -- The value in the QR code of a personal code's pass. It grants no access.
  pass_payload text NOT NULL UNIQUE DEFAULT 'loadcall-pass:' || gen_random_uuid(),
  -- The accounts to which a personal code has been shown.
  reader_ids uuid[] NOT NULL DEFAULT '{}',
  -- Sports that the athlete entered after the code was shown to an account that does not organise them.
  excluded_sport_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  revoked_at timestamptz,
  CHECK (num_nonnulls(competition_id, athlete_id) = 1)
);
CREATE INDEX ON invitation_codes (competition_id);
CREATE INDEX ON invitation_codes (athlete_id);
CREATE UNIQUE INDEX ON invitation_codes (athlete_id) WHERE revoked_at IS NULL AND excluded_sport_ids = '{}';

-- Each code that is not revoked, with the competitions that it opens.
CREATE VIEW active_codes AS
  SELECT id, code, athlete_id, pass_payload,
         CASE WHEN athlete_id IS NULL THEN ARRAY[competition_id]
              ELSE ARRAY(SELECT competition_id FROM entries
                         WHERE athlete_id = codes.athlete_id AND competition_id <> ALL(excluded_sport_ids)
                         ORDER BY 1)
         END AS competition_ids
  FROM invitation_codes codes WHERE revoked_at IS NULL;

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
