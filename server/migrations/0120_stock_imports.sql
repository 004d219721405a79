-- An import never links its file, so both are deleted a day after the upload.
CREATE TABLE stock_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  file_id uuid NOT NULL UNIQUE REFERENCES files ON DELETE CASCADE,
  previewed_at timestamptz,
  applied_at timestamptz,
  CHECK (applied_at IS NULL OR previewed_at IS NOT NULL)
);

-- One row for each quantity of the latest preview, and for each row or cell that cannot be read.
CREATE TABLE stock_import_entries (
  import_id uuid NOT NULL REFERENCES stock_imports ON DELETE CASCADE,
  position integer NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('faulty', 'conflict', 'changed', 'new', 'unchanged')),
  sheet_name text NOT NULL,
  row_number integer NOT NULL,
  style text NOT NULL,
  colour text NOT NULL,
  size text NOT NULL,
  qty integer CHECK (qty >= 0),
  current_qty integer,
  -- The {code, values} of an error.
  fault jsonb,
  exported_at timestamptz,
  -- The remaining columns apply only to a style that does not exist yet.
  name text,
  category text,
  unit quantity_unit,
  price price,
  currency currency_code NOT NULL,
  PRIMARY KEY (import_id, outcome, position),
  CHECK ((outcome = 'faulty') = (fault IS NOT NULL)),
  CHECK (outcome = 'faulty' OR qty IS NOT NULL)
);

-- Returns an object from style_key to item id. An import looks styles up in it instead of joining
-- stock_items, whose statistics miss the thousands of rows that the import has just added.
CREATE FUNCTION get_stock_item_ids_by_style(owner_business_id uuid) RETURNS jsonb LANGUAGE sql STABLE
RETURN (
  SELECT jsonb_object_agg(style_key, id) FROM stock_items
  WHERE business_id = owner_business_id AND archived_at IS NULL
);
