ALTER TABLE "loads" ADD COLUMN "ticket" text;
--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "trail" json;
--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "trail" json;
--> statement-breakpoint
ALTER TABLE "materials" ADD COLUMN "trail" json;
--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "trail" json;
--> statement-breakpoint
ALTER TABLE "loads" ADD COLUMN "trail" json;
--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "entered_by" json, ADD COLUMN "corrected_at" timestamptz;
--> statement-breakpoint
ALTER TABLE "loads" ADD COLUMN "entered_by" json, ADD COLUMN "corrected_at" timestamptz;
--> statement-breakpoint
ALTER TABLE "write_log" ADD COLUMN "earlier" json;
--> statement-breakpoint
-- The log tells who entered and changed each record, and what it was before. A record that only its
-- own person wrote, and only once, needs none of this.
CREATE TEMPORARY TABLE "told" AS
SELECT log.company_id, log.record_id, log.write_id, log.user_id, log.received_at, log.payload::jsonb AS payload,
  json_build_object('userId', log.user_id, 'displayName', coalesce(users.display_name, '')) AS editor,
  least((log.payload ->> 'updatedAt')::timestamptz, log.received_at) AS stamp,
  lag(log.payload::jsonb) OVER in_order AS before,
  lag(log.user_id) OVER in_order AS before_by
FROM write_log log LEFT JOIN users ON users.id = log.user_id
WHERE log.outcome = 'applied' AND log.payload IS NOT NULL AND log.record_id IN (
  SELECT record_id FROM write_log WHERE outcome = 'applied' GROUP BY record_id
  HAVING count(*) > 1 OR bool_or(payload ->> 'userId' <> user_id::text))
WINDOW in_order AS (PARTITION BY log.company_id, log.record_id ORDER BY log.received_at, log.payload ->> 'updatedAt');
--> statement-breakpoint
UPDATE write_log SET earlier = json_build_object('by', before_by, 'record', before)
FROM told
WHERE (write_log.write_id, write_log.user_id, write_log.company_id) = (told.write_id, told.user_id, told.company_id)
  AND told.payload - 'updatedAt' <> before - 'updatedAt';
--> statement-breakpoint
-- A deletion changed nothing else, and a check-out with an older stamp only the end and the break.
CREATE TEMPORARY TABLE "trails" AS
WITH last_changes AS (
  SELECT DISTINCT ON (company_id, record_id, field.key) told.*, field.key
  FROM told, jsonb_each(payload) AS field
  WHERE field.value <> before -> field.key AND field.key NOT IN ('updatedAt', 'tracking') AND CASE
    WHEN payload ->> 'deleted' = 'true' THEN field.key = 'deleted'
    WHEN payload ->> 'updatedAt' <= before ->> 'updatedAt' THEN field.key IN ('state', 'endAt', 'breakMinutes')
    ELSE true END
  ORDER BY company_id, record_id, field.key, received_at DESC, stamp DESC
), marks AS (
  SELECT company_id, record_id, json_agg(json_build_object(
    'id', write_id, 'fields', json_build_array(key), 'by', editor, 'whole', true,
    'at', to_char(stamp AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'since', to_char(stamp AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) ORDER BY stamp) AS marks
  FROM last_changes GROUP BY company_id, record_id
), last_writes AS (
  SELECT company_id, record_id, user_id, max(received_at) AS at, bool_or(payload ->> 'userId' <> user_id::text) AS is_other,
    (array_agg(editor) FILTER (WHERE before IS NULL))[1] AS creator
  FROM told GROUP BY company_id, record_id, user_id
), writers AS (
  SELECT company_id, record_id,
    json_object_agg(user_id, to_char(at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) AS writers,
    max(at) FILTER (WHERE is_other) AS corrected_at,
    (array_agg(creator) FILTER (WHERE is_other AND creator IS NOT NULL))[1] AS entered_by
  FROM last_writes GROUP BY company_id, record_id
)
SELECT company_id, record_id, corrected_at, entered_by,
  json_build_object('marks', coalesce(marks, '[]'), 'losses', '[]'::json, 'writers', writers) AS trail
FROM writers LEFT JOIN marks USING (company_id, record_id);
--> statement-breakpoint
UPDATE sites SET trail = trails.trail
FROM trails WHERE (sites.id, sites.company_id) = (record_id, trails.company_id);
--> statement-breakpoint
UPDATE vehicles SET trail = trails.trail
FROM trails WHERE (vehicles.id, vehicles.company_id) = (record_id, trails.company_id);
--> statement-breakpoint
UPDATE materials SET trail = trails.trail
FROM trails WHERE (materials.id, materials.company_id) = (record_id, trails.company_id);
--> statement-breakpoint
UPDATE shifts SET trail = trails.trail, entered_by = trails.entered_by, corrected_at = trails.corrected_at
FROM trails WHERE (shifts.id, shifts.company_id) = (record_id, trails.company_id);
--> statement-breakpoint
UPDATE loads SET trail = trails.trail, entered_by = trails.entered_by, corrected_at = trails.corrected_at
FROM trails WHERE (loads.id, loads.company_id) = (record_id, trails.company_id);
--> statement-breakpoint
DROP TABLE "told", "trails";
--> statement-breakpoint
CREATE INDEX "shifts_corrected" ON "shifts" USING btree ("company_id","corrected_at") WHERE corrected_at is not null;
--> statement-breakpoint
CREATE INDEX "loads_corrected" ON "loads" USING btree ("company_id","corrected_at") WHERE corrected_at is not null;
--> statement-breakpoint
CREATE INDEX "write_log_versions" ON "write_log" USING btree ("record_id") WHERE earlier is not null;
