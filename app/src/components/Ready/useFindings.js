import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { startTrial } from "@/away/awayMode";
import { selectMotionStatus } from "@/away/monitoringStatus";
import { MOTION, SECOND, SYNC } from "@/config";
import { useAlerts } from "@/hooks/useAlerts";
import { useLockIsOn } from "@/hooks/useCanLock";
import { useNow } from "@/hooks/useNow";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { selectRole } from "@/state/profileSlice";
import { SUB_PHONE_QUERY } from "@/sync/main/subPhoneQuery";

import { reportedFindings } from "./reportedFindings";
import { serverFindings } from "./serverFindings";
import { subPhoneFindings } from "./subPhoneFindings";

// A view counts as clear until it has been wrong for a while, and an iPhone's frames come late.
const LOOK_MS = MOTION.view.holdMs + 3 * SECOND;

const useHasLooked = (isCameraOn) => {
    const [hasLooked, setHasLooked] = useState(false);
    useEffect(() => {
        if (!isCameraOn) return undefined;
        const timer = setTimeout(setHasLooked, LOOK_MS, true);
        return () => {
            clearTimeout(timer);
            setHasLooked(false);
        };
    }, [isCameraOn]);
    return hasLooked;
};

const useServerFindings = () => {
    const role = useSelector(selectRole);
    const connection = useSelector((state) => state.connection);
    const syncToMain = useSelector((state) => state.settings.syncToMain);
    const { data: alerts } = useAlerts();
    return serverFindings({ role, connection, syncToMain, alerts });
};

/** The sub phone's findings. It runs the sensors and holds the screen on, to learn how they do. */
export const useSubPhoneFindings = () => {
    useFocusEffect(useCallback(() => startTrial(), []));
    const screenMayLock = useScreenAwake(true);
    const sensors = useSelector((state) => state.sensors);
    const motion = useSelector(selectMotionStatus);
    const hasLooked = useHasLooked(sensors.motion === "on");
    const lockIsOn = useLockIsOn();
    return [
        ...subPhoneFindings({ sensors, motion, hasLooked, screenMayLock, lockIsOn }),
        ...useServerFindings()
    ];
};

/** The main phone's findings. */
export const useMainPhoneFindings = () => {
    const { data: known } = useQuery(SUB_PHONE_QUERY);
    const connection = useSelector((state) => state.connection);
    const now = useNow(SYNC.stateRedrawEveryMs);
    return [
        ...(connection.partnerId ? reportedFindings(known, connection, now) : []),
        ...useServerFindings()
    ];
};
