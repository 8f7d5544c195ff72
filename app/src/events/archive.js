import { createExpiryClock } from "home-camera-server/expiry-clock";

import { createArchive } from "@/capture/archive";
import { openCollection } from "@/device/database";
import { files } from "@/device/files";

const now = () => Date.now();
const expiryNow = createExpiryClock({ now, monotonic: () => performance.now() });

/** The events detected by this phone. */
export const archive = createArchive({ openCollection, files, now, expiryNow });
