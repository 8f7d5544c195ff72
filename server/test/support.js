import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { DAY_MS } from "../lib/limits.js";
import { readConfig, startServer } from "../lib/server.js";

const SENSORS_ON = { motion: "on", sound: "on" };

/** A folder that is removed after the test. */
export const tempFolder = (t) => {
    const folder = mkdtempSync(join(tmpdir(), "home-camera-"));
    t.after(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
};

/** The server in this process, with a clock that moves only when told to. */
export const serve = async (
    t,
    { env, start = startServer, webDir, at, hasJustBooted } = {}
) => {
    const config = readConfig({ PORT: "0", DATA_DIR: tempFolder(t), ...env });
    let time = at ?? Date.parse("2030-03-01T12:00:00Z");
    let steady = 0;
    const now = () => time;
    const server = await start(
        { ...config, webDir: webDir ?? config.webDir },
        { now, monotonic: () => steady, hasJustBooted }
    );
    let stopping;
    const stop = () => (stopping ??= server.stop());
    t.after(stop);
    return {
        url: server.urls.local,
        dataDir: config.dataDir,
        get setupCode() {
            return server.setupCode();
        },
        purge: server.purge,
        stop,
        now,
        advanceClock: (ms) => {
            steady += ms;
            time += ms;
        },
        /** Sets the wall clock off by `ms`, with no time passing. */
        jumpClock: (ms) => (time += ms)
    };
};

export const mediaFiles = ({ dataDir }) => readdirSync(join(dataDir, "media"));

/** Random bytes behind the header that marks the format. */
export const jpeg = (size = 2000) =>
    Buffer.concat([Buffer.from("ffd8ffe0", "hex"), randomBytes(size - 4)]);
export const mp4 = (size = 5000) =>
    Buffer.concat([Buffer.from("\0\0\0\x18ftyp"), randomBytes(size - 8)]);

export const iso = (ms) => new Date(ms).toISOString();

/** An event as the sub phone stores it. */
export const storedEvent = (detectedAt, fields) => ({
    id: randomUUID(),
    subDeviceId: randomUUID(),
    detectedAt: iso(detectedAt),
    expiresAt: iso(detectedAt + 7 * DAY_MS),
    trigger: "motion",
    motionScore: 0.2,
    soundDbAboveBaseline: 0,
    syncState: "local",
    photos: [{ id: randomUUID(), index: 0, localUri: "private.jpg" }],
    clip: null,
    clipStatus: "pending",
    ...fields
});

const encode = (body) => {
    if (body === undefined) return {};
    if (!Buffer.isBuffer(body)) {
        return {
            body: JSON.stringify(body),
            type: { "Content-Type": "application/json" }
        };
    }
    const form = new FormData();
    form.append("file", new Blob([body]), "upload");
    return { body: form };
};

/** A phone that is not yet signed in. Its calls reject with the error's status and code. */
export const newPhone = (server, role, credentials) => {
    const identity = {
        deviceId: randomUUID(),
        secret: randomBytes(32).toString("hex"),
        role,
        name: `The ${role} phone`,
        ...credentials
    };

    const request = (method, path, content, { headers, signal } = {}) => {
        const { body, type } = encode(content);
        const bearer = phone.token && { Authorization: `Bearer ${phone.token}` };
        return fetch(server.url + path, {
            method,
            body,
            signal,
            headers: { ...type, ...bearer, ...headers }
        });
    };

    const call = (method) => async (path, body, options) => {
        const response = await request(method, path, body, options);
        if (response.status === 204) return null;
        if (!response.headers.get("Content-Type").includes("json")) {
            return Buffer.from(await response.arrayBuffer());
        }
        const answer = await response.json();
        if (response.ok) return answer;
        const { code, message } = answer.error;
        throw Object.assign(new Error(message), { code, status: response.status });
    };

    const enter = async (path, fields) =>
        Object.assign(phone, await phone.post(path, { ...identity, ...fields }));

    let cursor;
    const phone = {
        id: identity.deviceId,
        identity,
        request,
        get: call("GET"),
        post: call("POST"),
        put: call("PUT"),
        delete: call("DELETE"),
        signIn: (setupCode) => enter("/auth/session", { setupCode }),
        join: (code) => enter("/pairing/join", { code }),
        unpair: (id, setupCode = "") =>
            phone.delete(`/devices/${id}`, undefined, {
                headers: { "Setup-Code": setupCode }
            }),
        invite: async () => (await phone.post("/pairing/codes")).code,
        poll: async () => {
            const answer = await phone.get(cursor ? `/state?cursor=${cursor}` : "/state");
            cursor = answer.cursor;
            return answer;
        },
        heartbeat: (fields) =>
            phone.put(`/devices/${phone.id}/heartbeat`, {
                appForeground: true,
                ...fields
            }),
        report: (state, fields) =>
            phone.put("/state", {
                state,
                changedBy: "manual",
                sensors: SENSORS_ON,
                ...fields
            }),
        command: async (type, fields) =>
            (await phone.post("/commands", { id: randomUUID(), type, ...fields }))
                .command,
        detect: async (fields) =>
            (
                await phone.post(
                    "/events",
                    storedEvent(server.now?.() ?? Date.now(), fields)
                )
            ).event
    };
    return phone;
};

export const admit = (server, role) => newPhone(server, role).signIn(server.setupCode);

/** Two paired phones, each with a cursor. */
export const pair = async (server) => {
    const sub = await admit(server, "sub");
    const main = await newPhone(server, "main").join(await sub.invite());
    await Promise.all([main.poll(), sub.poll()]);
    return { main, sub };
};

export const servePair = async (t, options) => {
    const server = await serve(t, options);
    return { server, ...(await pair(server)) };
};

export const refused = (call, status, code, message = /./) =>
    assert.rejects(call, { status, code, message });

/** Waits until `isTrue()`. */
export const until = async (isTrue) => {
    for (let tries = 0; tries < 1200 && !(await isTrue()); tries++) await sleep(50);
    assert.ok(await isTrue(), `Never true: ${isTrue}`);
};
