import { files } from "@/device/files";
import { download } from "@/sync/client/transfer";

const FOLDER = "received";

const downloads = new Map();

// The folder's name says when to purge it, with no record to keep in step.
const folderOf = ({ id, expiresAt }) =>
    `${FOLDER}/${encodeURIComponent(id)}_${Date.parse(expiresAt)}`;

const fetchOnce = (name, url) => {
    if (!downloads.has(name)) {
        const saving = download(url).then((bytes) => files.write(name, bytes));
        downloads.set(
            name,
            saving.finally(() => downloads.delete(name))
        );
    }
    return downloads.get(name);
};

const cachedName = async (event, asset) => {
    const file = "index" in asset ? `${Number(asset.index)}.jpg` : "clip.mp4";
    const name = `${folderOf(event)}/${file}`;
    const isKept = (await files.list(folderOf(event))).includes(file);
    if (!isKept) await fetchOnce(name, asset.url);
    return name;
};

/** The photos and clips that the main phone has looked at, kept for use offline. */
export const mediaCache = {
    /** Resolves to a local `{ uri, release }`, after a download the first time. */
    open: async (event, asset) => files.open(await cachedName(event, asset)),

    /** The same, as bytes. */
    read: async (event, asset) => files.read(await cachedName(event, asset)),

    /** Removes the files of each event that `isGone({ id, expiresMs })`. */
    purge: async (isGone) => {
        for (const folder of await files.list(FOLDER)) {
            const [id, expiresMs] = folder.split("_");
            if (isGone({ id, expiresMs: Number(expiresMs) })) {
                await files.remove(`${FOLDER}/${folder}`);
            }
        }
    }
};
