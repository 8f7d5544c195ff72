import {
    SecurityLevel,
    authenticateAsync,
    getEnrolledLevelAsync
} from "expo-local-authentication";

const CANCELLED = ["user_cancel", "system_cancel", "app_cancel"];

/** Whether the app must ask for a PIN of its own, for want of the system's check. */
export const USES_PIN = false;

/** Whether this device has Face ID, Touch ID or a passcode. */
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
