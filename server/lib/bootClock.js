import { isSameTime } from "./expiryClock.js";

/**
 * A computer with no clock battery, such as a Raspberry Pi, boots at about the time that it lost
 * power, and stays behind until it reaches the internet. This clock is the system's, plus the time
 * that a phone shows it to have lost.
 */
export const createBootClock = ({ now: systemNow, monotonic, hasJustBooted }) => {
    const offsetAtStart = systemNow() - monotonic();
    const wasSetSince = () => !isSameTime(systemNow() - monotonic(), offsetAtStart);
    let isUnchecked = hasJustBooted;
    let lostMs = 0;

    return {
        now: () => {
            if (wasSetSince()) lostMs = 0;
            return systemNow() + lostMs;
        },

        /** Hears the time of a phone whose clock was right, and returns how far that moved this clock on. */
        check: (phoneTime) => {
            const mayBeBehind = isUnchecked && !wasSetSince();
            isUnchecked = false;
            if (isSameTime(phoneTime, systemNow())) lostMs = 0;
            else if (mayBeBehind) return (lostMs = Math.max(0, phoneTime - systemNow()));
            return 0;
        }
    };
};
