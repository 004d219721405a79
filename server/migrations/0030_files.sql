CREATE TABLE files (
  id uuid PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('photo', 'document')),
  name text NOT NULL,
  media_type text NOT NULL,
  byte_count integer NOT NULL CHECK (byte_count > 0),
  -- The preview's dimensions, or NULL for a file without a preview.
  width integer,
  height integer,
  created_at timestamptz NOT NULL,
  -- When the file was uploaded or lost its last link. NULL while a record refers to it.
  unlinked_at timestamptz
);
CREATE INDEX ON files (unlinked_at) WHERE unlinked_at IS NOT NULL;

-- Returns the contract's StoredFile, or NULL for a NULL file_id.
CREATE FUNCTION get_file_json(file_id uuid) RETURNS json LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
  RETURN (
    SELECT json_build_object(
      'id', id, 'kind', kind, 'name', name, 'mediaType', media_type, 'byteCount', byte_count,
      'hasPreview', width IS NOT NULL, 'width', width, 'height', height
    )
    FROM files WHERE id = file_id
  );
END $$;

-- Returns an array of StoredFile in the order of file_ids.
CREATE FUNCTION get_files_json(file_ids uuid[]) RETURNS json LANGUAGE sql STABLE
RETURN array_to_json(ARRAY(
  SELECT file FROM unnest(file_ids) WITH ORDINALITY AS entry (id, index), get_file_json(entry.id) AS file
  WHERE file IS NOT NULL ORDER BY entry.index
));
