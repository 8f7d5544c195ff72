import { useEffect, useState } from "react";

import { keepScreenAwake } from "@/device/keepAwake";

/** Keeps the screen on while `wanted`. Returns true when that is wanted but refused. */
export const useScreenAwake = (wanted) => {
    const [refused, setRefused] = useState(false);
    useEffect(() => (wanted ? keepScreenAwake(setRefused) : undefined), [wanted]);
    return wanted && refused;
};
