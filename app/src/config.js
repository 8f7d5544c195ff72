/** Every number that sets the app's behaviour. Times are in milliseconds. */
import { RETENTION_MS } from "home-camera-server/contract";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/**
 * Analysed frames: 64×48 gray, or 48×64 when the phone stands upright. The owner ignores areas by
 * the cell, and the place of a movement is noted by the smaller block.
 */
export const FRAME = {
    long: 64,
    short: 48,
    intervalMs: 200,
    cellSize: 8,
    blockSize: 4,
    // An iPhone decodes at this size first, so that each analysed pixel averages several.
    decodedLong: 256
};

/** Motion detection. Steps are gray levels of 255; shares are fractions of the frame. */
export const MOTION = {
    /** The basic rule counts the pixels that differ from the last frame by more than this. */
    step: 25,
    /** The share of them that a frame must exceed. */
    share: { high: 0.02, med: 0.05, low: 0.1 },
    /** Either rule fires on this many changes in a row. */
    changesInRow: 3,
    /** While frames keep coming further apart than this, fewer are enough. */
    sparseMs: 500,
    sparseInRow: 2,
    /** After a longer gap the camera has restarted, and older frames are forgotten. */
    restartGapMs: 3000,

    /** The subtle rule, for slow, far and dim people. At low, its triggers are tentative. */
    subtle: {
        /** The share of pixels that makes one move. */
        share: { high: 0.0015, med: 0.003, low: 0.003 },
        /** The step is this part of the brightness, but no less than the next two allow. */
        contrast: { high: 0.09, med: 0.12, low: 0.12 },
        leastStep: 4,
        timesNoise: 4.5,
        /** Beside an edge the step grows by this part of it, for a stand that trembles. */
        edgePart: 0.15,
        /** Smaller specks of pixels are dropped. */
        leastBlob: 3,
        /** How long a move may take to build up, and the longest wait for the next. */
        moveMs: 1600,
        nextMoveMs: 1800,
        /** A pixel is fading, not moving, if it made this part of its change last time too. */
        fadePart: 0.25,
        /** A change goes one way when less than this part of it goes the other. */
        otherWayPart: 0.15
    },

    /** A block that keeps moving is restless: there, the subtle rule's triggers are tentative. */
    restless: {
        /** It is learnt after moving in this many slots of time, over at least this long, */
        slotMs: 4 * SECOND,
        slots: 4,
        learnMs: 28 * SECOND,
        /** and forgotten after this long without a move. */
        forgetMs: 2 * MINUTE
    },

    /** A moved pixel is novel if its gray lies outside the range that it has shown lately. */
    novelty: {
        margin: 4,
        /** A frame widens the ranges only after this long, so that a whole mover stays novel. */
        lagMs: 1200,
        narrowPerSec: 2
    },

    /** Noise is read in every cell, and the readings are ranked from 0, the calmest, to 1. */
    noise: {
        /** This rank is averaged over some frames, so that a person has no time to raise it. */
        usualRank: 0.7,
        frames: 15,
        /** This rank counts at once, for noise that rises all over. */
        suddenRank: 0.35,
        /** Cells darker than this have their noise cut off, and are left out. */
        blackBelow: 1
    },

    /** Telling a change of light from movement. */
    light: {
        /** Brighter pixels are burnt out and say nothing about the light. */
        whiteAbove: 250,
        /** Added to gray levels before dividing by them, so that black gives a sane ratio. */
        blackOffset: 8,
        /** The whole picture's change is this rank of its patches', from 0, the least, to 1. */
        shiftRank: 0.35,
        /** The fitted light may be wrong by this part of its own change. */
        slack: 0.3,
        /** When the light has changed by this part, the subtle rule starts from a new frame. */
        newLightPart: 0.1,
        /** The basic rule's pixel is explained if it is within this of what light would do. */
        step: 12,
        /** Its frame is set aside unless this part of the changed pixels is unexplained, */
        unexplainedPart: 0.33,
        /** or the change undoes the last one and this part of it has a sharp outline. */
        sharpPart: 0.1
    },

    /** What the owner is told about the picture. */
    view: {
        /** It is dark, or covered, when under this share is lit, or shows detail. */
        leastShare: 0.01,
        litAbove: 16,
        /** Detail differs from its surroundings by this step, plus this part of its gray. */
        detailStep: 3,
        detailPart: 0.04,
        /** Under this mean gray, photos need the screen's light and the model may miss people. */
        dimBelow: 20,
        /** A new verdict must last this long. */
        holdMs: 2000
    }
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
    /** The samples' average over about this long is taken off as the microphone's offset. */
    offsetMs: 1000,
    /** Digital silence: a level under any real room but over 16-bit dither, or a flat block. */
    silenceDb: -94,
    flatDb: -120,
    /** A microphone may pop as it starts, so this much is skipped after a drop-out. */
    settleMs: 200,
    /** Flat or missing samples for longer than this are a drop-out. Less is a hiccup, and is cut out. */
    dropOutMs: 250,
    /** The least sound that makes a baseline. */
    learnMs: 1300
};

