/** The rows of photos and clips, and their files. A file counts only once it has a row. */
export const mediaModel = ({ db, files }) => ({
    ofEvent: (accountId, eventId) =>
        db.all(
            "SELECT * FROM media WHERE accountId = ? AND eventId = ? ORDER BY slot",
            accountId,
            eventId
        ),

    find: (accountId, eventId, slot) =>
        db.get(
            "SELECT * FROM media WHERE accountId = ? AND eventId = ? AND slot = ?",
            accountId,
            eventId,
            slot
        ),

    add: (row) =>
        db.run(
            "INSERT INTO media VALUES (:id, :accountId, :eventId, :slot, :bytes)",
            row
        ),

    remove: (id) => db.run("DELETE FROM media WHERE id = ?", id),

    usedBytes: (accountId) =>
        db.get("SELECT total(bytes) AS used FROM media WHERE accountId = ?", accountId)
            .used,

    /** Removes the files whose rows were deleted. */
    removeDiscarded: async () => {
        const ids = db.all("SELECT id FROM discardedFiles").map(({ id }) => id);
        if (ids.length === 0) return;
        for (const id of ids) await files.remove(id);
        db.run(
            "DELETE FROM discardedFiles WHERE id IN (SELECT value FROM json_each(?))",
            JSON.stringify(ids)
        );
    },

    /** Removes what a crash left mid-upload. Call it before any upload can begin. */
    removeUnclaimed: async () => {
        const unclaimed = files
            .list()
            .filter((id) => !db.get("SELECT 1 FROM media WHERE id = ?", id));
        for (const id of unclaimed) await files.remove(id);
    }
});
