import { toast } from "sonner-native";

/** Returns a `catch` handler that tells the owner what failed and why. */
export const showError = (title) => (error) => {
    toast.error(title, { id: title, description: error.message });
};
