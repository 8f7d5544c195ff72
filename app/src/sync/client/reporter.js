import { isInBackground } from "@/device/appState";
import { PARTING_REQUEST } from "@/device/network";

import { coalesce } from "./coalesce";
import { currentConnection } from "./connection";

/**
 * Keeps the server told of one thing. `send()` calls `post(body, requestOptions)` with what
 * `read()` gives, unless the server has it already, and `renew()` makes it go again.
 */
export const createReporter = (read, post) => {
    let acknowledged = null;
    return {
        renew: () => {
            acknowledged = null;
        },
        send: coalesce(async () => {
            const body = currentConnection().id && read();
            const key = JSON.stringify([currentConnection().id, body]);
            if (!body || key === acknowledged) return;
            // If the answer is lost, the server may hold either.
            acknowledged = null;
            await post(body, isInBackground() ? PARTING_REQUEST : {});
            acknowledged = key;
        })
    };
};
