import { test } from "./support/dashboard.js";
import { expect } from "./support/fixtures.js";
import { banner, button, rows } from "./support/page.js";
import { openPairing, pairPhones, syncUntil } from "./support/pairing.js";
import { clipIsKept, seedEvents, storedNames } from "./support/storage.js";
import { openRoom } from "./support/subPhone.js";

const PIN = "805172";

test.use({ serverEnv: ({ site }, use) => use({ NOTIFY_URL: `${site.origin}/alerts` }) });

const choosePin = async (page) => {
    await page.getByRole("switch", { name: "Lock with a PIN" }).click();
    await page.getByLabel("New PIN").fill(PIN);
    await page.getByLabel("The same again").fill(PIN);
    await button(page, "Turn the lock on").click();
    await expect(page.getByRole("switch", { name: "Lock with a PIN" })).toBeChecked();
};

const enterPin = async (page, pin) => {
    await page.getByLabel("PIN", { exact: true }).fill(pin);
    await page.keyboard.press("Enter");
};

const openPair = async (openPhone) => {
    const phones = await Promise.all([openRoom(openPhone), openPhone({ role: "main" })]);
    await pairPhones(...phones, { sending: true });
    return phones;
};

test("the PIN keeps an intruder from disarming, watching goes on, and the owner is told", async ({
    openPhone,
    site
}) => {
    site.answer("/alerts", "");
    const [sub, main] = await openPair(openPhone);
    await button(sub, "Settings").click();
    await choosePin(sub);
    await button(sub, "Back").click();
    await button(sub, "Arm away mode").click();
    await expect(banner(sub)).toContainText("motion and sound");
    expect(await sub.evaluate(() => JSON.stringify(localStorage))).not.toContain(PIN);

    await button(sub, "Settings").click();
    await button(sub, "Cancel").click();
    await expect(sub.getByText("Settings are locked")).toBeVisible();
    await button(sub, "Back").click();
    await button(sub, "Disarm").click();
    await enterPin(sub, "0000");
    await expect(sub.getByText("Wrong PIN.")).toBeVisible();
    await sub.evaluate(() => window.room.wave());
    await clipIsKept(sub);
    await sub.evaluate(() => (window.room.isDark = true));

    await expect
        .poll(() => site.titles)
        .toEqual(
            expect.arrayContaining([
                "Away mode started at the sub phone",
                "Someone failed to unlock the sub phone",
                "Motion detected at home",
                "It is too dark for the camera"
            ])
        );
    await syncUntil(
        main,
        main.getByText("It is too dark for the camera. Motion is not detected.")
    );

    await enterPin(sub, PIN);
    await expect(button(sub, "Arm away mode")).toBeVisible();
});

test("a delete on the sub phone leaves the main phone's copy, and unpairing it takes the setup code", async ({
    openPhone,
    server
}) => {
    const [sub, main] = await openPair(openPhone);
    await seedEvents(sub, [1000]);
    await sub.reload();
    await button(sub, "Events").click();
    await rows(sub).click();
    await button(sub, "Delete").click();
    await expect(sub.getByText(/The main phone keeps its own/)).toBeVisible();
    await button(sub, "Delete event").click();
    await expect(sub.getByText("No detections yet.")).toBeVisible();
    await expect.poll(() => storedNames(sub), { timeout: 30_000 }).toEqual([]);

    await button(main, "Notices").click();
    await syncUntil(main, button(main, "An event was deleted on the sub phone"));
    await button(main, "An event was deleted on the sub phone").click();
    await expect(main.getByRole("img", { name: "Photo 1 of 3" })).toBeVisible();

    await button(sub, "Back").click();
    await openPairing(sub);
    await expect(button(sub, "Unpair")).toBeDisabled();
    const unpairWith = async (code) => {
        await sub.getByLabel("Setup code").fill(code);
        await button(sub, "Unpair").click();
        await button(sub, "Unpair the main phone").click();
    };
    await unpairWith("2222-3333-4444");
    await expect(sub.getByText(/That is not the setup code/)).toBeVisible();
    await unpairWith(server.setupCode);
    await expect(button(sub, "Show a pairing code")).toBeVisible();
});

test("setup offers a PIN, and a forgotten one is reset with the setup code", async ({
    openPhone,
    server
}) => {
    const page = await openPhone({ link: server.url });
    await button(page, "Sub phone").click();
    await button(page, "I will tell them").click();
    await choosePin(page);
    await button(page, "Finish setup").click();

    await button(page, "Events").click();
    await button(page, "Forgot the PIN?").click();
    await page.getByLabel("Setup code").fill("2222-3333-4444");
    await button(page, "Reset").click();
    await expect(page.getByText(/That is not the setup code/)).toBeVisible();
    await page.getByLabel("Setup code").fill(server.setupCode);
    await button(page, "Reset").click();
    await expect(page.getByText("No detections yet.")).toBeVisible();
});

test("Settings sends a test alert, and shows the last failure", async ({
    openPhone,
    site
}) => {
    const page = await openPhone({ role: "main" });
    await button(page, "Settings").click();
    await button(page, "Send a test").click();
    await expect(
        page.getByText(/^Last failure, .*The receiver answered 404/)
    ).toBeVisible();

    site.answer("/alerts", "");
    await button(page, "Send a test").click();
    await expect(page.getByText("The test was sent")).toBeVisible();
    await expect(page.getByText(/^Last failure/)).toBeHidden();
    expect(site.titles.at(-1)).toBe("Home Camera alerts work");
});
