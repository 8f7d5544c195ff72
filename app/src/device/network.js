import { files } from "./files";

/** Axios options for a request that is sent as the app leaves. iOS allows it a moment. */
export const PARTING_REQUEST = {};

/** A multipart body with a stored file in its field "file". iOS reads the file itself. */
export const formWithFile = async (name, type) => {
    // `open` throws for a missing file, on which React Native's request would never end.
    const { uri } = await files.open(name);
    const form = new FormData();
    form.append("file", { uri, type, name: "file" });
    return form;
};