/** What the camera records. `quality` is expo-camera's name for the size. */
export const VIDEO = {
    quality: "720p",
    width: 1280,
    height: 720,
    frameRate: 30,
    bitsPerSecond: 1_500_000,
    segmentMs: 2 * SECOND,
    photoQuality: 0.8
};

export const AUDIO = {
    sampleRate: 48_000,
    bufferMs: 100,
    reanchorEveryMs: 500,
    // expo-audio records with no gain, so that a quiet room could pass for digital silence.
    iphoneGainDb: 20,
    // A video player needs up to 70 ms to switch the audio session, and the microphone waits this long.
    handOverMs: 300
};

export const CAPTURE = {
    // Finished segments kept behind the one being analysed.
    ringSegments: 3,
    preRollMs: 5 * SECOND,
    postRollMs: 5 * SECOND,
    photoOffsetsMs: [0, 500, 1000],
    cooldownMs: 30 * SECOND,
    // A clip whose end falls in a gap this short shows its last frame until then.
    longestGapMs: 600,
    // How long after the post-roll an event waits for a camera that has stopped.
    footageWaitMs: 5 * SECOND,
    // The same for its frames, which an iPhone reads seconds after they were recorded.
    analysisWaitMs: 12 * SECOND,
    // The waits before trying again to finish an event that could not be stored whole.
    retryDelaysMs: [5 * SECOND, 30 * SECOND],
    // Segments that may wait for analysis. Each one waiting thins the frames further.
    longestBacklog: 2,
    // How long these may take: decoding a batch of pictures, all of a segment's frames, and a photo.
    decodeTimeoutMs: 4500,
    framesTimeoutMs: 6 * SECOND,
    photoTimeoutMs: 5 * SECOND,
    // A decoder that hangs this often in a row is not asked for a while, so that saving goes on.
    stuckDecoder: { hangs: 2, restMs: 5 * SECOND }
};

/** Choosing the moments of a movement that are worth a picture. Sizes are in analysed pixels. */
export const MOMENTS = {
    // At most one moment is chosen from each window.
    windowMs: SECOND,
    // A moment's weight is its novel pixels, plus this part of all that moved.
    usualPart: 0.15,
    leastNovel: 6,
    // In the same place, the next moment must weigh this many times the last. The factor falls
    // to nothing by `routineMs`, when even familiar movement gets a picture.
    gainNeeded: 2,
    routineMs: 6 * SECOND,
    // What moved this long before or after a picture counts as moving in it.
    spanMs: 600,
    historyMs: 45 * SECOND
};

/** Later photos, and what the model looks at. */
export const REVIEW = {
    // Pictures that may wait for the model. The least promising are dropped.
    mostWaiting: 4,
    // Model runs for one event. The first are allowed at once, and the rest over the cooldown.
    mostRuns: 15,
    firstRuns: 5,
    // A slow phone gets as many runs as fit in this time, but never under `firstRuns`.
    runTimeMs: 12 * SECOND,
    // Outside an event, the model looks at movement at most this often.
    probeEveryMs: 2 * SECOND,
    // It does so this long after a tentative trigger, and for any moment of this weight.
    tentativeSpanMs: 2 * SECOND,
    leastWeightAlone: 30
};

export const MODEL = {
    // The least score, from 0 to 1, at which a figure is believed.
    leastScore: { person: 0.33, pet: 0.35 },
    // This part of a figure's box must have moved.
    leastMovedPart: 0.1,
    loadTimeoutMs: 30 * SECOND,
    runTimeoutMs: 10 * SECOND,
    slowRunMs: 2 * SECOND,
    // The waits before starting a failed model again. The last is repeated.
    restartDelaysMs: [2 * SECOND, 10 * SECOND, MINUTE]
};

/** The white screen that lights a dark room until the clip ends. */
export const SCREEN_LIGHT = {
    // For a trigger that is found so late that its clip is nearly over.
    shortestMs: 2500,
    // The camera's exposure takes this long to follow the light going on or off.
    settleMs: SECOND
};

export const WATCHDOG = {
    tickMs: 250,
    // How long each sign of life may stay away before its sensor is restarted.
    quietMs: { segment: 4500, frame: 5 * SECOND, sound: 2 * SECOND },
    // Added to those for the first signs after a start.
    startGraceMs: 2 * SECOND,
    // A lit room's noise never repeats, so this long with only these few pictures is stuck.
    frozenMs: 3 * SECOND,
    frozenPictures: 3,
    // Live frames carry no encoder's noise, so they get longer.
    liveFrozenMs: 6 * SECOND,
    // The waits between restarts of a camera whose picture stays frozen. The last is repeated.
    refreezeDelaysMs: [3 * SECOND, 10 * SECOND, MINUTE],
    retryMs: SECOND,
    // The waits between restarts of a microphone that stays down, as in a call. The last is repeated.
    microphoneBackOffMs: [0, SECOND, 2 * SECOND, 4 * SECOND, 5 * SECOND],
    closeTimeoutMs: 1500,
    // The longest that the microphone waits for the camera to take the audio session first.
    microphoneDelayMs: SECOND
};

