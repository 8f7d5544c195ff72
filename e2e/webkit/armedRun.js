import assert from "node:assert/strict";
import { test } from "node:test";

import { spawnServer } from "home-camera-server/testing";
import { By, until } from "selenium-webdriver";

import { openWebKit, suitThisPort } from "./browser.js";

const WAIT_MS = 60_000;

test(
    "in WebKit, movement makes an event whose photo shows and whose clip plays",
    { timeout: 240_000 },
    async (t) => {
        const server = await spawnServer();
        t.after(server.stop);
        const driver = await openWebKit(t);

        const pageText = () => driver.executeScript(() => document.body.innerText);
        const explain = async (error) =>
            assert.fail(`${error.message}\nThe page says:\n${await pageText()}`);
        const waitFor = (script) =>
            driver.wait(() => driver.executeScript(script), WAIT_MS).catch(explain);
        const press = async (name) => {
            const path = `//*[@role="button"][contains(@aria-label, "${name}") or contains(., "${name}")]`;
            const element = await driver
                .wait(until.elementLocated(By.xpath(path)), WAIT_MS)
                .catch(explain);
            await driver.executeScript((each) => each.click(), element);
        };

        // The mock camera's moving picture stands in for a wave. It is small, so it needs High.
        await driver.get(`${server.url}/manifest.json`);
        await driver.executeScript(() => {
            localStorage.setItem(
                "state/profile",
                JSON.stringify({ version: 1, value: { role: "sub" } })
            );
            localStorage.setItem(
                "state/settings",
                JSON.stringify({ version: 1, value: { motionSens: "high" } })
            );
        });
        await driver.get(server.link);
        await driver.executeScript(suitThisPort);

        await press("Arm away mode");
        await waitFor(() =>
            /Monitoring – motion[^]*1 event today/.test(document.body.innerText)
        );
        await press("Events");
        await press("Expires in");
        await press("Play clip");
        const clip = await waitFor(() => {
            const video = [...document.querySelectorAll("video")].find(({ src }) => src);
            return (
                video?.currentTime > 1 && {
                    width: video.videoWidth,
                    seconds: video.duration
                }
            );
        });
        const photoWidths = await driver.executeScript(() =>
            [...document.images].map((image) => image.naturalWidth)
        );

        assert.equal(clip.width, 320);
        assert.ok(
            clip.seconds >= 5 && clip.seconds <= 12.5,
            `The clip lasts ${clip.seconds} s.`
        );
        assert.ok(photoWidths.filter((width) => width === 320).length >= 3);
    }
);
