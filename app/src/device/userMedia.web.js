const STATES = { granted: "granted", denied: "denied", prompt: "undetermined" };

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

/** Makes a sensor's `permission({ ask })`; see permission.js. */
export const browserPermission = (name, constraints) => {
    // Safari before 16 cannot be asked, and later ones forget: remember this page's answer.
    let answer = "undetermined";

    return async ({ ask = false } = {}) => {
        // Browsers hide the sensors from a page that is not on https.
        if (!navigator.mediaDevices) return "denied";
        const status = await navigator.permissions?.query({ name }).catch(() => null);
        const known = STATES[status?.state] ?? "undetermined";
        if (known !== "undetermined") return known;
        if (ask && answer !== "granted") {
            answer = await navigator.mediaDevices.getUserMedia(constraints).then(
                (stream) => {
                    stopTracks(stream);
                    return "granted";
                },
                (error) => (error.name === "NotAllowedError" ? "denied" : "undetermined")
            );
        }
        return answer;
    };
};

/**
 * Opens a media stream and hands it to `start(stream)`, which resolves to its own clean-up.
 * A track that the system mutes or ends, as for a call, is a fault. Returns `{ close() }`.
 */
export const openStream = (constraints, onFault, start) => {
    let isOpen = true;
    let stream;
    let cleanUp;

    const begin = async () => {
        stream = await navigator.mediaDevices.getUserMedia(constraints);
        if (!isOpen) return stopTracks(stream);
        const [track] = stream.getTracks();
        track.onmute = track.onended = () =>
            onFault(new Error("The system interrupted it."));
        cleanUp = await start(stream);
        if (!isOpen) await cleanUp();
    };
    begin().catch(onFault);

    return {
        close: async () => {
            isOpen = false;
            try {
                await cleanUp?.();
            } finally {
                if (stream) stopTracks(stream);
            }
        }
    };
};
