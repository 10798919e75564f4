-- One row per venue, shared by its competitions and by all servers.
CREATE TABLE forecasts (
  location_key text PRIMARY KEY,
  next_request_at timestamptz NOT NULL,
  -- Null until the source has answered once.
  forecast jsonb
);

CREATE TABLE wind_limits (
  competition_id uuid PRIMARY KEY REFERENCES competitions ON DELETE CASCADE,
  wind_limit_ms double precision NOT NULL
);

CREATE TABLE wind_readings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  wind_ms double precision NOT NULL,
  gust_ms double precision,
  wind_from_deg double precision NOT NULL,
  measured_at timestamptz NOT NULL
);
CREATE INDEX ON wind_readings (competition_id, measured_at);
