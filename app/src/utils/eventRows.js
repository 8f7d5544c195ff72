import { mayShowPerson } from "home-camera-server/contract";
import moment from "moment";

import { EVENTS } from "@/config";

import { formatDay } from "./eventText";

const newestFirst = (a, b) => (a.at < b.at ? 1 : -Number(a.at > b.at));

/** The events, the gaps and the line under the new events, each a row with its time as `at`. */
const timelineOf = ({ events, gaps, seenUntil, hasMore, now }) => {
    const nowIso = new Date(now).toISOString();
    const rows = events
        .filter(({ expiresAt }) => expiresAt > nowIso)
        .map((event) => ({ type: "event", key: event.id, at: event.detectedAt, event }));

    const newCount = seenUntil ? rows.filter(({ at }) => at > seenUntil).length : 0;
    if (newCount > 0 && !(hasMore && newCount === rows.length)) {
        rows.splice(newCount, 0, { type: "new", key: "new", at: rows[newCount - 1].at });
    }
    // A gap that is older than everything loaded will come with its own page.
    const reachIso = hasMore ? (events.at(-1)?.detectedAt ?? nowIso) : "";
    const gapRows = gaps
        .filter(({ from }) => from >= reachIso)
        .map((gap) => ({ type: "gap", key: `gap ${gap.id}`, at: gap.from, gap }));
    return gapRows.length > 0 ? [...rows, ...gapRows].sort(newestFirst) : rows;
};

const isFoldable = ({ type, event }) => type === "event" && !mayShowPerson(event);

/** Puts one row in place of each long run of events with no person, or above it if it is open. */
const withRunsFolded = (rows, { openedIds, mayGoOn }) => {
    const folded = [];
    for (let start = 0; start < rows.length;) {
        let end = start + 1;
        while (isFoldable(rows[start]) && end < rows.length && isFoldable(rows[end]))
            end++;
        const run = rows.slice(start, end);
        const isLong = run.length >= EVENTS.shortestRun;
        const isOpen = run.some(({ key }) => openedIds.includes(key));
        if (isLong) {
            const events = run.map(({ event }) => event);
            const more = mayGoOn && end === rows.length;
            folded.push({ type: "run", key: `run ${run[0].key}`, events, isOpen, more });
        }
        if (!isLong || isOpen) folded.push(...run);
        start = end;
    }
    return folded;
};

/**
 * The Events list as sections `{ key, title, data }`, one for each day. A row's `type` is "event",
 * "run", "gap" or "new". `events` are newest first, with `hasMore` if older ones are not loaded,
 * and a run is open if it holds any of `openedIds`. ISO times are compared as text, for speed.
 */
export const sectionsOf = ({ openedIds, ...list }) => {
    const days = [];
    for (const row of timelineOf(list)) {
        if (days.length === 0 || row.at < days.at(-1).key) {
            const key = moment(row.at).startOf("day").toISOString();
            days.push({ key, title: formatDay(row.at, list.now), rows: [] });
        }
        days.at(-1).rows.push(row);
    }
    return days.map(({ rows, ...day }, index) => ({
        ...day,
        data: withRunsFolded(rows, {
            openedIds,
            mayGoOn: list.hasMore && index === days.length - 1
        })
    }));
};
