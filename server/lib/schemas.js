/** The shape of every request. Times are parsed to milliseconds. */
import { z } from "zod";

import {
    CARDS,
    CHANGED_BY,
    COMMAND_DETAIL_MAX_LENGTH,
    FEED_URL_MAX_LENGTH,
    GAP_REASONS,
    JOURNAL_BATCH,
    LABELS,
    LATER_PHOTOS,
    RADIUS_M,
    ROLES,
    ROTATE_SEC,
    SENSITIVITIES,
    TRIGGERS,
    TROUBLES
} from "./contract.js";
import { PAGE } from "./limits.js";

const id = z.guid("Expected a UUID").toLowerCase();
const time = z.iso.datetime({ offset: true }).transform(Date.parse);
const within = ({ min, max }) => z.int().min(min).max(max);
const name = z.string().trim().min(1).max(60);
const code = z.string().max(100);
const sensor = z.enum(["off", "starting", "on", "down", "denied"]);
const measure = z.number().nullable().default(null);

const credentials = z.object({
    deviceId: id,
    secret: z.string().min(32).max(200),
    role: z.enum(ROLES),
    name
});

export const idParams = z.object({ id });
export const photoParams = z.object({
    id,
    index: z.string().regex(/^(0|[1-9]\d{0,2})$/, "Expected a photo's index")
});

export const sessionBody = credentials.extend({ setupCode: code.nullish() });
export const joinBody = credentials.extend({ code });

export const setupCodeBody = z.object({ setupCode: code });

export const heartbeatBody = z.object({
    appForeground: z.boolean(),
    name: name.optional(),
    role: z.enum(ROLES).optional(),
    sentAt: time.optional()
});

export const stateQuery = z.object({
    cursor: z
        .string()
        .regex(/^\d{1,15}$/, "Expected a cursor from an earlier answer")
        .transform(Number)
        .optional(),
    run: id.optional()
});

export const uploadQuery = z.object({ again: z.literal("true").optional() });

const mode = z.object({
    state: z.enum(["idle", "armed", "paused"]),
    changedAt: time,
    changedBy: z.enum(CHANGED_BY).nullable().default(null)
});

export const stateBody = mode.extend({
    changedAt: time.nullish(),
    earlier: z.array(mode).max(JOURNAL_BATCH).default([]),
    troubles: z.array(z.enum(Object.keys(TROUBLES))).default([]),
    isStoring: z.boolean().default(true),
    sensors: z.object({ motion: sensor, sound: sensor }),
    sentAt: time.optional()
});

// Strict, so that the home's coordinates are refused rather than quietly dropped.
export const settingsBody = z
    .strictObject({
        radiusM: within(RADIUS_M),
        autoSwitch: z.boolean(),
        syncToMain: z.boolean(),
        // Not a setting: how long ago the owner chose `syncToMain`.
        sendingChosenAgoMs: z.int().min(0),
        fetchPeopleClips: z.boolean(),
        motionSens: z.enum(SENSITIVITIES),
        soundSens: z.enum(SENSITIVITIES),
        keepAwake: z.boolean(),
        rotateSec: within(ROTATE_SEC),
        cards: z.array(z.enum(CARDS)).max(CARDS.length),
        feedUrl: z.string().max(FEED_URL_MAX_LENGTH).nullable(),
        lockEvents: z.boolean()
    })
    .partial();

const command = z.object({ id, changedBy: z.enum(CHANGED_BY).default("remote") });

export const commandBody = z.discriminatedUnion("type", [
    command.extend({ type: z.enum(["arm", "disarm"]) }),
    command.extend({ type: z.literal("requestVideo"), eventId: id })
]);

export const commandsQuery = z.object({
    status: z.enum(["pending", "done", "failed"]).optional()
});

export const outcomeBody = z.object({
    status: z.enum(["done", "failed"]),
    detail: z.string().max(COMMAND_DETAIL_MAX_LENGTH).nullish()
});

export const eventBody = z.object({
    id,
    detectedAt: time,
    expiresAt: time,
    trigger: z.enum(TRIGGERS),
    motionScore: measure,
    soundDbAboveBaseline: measure,
    clipStatus: z
        .enum(["pending", "kept", "noCamera", "noSpace", "failed"])
        .default("pending"),
    clip: z
        .object({ id, durationSec: z.number(), preRollSec: z.number() })
        .nullable()
        .default(null),
    label: z.enum(LABELS).nullable().default(null),
    checked: z.boolean().default(false),
    cover: within({ min: 0, max: LATER_PHOTOS.indexes.max }).nullable().default(null),
    laterPhotos: z
        .array(z.object({ index: within(LATER_PHOTOS.indexes), offsetMs: z.int() }))
        .max(LATER_PHOTOS.most)
        .default([]),
    utcOffsetMin: within({ min: -18 * 60, max: 18 * 60 })
        .nullable()
        .default(null),
    revision: z.int().min(0).default(0),
    isRepeat: z.boolean().default(false),
    sentAt: time.optional()
});

export const filterQuery = z.object({ only: z.literal("people").optional() });

export const summaryQuery = z.object({ since: time.default(0) });

export const eventsQuery = filterQuery.extend({
    limit: z.coerce.number().int().min(1).max(PAGE.mostEvents).default(PAGE.events),
    before: z
        .string()
        .regex(/^\d{1,15}_[\da-f-]{36}$/, "Expected `next` from an earlier page")
        .optional()
});

const gapEntry = z.object({
    id,
    type: z.literal("gap"),
    from: time,
    until: time,
    reason: z.enum(GAP_REASONS)
});

const deedEntry = z.object({ id, type: z.enum(["unlockFailed", "pinReset"]), at: time });

export const journalBody = z.object({
    entries: z
        .array(z.discriminatedUnion("type", [gapEntry, deedEntry]))
        .max(JOURNAL_BATCH),
    sentAt: time.optional()
});
