import { CAPTURE, WAITING } from "../config.js";
import { nearestMoments } from "./nearestMoments.js";

const photoSegmentsOf = (segments) =>
    segments.filter((segment) =>
        CAPTURE.photoOffsetsMs.some(
            (offsetMs) => nearestMoments(segments, offsetMs)[0].segment === segment
        )
    );

/**
 * Bounds the memory of the events that wait for storage, which are eventWriter.js's drafts. The
 * earliest keep the most. `onChange(count)` hears how many are waiting.
 */
export const createWaitingRoom = (onChange) => {
    const places = new Map();

    return {
        /** Takes a draft in and cuts it down. Returns how many shots it may hold, or null if there is no room for it. */
        hold: (draft) => {
            const place = places.get(draft) ?? places.size;
            if (place >= WAITING.mostEvents) return null;
            onChange(places.set(draft, place).size);
            if (place < WAITING.mostWhole) return WAITING.mostShots;
            const keepsPhotos = place < WAITING.mostWithPhotos;
            draft.segments = keepsPhotos ? photoSegmentsOf(draft.segments) : [];
            draft.isCutDown = true;
            return keepsPhotos ? WAITING.mostShots : 0;
        },

        release: (draft) => places.delete(draft) && onChange(places.size)
    };
};
