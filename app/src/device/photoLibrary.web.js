import { MINUTE } from "@/config";

const download = (file) => {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement("a"), { href, download: file.name }).click();
    // The browser reads the address after the click, and may first ask the owner.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
};

const zipOf = async (exports, name) => {
    const { zipSync } = await import("fflate");
    const contents = Object.fromEntries(exports.map((each) => [each.name, each.bytes]));
    return new File([zipSync(contents, { level: 0 })], `${name}.zip`, {
        type: "application/zip"
    });
};

/**
 * The browser's twin of `saveToPhotos` in photoLibrary.js. A page cannot write to Photos: Safari's
 * share sheet can, and other browsers download the file, or several as `bundleName`.zip.
 */
export const saveToPhotos = async (exports, bundleName) => {
    const files = exports.map(
        ({ name, type, bytes }) => new File([bytes], name, { type })
    );
    if (!navigator.canShare?.({ files })) {
        download(files.length === 1 ? files[0] : await zipOf(exports, bundleName));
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
