import { openCollection } from "@/device/database";
import { files } from "@/device/files";

import { system } from "../support/phone/system.js";

describe("files", () => {
    test("are written, listed, read and removed", async () => {
        await files.write("media/hour/a.jpg", new Uint8Array([1, 2, 3]));
        await files.write("media/hour/a.jpg", new Uint8Array([4, 5]));
        expect(await files.list("media/hour")).toEqual(["a.jpg"]);
        expect(await files.read("media/hour/a.jpg")).toEqual(new Uint8Array([4, 5]));

        await files.remove("media/hour");
        await files.remove("media/hour");
        expect(await files.list("media")).toEqual([]);
    });

    test("a write that does not fit fails and leaves nothing", async () => {
        jest.replaceProperty(system, "freeBytes", 10);
        await expect(files.write("full/a.mp4", new Uint8Array(11))).rejects.toThrow(
            /out of space/
        );
        expect(await files.list("full")).toEqual([]);
        jest.restoreAllMocks();
    });
});

test("a collection gives its records in order, by range", async () => {
    const notes = openCollection("notes", (note) => note.at);
    for (const at of ["2", "3", "1"]) await notes.put({ id: `id${at}`, at });
    await notes.remove("id3");

    expect(await notes.range({ descending: true })).toEqual([
        { id: "id2", at: "2" },
        { id: "id1", at: "1" }
    ]);
    expect(await notes.count({ from: "2" })).toBe(1);
    expect(await notes.get("id3")).toBeNull();
});
