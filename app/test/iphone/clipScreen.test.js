import { screen } from "@testing-library/react-native";

import { phone } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";

const openEvent = async (app) => {
    const event = eventFrom(3_600_000);
    storeEvents([event]);
    await phone.advance(100);
    await app.open(`/events/${event.id}`);
};

const playerOnScreen = () => screen.getByLabelText("Clip").props.player;

test("a clip leaves the owner's music playing", async () => {
    await openEvent(await renderApp({ role: "sub", device: { playsMusic: true } }));

    expect(playerOnScreen().playing).toBe(true);
    expect(phone.settings.playsMusic).toBe(true);
});

test("the microphone does not start while a player is taking the audio session", async () => {
    const app = await renderApp({ role: "sub", settings: { leaveDelaySec: 0 } });
    await app.perform(() => app.store.dispatch(require("@/away/arming").arm("manual")));
    await phone.advance(5000);
    await openEvent(app);
    const calls = [];
    phone.observe((name) => /^audio\.(start|noFormat)$/.test(name) && calls.push(name));
    await app.press("Play clip");

    // Each pause and play takes the session anew.
    for (let tap = 0; tap < 60; tap++) {
        await app.perform(() => playerOnScreen()[tap % 2 ? "play" : "pause"]());
    }
    await phone.advance(5000);

    expect(calls).toEqual(["audio.start"]);
    expect(app.store.getState().sensors.sound).toBe("on");
});

test.each([
    ["an event", openEvent],
    ["the map", (app) => app.open("/home-location")]
])("a swipe across %s does not go back, and one from the edge does", async (_, open) => {
    await open(await renderApp({ role: "sub" }));

    const { props } = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
    expect(props.fullScreenSwipeEnabled).toBe("false");
    expect(props.gestureEnabled).not.toBe(false);
});
