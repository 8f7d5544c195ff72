import { SYNC } from "@/config";
import { openCollection } from "@/device/database";

import { coalesce } from "./coalesce";

const waitAfter = (failures) =>
    Math.min(SYNC.firstRetryMs * 2 ** (failures - 1), SYNC.longestRetryMs);

// A wait longer than the longest means that the clock was set back.
const isDue = ({ dueAt }, now) => dueAt <= now || dueAt > now + SYNC.longestRetryMs;

/**
 * Durable jobs, one for each event. While `isOpen()`, `drain` runs `work(job, signal)` on the
 * due ones, newest event first. A job that throws waits 1, 2, 4 … 60 minutes.
 */
export const createJobQueue = ({ name, isOpen, work }) => {
    const stored = openCollection(name, ({ id }) => id);
    let loading = null;
    let running = null;

    const load = () =>
        (loading ??= stored.range().then(
            (all) => new Map(all.map((job) => [job.id, job])),
            (error) => {
                loading = null;
                throw error;
            }
        ));

    const save = (jobs, job) => {
        jobs.set(job.id, job);
        return stored.put(job);
    };

    const forget = (jobs, id) => jobs.delete(id) && stored.remove(id);

    const nextDue = (jobs) => {
        const now = Date.now();
        let next = null;
        jobs.forEach((job) => {
            if (isDue(job, now) && (!next || job.detectedAt > next.detectedAt))
                next = job;
        });
        return next;
    };

    const attempt = async (jobs, job) => {
        const controller = new AbortController();
        running = { id: job.id, controller };
        // A job that was added again while it ran has more to do, and stays.
        const isUnchanged = () => jobs.get(job.id) === job;
        try {
            await work(job, controller.signal);
            if (isUnchanged()) await forget(jobs, job.id);
        } catch (error) {
            if (controller.signal.aborted) return;
            const failures = job.failures + 1;
            const dueAt = Date.now() + waitAfter(failures);
            if (isUnchanged()) await save(jobs, { ...job, failures, dueAt });
            throw error;
        } finally {
            running = null;
        }
    };

    return {
        /** The waiting jobs, as a Map by event id. For reading only. */
        jobs: load,

        /** Queues an event's job. One that waits for the same `version` keeps its back-off. */
        add: async ({ id, detectedAt }, version = "") => {
            const jobs = await load();
            if (jobs.get(id)?.version === version) return;
            await save(jobs, { id, detectedAt, version, failures: 0, dueAt: 0 });
        },

        /** Removes an event's job, and stops it if it is running. */
        drop: async (id) => {
            const jobs = await load();
            if (running?.id === id) running.controller.abort();
            await forget(jobs, id);
        },

        /** Stops the running job, which stays queued. */
        interrupt: () => running?.controller.abort(),

        /** Ends every wait. */
        hurry: async () => (await load()).forEach((job) => (job.dueAt = 0)),

        /** Rejects at the first failure, so a server in trouble gets one try at a time. */
        drain: coalesce(async () => {
            const jobs = await load();
            let job;
            while (isOpen() && (job = nextDue(jobs))) await attempt(jobs, job);
        })
    };
};
