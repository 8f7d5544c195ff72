import { AppState } from "react-native";
import { v4 as uuid } from "uuid";

import { createKeeper } from "@/capture/keeper";
import { AWAY, RETENTION } from "@/config";
import { camera } from "@/device/camera";
import { openCollection } from "@/device/database";
import { files } from "@/device/files";
import { showError } from "@/utils/showError";
import { createSignal } from "@/utils/signal";

import { archive } from "./archive";
import { isInBackground, maySense, pause } from "./arming";
import { watched } from "./monitorSlice";
import { createSensorRunner, sensorsWriter } from "./sensorRunner";
import { selectArmedStatus } from "./watchStatus";

export { arm, disarm } from "./arming";

// The job that has the sensors while the phone is not armed, or null.
const trial = createSignal(null);

/**
 * Runs the sensors and keeps nothing, for as long as the phone is open and not armed. The
 * `observer` is that of `startWatch`. Returns the way to stop.
 */
export const startTrial = (store, observer) => {
    const job = { observer };
    let isWanted = true;
    maySense({ ask: true })
        .then(() => isWanted && trial.set(job))
        .catch(showError("The sensors did not start"));
    return () => {
        isWanted = false;
        if (trial.get() === job) trial.set(null);
    };
};

/**
 * Makes the sensors follow `monitor.state`, pauses in the background, finishes the events that
 * the last launch left and purges expired ones. Returns the way to stop.
 */
export const startAwayMode = (store) => {
    const show = sensorsWriter(store);
    const runner = createSensorRunner(store);
    const keeper = createKeeper({
        archive,
        openCollection,
        files,
        still: camera.still,
        newId: uuid,
        subDeviceId: store.getState().profile.id,
        wallTimeOf: (atMs) => Math.round(Date.now() - (performance.now() - atMs)),
        onHealth: show
    });
    const away = { keeper };
    let { settings, monitor } = store.getState();

    const checkStorage = async () => {
        await keeper.checkSpace();
        show({ evictable: !(await files.protect()) });
    };

    const tidy = async () => {
        await keeper.recover();
        await archive.purge();
        await keeper.checkSpace();
    };
    const tidyUp = () => tidy().catch(showError("Stored events could not be tidied"));

    const noteWatching = () => {
        const state = store.getState();
        const isArmed = state.monitor.state === "armed";
        if (isArmed && selectArmedStatus(state).monitoring) store.dispatch(watched());
    };

    const follow = () => {
        const [lastSettings, lastState] = [settings, monitor.state];
        ({ settings, monitor } = store.getState());
        const isArmed = monitor.state === "armed";
        if (settings !== lastSettings) runner.configure(settings);
        if (isArmed && lastState !== "armed") {
            keeper.forgetFailure();
            checkStorage().catch(showError("Free space could not be checked"));
        }
        if (isInBackground()) runner.run(null);
        else runner.run(isArmed ? away : trial.get());
    };

    const appState = AppState.addEventListener("change", (state) => {
        if (state === "background") {
            noteWatching();
            store.dispatch(pause());
        }
        follow();
    });
    const unsubscribes = [store.subscribe(follow), trial.subscribe(follow)];
    const timers = [
        setInterval(tidyUp, RETENTION.purgeEveryMs),
        setInterval(noteWatching, AWAY.noteWatchingEveryMs)
    ];

    camera.sweep();
    tidyUp();
    follow();

    return () => {
        appState.remove();
        unsubscribes.forEach((unsubscribe) => unsubscribe());
        timers.forEach(clearInterval);
        runner.run(null);
    };
};
