const MESSAGES = {
    storageUnavailable: "The phone's storage is not responding.",
    noSpace: "The phone has no room left."
};

/** A failure of storage that capture can work around: "storageUnavailable" or "noSpace". */
export const storageError = (code) => Object.assign(new Error(MESSAGES[code]), { code });
