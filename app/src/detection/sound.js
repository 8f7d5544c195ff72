import { SOUND } from "../config.js";
import { createBaseline } from "./baseline.js";
import { createLevelMeter } from "./levelMeter.js";

const BLOCKS_PER_WINDOW = SOUND.windowMs / SOUND.blockMs;

/**
 * Finds sounds that are louder than usual. `push` takes `{ atMs, samples, sampleRate }`,
 * with `gainDb` if the microphone is a faint one, and keeps no samples. Its `level` is 1 on
 * the trigger line, and each of its `triggers` is dated from when the loud sound began.
 */
export const createSoundDetector = ({ sensitivity }) => {
    const baseline = createBaseline();
    let lineDb = SOUND.aboveBaselineDb[sensitivity];
    let readings = 0;
    let aboveDb = 0;
    let loud = null;
    let reported = false;
    let triggers = [];

    const onBreak = () => {
        readings = 0;
        aboveDb = 0;
        loud = null;
    };

    const onLevel = (atMs, levelDb) => {
        if (readings++ % BLOCKS_PER_WINDOW === 0) baseline.add(atMs, levelDb);
        aboveDb = baseline.isLearnt() ? levelDb - baseline.medianDb() : 0;
        if (aboveDb <= lineDb) {
            loud = null;
            if (aboveDb < lineDb - SOUND.releaseDb) reported = false;
            return;
        }
        if (reported) return;
        loud ??= { atMs, heldMs: 0, peakDb: aboveDb };
        loud.heldMs += SOUND.blockMs;
        loud.peakDb = Math.max(loud.peakDb, aboveDb);
        if (loud.heldMs < SOUND.holdMs) return;
        reported = true;
        triggers.push({ atMs: loud.atMs, soundDbAboveBaseline: loud.peakDb });
    };

    const meter = createLevelMeter({ onLevel, onBreak });

    return {
        push(buffer) {
            triggers = [];
            const silent = !meter.measure(buffer);
            return {
                ready: baseline.isLearnt(),
                silent,
                level: Math.max(aboveDb, 0) / lineDb,
                dbAboveBaseline: aboveDb,
                triggers
            };
        },
        configure(settings) {
            lineDb = SOUND.aboveBaselineDb[settings.sensitivity];
        }
    };
};
