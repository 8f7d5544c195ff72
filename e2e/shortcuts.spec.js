import { stored, test } from "./support/dashboard.js";
import { setHidden } from "./support/faults.js";
import { expect } from "./support/fixtures.js";
import { banner, button } from "./support/page.js";

const modeOf = async (page) => (await stored(page, "monitor")).state;

const openRunningTab = async (openPhone, options) => {
    const page = await openPhone({ role: "sub", ...options });
    await expect(button(page, "Arm away mode")).toBeVisible();
    return page;
};

const openInNewTab = async (page, command, secret) => {
    secret ??= (await stored(page, "profile")).shortcutSecret;
    const tab = await page.context().newPage();
    await tab.goto(
        new URL(`/shortcut?command=${command}&secret=${secret}`, page.url()).href
    );
    return tab;
};

test("a link in a new tab runs in the open one, and never again", async ({
    openPhone
}) => {
    const page = await openRunningTab(openPhone);
    const start = await openInNewTab(page, "arm");
    await expect(start.getByText("The open tab got “Start away mode”")).toBeVisible();
    await expect(button(page, "Disarm")).toBeVisible();
    expect(await stored(page, "monitor")).toMatchObject({ changedBy: "siri" });

    const foreign = await openInNewTab(page, "disarm", "guess");
    await expect(foreign.getByText("This link is not from this phone")).toBeVisible();
    expect(await modeOf(page)).toBe("armed");

    await openInNewTab(page, "disarm");
    await expect(button(page, "Arm away mode")).toBeVisible();

    await page.reload();
    await expect(button(page, "Arm away mode")).toBeVisible();
    await page.close();
    expect(start.url()).not.toContain("secret");
    await start.reload();
    await expect(button(start, "Arm away mode")).toBeVisible();
    expect(await modeOf(start)).toBe("idle");
});

test("a hidden tab starts away mode paused, and watches once it is shown", async ({
    openPhone
}) => {
    const page = await openRunningTab(openPhone);
    await setHidden(page, true);
    await openInNewTab(page, "arm");
    await expect.poll(() => modeOf(page)).toBe("paused");
    await setHidden(page, false);
    await expect(banner(page)).toContainText("Monitoring", { timeout: 45_000 });
});

test("a frozen tab drops the link when it wakes, as the new tab said", async ({
    openPhone
}) => {
    // Holds messages back until `wake()`, which gives the answers that were sent.
    const freeze = () => {
        const { set } = Object.getOwnPropertyDescriptor(
            BroadcastChannel.prototype,
            "onmessage"
        );
        const held = [];
        const answers = [];
        BroadcastChannel.prototype.postMessage = (answer) => answers.push(answer);
        Object.defineProperty(BroadcastChannel.prototype, "onmessage", {
            set(listener) {
                set.call(this, (event) => held.push(() => listener(event)));
            }
        });
        globalThis.wake = () => {
            held.forEach((deliver) => deliver());
            return { delivered: held.length, answers };
        };
    };
    const page = await openRunningTab(openPhone, {
        prepare: (page) => page.addInitScript(freeze)
    });
    const tab = await openInNewTab(page, "arm");
    await expect(tab.getByText("The open tab did not answer")).toBeVisible();
    expect(await page.evaluate(() => globalThis.wake())).toEqual({
        delivered: 1,
        answers: []
    });
    expect(await modeOf(page)).toBe("idle");
});
