const ENTITY_COLUMNS = `
  team_id TEXT NOT NULL,
  id TEXT NOT NULL,
  search_text TEXT NOT NULL,
  body TEXT NOT NULL,
  PRIMARY KEY (team_id, id)`;

const BACK_OFF_COLUMNS = `
  refusal_code TEXT,
  failure_count INTEGER NOT NULL DEFAULT 0,
  failed_at_ms INTEGER NOT NULL DEFAULT 0,
  retry_at_ms INTEGER NOT NULL DEFAULT 0`;

export const initialSchemaSql = `
-- The highest version of each entity that the server has sent. A tombstone has no body.
-- scope_id is the project's id, or the team's id for the team scope.
CREATE TABLE server_copies (
  team_id TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  entity_type TEXT NOT NULL,
  scope_id TEXT NOT NULL,
  version INTEGER NOT NULL,
  body TEXT,
  PRIMARY KEY (team_id, entity_type, entity_id)
);
CREATE INDEX server_copies_by_scope ON server_copies (scope_id);

-- content_version is null until the scope has been pulled to its end once.
CREATE TABLE sync_scopes (
  scope_id TEXT PRIMARY KEY,
  team_id TEXT NOT NULL,
  epoch TEXT NOT NULL,
  cursor TEXT NOT NULL,
  content_version INTEGER
);

-- base_version is the version of the server copy when a deletion was first sent.
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  idempotency_key TEXT NOT NULL,
  team_id TEXT NOT NULL,
  entity_type TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  operation TEXT NOT NULL,
  is_create INTEGER NOT NULL,
  parent_ids TEXT NOT NULL,
  base_version INTEGER,
  ${BACK_OFF_COLUMNS},
  payload TEXT NOT NULL
);
CREATE INDEX outbox_by_entity ON outbox (entity_id, id);

-- One row for each file that this phone made. operation and payload can create its server record.
CREATE TABLE uploads (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  team_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  path TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('saving', 'pending', 'uploaded')),
  size_bytes INTEGER NOT NULL DEFAULT 0,
  received_bytes INTEGER NOT NULL DEFAULT 0,
  chunk_size_bytes INTEGER NOT NULL,
  is_cellular_allowed INTEGER NOT NULL DEFAULT 0,
  ${BACK_OFF_COLUMNS},
  created_at_ms INTEGER NOT NULL,
  uploaded_at_ms INTEGER,
  deleted_at_ms INTEGER,
  deleted_entity TEXT,
  epoch TEXT,
  operation TEXT NOT NULL,
  payload TEXT NOT NULL
);
CREATE INDEX uploads_by_state ON uploads (state, uploaded_at_ms);
CREATE INDEX uploads_by_entity ON uploads (entity_id);
CREATE INDEX uploads_deleted ON uploads (deleted_at_ms) WHERE deleted_at_ms IS NOT NULL;

-- Thumbnails and previews on the phone. rendition_key is null for one that the phone made.
CREATE TABLE rendition_files (
  capture_id TEXT NOT NULL,
  variant TEXT NOT NULL,
  team_id TEXT NOT NULL,
  rendition_key TEXT,
  path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  PRIMARY KEY (capture_id, variant)
);

-- Annotations saved on this phone whose flattened copy has not been made yet.
CREATE TABLE flatten_jobs (
  capture_id TEXT PRIMARY KEY,
  team_id TEXT NOT NULL,
  annotation_id TEXT NOT NULL,
  failure_count INTEGER NOT NULL DEFAULT 0,
  retry_at_ms INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE project_preferences (
  project_id TEXT PRIMARY KEY,
  opened_at_ms INTEGER NOT NULL DEFAULT 0,
  searched_at_ms INTEGER,
  is_kept_offline INTEGER NOT NULL DEFAULT 0
);

-- Screens read the tables below: each body is a server copy with its outbox entries applied.
CREATE TABLE teams (${ENTITY_COLUMNS});
CREATE TABLE memberships (${ENTITY_COLUMNS});
CREATE TABLE tags (${ENTITY_COLUMNS});
CREATE TABLE checklist_templates (${ENTITY_COLUMNS});

CREATE TABLE projects (
  status TEXT AS (body ->> 'status') STORED,
  lat REAL AS (body ->> 'lat') STORED,
  lng REAL AS (body ->> 'lng') STORED,
  cover_id TEXT AS (body ->> '$.cover.id') STORED,
  capture_count INTEGER AS (body ->> 'captureCount') STORED,
  content_version INTEGER AS (body ->> 'contentVersion') STORED,
  active_at_ms INTEGER AS (
    round(unixepoch(coalesce(body ->> 'lastCaptureAt', body ->> 'createdAt'), 'subsec') * 1000)
  ) STORED,
  ${ENTITY_COLUMNS}
);
-- Here and on captures, an index's trailing columns let a long scan skip the wide table rows.
CREATE INDEX projects_by_activity
  ON projects (team_id, status, active_at_ms, id, capture_count, content_version, cover_id);
CREATE INDEX projects_by_latitude ON projects (team_id, status, lat, lng);

CREATE TABLE captures (
  project_id TEXT AS (body ->> 'projectId') STORED,
  author_id TEXT AS (body ->> 'authorId') STORED,
  checklist_item_id TEXT AS (body ->> 'checklistItemId') STORED,
  before_capture_id TEXT AS (body ->> 'beforeCaptureId') STORED,
  area TEXT AS (body ->> 'area') STORED,
  stage TEXT AS (body ->> 'stage') STORED,
  rendition_key TEXT AS (body ->> 'renditionKey') STORED,
  tag_ids TEXT AS (body ->> 'tagIds') STORED,
  unsent_tag_names TEXT AS (body ->> 'unsentTagNames') STORED,
  is_uploaded INTEGER AS (body ->> 'uploadState' = 'uploaded') STORED,
  site_date TEXT AS (substr(body ->> 'takenAt', 1, 10)) STORED,
  taken_at_ms INTEGER AS (round(unixepoch(body ->> 'takenAt', 'subsec') * 1000)) STORED,
  ${ENTITY_COLUMNS}
);
CREATE INDEX captures_by_time ON captures (team_id, taken_at_ms, id, project_id, rendition_key);
CREATE INDEX captures_by_project
  ON captures (team_id, project_id, taken_at_ms, id, is_uploaded, site_date, area, stage, author_id);
CREATE INDEX captures_by_id ON captures (id, team_id, project_id, taken_at_ms);
CREATE INDEX captures_by_checklist_item ON captures (team_id, checklist_item_id)
  WHERE checklist_item_id IS NOT NULL;
CREATE INDEX captures_by_before_capture ON captures (team_id, before_capture_id)
  WHERE before_capture_id IS NOT NULL;

CREATE TABLE checklists (project_id TEXT AS (body ->> 'projectId') STORED, ${ENTITY_COLUMNS});
CREATE INDEX checklists_by_project ON checklists (team_id, project_id);

CREATE TABLE attachments (project_id TEXT AS (body ->> 'projectId') STORED, ${ENTITY_COLUMNS});
CREATE INDEX attachments_by_project ON attachments (team_id, project_id);

CREATE TABLE activities (
  project_id TEXT AS (body ->> 'projectId') STORED,
  at_ms INTEGER AS (round(unixepoch(body ->> 'at', 'subsec') * 1000)) STORED,
  ${ENTITY_COLUMNS}
);
CREATE INDEX activities_by_project ON activities (team_id, project_id, at_ms);
`;
