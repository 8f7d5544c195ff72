import { expect, test } from "./support/fixtures.js";
import { banner, button } from "./support/page.js";
import { seedEvents } from "./support/storage.js";

const failSensors = (errorName) => (page) =>
    page.addInitScript((name) => {
        navigator.permissions.query = async () => ({ state: "prompt" });
        navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException("Failed", name));
    }, errorName);

test("with both sensors denied, Arm says how to allow them until that is closed", async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "sub",
        prepare: failSensors("NotAllowedError")
    });
    await button(page, "Arm away mode").click();
    const advice = /both are denied. Allow it in this browser's settings/;
    await expect(page.getByRole("dialog")).toContainText(advice);
    await button(page, "Cancel").click();
    await expect(page.getByText(advice)).toBeHidden();
});

test("Allow access says that the camera is busy", async ({ openPhone }) => {
    const page = await openPhone({ prepare: failSensors("NotReadableError") });
    await button(page, "Sub phone").click();
    await button(page, "I will tell them").click();
    await button(page, "Allow access").click();
    await expect(page.getByText(/The camera is busy/)).toBeVisible();
});

test("a screen under the banner does not take the top inset again", async ({
    openPhone
}) => {
    const top = 40;
    const prepare = async (page) => {
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top } });
    };
    const page = await openPhone({ role: "sub", prepare });
    const titleTop = async () =>
        (await page.getByRole("heading", { name: "Events" }).boundingBox()).y;
    await button(page, "Events").click();
    await expect.poll(titleTop).toBeGreaterThan(top);

    await button(page, "Back").click();
    await button(page, "Arm away mode").click();
    await expect(banner(page)).toBeVisible();
    await button(page, "Events").click();
    await expect
        .poll(async () => {
            const { y, height } = await banner(page).boundingBox();
            return (await titleTop()) - (y + height);
        })
        .toBeLessThan(top);
});

test("a browser offers no home location, but can remove one that it has", async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "main",
        settings: { latitude: 51.5, longitude: 0 }
    });
    await button(page, "Settings").click();
    await button(page, "Home location").click();
    await button(page, "Remove home").click();
    await button(page, "Remove it").click();
    await button(page, "Back").click();
    await expect(page.getByText(/This needs the iPhone app/)).toBeVisible();
    await expect(button(page, "Home location")).toBeHidden();
});

test("a share sheet that the browser refuses is reported, and can be tried again", async ({
    openPhone
}) => {
    const prepare = (page) =>
        page.addInitScript(() => {
            let tries = 0;
            navigator.canShare = () => true;
            navigator.share = async () => {
                if (++tries === 1)
                    throw new DOMException("Sharing is not allowed.", "NotAllowedError");
            };
        });
    const page = await openPhone({ role: "sub", prepare });
    await button(page, "Events").click();
    await expect(page.getByText("No detections yet.")).toBeVisible();
    const [id] = await seedEvents(page, [1000]);
    await page.goto(new URL(`/events/${id}`, page.url()).href);

    await button(page, "Save to Photos").click();
    await expect(page.getByText("Sharing is not allowed.")).toBeVisible();
    await button(page, "Save to Photos").click();
    await expect(page.getByText("Sent to the place you chose")).toBeVisible();
});
