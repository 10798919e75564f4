CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  is_administrator boolean NOT NULL DEFAULT false
);

CREATE TABLE roles (
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('organiser', 'volunteer')),
  PRIMARY KEY (competition_id, account_id)
);
CREATE INDEX ON roles (account_id);

-- One code per delivery method, so that an anonymous request for mail cannot void an issued code.
CREATE TABLE sign_in_codes (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  delivery text NOT NULL CHECK (delivery IN ('mail', 'administrator')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, delivery)
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
