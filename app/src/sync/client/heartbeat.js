import { isInBackground } from "@/device/appState";
import { store } from "@/state";

import { api, introduction } from "./api";
import { changeConnection, currentConnection } from "./connection";
import { credentialsFor } from "./credentials";
import { createReporter } from "./reporter";
import { disconnect } from "./session";

/** The heartbeat, which also tells the server of a change of role. */
export const heartbeat = createReporter(
    () => ({
        ...introduction(store.getState().profile.role ?? currentConnection().role),
        appForeground: !isInBackground()
    }),
    async (body, options) => {
        const { deviceId } = await credentialsFor(currentConnection().address);
        const sentAt = new Date().toISOString();
        try {
            await api.put(`/devices/${deviceId}/heartbeat`, { ...body, sentAt }, options);
            changeConnection({ role: body.role });
        } catch (error) {
            if (error.code !== "roleTaken") throw error;
            await disconnect("This phone was unpaired, because its role changed.");
        }
    }
);
