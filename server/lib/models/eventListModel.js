import { DAY_MS, PAGE } from "../limits.js";
import { toIso } from "../time.js";
import { LIVE } from "./eventModel.js";

// Spelled as in the index eventsWithPeople, or SQLite would not use that.
const liveWith = (only) =>
    only ? `${LIVE} AND (label = 'person' OR checked = 0)` : LIVE;

const NEWEST_FIRST = "ORDER BY detectedAt DESC, id DESC";

/** Lists of events. With `only` set to "people", they hold people and unchecked events alone. */
export const eventListModel = ({ db, now }, { events }) => {
    const olderThan = (accountId, { detectedAt, id }, only, limit) =>
        db.all(
            `${liveWith(only)} AND (detectedAt, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`,
            [accountId, now(), detectedAt, id, limit]
        );

    return {
        page: (accountId, { limit, only, before = `${Number.MAX_SAFE_INTEGER}_` }) => {
            const [detectedAt, id] = before.split("_");
            const rows = olderThan(
                accountId,
                { detectedAt: Number(detectedAt), id },
                only,
                limit + 1
            );
            const last = rows[limit - 1];
            return {
                events: rows.slice(0, limit).map(events.toEvent),
                next: rows.length > limit ? `${last.detectedAt}_${last.id}` : null
            };
        },

        /** The ids of the events just before and just after this one, or null. */
        neighbours: (accountId, event, only) => {
            const place = { detectedAt: Date.parse(event.detectedAt), id: event.id };
            const [previous] = olderThan(accountId, place, only, 1);
            const next = db.get(
                `${liveWith(only)} AND (detectedAt, id) > (?, ?) ORDER BY detectedAt, id LIMIT 1`,
                [accountId, now(), place.detectedAt, place.id]
            );
            return { previous: previous?.id ?? null, next: next?.id ?? null };
        },

        /** What the main phone's Home shows. `since` is the time of the last event that it saw. */
        summary: (accountId, since) => {
            const people = `${LIVE} AND label = 'person'`;
            const featured =
                db.get(`${people} ORDER BY detectedAt DESC LIMIT 1`, accountId, now()) ??
                db.get(`${LIVE} ${NEWEST_FIRST} LIMIT 1`, accountId, now());
            const countSince = (rows) =>
                db.get(
                    `SELECT count(*) AS count FROM (${rows} AND detectedAt > ?)`,
                    accountId,
                    now(),
                    since
                ).count;
            const expiring = db.all(
                `${people} AND expiresAt <= ? ORDER BY detectedAt LIMIT ?`,
                [accountId, now(), now() + DAY_MS, PAGE.expiring]
            );
            return {
                featured: featured ? events.toEvent(featured) : null,
                newCount: countSince(LIVE),
                newPeopleCount: countSince(people),
                expiringPeople: expiring.map(({ id, expiresAt }) => ({
                    id,
                    expiresAt: toIso(expiresAt)
                }))
            };
        }
    };
};
