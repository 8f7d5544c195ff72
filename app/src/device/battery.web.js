import { useEffect, useState } from "react";

/**
 * The browser's twin of `useBattery` in battery.js, since expo-battery's listeners throw
 * here. Safari never tells a page about the battery.
 */
export const useBattery = () => {
    const [battery, setBattery] = useState({ level: null, unplugged: false });

    useEffect(() => {
        const listening = new AbortController();
        navigator.getBattery?.().then((manager) => {
            const read = () =>
                setBattery({ level: manager.level, unplugged: !manager.charging });
            for (const name of ["levelchange", "chargingchange"]) {
                manager.addEventListener(name, read, { signal: listening.signal });
            }
            read();
        });
        return () => listening.abort();
    }, []);

    return battery;
};
