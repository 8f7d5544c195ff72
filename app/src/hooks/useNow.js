import { useEffect, useState } from "react";
import { AppState } from "react-native";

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
        const subscription = AppState.addEventListener("change", renew);
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, [stepMs]);

    return now;
};
