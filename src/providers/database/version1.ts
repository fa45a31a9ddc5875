export const VERSION_1 = `
CREATE TABLE instruments (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  size TEXT,
  notes TEXT,
  retiredAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE mouthpieces (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  instrumentType TEXT NOT NULL,
  size TEXT,
  notes TEXT,
  retiredAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE breakInCycles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL
) STRICT;

CREATE TABLE breakInSteps (
  id TEXT PRIMARY KEY,
  cycleId TEXT NOT NULL REFERENCES breakInCycles ON DELETE CASCADE,
  position INTEGER NOT NULL,
  title TEXT NOT NULL,
  targetMinutes INTEGER,
  instruction TEXT
) STRICT;
CREATE INDEX stepsByCycle ON breakInSteps (cycleId, position);

CREATE TABLE reeds (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  instrumentType TEXT NOT NULL,
  brandCut TEXT,
  strength TEXT,
  purchasedOn TEXT,
  defaultInstrumentId TEXT REFERENCES instruments ON DELETE SET NULL,
  defaultMouthpieceId TEXT REFERENCES mouthpieces ON DELETE SET NULL,
  status TEXT NOT NULL,
  breakInCycleId TEXT REFERENCES breakInCycles ON DELETE SET NULL,
  breakInStepIndex INTEGER NOT NULL,
  retiredAt TEXT,
  notes TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX reedsByStatus ON reeds (status, id, label);
CREATE INDEX reedsByInstrument ON reeds (defaultInstrumentId);
CREATE INDEX reedsByMouthpiece ON reeds (defaultMouthpieceId);
CREATE INDEX reedsByCycle ON reeds (breakInCycleId);

CREATE TABLE rotationSets (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE rotationMembers (
  setId TEXT NOT NULL REFERENCES rotationSets ON DELETE CASCADE,
  reedId TEXT NOT NULL REFERENCES reeds ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (setId, reedId)
) STRICT;
CREATE INDEX membersByReed ON rotationMembers (reedId);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  reedId TEXT NOT NULL REFERENCES reeds ON DELETE CASCADE,
  setId TEXT REFERENCES rotationSets ON DELETE SET NULL,
  suggestedReedId TEXT REFERENCES reeds ON DELETE SET NULL,
  instrumentId TEXT REFERENCES instruments ON DELETE SET NULL,
  mouthpieceId TEXT REFERENCES mouthpieces ON DELETE SET NULL,
  startedAt TEXT NOT NULL,
  endedAt TEXT,
  durationSec INTEGER,
  rating INTEGER CHECK (rating BETWEEN 1 AND 10),
  state TEXT NOT NULL CHECK ((state = 'running') = (endedAt IS NULL)),
  breakInStepCompleted INTEGER
) STRICT;
CREATE UNIQUE INDEX oneRunningSession ON sessions (state) WHERE endedAt IS NULL;
CREATE INDEX sessionsBySet ON sessions (setId, endedAt);
CREATE INDEX sessionsBySuggestion ON sessions (suggestedReedId);
CREATE INDEX sessionsByInstrument ON sessions (instrumentId, endedAt);
CREATE INDEX sessionsByMouthpiece ON sessions (mouthpieceId, endedAt);

-- These three hold every column that their totals need, so adding up never reads the table.
CREATE INDEX sessionsByReed ON sessions (reedId, endedAt, startedAt, id, rating);
CREATE INDEX instrumentUsage
  ON sessions (instrumentId, reedId, mouthpieceId, durationSec, rating, state);
CREATE INDEX mouthpieceUsage
  ON sessions (mouthpieceId, reedId, instrumentId, durationSec, rating, state);

-- Prefill looks for the last gear on record, which may lie behind years of sessions with none.
CREATE INDEX knownInstrumentsBySet ON sessions (setId, endedAt) WHERE instrumentId IS NOT NULL;
CREATE INDEX knownMouthpiecesByInstrument
  ON sessions (instrumentId, endedAt) WHERE mouthpieceId IS NOT NULL;

CREATE TABLE sessionNotes (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  at TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX notesBySession ON sessionNotes (sessionId);

CREATE TABLE recordings (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  reedId TEXT NOT NULL REFERENCES reeds ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  durationSec INTEGER NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX recordingsBySession ON recordings (sessionId);
CREATE INDEX recordingsByReed ON recordings (reedId);

CREATE TABLE pendingRatings (id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE) STRICT;
CREATE TABLE pendingNotes (
  id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  text TEXT NOT NULL
) STRICT;
CREATE TABLE pendingTakes (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL,
  startedAt TEXT NOT NULL,
  uri TEXT,
  durationSec INTEGER
) STRICT;
CREATE TABLE looseAudio (id TEXT PRIMARY KEY) STRICT;
`;
