import { createSlice } from "@reduxjs/toolkit";

/** What the sensors and the storage are doing now. None of it outlives the process. */
export const sensorsSlice = createSlice({
    name: "sensors",
    initialState: {
        // Each "off", "starting", "on", "down" or "denied".
        motion: "off",
        sound: "off",
        // Why each is down, or null.
        motionFault: null,
        soundFault: null,
        // "clear", "dark" or "covered".
        view: "clear",
        // Whether the camera's frames are taller than wide; null before the first.
        upright: null,
        // Whether the screen is white, to light a dark room.
        isLighting: false,
        // The model that tells people from pets: "off", "loading", "ready", "slow" or "down".
        model: "off",
        // "ok", "low", "peopleOnly" when only people's clips are kept, or "full" when none are.
        space: "ok",
        // Whether the system may evict stored events, as a browser can.
        evictable: false,
        // Why the last event could not be stored whole, or null.
        failure: null,
        // Why storage failed its last test, or null, and how many events wait for it in memory.
        storageFault: null,
        waitingCount: 0,
        // Whether the browser may ask for the camera again, and whether it keeps no copy of the app.
        grantMayLapse: false,
        needsServerToStart: false,
        // The battery's `level` from 0 to 1, or null if unknown, and whether it is `unplugged`.
        battery: { level: null, unplugged: false },
        // Whether the system has refused to keep the screen on.
        screenMayLock: false,
        // Seconds left of "Time to leave", or null.
        leavingInSec: null,
        // Seconds until a paused phone resumes by itself, or null, and why it last could not.
        resumingInSec: null,
        resumeFault: null,
        // Why the owner's Arm or Resume was refused, until they have read it, or null.
        armRefusal: null
    },
    reducers: {
        sensorsChanged: (sensors, { payload }) => {
            Object.assign(sensors, payload);
        }
    }
});

export const { sensorsChanged } = sensorsSlice.actions;
