import { useEffect, useState } from "react";

import { showError } from "@/utils/showError";

import { useAppState } from "./useAppState";

const readInto = (setStatuses, { name, permission }, ask) =>
    permission({ ask }).then(
        (status) => setStatuses((statuses) => ({ ...statuses, [name]: status })),
        showError(`${name} access could not be checked`)
    );

/**
 * For a constant list of `{ name, permission }`, returns their statuses by name and
 * `ask(entries)`. They are read again on return from the system's Settings.
 */
export const usePermissions = (entries) => {
    const [statuses, setStatuses] = useState({});
    const appState = useAppState();

    useEffect(() => {
        entries.forEach((entry) => readInto(setStatuses, entry, false));
    }, [entries, appState]);

    const ask = async (wanted) => {
        for (const entry of wanted) await readInto(setStatuses, entry, true);
    };
    return [statuses, ask];
};
