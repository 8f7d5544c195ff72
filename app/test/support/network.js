// React Native's own XMLHttpRequest and FormData, over a double of RCTNetworking.mm.
import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { system } from "./phone/system.js";
import { exchange } from "./phone/urlSession.js";

const PROGRESS_STEPS = 20;

const emitter = new EventEmitter().setMaxListeners(0);
const controllers = new Map();

export const network = {
    /** Each request that left the phone: `{ line: "PUT /state", url, headers, text, at }`. */
    log: [],
    /** Requests that the server is working on. */
    busy: new Set(),
    /**
     * Given each request, it may return "down", "loseAnswer", "unanswered" if the server is
     * known to sit on it, or `{ uploadMs }` for a slow uplink.
     */
    shape: () => null
};

const multipart = (parts) => {
    const boundary = randomUUID();
    const chunks = parts.flatMap(({ headers, uri }) => [
        `--${boundary}\r\n`,
        ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
        "\r\n",
        readFileSync(fileURLToPath(uri)),
        "\r\n"
    ]);
    return {
        body: Buffer.concat(
            [...chunks, `--${boundary}--\r\n`].map((c) => Buffer.from(c))
        ),
        type: { "content-type": `multipart/form-data; boundary=${boundary}` }
    };
};

let lastId = 0;

const sendRequest = async (...args) => {
    const [method, , url, headers, data, responseType, , timeout, onCreated] = args;
    const parts = data?.getParts?.();
    // The native side only logs a file that it cannot read, and the request never ends.
    if (parts?.some(({ uri }) => !existsSync(fileURLToPath(uri)))) return;
    const { body, type } = parts ? multipart(parts) : { body: data ?? undefined };
    const { process } = system;
    const id = ++lastId;
    const controller = new AbortController();
    const { signal } = controller;
    const emit = (name, ...values) =>
        process.alive && !signal.aborted && emitter.emit(name, [id, ...values]);
    const end = (error, timedOut = false) => {
        emit("didCompleteNetworkResponse", error, timedOut);
        controller.abort();
    };
    controllers.set(id, controller);
    onCreated(id);

    const line = `${method} ${new URL(url).pathname}`;
    const request = {
        line,
        url,
        headers,
        text: parts ? "" : (data ?? ""),
        at: Date.now()
    };
    network.log.push(request);
    const shape = network.shape(request);
    const timer = timeout && setTimeout(end, timeout, "The request timed out.", true);
    signal.addEventListener("abort", () => clearTimeout(timer));

    for (let step = 1; shape?.uploadMs && step <= PROGRESS_STEPS; step++) {
        await new Promise((go) => setTimeout(go, shape.uploadMs / PROGRESS_STEPS));
        emit("didSendNetworkData", (body.length * step) / PROGRESS_STEPS, body.length);
    }
    if (shape !== "unanswered") network.busy.add(id);
    try {
        if (shape === "down") await Promise.reject(new Error("The network is down."));
        const options = { method, headers: { ...headers, ...type }, body, signal };
        const answer = await exchange("send", url, options);
        if (shape === "loseAnswer") throw new Error("The network connection was lost.");
        emit("didReceiveNetworkResponse", answer.status, answer.headers, url);
        const encoding = responseType === "base64" ? "base64" : "utf8";
        emit("didReceiveNetworkData", answer.body.toString(encoding));
        end(null);
    } catch (error) {
        end(error.message);
    } finally {
        network.busy.delete(id);
    }
};

const RCTNetworking = {
    sendRequest,
    abortRequest: (id) => controllers.get(id).abort(),
    addListener: (name, listener) => {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
    }
};

jest.doMock("react-native/Libraries/Network/RCTNetworking", () => ({
    __esModule: true,
    default: RCTNetworking
}));
jest.doMock("react-native/Libraries/Blob/BlobManager", () => ({
    __esModule: true,
    default: { isAvailable: false }
}));
globalThis.XMLHttpRequest =
    require("react-native/Libraries/Network/XMLHttpRequest").default;
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;
