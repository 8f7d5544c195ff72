import { useSelector } from "react-redux";

import { localEvents } from "@/events/localEvents";
import { remoteEvents } from "@/events/remoteEvents";
import { selectRole } from "@/state/profileSlice";

/** Where this phone's events come from: its own archive, or the owner's server. */
export const useEventSource = () =>
    useSelector(selectRole) === "main" ? remoteEvents : localEvents;
