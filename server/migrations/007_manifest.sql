CREATE TABLE aircraft (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  name text NOT NULL,
  capacity integer CHECK (capacity > 0)
);
