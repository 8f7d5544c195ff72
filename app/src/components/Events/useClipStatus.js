import { useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";

import { selectRole } from "@/state/profileSlice";
import { SUB_PHONE_QUERY } from "@/sync/main/subPhoneQuery";

/** An event's `clipStatus`. With the camera denied, it is known at once that no picture will come. */
export const useClipStatus = ({ clipStatus, photos }) => {
    const isMain = useSelector(selectRole) === "main";
    const own = useSelector((state) => state.sensors.motion);
    const { data: subPhone } = useQuery(SUB_PHONE_QUERY);
    const isDenied = (isMain ? subPhone?.sensors.motion : own) === "denied";
    return clipStatus === "pending" && photos.length === 0 && isDenied
        ? "noCamera"
        : clipStatus;
};
