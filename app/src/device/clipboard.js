import { setStringAsync } from "expo-clipboard";

/** Puts text on the clipboard, and rejects if the system refuses. */
export const copyText = async (text) => {
    if (!(await setStringAsync(text))) throw new Error("The clipboard is not available.");
};
