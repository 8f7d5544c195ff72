/** Stands in for expo-local-authentication, after LocalAuthenticationModule.swift. */

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 };

/**
 * For tests: the phone's `level`, the `error` that prompts end in (null to pass), and the
 * `prompts` shown so far.
 */
export const faceId = { level: SecurityLevel.BIOMETRIC_STRONG, error: null, prompts: [] };

export const getEnrolledLevelAsync = async () => faceId.level;

export const authenticateAsync = async ({ promptMessage = "Authenticate" } = {}) => {
    if (!promptMessage) throw new Error("`options.promptMessage` must be non-empty.");
    if (faceId.level === SecurityLevel.NONE) {
        return { success: false, error: "passcode_not_set", warning: null };
    }
    faceId.prompts.push(promptMessage);
    return { success: !faceId.error, error: faceId.error, warning: null };
};
