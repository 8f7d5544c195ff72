/** WebKitGTK, which has Safari's engine, under WebDriver. It needs a display. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

import { Builder } from "selenium-webdriver";

import { findMiniBrowser } from "../../scripts/lib/webkit.js";

const require = createRequire(import.meta.url);
const { waitForServer } = require("selenium-webdriver/http/util");
const { findFreePort } = require("selenium-webdriver/net/portprober");

const ENV = {
    WEBKIT_DISABLE_DMABUF_RENDERER: "1",
    NO_AT_BRIDGE: "1",
    // With the default encoder, recordings are empty.
    GST_PLUGIN_FEATURE_RANK: "openh264enc:MAX"
};

const ARGS = [
    "--automation",
    "--enable-media-stream=true",
    "--enable-mock-capture-devices=true"
];

/** Resolves to a driver, which ends with the test. */
export const openWebKit = async (t) => {
    const port = await findFreePort("127.0.0.1");
    const url = `http://127.0.0.1:${port}`;
    const child = spawn("WebKitWebDriver", [`--port=${port}`], {
        env: { ...process.env, ...ENV },
        stdio: "ignore"
    });
    let driver;
    t.after(async () => {
        await driver?.quit();
        child.kill();
        await once(child, "exit");
    });
    await waitForServer(url, 30_000);
    driver = await new Builder()
        .usingServer(url)
        .withCapabilities({
            browserName: "MiniBrowser",
            "webkitgtk:browserOptions": { binary: findMiniBrowser(), args: ARGS }
        })
        .build();
    return driver;
};

/**
 * Runs in the page, and makes up for what this port does and Safari does not: it encodes in
 * software, so the picture is kept small, and it writes a recording's last `moof` box twice.
 */
export const suitThisPort = () => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = (wanted) =>
        getUserMedia(
            wanted.video ? { video: { width: 320, height: 240, frameRate: 15 } } : wanted
        );

    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = async function () {
        const whole = await arrayBuffer.call(this);
        const typeAt = (at) => new TextDecoder().decode(whole.slice(at + 4, at + 8));
        if (typeAt(0) !== "ftyp") return whole;
        const boxes = [];
        for (let at = 0, size; at + 8 <= whole.byteLength; at += size) {
            size = new DataView(whole).getUint32(at) || whole.byteLength;
            if (typeAt(at) !== "moof" || typeAt(at + size) === "mdat")
                boxes.push(whole.slice(at, at + size));
        }
        return arrayBuffer.call(new Blob(boxes));
    };
};
