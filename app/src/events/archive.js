import { createArchive } from "@/capture/archive";
import { openCollection } from "@/device/database";
import { files } from "@/device/files";

/** The events detected by this phone. */
export const archive = createArchive({ openCollection, files, now: () => Date.now() });
