/** Motion detection. Gray levels run from 0 to 255, and shares from 0 to 1. */
export const MOTION = {
    /** The basic rule: a pixel has changed when it differs by more than this. */
    step: 25,
    /** The share of changed pixels that a frame must exceed. */
    share: { high: 0.02, med: 0.05, low: 0.1 },
    /** A rule fires when it holds on this many frames in a row. */
    framesInRow: 3
};

/** Sound detection. Levels are in dBFS, and differences in dB. */
export const SOUND = {
    /** How far the level must exceed the baseline, and for how long. */
    aboveBaselineDb: { high: 15, med: 20, low: 25 },
    holdMs: 300,
    /** The baseline is the median level of this long, sampled every window. */
    baselineMs: 60_000,
    /** The level is the power of the last `windowMs`, worked out every `blockMs`. */
    windowMs: 50,
    blockMs: 10,
    /** The level falls no faster than this, so a loud clap holds and a tick does not. */
    decayDbPerSec: 35,
    /** A loud sound has ended once the level is this far under the trigger line. */
    releaseDb: 3,
    /** Under any real room, and over the dither of 16-bit audio. */
    silenceDb: -94,
    /** A microphone may pop as it starts, so this much is skipped after any silence. */
    settleMs: 200,
    /** A buffer that is this far off its expected time follows a drop-out. */
    dropOutMs: 150,
    /** The least sound that makes a baseline. */
    learnMs: 1800
};
