-- A database as version 1 wrote it. Never edit: each released schema has its own file.
CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  json_value TEXT NOT NULL
);
CREATE TABLE saved_places (
  id TEXT PRIMARY KEY,
  place_key TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  ref_id TEXT,
  label TEXT NOT NULL,
  address_text TEXT,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  nearest_station_id TEXT NOT NULL,
  created_at TEXT NOT NULL
);
CREATE TABLE recent_searches (
  sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL,
  query TEXT NOT NULL,
  label TEXT NOT NULL,
  address_text TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  searched_at TEXT NOT NULL,
  UNIQUE (lat, lon)
);
CREATE TABLE quiz_sessions (
  sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  question_ids_json TEXT NOT NULL,
  answers_json TEXT NOT NULL,
  score INTEGER NOT NULL,
  state TEXT NOT NULL,
  started_at TEXT NOT NULL
);
CREATE TABLE last_trip (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  origin_json TEXT NOT NULL,
  destination_json TEXT NOT NULL,
  option_index INTEGER NOT NULL,
  planned_at TEXT NOT NULL
);
INSERT INTO settings VALUES
  ('displayMode', '"diagram"'), ('bestQuizScore', '7'), ('avoidedLineIds', '["IDFM:C01371"]');
INSERT INTO saved_places VALUES
  ('favorite-1', 'address:48.8555,2.36041', 'address', NULL, 'Hôtel', '10 Rue de Rivoli 75004 Paris',
   48.8555, 2.36041, 'IDFM:71222', '2026-12-10T13:00:00.000Z');
INSERT INTO recent_searches VALUES
  (1, 'search-1', 'cler', '29 Rue Cler', '29 Rue Cler 75007 Paris', 48.8574, 2.3062,
   '2026-12-10T13:00:00.000Z');
INSERT INTO quiz_sessions VALUES
  (1, 'session-1', '["first","second"]', '[2]', 1, 'in_progress', '2026-12-10T13:00:00.000Z');
INSERT INTO last_trip VALUES
  (1, '{"kind":"position","refId":null,"label":"Start","addressText":null,"lat":48.85,"lon":2.35}',
   '{"kind":"poi","refId":"louvre","label":"Louvre","addressText":null,"lat":48.86,"lon":2.33}',
   1, '2026-12-10T13:00:00.000Z');
PRAGMA user_version = 1;
