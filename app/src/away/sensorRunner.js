import pLimit from "p-limit";

import { startSensorSession } from "@/capture/sensorSession";
import { camera } from "@/device/camera";
import { microphone } from "@/device/microphone";
import { sensorsChanged } from "@/state/sensorsSlice";
import { showError } from "@/utils/showError";

import { meters } from "./meters";

/** Returns `show(fields)`, which dispatches only those that differ from the sensors slice. */
export const sensorsUpdater = (store) => (fields) => {
    const { sensors } = store.getState();
    if (Object.keys(fields).some((key) => fields[key] !== sensors[key])) {
        store.dispatch(sensorsChanged(fields));
    }
};

/**
 * Gives the one camera and microphone to one job at a time. A job is `{ recorder, observer }`,
 * both optional. It starts only after the last has stored its events and swept its files.
 */
export const createSensorRunner = (store) => {
    const show = sensorsUpdater(store);
    const serially = pLimit(1);
    let current = null;

    const start = (run) => {
        if (run !== current) return;
        const { recorder, observer } = run.job;
        // A stopped session still analyses its waiting segments, which the screen must not show.
        const ifCurrent =
            (listener) =>
            (...args) =>
                run === current && listener(...args);

        run.session = startSensorSession({
            camera,
            microphone,
            now: () => performance.now(),
            settings: store.getState().settings,
            recorder,
            observer: {
                ...observer,
                onStatus: ifCurrent((sensor, status, reason) => {
                    if (status === "down" || status === "denied")
                        meters[sensor].set(null);
                    show({ [sensor]: status, [`${sensor}Fault`]: reason });
                    observer?.onStatus?.(sensor, status, reason);
                }),
                onMotion: ifCurrent((reading, frame) => {
                    meters.motion.set(reading);
                    show({ view: reading.view, upright: reading.upright });
                    observer?.onMotion?.(reading, frame);
                }),
                onLight: ifCurrent((isLighting) => show({ isLighting })),
                onSound: ifCurrent((reading, buffer) => {
                    meters.sound.set(reading);
                    observer?.onSound?.(reading, buffer);
                })
            }
        });
    };

    return {
        /** Runs this job from now on, or none for null. */
        run: (job) => {
            if (job === (current?.job ?? null)) return;
            const last = current;
            current = job && { job };
            const next = current;

            Object.values(meters).forEach((meter) => meter.set(null));
            const status = job ? "starting" : "off";
            show({
                motion: status,
                sound: status,
                motionFault: null,
                soundFault: null,
                view: "clear",
                isLighting: false
            });

            // Stopping begins at once, since an app in the background has only seconds.
            const stopping = last?.session
                ?.stop()
                .catch(showError("The camera did not stop cleanly"));
            serially(() => stopping);
            if (next) serially(start, next);
        },

        configure: (settings) => current?.session?.configure(settings)
    };
};
