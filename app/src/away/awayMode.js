import { v4 as uuid } from "uuid";

import { createEventRecorder } from "@/capture/eventRecorder";
import { AWAY, CAPTURE, RETENTION } from "@/config";
import { appState, isInBackground } from "@/device/appState";
import { brightness } from "@/device/brightness";
import { camera } from "@/device/camera";
import { openCollection } from "@/device/database";
import { files } from "@/device/files";
import { createSignal } from "@/device/signal";
import { archive } from "@/events/archive";
import { gapsExpired } from "@/state/gapsSlice";
import { onStateChange } from "@/state/listeners";
import { watched } from "@/state/monitorSlice";
import { showError } from "@/utils/showError";

import { maySense, pause } from "./arming";
import { resumeAutomatically } from "./autoResume";
import { logGaps } from "./gapLog";
import { model } from "./model";
import { selectArmedStatus, selectPhase } from "./monitoringStatus";
import { createSensorRunner, sensorsUpdater } from "./sensorRunner";
import { probeStorage } from "./storageProbe";

const selectIsArmed = ({ monitor }) => monitor.state === "armed";

/** How much of an event's cooldown is left, if it belongs to the present absence. */
const cooldownLeftMs = ({ state, awaySince }, { detectedAt }) => {
    const ageMs = Date.now() - Date.parse(detectedAt);
    return state !== "idle" && detectedAt >= awaySince && ageMs >= 0
        ? CAPTURE.cooldownMs - ageMs
        : 0;
};

// Safari may ask again for a camera that was left unused during "Time to leave".
const HOLD_GRANT = {};
const selectHoldsGrant = (state) =>
    state.sensors.grantMayLapse && selectPhase(state) === "leaving";

const followLight = (isOn) =>
    (isOn ? brightness.raise() : brightness.restore()).catch(
        showError("The screen's brightness did not change")
    );

// The job that has the sensors while the phone is not armed, or null.
const trial = createSignal(null);

/**
 * Runs the sensors and keeps nothing, for as long as the phone is open and not armed. The
 * `observer` is that of `startSensorSession`. Returns the way to stop.
 */
export const startTrial = (observer) => {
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
 * Makes the sensors follow `monitor.state`, pauses in the background and resumes, finishes the events that
 * the last launch left and purges expired ones. Returns the way to stop.
 */
export const startAwayMode = (store) => {
    const show = sensorsUpdater(store);
    const runner = createSensorRunner(store);
    const recorder = createEventRecorder({
        archive,
        openCollection,
        files,
        still: camera.still,
        model,
        newId: uuid,
        subDeviceId: store.getState().profile.id,
        wallTimeOf: (atMs) => Math.round(Date.now() - (performance.now() - atMs)),
        cooldownLeftMs: (event) => cooldownLeftMs(store.getState().monitor, event),
        onHealth: show
    });
    const armedJob = { recorder };
    let stopProbing;

    const checkStorage = async () => {
        await recorder.checkSpace();
        show({ evictable: !(await files.protect()) });
    };

    const tidy = async () => {
        store.dispatch(
            gapsExpired(new Date(Date.now() - RETENTION.lifetimeMs).toISOString())
        );
        await recorder.recover();
        await archive.purge();
        await recorder.checkSpace();
    };
    const tidyUp = () => tidy().catch(showError("Stored events could not be tidied"));

    const saveWatchedUntil = () => {
        const state = store.getState();
        if (selectIsArmed(state) && selectArmedStatus(state).isDetecting)
            store.dispatch(watched());
    };

    const chooseJob = () => {
        const state = store.getState();
        if (isInBackground()) runner.run(null);
        else if (selectIsArmed(state)) runner.run(armedJob);
        else runner.run(trial.get() ?? (selectHoldsGrant(state) ? HOLD_GRANT : null));
    };

    const onArmedChange = (isArmed) => {
        stopProbing?.();
        if (isArmed) {
            stopProbing = probeStorage((storageFault) => show({ storageFault }));
            model.start();
            if (!store.getState().monitor.resumedAt) recorder.clearFailure();
            checkStorage().catch(showError("Free space could not be checked"));
        }
        chooseJob();
    };

    const onAppState = (state) => {
        if (state === "background") {
            saveWatchedUntil();
            store.dispatch(pause());
        }
        chooseJob();
    };

    const unsubscribes = [
        appState.subscribe(onAppState),
        logGaps(store),
        resumeAutomatically(store),
        onStateChange(selectHoldsGrant, chooseJob),
        onStateChange(selectIsArmed, onArmedChange),
        onStateChange(({ settings }) => settings, runner.configure),
        onStateChange(({ sensors }) => sensors.isLighting, followLight),
        model.subscribe((status) => show({ model: status })),
        trial.subscribe(chooseJob)
    ];
    const timers = [
        setInterval(tidyUp, RETENTION.purgeEveryMs),
        setInterval(saveWatchedUntil, AWAY.saveWatchedUntilEveryMs)
    ];

    followLight(false);
    camera.grantLasts.then((lasts) => show({ grantMayLapse: !lasts }));
    camera.sweep();
    tidyUp();
    chooseJob();

    return () => {
        unsubscribes.forEach((unsubscribe) => unsubscribe());
        timers.forEach(clearInterval);
        stopProbing?.();
        runner.run(null);
        recorder.stop();
        model.stop();
    };
};
