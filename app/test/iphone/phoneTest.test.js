import { screen } from "@testing-library/react-native";

import { phone, room } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";

const READY = /This phone is ready/;

const untilShown = async (text) => {
    for (let step = 0; step < 120 && !screen.queryByText(text); step++)
        await phone.advance(500);
    expect(screen.getByText(text)).toBeTruthy();
};

const startTest = async (device) => {
    const app = await renderApp({ role: "sub", url: "/phone-test", device });
    await app.press("Start the test");
    return app;
};

/** Runs the test as an owner would, who does `onWave` and `onClap` when asked. */
const runTest = async ({ device, onWave = room.wave, onClap = room.clap } = {}) => {
    const app = await startTest(device);
    await untilShown("Wave at the camera");
    onWave();
    await untilShown("Clap once, loudly");
    onClap();
    await untilShown("Figures");
    return app;
};

test("a phone that sees the wave and hears the clap is ready, and keeps nothing", async () => {
    await runTest();

    expect(screen.getByText(READY)).toBeTruthy();
    expect(screen.getByText(/first two frames \d+\/\d+, \d+\/\d+/)).toBeTruthy();
    expect(screen.getByText(/Clip: plays/)).toBeTruthy();
    await phone.advance(3000);
    expect(phone.files()).toEqual([]);
});

const nothing = () => {};
const waveAnd = (strike) => () => {
    room.wave();
    strike();
};
const clapAnd = (strike) => () => {
    room.clap();
    setTimeout(strike, 1000);
};
const STOPPED = "The picture froze or stopped during the test.";

test.each([
    ["a black picture", { device: { coverGray: 0 } }, "The picture is black."],
    ["a covered lens", { device: { coverGray: 90 } }, "The picture shows nothing."],
    ["a frozen picture", { onWave: waveAnd(phone.camera.freeze) }, STOPPED],
    [
        "a camera that dies after 7 s",
        { onWave: waveAnd(() => setTimeout(() => phone.camera.setTaken(true), 3000)) },
        STOPPED
    ],
    ["no picture", { device: { cameraTaken: true } }, "The camera gave no picture."],
    [
        "a denied camera",
        { device: { permissions: { camera: "denied", microphone: "granted" } } },
        "The camera is not allowed."
    ],
    ["no wave", { onWave: nothing }, "No wave was seen."],
    ["no clap", { onClap: nothing }, "No clap was heard."],
    ["a call", { device: { onCall: true } }, "The microphone gave no sound."],
    [
        "a microphone that dies",
        { onClap: clapAnd(() => phone.microphone.setOnCall(true)) },
        "The microphone stopped during the test."
    ],
    ["a broken model", { device: { modelBroken: true } }, /cannot be told apart/]
])("%s does not pass, and is named", async (_, scene, problem) => {
    await runTest(scene);

    expect(screen.getByText("This phone is not ready yet.")).toBeTruthy();
    expect(screen.getByText(problem)).toBeTruthy();
});

test("stopping the test gives no verdict and frees the sensors", async () => {
    const app = await startTest();
    await untilShown("Wave at the camera");
    await app.press("Stop the test");
    await phone.advance(3000);

    expect(screen.getByText(/The test was interrupted/)).toBeTruthy();
    expect(phone.held()).toEqual({ cameras: 0, microphones: 0, images: 0 });
});
