import { describeMode, describeNotice } from "home-camera-server/wording";

import { SYNC } from "@/config";
import {
    changeConnection,
    currentConnection,
    onServerClock
} from "@/sync/client/connection";
import { notifier } from "@/sync/client/notifier";
import {
    describeDetections,
    describeFailure,
    describePending
} from "@/sync/client/wording";
import { eventHref } from "@/utils/navigation";

// More toasts would cover the Arm and Disarm buttons. The list has every notice.
const MOST_AT_ONCE = 2;

const byTime = (a, b) => Date.parse(a.at) - Date.parse(b.at);

/** Tells the owner, once, that a command is waiting for the sub phone. */
export const announcePending = (command) => {
    const { title, body } = describePending(command);
    return notifier.notify(title, body, { id: `${command.id} pending` });
};

const failureNotices = (commands, serverTime) =>
    commands
        .filter(({ status, failure }) => status === "failed" && failure !== "superseded")
        .map((command) => ({
            ...describeFailure(command),
            id: `${command.id} failed`,
            at: command.failure === "expired" ? command.expiresAt : serverTime
        }));

// Stored events arrive newest first when sending is turned on, and only those newer than
// the last announced one get a notice.
const detectionNotices = (events, serverNotices) => {
    const people = serverNotices
        .filter(({ type }) => type === "person")
        .map(({ eventId }) => eventId);
    const { announcedUntil } = currentConnection();
    const fresh = events.filter(
        ({ id, isNew, detectedAt }) =>
            isNew && detectedAt > announcedUntil && !people.includes(id)
    );
    if (fresh.length === 0) return [];
    const at = fresh
        .map(({ detectedAt }) => detectedAt)
        .sort()
        .at(-1);
    const { id } = fresh.find(({ detectedAt }) => detectedAt === at);
    return [
        { ...describeDetections(fresh), id: `detected ${at}`, at, href: eventHref(id) }
    ];
};

const fromServer = (notice) => {
    const { id, at, eventId } = notice;
    const text = describeNotice(notice);
    return text ? { ...text, id, at, href: eventId && eventHref(eventId) } : [];
};

/** Gives the main phone's notices for one answer of `GET /state`. */
export const announce = async ({ changes, more, serverTime }) => {
    const detections = detectionNotices(changes.events, changes.notices);
    const notices = [
        ...changes.modes.map((mode) => ({
            ...describeMode(mode),
            id: `${currentConnection().id} mode ${mode.id}`,
            at: mode.changedAt
        })),
        ...changes.notices.flatMap(fromServer),
        ...failureNotices(changes.commands, serverTime),
        ...detections
    ].sort(byTime);

    for (const [index, { title, body, id, at, href }] of notices.entries()) {
        const quiet = more || index < notices.length - MOST_AT_ONCE;
        await notifier.notify(title, body, { id, at, href, quiet });
    }
    for (const { at } of detections) {
        changeConnection({ announcedUntil: at < serverTime ? at : serverTime });
    }

    // A sub phone that is online takes a command at its next poll.
    const { command } = currentConnection();
    if (command?.status !== "pending" || more) return;
    const waitedMs = onServerClock() - Date.parse(command.issuedAt);
    if (waitedMs > 2 * SYNC.pollEveryMs) await announcePending(command);
};
