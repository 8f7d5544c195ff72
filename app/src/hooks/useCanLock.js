import { useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";

import { canCheckOwner } from "@/device/ownerCheck";
import { selectLockIsOn } from "@/lock/askOwner";

/** Whether this device can ask for its owner; undefined until that is known. */
export const useCanLock = () =>
    useQuery({ queryKey: ["canLock"], queryFn: canCheckOwner, gcTime: 0 }).data;

/** Whether the lock is on. It counts as off on a phone whose passcode was removed. */
export const useLockIsOn = () => {
    const canLock = useCanLock();
    return useSelector((state) => selectLockIsOn(state, canLock));
};
