/** Servers that were out of reach when this phone disconnected, and so still count it as paired. */
import { meansSignedOut, requestAt, requestToken } from "./api";
import { changeConnection, currentConnection } from "./connection";
import { credentialsFor } from "./credentials";

const underWay = new Map();

const allBut = (address) =>
    currentConnection().untoldServers.filter((each) => each !== address);

const removeThisPhone = async (address) => {
    const { deviceId, token } = await credentialsFor(address);
    const headers = { Authorization: `Bearer ${token}` };
    await requestAt(address, { method: "delete", url: `/devices/${deviceId}`, headers });
};

const tell = async (address) => {
    try {
        await removeThisPhone(address).catch(async (error) => {
            if (error.code !== "unauthorized") throw error;
            await requestToken(address, "/auth/session");
            await removeThisPhone(address);
        });
    } catch (error) {
        if (!meansSignedOut(error)) throw error;
    }
    changeConnection({ untoldServers: allBut(address) });
};

/** Notes that the server at `address` has yet to hear of a disconnect. */
export const noteUntold = (address) =>
    changeConnection({ untoldServers: [...allBut(address), address] });

/** Resolves once the server at `address` has heard of any disconnect that it missed. */
export const tellOfDisconnect = async (address) => {
    if (!currentConnection().untoldServers.includes(address)) return;
    if (!underWay.has(address)) {
        underWay.set(
            address,
            tell(address).finally(() => underWay.delete(address))
        );
    }
    await underWay.get(address);
};

/** Tries each such server once. One that fails stays on the list. */
export const tellUntoldServers = () =>
    Promise.allSettled(currentConnection().untoldServers.map(tellOfDisconnect));
