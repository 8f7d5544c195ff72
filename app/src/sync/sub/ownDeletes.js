/** Deletes made on the sub phone, where whoever holds it must not keep evidence from the owner. */
import { CAPTURE } from "@/config";
import { archive } from "@/events/archive";
import { isSending } from "@/sync/client/connection";
import { deleteOnServer } from "@/sync/client/deletes";

import { isDeletedOnServer } from "./serverDeletes";
import { hasMoreToSend } from "./uploads";

// Later photos and the label come during the cooldown, and the model may need as long again.
const isStillGrowing = ({ detectedAt, review }) =>
    Boolean(review) && Date.now() - Date.parse(detectedAt) < 2 * CAPTURE.cooldownMs;

/**
 * Tells the server of each delete, and only hides an event until what it owes has been sent. The
 * word is queued before anything is erased, so a kill loses none. Returns the way to stop.
 */
export const guardDeletes = () =>
    archive.beforeRemove(async (event) => {
        if (isDeletedOnServer(event)) return false;
        const isHeld =
            isSending() && (isStillGrowing(event) || (await hasMoreToSend(event)));
        if (!event.isHidden && (event.offered || isHeld)) await deleteOnServer(event);
        return isHeld;
    });

/** Erases the hidden events that owe nothing any more. */
export const eraseHidden = async () => {
    for (const { id } of (await archive.page({ view: "hidden" })).events)
        await archive.remove(id);
};
