/** What was last copied. */
export const clipboard = { text: "" };

export const setStringAsync = async (text) => {
    clipboard.text = text;
    return true;
};
