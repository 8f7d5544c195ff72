import {
    SecurityLevel,
    authenticateAsync,
    getEnrolledLevelAsync
} from "expo-local-authentication";

const CANCELLED = ["user_cancel", "system_cancel", "app_cancel"];

/** Whether this device has Face ID, Touch ID or a passcode. A browser has none. */
export const canCheckOwner = async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/**
 * Asks for Face ID, Touch ID or the passcode. Resolves to false when cancelled, and rejects
 * when the check fails.
 */
export const checkOwner = async (promptMessage) => {
    const { success, error } = await authenticateAsync({ promptMessage });
    if (success || CANCELLED.includes(error)) return success;
    throw new Error("The phone did not recognise its owner. Try again.");
};
