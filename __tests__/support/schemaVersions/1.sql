-- Rows as schema version 1 stores them: a pulled project with an unsent edit, and an unsent
-- team-only photo. The test replaces the names that start with $.
INSERT INTO projects (team_id, id, search_text, body) VALUES (
  '$teamId', '$projectId', ' gutters ',
  '{"id": "$projectId", "version": 1, "name": "Gutters", "address": "12 Oak St", "status": "active",
    "captureCount": 0, "contentVersion": 0, "createdAt": "2027-01-08T09:00:00-06:00"}'
);
INSERT INTO server_copies (team_id, entity_id, entity_type, scope_id, version, body)
SELECT team_id, id, 'project', team_id, 1, json_set(body, '$.name', 'Hartley re-roof') FROM projects;

INSERT INTO uploads
  (id, team_id, kind, entity_id, path, state, size_bytes, chunk_size_bytes, created_at_ms, operation, payload)
VALUES (
  '$captureId', '$teamId', 'photo', '$captureId', 'photo.jpg', 'pending', 5, 8388608, 1799421120000,
  'createCapture',
  '{"id": "$captureId", "projectId": "$projectId", "kind": "photo", "sizeBytes": 5, "isInternal": true,
    "takenAt": "2027-01-08T09:12:00.000-06:00"}'
);
INSERT INTO captures (team_id, id, search_text, body)
SELECT team_id, id, '', json_patch(
  payload, '{"uploadState": "pending", "caption": "", "tagIds": [], "voiceCaptions": [], "comments": []}'
) FROM uploads;

INSERT INTO outbox
  (idempotency_key, team_id, entity_type, entity_id, operation, is_create, parent_ids, payload)
VALUES
  ('key-1', '$teamId', 'project', '$projectId', 'updateProject', 0, '[]', '{"name": "Gutters"}'),
  ('key-2', '$teamId', 'capture', '$captureId', 'createCapture', 1, '["$projectId"]',
    (SELECT payload FROM uploads));
