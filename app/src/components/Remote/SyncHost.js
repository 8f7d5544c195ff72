import { useIsRestoring } from "@tanstack/react-query";
import { useEffect } from "react";

import { startSync } from "@/sync";

/** Runs the sync while the app is open, once the stored lists are there to be purged. */
const SyncHost = () => {
    const isRestoring = useIsRestoring();
    useEffect(() => (isRestoring ? undefined : startSync()), [isRestoring]);
    return null;
};

export default SyncHost;
