import { STORAGE } from "@/config";
import { files } from "@/device/files";

/** Tests storage over and over, and gives `onResult` each fault's message, or null. Returns the way to stop. */
export const probeStorage = (onResult) => {
    let timer;
    let isStopped = false;

    const probe = async () => {
        const fault = await files.probe().then(
            () => null,
            (error) => error.message || error.name
        );
        if (isStopped) return;
        onResult(fault);
        timer = setTimeout(probe, STORAGE.probeEveryMs);
    };
    probe();

    return () => {
        isStopped = true;
        clearTimeout(timer);
        onResult(null);
    };
};
