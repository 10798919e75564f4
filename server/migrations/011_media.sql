CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  client_id text,
  title text NOT NULL,
  reserved boolean NOT NULL,
  -- The file's name under MEDIA_DIR. A replacement gets a new one.
  file_id uuid NOT NULL,
  mime_type text NOT NULL,
  byte_count integer NOT NULL,
  published_at timestamptz NOT NULL,
  UNIQUE (competition_id, client_id)
);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  -- Not a foreign key: a photo outlives its uploader's account.
  uploader_id uuid NOT NULL,
  uploader_role text NOT NULL CHECK (uploader_role IN ('organiser', 'volunteer')),
  -- SHA-256 of the uploaded bytes, which identifies a retried upload.
  upload_hash text NOT NULL,
  state text NOT NULL CHECK (state IN ('pending', 'published', 'rejected')),
  caption text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (competition_id, uploader_id, upload_hash)
);
CREATE INDEX ON photos (competition_id, state, created_at, id);
CREATE INDEX ON photos (competition_id, uploader_id, created_at, id);
