import { createModelRunner } from "@/capture/modelRunner";
import { modelThread } from "@/device/modelThread";

/** The model that tells people from pets, on this phone. */
export const model = createModelRunner({
    open: modelThread.open,
    now: () => performance.now()
});
