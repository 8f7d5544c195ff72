import { expect } from "@playwright/test";

import { button } from "./page.js";
import { EVENT_WAIT } from "./storage.js";

/** Opens Server and pairing from the first screen. */
export const openPairing = async (page) => {
    await button(page, "Settings").click();
    await button(page, "Server and pairing").click();
};

/** Goes back from Server and pairing to the first screen. */
const leavePairing = async (page) => {
    await button(page, "Back").click();
    await expect(page).toHaveURL(/settings$/);
    await button(page, "Back").click();
};

/** Makes a phone talk to the server now, as it does on returning to the foreground. */
export const syncNow = (page) =>
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

/** Pairs two signed-in phones as their owner would, and returns both to the first screen. */
export const pairPhones = async (sub, main, { sending }) => {
    await openPairing(sub);
    await button(sub, "Show a pairing code").click();
    const code = await sub.getByTestId("pairing-code").textContent();

    await openPairing(main);
    await main.getByLabel("Pairing code", { exact: true }).fill(code.toLowerCase());
    await button(main, "Pair").click();
    await expect(main.getByText("Paired with the sub phone")).toBeVisible();
    await syncNow(sub);
    await expect(sub.getByText("Paired with the main phone")).toBeVisible();

    const offer = sub.getByRole("switch", { name: "Send records to main phone" });
    await expect(offer).not.toBeChecked();
    if (sending) await offer.click();
    await Promise.all([leavePairing(sub), leavePairing(main)]);
};

/** Polls on `page`, without the 15 s wait, until `locator` shows. */
export const syncUntil = (page, locator) =>
    expect(async () => {
        await syncNow(page);
        await expect(locator).toBeVisible({ timeout: 1000 });
    }).toPass(EVENT_WAIT);
