-- A business has no row here until it first saves its profile.
CREATE TABLE profiles (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  categories text[] NOT NULL,
  services text[] NOT NULL,
  quality_level text CHECK (quality_level IN ('basic', 'mid', 'premium')),
  language language_code NOT NULL,
  description_en text NOT NULL,
  description_zh text NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  position integer NOT NULL,
  name text NOT NULL,
  city text NOT NULL,
  UNIQUE (business_id, position) DEFERRABLE
);

CREATE TABLE work_modes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  position integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('ready_stock', 'branded_ready_stock', 'custom', 'materials')),
  moq integer NOT NULL CHECK (moq >= 1),
  dispatch_days integer NOT NULL CHECK (dispatch_days BETWEEN 0 AND 365),
  UNIQUE (business_id, kind) DEFERRABLE
);

CREATE TABLE certificates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  position integer NOT NULL,
  name text NOT NULL,
  file_id uuid NOT NULL REFERENCES files,
  expires_on date,
  is_expiry_notified boolean NOT NULL DEFAULT false,
  UNIQUE (business_id, position) DEFERRABLE
);
CREATE INDEX ON certificates (file_id);
CREATE INDEX ON certificates (expires_on) WHERE NOT is_expiry_notified;

CREATE TABLE profile_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  position integer NOT NULL CHECK (position BETWEEN 1 AND 6),
  file_id uuid NOT NULL REFERENCES files,
  UNIQUE (business_id, position) DEFERRABLE
);
CREATE INDEX ON profile_photos (file_id);

-- The order and the search of the supplier directory.
CREATE INDEX businesses_directory_order ON businesses (status, lower(name), id);
CREATE INDEX businesses_directory_search ON businesses USING gin (name gin_trgm_ops, city gin_trgm_ops);
CREATE INDEX ON businesses USING gin (list_characters(name), list_characters(city));
CREATE INDEX ON profiles USING gin (description_en gin_trgm_ops, description_zh gin_trgm_ops, categories, services);
CREATE INDEX ON profiles USING gin (list_characters(description_en), list_characters(description_zh));
CREATE INDEX ON sites USING gin (city gin_trgm_ops, list_characters(city));
CREATE INDEX ON certificates USING gin (name gin_trgm_ops, list_characters(name));

-- The contract's Profile of every business, with empty values until its first save.
CREATE VIEW business_profiles AS
SELECT
  businesses.id AS business_id,
  json_build_object(
    'legalName', businesses.name,
    'city', businesses.city,
    'language', profiles.language,
    'description', json_build_object(
      'en', coalesce(profiles.description_en, ''), 'zh', coalesce(profiles.description_zh, '')
    ),
    'categories', coalesce(profiles.categories, '{}'),
    'services', coalesce(profiles.services, '{}'),
    'qualityLevel', profiles.quality_level,
    'workModes', ARRAY(
      SELECT json_build_object('kind', kind, 'moq', moq, 'dispatchDays', dispatch_days)
      FROM work_modes WHERE business_id = businesses.id ORDER BY position
    ),
    'sites', ARRAY(
      SELECT json_build_object('name', sites.name, 'city', sites.city)
      FROM sites WHERE business_id = businesses.id ORDER BY position
    ),
    'certificates', ARRAY(
      SELECT json_build_object('name', certificates.name, 'file', get_file_json(file_id), 'expiresOn', expires_on)
      FROM certificates WHERE business_id = businesses.id ORDER BY position
    ),
    'photos', ARRAY(
      SELECT get_file_json(file_id) FROM profile_photos WHERE business_id = businesses.id ORDER BY position
    ),
    'types', businesses.types,
    'country', businesses.country,
    'updatedAt', profiles.updated_at
  ) AS profile
FROM businesses
LEFT JOIN profiles ON profiles.business_id = businesses.id;
