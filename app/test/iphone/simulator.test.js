// The other tests are worth only as much as these traps and this time code are real.
import { render } from "@testing-library/react-native";
import { AudioModule } from "expo-audio";
import { Camera, CameraView } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import jpeg from "jpeg-js";
import { createRef } from "react";

import { phone, room } from "../support/phone/index.js";
import { inspectClip, inspectPhoto } from "../support/phone/inspect.js";

const OPTIONS = { maxDuration: 2, codec: "avc1" };

const mountCamera = async (props) => {
    const ref = createRef();
    render(<CameraView ref={ref} mode="video" mute {...props} />);
    await phone.advance(300);
    return ref.current;
};

const record = async (camera) => {
    const recording = camera.recordAsync(OPTIONS);
    await phone.advance(2200);
    return new File((await recording).uri);
};

const soon = async (promise) => {
    await phone.advance(100);
    return promise;
};

const frameOf = async (movie, timeMs) => {
    const [picture] = await soon(
        createVideoPlayer(movie.uri).generateThumbnailsAsync([timeMs / 1000])
    );
    return picture;
};

beforeEach(() => phone.switchOn());

test.each([
    ["portrait", 144],
    ["portraitUpsideDown", 144],
    ["landscapeLeft", 256],
    ["landscapeRight", 256]
])("a frame shot in %s is upright and tells when it was shot", async (held, width) => {
    phone.settings.orientation = held;
    const camera = await mountCamera();
    const startMs = performance.now() + 170;
    room.wave({ inMs: 1170 });
    const movie = await record(camera);

    const photoAt = async (time) =>
        inspectPhoto((await frameOf(movie, time)).jpeg, startMs);
    expect(await photoAt(500)).toMatchObject({
        width,
        hand: false,
        shotAtMs: startMs + 500
    });
    expect(await photoAt(1520)).toMatchObject({ hand: true, shotAtMs: startMs + 1500 });
});

test("a recording has sound unless muted, and a mirrored one has no readable code", async () => {
    const movie = await record(await mountCamera({ mute: false, mirror: true }));
    const clip = inspectClip(await movie.bytes());

    expect(clip).toMatchObject({
        streams: ["h264", "aac"],
        errors: [],
        indexFirst: false
    });
    expect(clip.frames).toHaveLength(60);
    expect(inspectPhoto(clip.frames[0].jpeg, 0).shotAtMs).toBeNull();
});

test("a second recording never settles while one runs", async () => {
    const camera = await mountCamera();
    const [first, second] = [jest.fn(), jest.fn()];
    camera.recordAsync(OPTIONS).finally(first);
    camera.recordAsync(OPTIONS).finally(second);
    await phone.advance(60_000);

    expect(first).toHaveBeenCalled();
    expect(second).not.toHaveBeenCalled();
});

test("a still room has grain, and its time code is no motion", async () => {
    const movie = await record(await mountCamera());
    const heldBefore = phone.held().images;
    const shrink = async (time) => {
        const context = ImageManipulator.manipulate(await frameOf(movie, time));
        const image = await context.resize({ width: 48, height: 64 }).renderAsync();
        const { uri } = await image.saveAsync();
        return jpeg.decode(await new File(uri).bytes()).data;
    };
    const [before, after] = [await shrink(1034), await shrink(1067)];
    const change = Math.max(...before.map((gray, i) => Math.abs(gray - after[i])));

    expect(change).toBeGreaterThan(0);
    expect(change).toBeLessThan(10);
    expect(phone.held().images - heldBefore).toBe(6);
});

test("a player gives nothing, or the last file, until it says that it has the new one", async () => {
    const camera = await mountCamera();
    room.wave({ inMs: 2200, forMs: 3000 });
    const movies = [await record(camera), await record(camera)];
    const player = createVideoPlayer(null);
    const handsRightAfter = async ({ uri }) => {
        const pictures = await soon(
            player.replaceAsync(uri).then(() => player.generateThumbnailsAsync([1]))
        );
        return pictures.map((picture) => inspectPhoto(picture.jpeg, 0).hand);
    };

    expect(await handsRightAfter(movies[0])).toEqual([]);
    expect(await handsRightAfter(movies[1])).toEqual([false]);
    expect(await handsRightAfter(movies[1])).toEqual([true]);
});

test("a slow file read holds up another module's permission check", async () => {
    phone.switchOn({ sharesQueue: true, latency: { "file.read": 500 } });
    const file = new File(Paths.document, "slow");
    file.write("text");
    const answered = jest.fn();
    file.bytes();
    Camera.getCameraPermissionsAsync().then(answered);

    await phone.advance(499);
    expect(answered).not.toHaveBeenCalled();
    await phone.advance(2);
    expect(answered).toHaveBeenCalled();
});

test("after a call a stream says that it streams, and only a stop revives it", async () => {
    const stream = new AudioModule.AudioStream({ sampleRate: 16000 });
    const onBuffer = jest.fn();
    stream.addListener("audioStreamBuffer", onBuffer);
    const buffersAfterStart = async () => {
        onBuffer.mockClear();
        stream.start();
        await phone.advance(1100);
        return onBuffer.mock.calls.length;
    };
    expect(await buffersAfterStart()).toBe(10);

    phone.microphone.setOnCall(true);
    phone.microphone.setOnCall(false);
    expect(stream.isStreaming).toBe(true);
    expect(await buffersAfterStart()).toBe(0);

    stream.stop();
    expect(await buffersAfterStart()).toBe(10);
});

test("setting the date leaves the monotonic clock alone", async () => {
    const before = performance.now();
    phone.setWallClock(Date.now() - 3_600_000);
    await phone.advance(5);
    expect(performance.now()).toBe(before + 5);
});

test("a killed app changes nothing more, and the next one finds its files", async () => {
    const file = new File(Paths.document, "note");
    file.write("before");
    await phone.advance(500);
    const times = [Date.now(), performance.now()];
    await phone.relaunch();
    file.write("after");
    expect([Date.now(), performance.now()]).toEqual(times);

    const relaunched = require("expo-file-system");
    expect(await new relaunched.File(file.uri).text()).toBe("before");
});
