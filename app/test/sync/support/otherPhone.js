import { randomUUID } from "node:crypto";

import { exchange } from "../../support/phone/urlSession.js";

/** Bytes that the server takes for a JPEG. */
export const jpeg = (size = 2000, fill = 7) =>
    Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.alloc(size, fill)]);

/** Bytes that the server takes for an MP4. */
export const mp4 = (size = 5000) =>
    Buffer.concat([Buffer.from("\0\0\0\x18ftypisom"), Buffer.alloc(size, 9)]);

/** A DetectionEvent's own fields, `agoMs` old. */
export const newEvent = (agoMs = 0) => ({
    id: randomUUID(),
    detectedAt: new Date(Date.now() - agoMs).toISOString(),
    expiresAt: new Date(Date.now() - agoMs + 7 * 24 * 3600_000).toISOString(),
    trigger: "motion",
    motionScore: 0.2,
    soundDbAboveBaseline: 0,
    clipStatus: "pending",
    clip: null
});

/** The phone that is not under test, played by plain calls to the server. */
export const signInOtherPhone = async (server, role) => {
    const deviceId = randomUUID();
    let token;

    const send = async (line, body, type) => {
        const [method, path] = line.split(" ");
        const headers = { authorization: `Bearer ${token}`, "content-type": type };
        const answer = await exchange("send", server.url + path, {
            method,
            headers,
            body
        });
        if (answer.status >= 400) throw new Error(`${line}: ${answer.body}`);
        const isJson = answer.headers["content-type"]?.includes("json");
        return isJson ? JSON.parse(answer.body) : answer.body;
    };
    const call = (line, body) =>
        send(line, body && JSON.stringify(body), "application/json");
    const upload = (path, bytes, type) => {
        const head = `--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\nContent-Type: ${type}\r\n\r\n`;
        const body = Buffer.concat([
            Buffer.from(head),
            bytes,
            Buffer.from("\r\n--b--\r\n")
        ]);
        return send(`PUT ${path}`, body, "multipart/form-data; boundary=b");
    };

    const identity = { deviceId, secret: randomUUID(), role, name: "Other phone" };
    const { setupCode } = server;
    ({ token } = await call("POST /auth/session", { ...identity, setupCode }));

    return {
        deviceId,
        call,
        upload,
        events: async () => (await call("GET /events?limit=100")).events,
        state: async () => (await call("GET /state")).state,
        settings: async () => (await call("GET /settings")).settings,
        commands: async () => (await call("GET /commands")).commands,
        command: async (type, fields) =>
            (await call("POST /commands", { id: randomUUID(), type, ...fields })).command,
        report: (state, changedBy = "manual", sensors = { motion: "on", sound: "on" }) =>
            call("PUT /state", {
                state,
                changedBy,
                sensors,
                changedAt: new Date().toISOString()
            }),
        detect: async (agoMs) => {
            const event = newEvent(agoMs);
            await call("POST /events", event);
            await upload(`/events/${event.id}/photos/0`, jpeg(), "image/jpeg");
            return event;
        }
    };
};
