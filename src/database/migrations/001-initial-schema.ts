/** A released migration never changes, so this file imports no constant. */
export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE contacts (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    phone TEXT NOT NULL,
    type TEXT NOT NULL,
    note TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,

  `CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    display_name TEXT,
    medical_notes TEXT,
    help_template TEXT NOT NULL
  )`,
  `INSERT INTO profile (id, help_template) VALUES (1,
    'EMERGENCY: {name} needs help. Trip: {activeTrip or ''none''}. Time: {local time}. Notes: {medicalNotes}. Please contact local emergency services.'
  )`,

  `CREATE TABLE trips (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    start_date TEXT NOT NULL,
    end_date TEXT CHECK (end_date >= start_date),
    expected_return_time TEXT,
    notes TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('planned', 'active', 'ended')),
    created_at INTEGER NOT NULL
  )`,
  `CREATE UNIQUE INDEX trips_single_active ON trips (status) WHERE status = 'active'`,
  `CREATE INDEX trips_by_start_date ON trips (start_date, created_at, id)`,
  `CREATE INDEX trips_planned ON trips (start_date, created_at) WHERE status = 'planned'`,

  `CREATE TABLE trip_entries (
    id TEXT PRIMARY KEY NOT NULL,
    trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    text TEXT,
    file_path TEXT,
    duration_sec INTEGER,
    levels TEXT,
    created_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL
  )`,
  `CREATE INDEX trip_entries_by_time ON trip_entries (trip_id, created_at, id)`,
  `CREATE INDEX trip_entries_by_kind ON trip_entries (trip_id, kind, created_at, id)`,

  `CREATE TABLE usage_events (
    id TEXT PRIMARY KEY NOT NULL,
    trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    target_type TEXT NOT NULL,
    target_id TEXT NOT NULL,
    tool_name TEXT,
    occurred_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL
  )`,
  `CREATE INDEX usage_events_by_time ON usage_events (trip_id, occurred_at, id)`,

  `CREATE TABLE care_incidents (
    id TEXT PRIMARY KEY NOT NULL,
    started_at INTEGER NOT NULL,
    closed_at INTEGER
  )`,
  // The default is the phone's UTC offset at the time of the insert.
  `CREATE TABLE care_events (
    id TEXT PRIMARY KEY NOT NULL,
    incident_id TEXT NOT NULL REFERENCES care_incidents (id) ON DELETE CASCADE,
    trip_id TEXT REFERENCES trips (id) ON DELETE SET NULL,
    kind TEXT NOT NULL,
    guide_id TEXT,
    occurred_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL
      DEFAULT ((unixepoch('now', 'localtime') - unixepoch('now')) / 60)
  )`,
  `CREATE INDEX care_events_by_incident ON care_events (incident_id, occurred_at)`,
  `CREATE INDEX care_events_by_time ON care_events (trip_id, occurred_at, id)`,

  // The name is random, so that a new database never owns the files of an earlier one.
  `CREATE TABLE media_directory (id INTEGER PRIMARY KEY CHECK (id = 1), path TEXT NOT NULL)`,
  `INSERT INTO media_directory (id, path) VALUES (1, 'media/' || lower(hex(randomblob(8))))`,
];
