import { openDB } from "idb";

const FORMAT_VERSION = 1;

let opening;

const forget = () => {
    opening = undefined;
};

/** The browser's one database. It reopens after Safari drops the connection. */
export const indexedDb = () =>
    (opening ??= openDB("home-camera", FORMAT_VERSION, {
        upgrade: (db) => {
            db.createObjectStore("records", {
                keyPath: ["collection", "id"]
            }).createIndex("inOrder", ["collection", "sortKey"]);
            db.createObjectStore("files");
        },
        terminated: forget
    }).catch((error) => {
        forget();
        throw error;
    }));
