/**
 * The browser's twin of `saveToPhotos` in photoLibrary.js. A page cannot write to Photos:
 * Safari's share sheet can, and other browsers download the file as `name`.
 */
export const saveToPhotos = async ({ uri, name }) => {
    const blob = await (await fetch(uri)).blob();
    const files = [new File([blob], name, { type: blob.type })];
    if (!navigator.canShare?.({ files })) {
        Object.assign(document.createElement("a"), { href: uri, download: name }).click();
        return "Sent to this browser's downloads";
    }
    try {
        await navigator.share({ files });
        return "Sent to the place you chose";
    } catch (error) {
        if (error.name === "AbortError") return null;
        throw error;
    }
};
