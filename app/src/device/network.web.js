import { files } from "./files";

/** A browser cancels any other request when its page closes. */
export const PARTING_REQUEST = { adapter: "fetch", fetchOptions: { keepalive: true } };

/** The browser's twin of `formWithFile` in network.js. */
export const formWithFile = async (name, type) => {
    const form = new FormData();
    form.append("file", new Blob([await files.read(name)], { type }), "file");
    return form;
};
