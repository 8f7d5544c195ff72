/** What fullDisk.test.js runs on a small disk of its own, whose folder is the argument. */
import assert from "node:assert/strict";
import { appendFileSync, statfsSync } from "node:fs";
import { join } from "node:path";

import { DAY_MS, DISK, MB } from "../lib/limits.js";
import { spawnServer } from "../testing/index.cjs";
import { jpeg, mediaFiles, pair, refused } from "./support.js";

const disk = process.argv[2];
const freeBytes = () => statfsSync(disk).bavail * statfsSync(disk).bsize;

const fillFromOutside = () => {
    appendFileSync(join(disk, "other"), Buffer.alloc(freeBytes()));
    assert.equal(freeBytes(), 0);
};

const server = await spawnServer({ env: { DATA_DIR: join(disk, "data") } });
try {
    const { main, sub } = await pair(server);
    const paths = [];
    const uploadForEver = async () => {
        for (;;) {
            const path = `/events/${(await sub.detect()).id}`;
            await sub.put(`${path}/photos/0`, jpeg(2 * MB));
            paths.push(path);
        }
    };
    await refused(uploadForEver(), 507, "quotaFull", /nearly full/);
    assert.ok(paths.length > 3);
    assert.ok(freeBytes() > DISK.keptFreeBytes - MB);

    await server.kill();
    fillFromOutside();
    await server.restart();
    assert.equal((await main.get(`${paths[0]}/photos/0`)).length, 2 * MB);
    for (let beat = 0; beat < 300; beat++) {
        if (beat % 100 === 0) fillFromOutside();
        await sub.heartbeat();
    }

    fillFromOutside();
    await main.delete(paths[0]);
    assert.equal(mediaFiles(server).length, paths.length - 1);

    fillFromOutside();
    await server.advanceClock(8 * DAY_MS);
    assert.deepEqual(mediaFiles(server), []);
    assert.deepEqual((await main.get("/events")).events, []);
} finally {
    await server.stop();
}
