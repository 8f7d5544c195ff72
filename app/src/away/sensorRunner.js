import pLimit from "p-limit";

import { startWatch } from "@/capture/watch";
import { camera } from "@/device/camera";
import { microphone } from "@/device/microphone";
import { showError } from "@/utils/showError";

import { meters } from "./meters";
import { sensorsChanged } from "./sensorsSlice";

/** Returns `show(fields)`, which dispatches only those that differ from the sensors slice. */
export const sensorsWriter = (store) => (fields) => {
    const { sensors } = store.getState();
    if (Object.keys(fields).some((key) => fields[key] !== sensors[key])) {
        store.dispatch(sensorsChanged(fields));
    }
};

/**
 * Gives the one camera and microphone to one job at a time. A job is `{ keeper, observer }`,
 * both optional. It starts only after the last has stored its events and swept its files.
 */
export const createSensorRunner = (store) => {
    const show = sensorsWriter(store);
    const inTurn = pLimit(1);
    let current = null;

    const start = (run) => {
        if (run !== current) return;
        const { keeper, observer } = run.job;
        // A stopped watch still works through its backlog, which is not news for the screen.
        const ifCurrent =
            (listener) =>
            (...args) =>
                run === current && listener(...args);

        run.watch = startWatch({
            camera,
            microphone,
            now: () => performance.now(),
            settings: store.getState().settings,
            keeper,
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
                view: "clear"
            });

            // Stopping begins at once, since an app in the background has only seconds.
            const stopping = last?.watch
                ?.stop()
                .catch(showError("The camera did not stop cleanly"));
            inTurn(() => stopping);
            if (next) inTurn(start, next);
        },

        configure: (settings) => current?.watch?.configure(settings)
    };
};
