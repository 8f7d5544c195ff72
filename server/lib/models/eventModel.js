import { LATER_PHOTOS, RETENTION_MS } from "../contract.js";
import { ApiError } from "../errors.js";
import { toIso } from "../time.js";

/** The events of an account that have not expired by a time. */
export const LIVE = "SELECT * FROM events WHERE accountId = ? AND expiresAt > ?";

const larger = (a, b) => (a === null || b === null ? (a ?? b) : Math.max(a, b));

/** What the sub phone has made of the pictures. It raises `revision` at each change. */
const reviewOf = ({ label, checked, cover, laterPhotos, revision }) => ({
    label,
    checked,
    cover,
    laterPhotos,
    revision
});

/** What a repeated post may change. Posts can arrive in any order, so none undoes another. */
const merge = (stored, posted) => ({
    trigger: stored.trigger === posted.trigger ? stored.trigger : "both",
    motionScore: larger(stored.motionScore, posted.motionScore),
    soundDbAboveBaseline: larger(
        stored.soundDbAboveBaseline,
        posted.soundDbAboveBaseline
    ),
    clipStatus: posted.clipStatus === "pending" ? stored.clipStatus : posted.clipStatus,
    clip: posted.clipStatus === "noSpace" ? null : (posted.clip ?? stored.clip),
    ...reviewOf(posted.revision > stored.revision ? posted : stored),
    ...(stored.label === "person" && { label: "person", checked: 1 })
});

const toPhoto = ({ id, eventId, slot }) => ({
    id,
    eventId,
    index: Number(slot),
    cloudAssetId: id,
    url: `/events/${eventId}/photos/${slot}`
});

const isLater = ({ index }) => index >= LATER_PHOTOS.indexes.min;

const hasSlot = (row, slot) =>
    !isLater({ index: Number(slot) }) ||
    JSON.parse(row.laterPhotos).some(({ index }) => index === Number(slot));

const toLaterPhotos = (row, photos) =>
    JSON.parse(row.laterPhotos).flatMap(({ index, offsetMs }) =>
        photos
            .filter((photo) => photo.index === index)
            .map((photo) => ({ ...photo, offsetMs }))
    );

const toClip = (row, file) =>
    row.clip || file
        ? {
              ...(JSON.parse(row.clip) ?? { id: file.id }),
              eventId: row.id,
              hasAudio: false,
              cloudAssetId: file?.id ?? null,
              url: file ? `/events/${row.id}/clip` : null
          }
        : null;

/** DetectionEvents. One that is past `expiresAt` is gone at once, purged yet or not. */
export const eventModel = (
    { db, now },
    { accounts, changes, clock, commands, media }
) => {
    const toEvent = (row) => {
        const { accountId, ...fields } = row;
        const files = media.ofEvent(accountId, row.id);
        const clipFile = files.find(({ slot }) => slot === "clip");
        const photos = files.filter((file) => file !== clipFile).map(toPhoto);
        const withoutClip = photos.length > 0 ? "photosSynced" : "local";
        return {
            ...fields,
            detectedAt: toIso(row.detectedAt),
            expiresAt: toIso(row.expiresAt),
            syncState: clipFile ? "videoSynced" : withoutClip,
            checked: Boolean(row.checked),
            photos: photos.filter((photo) => !isLater(photo)),
            laterPhotos: toLaterPhotos(row, photos),
            clipStatus: clipFile ? "kept" : row.clipStatus,
            clip: toClip(row, clipFile),
            videoRequest: commands.videoRequest(accountId, row.id)
        };
    };

    const stored = (accountId, id) =>
        db.get("SELECT * FROM events WHERE accountId = ? AND id = ?", accountId, id);

    const refuseIfGone = (accountId, id, expiresAt) => {
        if (changes.has(accountId, "deleted", id)) {
            throw new ApiError("deleted", "This event was deleted.");
        }
        if (expiresAt <= clock.expiryNow())
            throw new ApiError("expired", "This event has expired.");
    };

    const insert = (sub, posted) => {
        const { id: subDeviceId, accountId } = sub;
        const skew = clock.skew(sub, posted.sentAt);
        const detectedAt = Math.max(0, posted.detectedAt + skew);
        const expiresAt = Math.min(posted.expiresAt + skew, now() + RETENTION_MS);
        refuseIfGone(accountId, posted.id, expiresAt);
        db.run(
            `INSERT INTO events VALUES (
                :accountId, :id, :subDeviceId, :detectedAt, :expiresAt, :trigger,
                :motionScore, :soundDbAboveBaseline, :clipStatus, :clip,
                :label, :checked, :cover, :laterPhotos, :revision, :utcOffsetMin)`,
            { ...posted, accountId, subDeviceId, detectedAt, expiresAt }
        );
        changes.log(
            accountId,
            !posted.isRepeat && accounts.isNews(accountId, detectedAt)
                ? "newEvent"
                : "event",
            posted.id
        );
    };

    const update = (row, posted) => {
        refuseIfGone(row.accountId, row.id, row.expiresAt);
        const merged = merge(row, posted);
        if (Object.keys(merged).every((field) => merged[field] === row[field])) return;
        db.run(
            `UPDATE events SET
                "trigger" = :trigger, motionScore = :motionScore, clip = :clip,
                soundDbAboveBaseline = :soundDbAboveBaseline, clipStatus = :clipStatus,
                label = :label, checked = :checked, cover = :cover,
                laterPhotos = :laterPhotos, revision = :revision
             WHERE accountId = :accountId AND id = :id`,
            { ...row, ...merged }
        );
        for (const { id, slot } of media.ofEvent(row.accountId, row.id)) {
            if (!hasSlot(merged, slot)) media.remove(id);
        }
        changes.log(row.accountId, "event", row.id);
    };

    return {
        toEvent,

        /** Whether an event has a place for this file: a later photo needs to be listed. */
        takes: (accountId, id, slot) => hasSlot(stored(accountId, id), slot),

        save: (sub, { clip, checked, laterPhotos, ...fields }) => {
            const posted = {
                ...fields,
                clip: clip && JSON.stringify(clip),
                checked: Number(checked),
                laterPhotos: JSON.stringify(laterPhotos)
            };
            const row = stored(sub.accountId, posted.id);
            if (row) update(row, posted);
            else insert(sub, posted);
            return { isFirst: !row };
        },

        find: (accountId, id) => {
            const row = db.get(`${LIVE} AND id = ?`, accountId, clock.expiryNow(), id);
            return row ? toEvent(row) : null;
        },

        /** The event, or the error that says why there is none. */
        require: (accountId, id) => {
            const row = stored(accountId, id);
            refuseIfGone(accountId, id, row?.expiresAt ?? Infinity);
            if (!row) throw new ApiError("notFound", "There is no such event.");
            return toEvent(row);
        },

        remove: (accountId, id) => {
            db.run("DELETE FROM events WHERE accountId = ? AND id = ?", accountId, id);
            commands.fail(accountId, "cancelled", ({ eventId }) => eventId === id);
            changes.log(accountId, "deleted", id);
        },

        /** Media rows follow their event. One that both accounts hold stays as it is. */
        move: (fromId, toId) =>
            db.run(
                "UPDATE OR IGNORE events SET accountId = ? WHERE accountId = ?",
                toId,
                fromId
            ),

        purge: (at) => db.deleteSome("events", "expiresAt", at)
    };
};
