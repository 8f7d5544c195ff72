import { useEffect, useState } from "react";

import { appState } from "@/device/appState";

/** The time in ms, renewed as each whole `stepMs` turns and on return to the foreground. */
export const useNow = (stepMs) => {
    const [now, setNow] = useState(Date.now);

    useEffect(() => {
        let timer;
        const wait = () => {
            clearTimeout(timer);
            timer = setTimeout(renew, stepMs - (Date.now() % stepMs));
        };
        const renew = () => {
            setNow(Date.now());
            wait();
        };
        wait();
        const unsubscribe = appState.subscribe(renew);
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [stepMs]);

    return now;
};
