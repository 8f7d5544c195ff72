import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectPhase } from "@/away/monitoringStatus";
import { keepOfflineCopy } from "@/device/offlineCopy";
import { saveState } from "@/state";
import { sensorsChanged } from "@/state/sensorsSlice";

/** Keeps the web app able to start with no server, and takes a new version only while idle on the first screen. */
export const useOfflineCopy = () => {
    const dispatch = useDispatch();
    const isIdle = useSelector(selectPhase) === "idle";
    const isOnFirstScreen = usePathname() === "/";
    const [update, setUpdate] = useState(null);

    useEffect(
        () =>
            keepOfflineCopy({
                onRefused: () => dispatch(sensorsChanged({ needsServerToStart: true })),
                onUpdate: (step) => setUpdate({ step })
            }),
        [dispatch]
    );

    useEffect(() => {
        if (update && isIdle && isOnFirstScreen) saveState().then(update.step);
    }, [update, isIdle, isOnFirstScreen]);
};