export const STORAGE = {
    // Under these amounts of free space: a warning, clips only of people, and no clips.
    lowBytes: 500_000_000,
    peopleOnlyBytes: 300_000_000,
    fullBytes: 150_000_000,
    // About what an event's photos take.
    photosBytes: 400_000,
    // Safari before 17 stops every write at this size, to ask a question.
    safariAsksAtBytes: 2 ** 30,
    // A quota that the browser enforced without stating it is tried again after this long.
    learntQuotaMs: HOUR,
    timeoutMs: 5 * SECOND,
    // While armed, storage is tested this often, so that the banner is true between events too.
    probeEveryMs: 3 * SECOND
};

/** Events that wait in memory while storage does not work. */
export const WAITING = {
    retryMs: 5 * SECOND,
    // The first keep their footage, the next only that of their photos, and the rest their record.
    mostWhole: 8,
    mostWithPhotos: 32,
    mostEvents: 500,
    mostShots: 4
};

export const PHONE_TEST = {
    // What the owner is asked to do, and for how long. An iPhone finds the wave during the last.
    stepsMs: { settle: 4 * SECOND, wave: 5 * SECOND, clap: 6 * SECOND },
    // A sensor whose last sample is older than this at the end has stopped.
    quietMs: { camera: 5 * SECOND, microphone: SECOND },
    leastFramesPerSecond: 2
};

export const RETENTION = { lifetimeMs: RETENTION_MS, purgeEveryMs: HOUR };

export const EVENTS = {
    pageSize: 30,
    // This many events in a row with no person are folded into one row.
    shortestRun: 3,
    // Folded events may never fill the screen, so only this many pages are read unasked.
    pagesAtOnce: 5,
    rowsToFill: 20,
    summaryEveryMs: 10 * MINUTE
};

export const AWAY = {
    leaveDelaysSec: [0, 30, 60],
    lowBattery: 0.2,
    // Shorter stretches without watching, as while a sensor restarts, are not listed.
    shortestGapMs: 5 * SECOND,
    mostGaps: 200,
    // The countdown to resuming, by how many launches in a row ended within `steadyMs`.
    resumeDelaysSec: [10, 10, 10, 30, 60, 120, 300],
    steadyMs: MINUTE,
    saveWatchedUntilEveryMs: 10 * SECOND
};

export const DASHBOARD = {
    pauseMs: 30 * SECOND,
    fadeMs: SECOND,
    shiftEveryMs: 3 * MINUTE,
    shiftPoints: 6,
    calendarEveryMs: 5 * MINUTE,
    weatherEveryMs: 15 * MINUTE,
    weatherRetryMs: MINUTE,
    weatherStaleMs: HOUR,
    headlinesEveryMs: 30 * MINUTE,
    headlinesRetryMs: 5 * MINUTE,
    feedTimeoutMs: 30 * SECOND,
    feedMaxBytes: 5_000_000
};

export const TASKS = { titleMaxLength: 120 };

export const SYNC = {
    timeoutMs: 10 * SECOND,
    heartbeatEveryMs: MINUTE,
    pollEveryMs: 15 * SECOND,
    firstRetryMs: MINUTE,
    longestRetryMs: HOUR,
    // While the owner waits for the other phone.
    quickPollEveryMs: 3 * SECOND,
    // The sub phone's state is shown as current for this long after the server gave it.
    stateFreshMs: 45 * SECOND,
    // Entries that may wait to be told to the server. The oldest are dropped.
    mostJournalEntries: 300,
    stateRedrawEveryMs: 5 * SECOND,
    // Progress counts bytes handed to the system, which may need long to send its last ones.
    transferStallMs: MINUTE,
    // While armed, old events are sent a fifth of the time, which leaves the rest to detection.
    backlog: { batchSize: 30, armedRestFactor: 4, longestRestMs: 30 * SECOND }
};

export const LOCATION = {
    positionTimeoutMs: 30 * SECOND,
    // iOS gives a woken app about 10 s, so a failure notice is scheduled ahead with this delay.
    failureNoticeDelayMs: 20 * SECOND
};

// A page that is being reloaded needs this long to release the one-tab lock.
export const LAUNCH = { otherTabWaitMs: 1500 };

export const UPDATES = { checkEveryMs: HOUR };

export const LOCK = {
    pinDigits: { min: 4, max: 12 },
    hashRounds: 50_000,
    // After this many wrong PINs in a row each try must wait, twice as long as the last.
    freeTries: 3,
    firstWaitMs: 30 * SECOND,
    longestWaitMs: HOUR,
    // Failed tries raise a notice at most this often.
    noticeEveryMs: MINUTE,
    // A prompt that is left alone closes, and during away mode a lock that was passed shuts again.
    idleMs: 5 * MINUTE
};
