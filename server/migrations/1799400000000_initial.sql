CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- One row for each sign-in. "generation" is that of the newest refresh token that has been used.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  generation integer NOT NULL DEFAULT 0,
  used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE mail_codes (
  email text NOT NULL,
  purpose text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE herds (
  id uuid PRIMARY KEY,
  plan text NOT NULL DEFAULT 'basic',
  last_receipt bigint NOT NULL DEFAULT 0
);

CREATE TABLE members (
  herd_id uuid NOT NULL REFERENCES herds ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'helper')),
  PRIMARY KEY (user_id, herd_id)
);
CREATE INDEX ON members (herd_id);

-- Addressed to an e-mail, so that inviting works the same whether or not it has an account.
CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  herd_id uuid NOT NULL REFERENCES herds ON DELETE CASCADE,
  email text NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (herd_id, email)
);
CREATE INDEX ON invitations (email);

-- The tables below are written in bulk under the herd's lock. They have no foreign key to "herds",
-- whose check would run once a row; deleting a herd clears them explicitly.

-- "body" is the row exactly as a pull sends it. JSON text also holds what jsonb cannot: \u0000 and
-- lone surrogates.
CREATE TABLE records (
  herd_id uuid NOT NULL,
  id uuid NOT NULL,
  table_name text NOT NULL,
  receipt bigint NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (herd_id, id)
);
CREATE INDEX ON records (herd_id, receipt);

CREATE TABLE verdicts (
  herd_id uuid NOT NULL,
  action_id uuid NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (herd_id, action_id)
);

-- One row for each edit, including an edit that lost a conflict.
CREATE TABLE record_edits (
  herd_id uuid NOT NULL,
  record_id uuid NOT NULL,
  receipt bigint NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (herd_id, record_id, receipt)
);

-- Every receipt that was issued, as one range for each write.
CREATE TABLE receipt_ranges (
  herd_id uuid NOT NULL,
  first_receipt bigint NOT NULL,
  last_receipt bigint NOT NULL,
  PRIMARY KEY (herd_id, last_receipt)
);
