import { useSelector } from "react-redux";

import { localEvents } from "@/state/localEvents";
import { selectRole } from "@/state/profileSlice";
import { remoteEvents } from "@/sync/remoteEvents";

/** Where this phone's events come from: its own archive, or the owner's server. */
export const useEventSource = () =>
    useSelector(selectRole) === "main" ? remoteEvents : localEvents;
