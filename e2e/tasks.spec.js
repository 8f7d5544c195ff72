import { card, clockAt, doubleTap, drag, stored, test } from "./support/dashboard.js";
import { expect } from "./support/fixtures.js";
import { button } from "./support/page.js";

const addTask = async (page, title) => {
    await page.getByLabel("New task").fill(title);
    await button(page, "Add").click();
};

const swipeAway = (page, title) => drag(button(page, `Edit ${title}`), -200, 0);

test("Acceptance 1: a fresh install acknowledges the notice, shows a clock and has no tasks", async ({
    openPhone
}) => {
    const page = await openPhone();
    await button(page, "Sub phone").click();
    await expect(
        page.getByText("Tell people in the space that detection is active.")
    ).toBeVisible();
    await expect(button(page, "Finish setup")).toBeHidden();
    await page.reload();
    await expect(button(page, "Sub phone")).toBeVisible();
    await expect(page.getByRole("timer")).toBeHidden();

    await button(page, "Sub phone").click();
    await button(page, "I will tell them").click();
    await button(page, "Finish setup").click();
    await expect(page.getByRole("timer")).toHaveText(/^\d\d:\d\d$/);

    await button(page, "Tasks").click();
    await expect(page.getByText("No tasks yet")).toBeVisible();
    await expect(page.getByRole("checkbox")).toHaveCount(0);
});

test("Acceptance 2: a task appears on the to-do card, and deleting it empties the list", async ({
    openPhone
}) => {
    const page = await openPhone({ role: "sub", settings: { rotateSec: 5 } });
    await button(page, "Tasks").click();
    await addTask(page, "Water plants");
    await button(page, "Back").click();
    await expect(card(page, "To-dos")).toContainText("Water plants", { timeout: 45_000 });

    await button(page, "Tasks").click();
    await swipeAway(page, "Water plants");
    await expect(page.getByText("No tasks yet")).toBeVisible();
    await button(page, "Back").click();
    await expect(card(page, "To-dos")).toContainText("Nothing to do", {
        timeout: 45_000
    });
});

test("tasks are edited, ticked and restored, and survive a restart", async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "sub",
        timezoneId: "Pacific/Auckland",
        prepare: clockAt("2027-01-06T00:30+13:00")
    });
    await button(page, "Tasks").click();
    await addTask(page, "  ");
    await expect(page.getByText("Type a title.")).toBeVisible();
    await addTask(page, "長".repeat(121));
    await expect(page.getByText("This has 121.")).toBeVisible();

    await button(page, "Back").click();
    await button(page, "Tasks").click();
    await expect(page.getByLabel("New task")).toHaveValue("長".repeat(121));

    await addTask(page, "<b>牛乳</b> חלב 🥛");
    await button(page, "Set due date").click();
    await expect(page.getByLabel("Due date", { exact: true })).toHaveValue("2027-01-06");
    await addTask(page, "Bins");

    await button(page, "Edit Bins").click();
    await page.getByLabel("Title").fill("Recycling");
    await page.getByLabel("Due date", { exact: true }).fill("2027-01-07");
    await button(page, "Save").click();
    await page.getByRole("checkbox", { name: "Recycling" }).click();

    await swipeAway(page, "Recycling");
    await page.getByText("Undo").click();
    await expect.poll(async () => (await stored(page, "tasks")).items.length).toBe(2);

    await page.reload();
    await expect(page.getByRole("button", { name: /^Edit/ })).toHaveText([
        "<b>牛乳</b> חלב 🥛",
        "RecyclingTomorrow"
    ]);
    await expect(page.getByRole("checkbox", { name: "Recycling" })).toBeChecked();
});

test("a double tap counts once, in setup and in the task list", async ({ openPhone }) => {
    const page = await openPhone({ prepare: clockAt("2027-01-06T12:00:00Z") });
    await doubleTap(button(page, "Main phone"));
    await expect(button(page, "I will tell them")).toBeVisible();
    await button(page, "Back").click();
    await button(page, "Sub phone").click();
    await doubleTap(button(page, "I will tell them"));
    await button(page, "Finish setup").click();

    await button(page, "Tasks").click();
    await addTask(page, "Bins");
    await page.getByLabel("New task").fill("Milk");
    await doubleTap(button(page, "Add"));
    await expect(page.getByRole("checkbox")).toHaveCount(2);
    await expect(page.getByText("Type a title.")).toBeHidden();

    await doubleTap(page.getByRole("checkbox", { name: "Milk" }));
    await expect(page.getByRole("checkbox", { checked: true })).toHaveAccessibleName(
        "Milk"
    );
    await page.getByRole("checkbox", { name: "Bins" }).tap();
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
});

test("with 1,000 tasks only a few screens of rows are drawn", async ({ openPhone }) => {
    const items = Array.from({ length: 1000 }, (_, index) => ({
        id: `${index}`,
        title: `Task ${index}`,
        due: null,
        done: false,
        createdAt: new Date(2026, 0, 1, 0, -index).toISOString()
    }));
    const page = await openPhone({
        role: "sub",
        settings: { cards: ["tasks"] },
        prepare: (page) =>
            page.addInitScript(
                (text) => localStorage.setItem("state/tasks", text),
                JSON.stringify({ version: 1, value: { items } })
            )
    });
    await expect(card(page, "To-dos")).toContainText("994 more");

    await button(page, "Tasks").click();
    await addTask(page, "One more");
    await expect(page.getByRole("checkbox").first()).toHaveAccessibleName("One more");
    await expect.poll(async () => (await stored(page, "tasks")).items.length).toBe(1001);
    expect(await page.getByRole("checkbox").count()).toBeLessThan(70);
});
