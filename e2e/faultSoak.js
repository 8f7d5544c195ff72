import { setTimeout as sleep } from "node:timers/promises";

import {
    allowLostConnections,
    hideFor,
    killPage,
    stallStorage
} from "./support/faults.js";
import { expect, test } from "./support/fixtures.js";
import { button } from "./support/page.js";
import { storedEvents } from "./support/storage.js";
import { IGNORING_TIME_CODE, timedRoom } from "./support/timedRoom.js";

const SAMPLE_MS = 250;
const STALL_MS = 40_000;
// Past the cooldown, so that each wave is owed an event of its own.
const CALM_MS = 33_000;

/** The longest time, in seconds, for which a run of samples passed `test`. */
const longestSec = (samples, test) => {
    let fromMs = null;
    let longestMs = 0;
    for (const sample of samples) {
        fromMs = test(sample) ? (fromMs ?? sample.atMs) : null;
        if (fromMs !== null)
            longestMs = Math.max(longestMs, sample.atMs - fromMs + SAMPLE_MS);
    }
    return longestMs / 1000;
};

test("the browser build outlasts reloads, kills, outages and storage faults", async ({
    openPhone,
    server
}) => {
    const prepare = async (each) => {
        await timedRoom(640, 360)(each.context());
        await allowLostConnections(each.context());
    };
    let page = await openPhone({
        role: "sub",
        settings: IGNORING_TIME_CODE,
        serviceWorkers: "allow",
        prepare
    });
    const context = page.context();
    const { authorization } = await (await page.waitForRequest(/\/state/)).allHeaders();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await button(page, "Arm away mode").click();

    let isStalled = false;
    let isSampling = true;
    const samples = [];
    const readTitle = () =>
        page
            .evaluate(
                () =>
                    document.querySelector("[data-testid=banner] [role=status]")
                        ?.textContent
            )
            .catch(() => null);
    const readServer = () =>
        fetch(`${server.url}/state`, { headers: { authorization } }).then(
            async (response) => (await response.json()).state.state,
            () => null
        );
    const isWatching = async () => (await readTitle())?.startsWith("Monitoring – motion");
    const watching = () =>
        expect.poll(isWatching, { timeout: 120_000, intervals: [SAMPLE_MS] }).toBe(true);

    const waves = [];
    const wave = async () => {
        waves.push(Date.now());
        await page.evaluate(() => window.room.wave());
        await sleep(3000);
    };
    const killRenderer = async () => {
        await killPage(page);
        page = await context.newPage();
        await page.goto(server.url);
    };

    // Each meets an event that is still being captured.
    const FAULTS = {
        reload: () => wave().then(() => page.reload()),
        kill: () => wave().then(killRenderer),
        hide: () => wave().then(() => hideFor(page, 300)),
        outage: async () => {
            await server.kill();
            await wave();
            await page.reload();
            await watching();
            await server.restart();
        },
        stall: async () => {
            isStalled = true;
            const stalled = stallStorage(page, STALL_MS);
            await wave();
            await sleep(CALM_MS - 3000);
            await Promise.all([wave(), stalled]);
            isStalled = false;
        },
        lostConnection: () => page.evaluate(() => window.loseConnections()).then(wave)
    };

    await watching();
    const sampling = (async () => {
        while (isSampling) {
            const [title, onServer] = await Promise.all([readTitle(), readServer()]);
            const isDetecting = /^Monitoring|cannot store/.test(title);
            samples.push({
                atMs: Date.now(),
                isDetecting,
                canKeep: isDetecting && !isStalled,
                claims: /^Monitoring/.test(title),
                serverClaims: onServer === "armed"
            });
            await sleep(SAMPLE_MS);
        }
    })();
    const rounds = [...Object.values(FAULTS), ...Object.values(FAULTS)];
    for (const fault of rounds) {
        await sleep(6000);
        await fault();
        await sleep(waves.at(-1) + CALM_MS - Date.now());
        await watching();
    }
    isSampling = false;
    await sampling;

    const events = await storedEvents(page);
    const isKept = (atMs) =>
        events.some(
            ({ detectedAt, photos, clipStatus }) =>
                Math.abs(Date.parse(detectedAt) - atMs) < 3000 &&
                photos.length === 3 &&
                clipStatus === "kept"
        );
    const lost = waves.filter((atMs) => !isKept(atMs)).length;
    const unwatchedSec = longestSec(samples, ({ isDetecting }) => !isDetecting);
    const [bannerSec, serverSec] = ["claims", "serverClaims"].map((who) =>
        longestSec(samples, (sample) => sample[who] && !sample.canKeep)
    );
    console.table({
        Faults: rounds.length,
        Waves: waves.length,
        "Events lost": lost,
        "Longest unwatched, s": unwatchedSec,
        "Longest false claim by the banner, s": bannerSec,
        "Longest false claim by the server, s": serverSec
    });

    expect(lost).toBe(0);
    expect(unwatchedSec).toBeLessThan(45);
    expect(Math.max(bannerSec, serverSec)).toBeLessThanOrEqual(10);
});
