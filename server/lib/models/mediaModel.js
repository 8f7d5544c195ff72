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

    /** A mark for `removeDiscarded`, which is good until the next `await`. */
    discardMark: () => db.get("SELECT max(rowid) AS mark FROM discardedFiles").mark ?? 0,

    /** Removes the files whose rows were deleted: all of them, or those since `mark`. */
    removeDiscarded: async (mark = 0) => {
        const ids = db
            .all("SELECT id FROM discardedFiles WHERE rowid > ?", mark)
            .map(({ id }) => id);
        if (ids.length === 0) return;
        for (const id of ids) await files.remove(id);
        db.run(
            "DELETE FROM discardedFiles WHERE id IN (SELECT value FROM json_each(?))",
            JSON.stringify(ids)
        );
    },

    /**
     * Removes the files that a crash left mid-upload, and the rows whose files a backup left out.
     * Call it before any upload can begin. Resolves to whether there were such rows.
     */
    reconcile: async () => {
        const unclaimed = new Set(files.list());
        const lost = db
            .all("SELECT id FROM media")
            .filter(({ id }) => !unclaimed.delete(id));
        db.run(
            "DELETE FROM media WHERE id IN (SELECT value ->> 'id' FROM json_each(?))",
            JSON.stringify(lost)
        );
        for (const id of unclaimed) await files.remove(id);
        return lost.length > 0;
    }
});
