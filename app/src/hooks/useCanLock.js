import { useQuery } from "@tanstack/react-query";

import { canCheckOwner } from "@/device/ownerCheck";

/** Whether this device has Face ID, Touch ID or a passcode; undefined until that is known. */
export const useCanLock = () =>
    useQuery({ queryKey: ["canLock"], queryFn: canCheckOwner, gcTime: 0 }).data;
