-- Tables that belong to a company reference each other through (company_id, id), so a row cannot
-- point at another company's row.

CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE DOMAIN locale AS text CHECK (VALUE IN ('es', 'en'));

-- The form in which names are searched and sorted: without case or accents.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN lower(unaccent(value));

CREATE FUNCTION contains_text(value text, query text) RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
  RETURN strpos(fold_text(value), fold_text(btrim(query))) > 0;

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  locales text[] NOT NULL CHECK (cardinality(locales) > 0 AND locales <@ '{es,en}'),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE roles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL CHECK (name IN ('associate', 'supervisor', 'admin')),
  permissions text[] NOT NULL CHECK (permissions <@ '{enroll,message,lock,unlock,release}'),
  UNIQUE (company_id, id),
  UNIQUE (company_id, name)
);

CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  support_phone text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radius_m integer NOT NULL DEFAULT 150 CHECK (radius_m BETWEEN 50 AND 1000),
  UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX one_store_per_name ON stores (company_id, lower(name));
