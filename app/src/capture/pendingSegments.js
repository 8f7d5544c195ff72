import { durationOf } from "./footage.js";

const WORK = "work";

/**
 * The unfinished events and their segments, on disk. Each segment is named by its offset from
 * the trigger, so the folder alone is enough to finish the event after a kill.
 */
export const createPendingSegments = ({ openCollection, files }) => {
    const unfinished = openCollection("unfinished", ({ detectedAt }) => detectedAt);
    const nameOf = (id, { offsetMs }) => `${WORK}/${id}/${offsetMs}.mov`;

    const readSegment = async (id, offsetMs) => {
        const bytes = await files.read(nameOf(id, { offsetMs }));
        const durationMs = await durationOf(bytes).catch(() => 0);
        return { offsetMs, durationMs, bytes };
    };

    const removeSegments = (id) => files.remove(`${WORK}/${id}`);

    return {
        removeSegments,

        open: ({ id, detectedAt }) => unfinished.put({ id, detectedAt }),

        write: (id, segment) => files.write(nameOf(id, segment), segment.bytes),

        close: async (id) => {
            await removeSegments(id);
            await unfinished.remove(id);
        },

        /** The ids of the events that were opened or have segments, and were not closed. */
        ids: async () => {
            const opened = (await unfinished.range()).map(({ id }) => id);
            return [...new Set([...opened, ...(await files.list(WORK))])];
        },

        /** An event's segments, in order, less those cut short by a kill or damaged. */
        segmentsOf: async (id) => {
            const offsets = (await files.list(`${WORK}/${id}`))
                .filter((name) => name.endsWith(".mov"))
                .map((name) => parseInt(name, 10))
                .sort((a, b) => a - b);
            const segments = await Promise.all(
                offsets.map((each) => readSegment(id, each))
            );
            return segments.filter(({ durationMs }) => durationMs > 0);
        }
    };
};
