import { WATCHDOG } from "../config.js";
import { createAudioClock } from "./audioClock.js";
import { createEngine } from "./engine.js";
import { createFreezeCheck } from "./freezeCheck.js";
import { createScreenLight } from "./screenLight.js";
import { createWatchdog } from "./watchdog.js";

/**
 * Runs the camera and the microphone into an engine, each under a watchdog, until `stop()`.
 * The `observer` is the engine's, with `onStatus(sensor, status, reason)` and `onLight(isOn)`.
 */
export const startSensorSession = ({
    camera,
    microphone,
    now,
    settings,
    recorder,
    observer
}) => {
    const checkFreeze = createFreezeCheck(
        camera.hasLiveFrames ? WATCHDOG.liveFrozenMs : WATCHDOG.frozenMs
    );

    const light = createScreenLight({ now, onLight: observer.onLight });

    const engine = createEngine({
        settings,
        recorder,
        light,
        observer: {
            onError: observer.onError,
            onSegment: (segment) => {
                motion.beat("segment", segment.atMs + segment.durationMs);
                observer.onSegment?.(segment);
            },
            onMotion: (reading, frame) => {
                // A dark picture can repeat exactly.
                const picture = reading.view === "clear" ? checkFreeze(frame) : "moving";
                if (picture === "restart")
                    motion.fail("The picture is frozen.", frame.atMs);
                else
                    motion.beat(
                        "frame",
                        frame.atMs,
                        reading.ready && picture === "moving"
                    );
                observer.onMotion(reading, frame);
            },
            onSound: (reading, buffer) => {
                if (!reading.silent) sound.beat("sound", now(), reading.ready);
                observer.onSound(reading, buffer);
            }
        }
    });

    // A starting camera may take the audio session, so the microphone follows it.
    let microphoneTimer = setTimeout(() => startMicrophone(), WATCHDOG.microphoneDelayMs);
    const startMicrophone = () => {
        if (microphoneTimer === null) return;
        clearTimeout(microphoneTimer);
        microphoneTimer = null;
        sound.start();
    };

    const motion = createWatchdog({
        signs: ["segment", "frame"],
        permission: camera.permission,
        open: (onFault) =>
            camera.open({
                now,
                onReady: () => {
                    motion.begin();
                    startMicrophone();
                },
                onSegment: engine.addSegment,
                onFrame: engine.addFrame,
                onFault
            }),
        now,
        onStatus: (status, reason) => observer.onStatus("motion", status, reason)
    });

    const sound = createWatchdog({
        signs: ["sound"],
        permission: microphone.permission,
        backOffMs: WATCHDOG.microphoneBackOffMs,
        open: (onFault) => {
            const timeOf = createAudioClock();
            const onBuffer = (buffer) =>
                engine.addSound({ ...buffer, atMs: timeOf(buffer, now()) });
            return microphone.open({ onBuffer, onFault });
        },
        now,
        onStatus: (status, reason) => observer.onStatus("sound", status, reason)
    });

    const ticker = setInterval(() => {
        motion.tick();
        sound.tick();
        engine.tick(now());
    }, WATCHDOG.tickMs);

    engine.resume();
    motion.start();

    return {
        configure: engine.configure,

        /** Resolves when what was captured is stored and the temporary files are gone. */
        stop: async () => {
            light.stop();
            clearInterval(ticker);
            clearTimeout(microphoneTimer);
            microphoneTimer = null;
            await Promise.all([motion.stop(), sound.stop()]);
            await engine.stop();
            camera.sweep();
        }
    };
};
