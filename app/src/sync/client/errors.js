import { showError } from "@/utils/showError";

const MESSAGES = {
    unreachable: "The server cannot be reached. Check the connection and the address.",
    timeout: "The server took too long to answer.",
    internal: "The server had a fault. Try again later.",
    wrongServer: "This address does not answer as a Home Camera server.",
    signedOut: "This phone is not connected to a server.",
    stopped: "The request was stopped."
};

const OFFLINE = ["unreachable", "timeout", "internal", "wrongServer"];
const SHOWN_BY_BADGE = [
    ...OFFLINE,
    ...["signedOut", "stopped", "unauthorized", "notAdmitted", "unpaired", "quotaFull"],
    ...["storageUnavailable", "noSpace"]
];

/** An error with a `code`, and a `message` for the owner. */
export const syncError = (code, message = MESSAGES[code]) =>
    Object.assign(new Error(message), { code });

/** Whether an error means that the server is out of reach or out of order. */
export const meansOffline = ({ code }) => OFFLINE.includes(code);

/** The error for a request that got no answer, and so may or may not have been carried out. */
export const unconfirmedError = (error) =>
    Object.assign(
        syncError(
            error.code,
            "The server did not answer. You will be told the result when it does."
        ),
        {
            title: "The result is not known yet"
        }
    );

/** Turns a failure of axios into a `syncError`, with the server's own code if it sent one. */
export const readable = (error) => {
    if (!error.isAxiosError) return error;
    if (error.code === "ERR_CANCELED") return syncError("stopped");
    const { status, data } = error.response ?? {};
    if (!status) return syncError(error.code === "ETIMEDOUT" ? "timeout" : "unreachable");
    if (data?.error?.code) return syncError(data.error.code, data.error.message);

    // A proxy's own page, or the answer to a download, which comes as bytes.
    if (status >= 500) return syncError("internal");
    if (status === 401)
        return syncError("unauthorized", "The server refused this phone.");
    return syncError("refused", `The server refused the request (error ${status}).`);
};

/** A `catch` handler for background work. It leaves out what the offline badge or the banner shows. */
export const showSyncError = (error) => {
    if (!SHOWN_BY_BADGE.includes(error.code)) showError("Sync failed")(error);
};
