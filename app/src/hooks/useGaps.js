import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { GAPS_QUERY } from "@/events/remoteEvents";
import { selectSignedIn } from "@/state/connectionSlice";
import { selectRole } from "@/state/profileSlice";
import { SUB_PHONE_QUERY } from "@/sync/main/subPhoneQuery";

/** The gap that the server's view of the sub phone amounts to now, if any. */
const openGapOf = (known) => {
    if (known?.state === "offline" && known.reportedState !== "idle") {
        return { id: "open", from: known.lastSeenAt, reason: "offline" };
    }
    const isPaused = known?.state === "paused" && known.reason !== "starting";
    return isPaused ? { id: "open", from: known.changedAt, reason: known.reason } : null;
};

/**
 * The stretches in which the armed sub phone was not watching, newest first. Each is
 * `{ id, from, until, reason }`, with no `until` while it lasts.
 */
export const useGaps = () => {
    const isMain = useSelector(selectRole) === "main";
    const signedIn = useSelector(selectSignedIn);
    const own = useSelector((state) => state.gaps);
    const { data: sent } = useQuery({ ...GAPS_QUERY, enabled: isMain && signedIn });
    const { data: open } = useQuery({ ...SUB_PHONE_QUERY, select: openGapOf });

    return useMemo(
        () =>
            (isMain ? [open, ...(sent ?? [])] : [own.open, ...own.list]).filter(Boolean),
        [isMain, open, sent, own]
    );
};
