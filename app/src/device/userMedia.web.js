const STATES = { granted: "granted", denied: "denied", prompt: "undetermined" };

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

// By constraints, the request that the browser has yet to answer.
const unanswered = new Map();

/**
 * Resolves to `{ stream, release }`. Callers share a request that is still unanswered, so that the
 * browser's questions never pile up, and the stream stops when the last has released it.
 */
const borrowStream = async (constraints) => {
    if (!unanswered.has(constraints)) {
        const opening = navigator.mediaDevices
            .getUserMedia(constraints)
            .finally(() => unanswered.delete(constraints));
        unanswered.set(constraints, { opening, users: new Set() });
    }
    const { opening, users } = unanswered.get(constraints);
    const loan = {
        release: () => users.delete(loan) && users.size === 0 && stopTracks(loan.stream)
    };
    users.add(loan);
    return Object.assign(loan, { stream: await opening });
};

const storedState = async (name) => {
    const status = await navigator.permissions?.query({ name }).catch(() => null);
    return STATES[status?.state] ?? "undetermined";
};

const describeFault = (sensor, { name, message }) => {
    if (name === "NotFoundError") return `This browser finds no ${sensor}.`;
    return ["NotReadableError", "AbortError"].includes(name)
        ? `The ${sensor} is busy. Close the app or tab that is using it, then try again.`
        : `The ${sensor} did not open: ${message || name}`;
};

/**
 * Makes a sensor's `permission({ ask, onFault })`; see permission.js. A browser asks by opening the
 * sensor, and `onFault(error)` hears why that failed if it was not the owner's refusal.
 */
export const browserPermission = (name, constraints) => {
    // Safari before 16 cannot be asked, and later ones forget: remember this page's answer.
    let answer = "undetermined";

    return async ({ ask = false, onFault } = {}) => {
        // Browsers hide the sensors from a page that is not on https.
        if (!navigator.mediaDevices) return "denied";
        const known = await storedState(name);
        if (known !== "undetermined") return known;
        // Even after a grant, which may have lapsed since.
        if (ask) {
            answer = await borrowStream(constraints).then(
                ({ release }) => {
                    release();
                    return "granted";
                },
                (error) => {
                    if (error.name === "NotAllowedError") return "denied";
                    onFault?.(new Error(describeFault(name, error)));
                    return "undetermined";
                }
            );
        }
        return answer;
    };
};

/**
 * Resolves to whether the browser gives the camera with no question. Only what it says before this
 * page has asked is proof: a lasting grant alone shows in the devices' names by then.
 */
export const checkLastingGrant = async () => {
    const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
    const isNamed = devices.some(({ kind, label }) => kind === "videoinput" && label);
    return isNamed || (await storedState("camera")) !== "undetermined";
};

/**
 * Opens a media stream and hands it to `start(stream)`, which resolves to its own clean-up.
 * A track that the system mutes or ends, as for a call, is a fault. Returns `{ close() }`.
 */
export const openStream = (constraints, onFault, start) => {
    let isOpen = true;
    let loan;
    let cleanUp;

    const begin = async () => {
        loan = await borrowStream(constraints);
        if (!isOpen) return loan.release();
        const { stream } = loan;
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
                loan?.release();
            }
        }
    };
};
