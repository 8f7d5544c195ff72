import { HOUR } from "@/config";
import { formatDue, readTitle } from "@/utils/taskText";
import { describeWeather } from "@/utils/weather";

describe("a task's title", () => {
    test.each(["a", "水", "ש", "क", "🌱", "𠮷"])("may be 1 to 120 of %s", (character) => {
        for (const title of [character, character.repeat(120)]) {
            expect(readTitle(title)).toEqual({ title });
        }
        expect(readTitle(character.repeat(121)).error).toMatch(/at most 120.*has 121/);
    });

    test("is tidied as pasted, and an accent is not a character of its own", () => {
        expect(readTitle(" Water\n\tplants\u00a0")).toEqual({ title: "Water plants" });
        expect(readTitle("e\u0301".repeat(120))).toEqual({ title: "é".repeat(120) });
    });

    test.each(["", " \u3000\n", "\u200b\u200f"])("must be visible: %j", (typed) => {
        expect(readTitle(typed)).toEqual({ error: "Type a title." });
    });
});

test.each([
    ["2026-12-30", "Yesterday"],
    ["2026-12-31", "Today"],
    ["2027-01-01", "Tomorrow"],
    ["2026-12-28", "28 Dec"],
    ["2027-01-02", "2 Jan 2027"]
])("on New Year's Eve, %s is %s", (due, text) => {
    expect(formatDue(due, "2026-12-31")).toBe(text);
});

describe("weather", () => {
    const fetchedAt = "2027-01-06T12:00:00Z";
    const shown = (reading, unit = "celsius", ageMs = 0) =>
        describeWeather(
            { tempC: 0, code: 0, fetchedAt, ...reading },
            unit,
            Date.parse(fetchedAt) + ageMs
        );

    test.each([
        [21.6, "celsius", "22°C"],
        [-0.3, "celsius", "0°C"],
        [-7, null, "−7°C"],
        [21.6, "fahrenheit", "71°F"]
    ])("%d °C for a phone in %s is %s", (tempC, phoneUnit, text) => {
        const { degrees, unit } = shown({ tempC }, phoneUnit);
        expect(degrees + unit).toBe(text);
    });

    test("WMO codes have their names", () => {
        const names = [0, 3, 45, 53, 63, 66, 75, 81, 86, 95].map(
            (code) => shown({ code }).name
        );
        expect(names.join(", ")).toBe(
            "Clear, Overcast, Fog, Drizzle, Rain, Freezing rain, Snow, Showers, Snow showers, Thunderstorm"
        );
    });

    test("only a stale reading has an age", () => {
        expect(shown({}, "celsius", HOUR).age).toBeNull();
        expect(shown({}, "celsius", 3 * HOUR).age).toBe("3 hours ago");
    });
});
