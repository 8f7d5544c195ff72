/**
 * Step N takes the database from format N - 1 to N. A released step is never edited.
 * Times are milliseconds since 1970 by the server's clock.
 */
export const MIGRATIONS = [
    `
    CREATE TABLE accounts (
        id TEXT PRIMARY KEY,
        settings TEXT NOT NULL DEFAULT '{}'
    );

    CREATE TABLE devices (
        id TEXT PRIMARY KEY,
        accountId TEXT REFERENCES accounts, -- null once unpaired
        secretHash TEXT NOT NULL,
        role TEXT NOT NULL,
        name TEXT NOT NULL,
        lastSeenAt INTEGER NOT NULL,
        appForeground INTEGER NOT NULL,
        monitor TEXT,
        UNIQUE (accountId, role)
    );

    CREATE TABLE tokens (
        hash TEXT PRIMARY KEY,
        deviceId TEXT NOT NULL REFERENCES devices,
        expiresAt INTEGER NOT NULL
    );

    CREATE TABLE pairingCodes (
        accountId TEXT PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
        hash TEXT NOT NULL,
        expiresAt INTEGER NOT NULL,
        usedBy TEXT
    );

    CREATE TABLE commands (
        seq INTEGER PRIMARY KEY,
        accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
        id TEXT NOT NULL,
        type TEXT NOT NULL,
        eventId TEXT,
        changedBy TEXT NOT NULL,
        issuedAt INTEGER NOT NULL,
        expiresAt INTEGER NOT NULL,
        status TEXT NOT NULL,
        failure TEXT,
        detail TEXT,
        UNIQUE (accountId, id)
    );
    CREATE INDEX commandsByStatus ON commands (accountId, status);
    CREATE INDEX commandsByEvent ON commands (accountId, eventId);

    CREATE TABLE events (
        accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
        id TEXT NOT NULL,
        subDeviceId TEXT NOT NULL,
        detectedAt INTEGER NOT NULL,
        expiresAt INTEGER NOT NULL,
        "trigger" TEXT NOT NULL,
        motionScore REAL,
        soundDbAboveBaseline REAL,
        clipStatus TEXT NOT NULL,
        clip TEXT,
        PRIMARY KEY (accountId, id)
    );
    CREATE INDEX eventsByTime ON events (accountId, detectedAt, id);
    CREATE INDEX eventsByExpiry ON events (expiresAt);

    CREATE TABLE media (
        id TEXT PRIMARY KEY, -- also the file's name
        accountId TEXT NOT NULL,
        eventId TEXT NOT NULL,
        slot TEXT NOT NULL, -- '0', '1', '2' or 'clip'
        bytes INTEGER NOT NULL,
        UNIQUE (accountId, eventId, slot),
        FOREIGN KEY (accountId, eventId) REFERENCES events
            ON DELETE CASCADE ON UPDATE CASCADE
    );
    CREATE INDEX mediaSizes ON media (accountId, bytes);

    -- However a media row goes, its file is noted for removal in the same transaction.
    CREATE TABLE discardedFiles (id TEXT PRIMARY KEY);
    CREATE TRIGGER discardFile AFTER DELETE ON media BEGIN
        INSERT INTO discardedFiles VALUES (OLD.id);
    END;

    CREATE TABLE changes (
        seq INTEGER PRIMARY KEY AUTOINCREMENT,
        accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
        kind TEXT NOT NULL,
        id TEXT NOT NULL,
        data TEXT,
        expiresAt INTEGER NOT NULL,
        UNIQUE (accountId, kind, id)
    );
    CREATE INDEX changesInOrder ON changes (accountId, seq);
    CREATE INDEX changesByExpiry ON changes (expiresAt);
    `,
    `
    ALTER TABLE events ADD label TEXT;
    ALTER TABLE events ADD checked INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE events ADD cover INTEGER;
    -- [{ index, offsetMs }]. Their files are in media, with the index as the slot.
    ALTER TABLE events ADD laterPhotos TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE events ADD revision INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE events ADD utcOffsetMin INTEGER;
    CREATE INDEX eventsWithPeople ON events (accountId, detectedAt, id)
        WHERE label = 'person' OR checked = 0;
    CREATE INDEX eventsByLabel ON events (accountId, label, detectedAt);

    ALTER TABLE accounts ADD sendingSince INTEGER NOT NULL DEFAULT 0;
    -- When each phone last turned sending off.
    ALTER TABLE accounts ADD mainOffAt INTEGER;
    ALTER TABLE accounts ADD subOffAt INTEGER;
    -- A feed's address is not kept if it may hold a password or a key.
    UPDATE accounts SET settings = json_remove(settings, '$.feedUrl')
        WHERE EXISTS (
            SELECT 1 FROM json_each('["%//%:%@%", "%?%key%", "%?%token%", "%?%secret%", "%?%pass%", "%?%auth%"]')
            WHERE settings ->> 'feedUrl' LIKE value
        );

    CREATE TABLE alerts (
        seq INTEGER PRIMARY KEY,
        accountId TEXT NOT NULL, -- no reference, so that an alert outlives its account
        type TEXT NOT NULL,
        title TEXT NOT NULL,
        body TEXT NOT NULL,
        priority INTEGER NOT NULL,
        at INTEGER NOT NULL,
        failures INTEGER NOT NULL DEFAULT 0,
        dueAt INTEGER -- null once sent
    );
    CREATE INDEX alertsDue ON alerts (dueAt) WHERE dueAt IS NOT NULL;

    -- Each start of the server, with the newest change at that moment.
    CREATE TABLE runs (seq INTEGER PRIMARY KEY, id TEXT NOT NULL, lastChange INTEGER NOT NULL);

    -- Stretches in which an armed sub phone was not watching.
    CREATE TABLE gaps (
        accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
        id TEXT NOT NULL,
        fromAt INTEGER NOT NULL,
        untilAt INTEGER NOT NULL,
        reason TEXT NOT NULL,
        PRIMARY KEY (accountId, id)
    );
    `
];
