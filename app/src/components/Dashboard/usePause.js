import { useEffect, useRef, useState } from "react";

import { DASHBOARD } from "@/config";

/** Returns `[paused, pause]`. Each `pause()` starts the 30 s again. */
export const usePause = () => {
    const [paused, setPaused] = useState(false);
    const timer = useRef();
    useEffect(() => () => clearTimeout(timer.current), []);

    const pause = () => {
        clearTimeout(timer.current);
        timer.current = setTimeout(() => setPaused(false), DASHBOARD.pauseMs);
        setPaused(true);
    };
    return [paused, pause];
};
