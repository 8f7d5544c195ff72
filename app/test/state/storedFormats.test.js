// Format version 1, frozen. Every later release must open exactly this.

const STATE = {
    "state/profile":
        '{"version":1,"value":{"id":"a1","role":"sub","shortcutSecret":"s3"}}',
    "state/settings": '{"version":1,"value":{"motionSens":"high","rotateSec":20}}',
    "state/link":
        '{"version":1,"value":{"id":"acc","address":"http://10.0.0.2:5000","role":"sub","partnerId":"m1","cursor":"7"}}',
    "state/monitor":
        '{"version":1,"value":{"state":"armed","changedAt":"2027-01-06T08:00:00.000Z","changedBy":"siri",' +
        '"armedAt":"2027-01-06T08:00:00.000Z","watchedUntil":"2027-01-06T09:30:00.000Z"}}'
};

const EVENT = {
    id: "e1",
    subDeviceId: "a1",
    detectedAt: "2027-01-06T08:10:00.000Z",
    trigger: "both",
    motionScore: 0.1,
    soundDbAboveBaseline: 28,
    expiresAt: "2999-01-13T08:10:00.000Z",
    syncState: "local",
    photos: [
        {
            id: "p1",
            eventId: "e1",
            index: 0,
            localUri: "media/2027-01-06T08/e1-0.jpg",
            cloudAssetId: null
        }
    ],
    clip: null,
    clipStatus: "noSpace"
};

const DATABASE = `
    CREATE TABLE records (collection TEXT NOT NULL, id TEXT NOT NULL, sortKey TEXT NOT NULL,
        value TEXT NOT NULL, PRIMARY KEY (collection, id));
    CREATE INDEX recordsInOrder ON records (collection, sortKey);
    INSERT INTO records VALUES ('events', 'e1', '2027-01-06T08:10:00.000Z e1', '${JSON.stringify(EVENT)}');
    PRAGMA user_version = 1;`;

const launchWith = async (items) => {
    jest.resetModules();
    const storage = require("@react-native-async-storage/async-storage");
    await storage.multiSet(Object.entries(items));
    return { storage, ...require("@/state") };
};

test("version 1 state opens, and a phone that was armed comes back paused", async () => {
    const { store, restoreState } = await launchWith(STATE);
    await restoreState();

    expect(store.getState()).toMatchObject({
        profile: { id: "a1", role: "sub", shortcutSecret: "s3" },
        settings: { motionSens: "high", rotateSec: 20, soundSens: "med" },
        connection: { id: "acc", partnerId: "m1", cursor: "7", journal: [] },
        monitor: { state: "paused", watchedUntil: "2027-01-06T09:30:00.000Z" }
    });
});

test("state from a newer version is refused and left as it is", async () => {
    const newer = '{"version":2,"value":{}}';
    const { storage, restoreState } = await launchWith({
        ...STATE,
        "state/settings": newer
    });

    await expect(restoreState()).rejects.toThrow("newer version");
    expect(await storage.getItem("state/settings")).toBe(newer);
});

test("version 1 events open, and a newer database is refused", async () => {
    jest.resetModules();
    const db = await require("expo-sqlite").openDatabaseAsync("records.db");
    await db.execAsync(DATABASE);
    expect((await require("@/events/archive").archive.page()).events).toEqual([EVENT]);
    // It was never checked for people, so it may show one.
    const people = await require("@/events/archive").archive.page({ view: "people" });
    expect(people.events).toEqual([EVENT]);

    await db.execAsync("PRAGMA user_version = 3");
    jest.resetModules();
    await expect(require("@/events/archive").archive.page()).rejects.toThrow(
        "newer version"
    );
});
