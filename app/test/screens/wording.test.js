import fc from "fast-check";

import { selectArmedStatus } from "@/away/monitoringStatus";
import { CELLS, placeOf } from "@/components/Away/cells";
import { DAY, HOUR, MINUTE, SECOND } from "@/config";
import { sectionsOf } from "@/utils/eventRows";
import { formatElapsed, formatExpiry } from "@/utils/eventText";
import { dayOf } from "@/utils/time";

const statusOf = ({ ignored = [], ...sensors }) =>
    selectArmedStatus({
        sensors: {
            waitingCount: 0,
            motion: "on",
            sound: "on",
            view: "clear",
            upright: true,
            ...sensors
        },
        settings: { ignoredCells: { upright: ignored, sideways: [] } }
    });

test.each([
    [{}, "Monitoring – motion and sound", []],
    [{ ignored: CELLS.slice(1) }, "Monitoring – motion and sound", []],
    [{ ignored: CELLS, upright: false }, "Monitoring – motion and sound", []],
    [{ ignored: CELLS }, "Monitoring – sound only", ["Every area is ignored"]],
    [{ view: "covered" }, "Monitoring – sound only", ["Lens covered"]],
    [{ view: "dark" }, "Monitoring – sound only", ["Too dark to see"]],
    [{ motion: "down" }, "Monitoring – sound only", ["Camera stopped"]],
    [{ motion: "starting" }, "Monitoring – sound only", []],
    [{ sound: "denied" }, "Monitoring – motion only", ["Microphone not allowed"]],
    [{ motion: "starting", sound: "starting" }, "Starting…", []],
    [{ motion: "denied", sound: "starting" }, "Starting…", ["Camera not allowed"]],
    [
        { view: "covered", sound: "down" },
        "Armed, but not detecting",
        ["Lens covered", "Microphone stopped"]
    ],
    [
        { motion: "denied", sound: "denied" },
        "Armed, but not detecting",
        ["Camera not allowed", "Microphone not allowed"]
    ]
])("banner case %#: %j", (sensors, title, troubles) => {
    const monitoring = title.startsWith("Monitoring");
    expect(statusOf(sensors)).toEqual({
        title,
        troubles,
        monitoring,
        isDetecting: monitoring
    });
});

test.each([{ storageFault: "Full." }, { waitingCount: 1 }])(
    "with %j the banner claims no watch",
    (sensors) => {
        expect(statusOf(sensors)).toMatchObject({
            title: "Armed, but cannot store events",
            monitoring: false
        });
    }
);

test("the frame's first cell is at the top right of the mirrored preview", () => {
    expect(placeOf(0, "sideways")).toMatchObject({ row: 0, column: 7 });
    expect(placeOf(6, "upright")).toMatchObject({ row: 1, column: 5 });
    expect(placeOf(47, "upright")).toMatchObject({ row: 7, column: 0 });
});

test.each([
    [-HOUR, "0:00:00"],
    [4 * MINUTE + 9 * SECOND, "0:04:09"],
    [DAY - SECOND, "23:59:59"],
    [2 * DAY + 3 * HOUR, "2 d 3:00:00"]
])("%i ms elapsed reads %s", (ms, text) => {
    expect(formatElapsed(ms)).toBe(text);
});

test.each([
    [7 * DAY - SECOND, "Expires in 6 d 23 h"],
    [3 * HOUR + 20 * MINUTE, "Expires in 3 h 20 min"],
    [SECOND, "Expires in 1 min"]
])("%i ms left reads %s", (ms, text) => {
    expect(formatExpiry({ expiresAt: new Date(ms).toISOString() }, 0)).toBe(text);
});

test("grouping keeps every event, in order, with one section for each local day", () => {
    const now = Date.parse("2027-03-30T12:00:00Z");
    const iso = (time) => new Date(time).toISOString();
    fc.assert(
        fc.property(fc.array(fc.integer({ min: 0, max: 7 * DAY - 1 })), (ages) => {
            const events = ages
                .sort((a, b) => a - b)
                .map((age) => ({
                    detectedAt: iso(now - age),
                    expiresAt: iso(now - age + 7 * DAY)
                }));
            const daysOf = (list) => [
                ...new Set(list.map((each) => dayOf(each.detectedAt)))
            ];
            const sections = sectionsOf({ events, gaps: [], openedIds: [], now }).map(
                ({ data }) => ({ data: data.map(({ event }) => event) })
            );
            expect(sections.flatMap(({ data }) => data)).toEqual(events);
            expect(sections.map(({ data }) => daysOf(data))).toEqual(
                daysOf(events).map((day) => [day])
            );
        })
    );
});
