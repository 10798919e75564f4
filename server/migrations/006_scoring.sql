CREATE TABLE disciplines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  preset text NOT NULL,
  settings jsonb NOT NULL,
  source_ids uuid[] NOT NULL DEFAULT '{}',
  jury_decisions jsonb NOT NULL DEFAULT '[]',
  state text NOT NULL DEFAULT 'provisional' CHECK (state IN ('provisional', 'protest', 'official')),
  revision integer NOT NULL DEFAULT 0,
  -- The scoring input at the time of the declaration, without names, so that anonymising still works.
  official_snapshot jsonb,
  CHECK ((state = 'official') = (official_snapshot IS NOT NULL))
);
CREATE INDEX ON disciplines (competition_id);

-- An entrant's id is the id of its athlete or team.
CREATE TABLE entrants (
  discipline_id uuid NOT NULL REFERENCES disciplines ON DELETE CASCADE,
  athlete_id uuid REFERENCES athletes ON DELETE CASCADE,
  team_id uuid REFERENCES teams ON DELETE CASCADE,
  id uuid GENERATED ALWAYS AS (coalesce(athlete_id, team_id)) STORED,
  jump_order integer NOT NULL,
  disqualified boolean NOT NULL DEFAULT false,
  PRIMARY KEY (discipline_id, id),
  CHECK (num_nonnulls(athlete_id, team_id) = 1)
);
CREATE INDEX ON entrants (athlete_id);
CREATE INDEX ON entrants (team_id);

-- A blank cell has no row. score is an integer in the discipline's smallest unit.
CREATE TABLE scores (
  discipline_id uuid NOT NULL,
  entrant_id uuid NOT NULL,
  is_jump_off boolean NOT NULL,
  round integer NOT NULL CHECK (round > 0),
  score integer CHECK (score >= 0),
  mark text CHECK (mark IN ('RJ', 'DNS', 'DNF', 'CUT')),
  PRIMARY KEY (discipline_id, entrant_id, is_jump_off, round),
  FOREIGN KEY (discipline_id, entrant_id) REFERENCES entrants ON DELETE CASCADE,
  CHECK (num_nonnulls(score, mark) = 1)
);

-- The audit log. entrant_id is null for a change of the discipline's state.
CREATE TABLE corrections (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  discipline_id uuid NOT NULL REFERENCES disciplines ON DELETE CASCADE,
  entrant_id uuid,
  kind text NOT NULL CHECK (kind IN ('score', 'import', 'disqualification', 'state')),
  round integer,
  is_jump_off boolean NOT NULL,
  old_value text NOT NULL,
  new_value text NOT NULL,
  reason text,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON corrections (discipline_id, entrant_id);
