import { toast } from "sonner-native";

import { openSystemSettings } from "@/device/systemSettings";

/** The `{ label, onPress }` that leads to this app's permissions, or null in a browser. */
export const OPEN_SETTINGS = openSystemSettings && {
    label: "Open system settings",
    onPress: () => openSystemSettings().catch(showError("Settings did not open"))
};

/**
 * Returns a `catch` handler that tells the owner what failed and why. An error that is `denied`
 * a permission also offers the system's settings, one with its own `title` gets that, and one that
 * `isShown` on the screen already gets no toast.
 */
export const showError = (title) => (error) => {
    if (error.isShown) return;
    const offer = error.denied && OPEN_SETTINGS;
    toast.error(error.title ?? title, {
        id: title,
        description: error.message,
        action: offer ? { label: offer.label, onClick: offer.onPress } : undefined
    });
};
