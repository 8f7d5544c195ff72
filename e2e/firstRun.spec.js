import { X509Certificate } from "node:crypto";

import { spawnServer } from "home-camera-server/testing";

import { test as base, expect } from "./support/fixtures.js";
import { makeVideo } from "./support/media.js";
import { button } from "./support/page.js";
import { pairPhones, syncUntil } from "./support/pairing.js";

const test = base.extend({
    // Playwright needs the pattern even where it is empty.
    // eslint-disable-next-line no-empty-pattern
    lanServer: async ({}, use) => {
        const server = await spawnServer({ lan: true });
        await use(server);
        await server.stop();
    }
});

test("the welcome page shows the fingerprint, and holds back a phone that does not trust it", async ({
    openPhone,
    lanServer
}) => {
    const page = await openPhone({ link: `${lanServer.url}/welcome` });
    await expect(page.getByRole("status")).toHaveText(/does not trust the server yet/);
    await expect(page.getByRole("link", { name: "Continue" })).toBeHidden();

    const path = await page.getByRole("link", { name: "Download" }).getAttribute("href");
    const authority = new X509Certificate(
        await (await fetch(lanServer.url + path)).text()
    );
    await expect(
        page.getByText(authority.fingerprint256.replaceAll(":", " "))
    ).toBeVisible();
});

test("the welcome page leads a phone that accepts the certificate on to https", async ({
    openPhone,
    lanServer
}) => {
    const page = await openPhone({
        link: `${lanServer.url}/welcome`,
        ignoreHTTPSErrors: true
    });
    await page.getByRole("link", { name: "Continue" }).click();
    await expect(button(page, "Sub phone")).toBeVisible();
    expect(page.url()).toMatch(/^https:/);
});

test("setup leads to Try it, and both phones find a dark room before the owner leaves", async ({
    openPhone
}) => {
    const video = makeVideo(test.info().outputPath("dark.y4m"), { seconds: 5, light: 0 });
    const [sub, main] = await Promise.all([
        openPhone({ video }),
        openPhone({ role: "main" })
    ]);
    for (const name of [
        "Sub phone",
        "I will tell them",
        "Finish, and place the phone with Try it"
    ])
        await button(sub, name).click();
    await expect(sub).toHaveURL(/try$/);
    await button(sub, "Back").click();
    await pairPhones(sub, main, { sending: true });

    await button(sub, "Settings").click();
    await button(sub, "Ready to leave?").click();
    await expect(sub.getByTestId("problem: View")).toContainText("darkness");
    await expect(sub.getByTestId("fine: Sending")).toBeVisible();
    await expect(sub.getByTestId("problem: Alerts")).toContainText("NOTIFY_URL");

    await button(main, "Arm").click();
    await button(main, "Ready to leave?").click();
    await expect(main.getByTestId("problem: Server address")).toBeVisible();
    await syncUntil(sub, sub.getByTestId("banner"));
    await syncUntil(main, main.getByTestId("problem: View"));
});
