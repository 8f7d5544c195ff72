import { RETENTION } from "@/config";
import { camera } from "@/device/camera";
import { archive } from "@/events/archive";
import { showError } from "@/utils/showError";

/**
 * All that a main phone needs of away mode: its temporary files go, and the events from its time as
 * a sub phone still expire. Returns the way to stop.
 */
export const startLeftoverExpiry = () => {
    const purge = () =>
        archive.purge().catch(showError("Expired events were not removed"));
    const timer = setInterval(purge, RETENTION.purgeEveryMs);
    camera.sweep();
    purge();
    return () => clearInterval(timer);
};
