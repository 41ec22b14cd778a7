/**
 * Entry N takes a database from format N to N + 1, which `PRAGMA user_version` records.
 * A released entry is never edited.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    uiLanguage TEXT NOT NULL CHECK (uiLanguage IN ('en', 'es')),
    timerDefault INTEGER NOT NULL,
    speechRate REAL NOT NULL CHECK (speechRate BETWEEN 0.3 AND 1.0),
    haptics INTEGER NOT NULL
  );

  CREATE TABLE lockout (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    failures INTEGER NOT NULL,
    lockedAt REAL
  );

  -- Has its row once this install has set a parent PIN.
  CREATE TABLE keychainClaim (id INTEGER PRIMARY KEY CHECK (id = 1));

  CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
    grade TEXT NOT NULL CHECK (grade IN ('K', '1', '2', '3', '4', '5')),
    avatar TEXT NOT NULL,
    language TEXT,
    readAloud INTEGER,
    testDate TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE TRIGGER profileLimit AFTER INSERT ON profiles WHEN (SELECT count(*) FROM profiles) > 3
  BEGIN SELECT RAISE(ABORT, 'At most three profiles'); END;

  CREATE TABLE servedQuestions (id TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    type TEXT NOT NULL,
    grade TEXT NOT NULL,
    areas TEXT NOT NULL,
    skill TEXT,
    form TEXT,
    timed INTEGER NOT NULL,
    status TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    currentArea TEXT,
    remainingSeconds INTEGER,
    secondsUsed INTEGER NOT NULL,
    position INTEGER NOT NULL,
    language TEXT,
    UNIQUE (profileId, ordinal)
  );
  CREATE UNIQUE INDEX oneOpenSession ON sessions (profileId)
    WHERE status IN ('inProgress', 'onBreak');
  CREATE INDEX completedSessions ON sessions (profileId, grade, ordinal) WHERE status = 'completed';
  CREATE INDEX completedRehearsals ON sessions (profileId, grade, form, ordinal)
    WHERE status = 'completed' AND form IS NOT NULL;

  -- area, skill and difficulty repeat the question's, so that reports never read its body.
  CREATE TABLE sessionItems (
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    itemOrder INTEGER NOT NULL,
    questionId TEXT NOT NULL REFERENCES servedQuestions,
    area TEXT NOT NULL,
    skill TEXT NOT NULL,
    difficulty INTEGER NOT NULL,
    firstTry INTEGER NOT NULL,
    selectedOptionId TEXT,
    correct INTEGER,
    marked INTEGER NOT NULL DEFAULT 0,
    shown INTEGER NOT NULL,
    answeredAt TEXT,
    -- Non-null only if a bank update revised the question after servedQuestions stored its id.
    revisedBody TEXT,
    PRIMARY KEY (sessionId, itemOrder)
  ) WITHOUT ROWID;
  CREATE INDEX itemsByQuestion ON sessionItems (questionId);
  CREATE INDEX itemsByAnswerTime ON sessionItems (answeredAt);

  -- Rows are in the order of their first miss.
  CREATE TABLE mistakes (
    sequence INTEGER PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    questionId TEXT NOT NULL,
    firstMissedAt TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('open', 'resolved')),
    UNIQUE (profileId, questionId)
  );
  CREATE INDEX mistakesByStatus ON mistakes (profileId, status);

  CREATE TABLE seenQuestions (
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    area TEXT NOT NULL,
    questionId TEXT NOT NULL,
    similarGroup TEXT NOT NULL,
    lastSeenAt TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    PRIMARY KEY (profileId, area, questionId)
  ) WITHOUT ROWID;

  -- The tally tables aggregate completed sessions, so that reports never scan sessionItems.
  CREATE TABLE skillTallies (
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    grade TEXT NOT NULL,
    area TEXT NOT NULL,
    skill TEXT NOT NULL,
    attempted INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    blank INTEGER NOT NULL,
    PRIMARY KEY (profileId, grade, area, skill)
  ) WITHOUT ROWID;

  -- First tries only. weekStart is the local date of a Monday.
  CREATE TABLE weekTallies (
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    grade TEXT NOT NULL,
    weekStart TEXT NOT NULL,
    area TEXT NOT NULL,
    attempted INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    difficultySum INTEGER NOT NULL,
    PRIMARY KEY (profileId, grade, weekStart, area)
  ) WITHOUT ROWID;

  CREATE TABLE slipTallies (
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    grade TEXT NOT NULL,
    area TEXT NOT NULL,
    skill TEXT NOT NULL,
    slip TEXT NOT NULL,
    occurrences INTEGER NOT NULL,
    PRIMARY KEY (profileId, grade, area, skill, slip)
  ) WITHOUT ROWID;
  `,
];
