import { SECOND, SOUND } from "../config.js";

const BLOCKS_PER_SECOND = SECOND / SOUND.blockMs;
const DECAY_PER_BLOCK = SOUND.decayDbPerSec / BLOCKS_PER_SECOND;
const SETTLE_BLOCKS = SOUND.settleMs / SOUND.blockMs;
const DROP_OUT_BLOCKS = SOUND.dropOutMs / SOUND.blockMs;
const OFFSET_BLOCKS = SOUND.offsetMs / SOUND.blockMs;
const FLAT_POWER = 10 ** (SOUND.flatDb / 10);

/**
 * Turns samples into a level, one reading for each block of time however the buffers are
 * cut. `onLevel(atMs, levelDb)` gets the readings, and `onBreak()` is called in their place
 * for digital silence and drop-outs. `measure(buffer)` says whether the input is alive.
 */
export const createLevelMeter = ({ onLevel, onBreak }) => {
    const powers = new Float64Array(SOUND.windowMs / SOUND.blockMs);
    let rate = 0;
    let gain = 1;
    let expectedAtMs = 0;
    let blockOfSecond = 0;
    let block = { filled: 0, sum: 0, squares: 0 };
    let liveBlocks = 0;
    let flatBlocks = 0;
    // From digital silence until the level has settled again, which a click is too short for.
    let isSilent = false;
    let offset = 0;
    let levelDb = 0;

    const interrupt = () => {
        liveBlocks = 0;
        powers.fill(0);
        onBreak();
    };

    const fallSilent = () => {
        isSilent = true;
        interrupt();
    };

    // At rates such as 22,050 Hz a block is no whole number of samples, so sizes alternate.
    const blockSize = () =>
        Math.round(((blockOfSecond + 1) * rate) / BLOCKS_PER_SECOND) -
        Math.round((blockOfSecond * rate) / BLOCKS_PER_SECOND);

    const endBlock = (atMs) => {
        const mean = block.sum / block.filled;
        const spread = block.squares / block.filled - mean * mean;
        block.filled = block.sum = block.squares = 0;
        blockOfSecond = (blockOfSecond + 1) % BLOCKS_PER_SECOND;
        // Written so that samples that are not numbers count as silence too.
        flatBlocks = gain * spread > FLAT_POWER ? 0 : flatBlocks + 1;
        if (flatBlocks > DROP_OUT_BLOCKS) fallSilent();
        // A busy phone drops a few blocks now and then. Starting afresh would miss a bang beside them.
        if (flatBlocks > 0) return;

        // A constant offset is not sound, but the slow swing of a thud is.
        liveBlocks++;
        offset += (mean - offset) / Math.min(liveBlocks, OFFSET_BLOCKS);
        powers[liveBlocks % powers.length] = spread + (mean - offset) ** 2;
        let total = 0;
        for (let i = 0; i < powers.length; i++) total += powers[i];
        const windowDb =
            10 * Math.log10((gain * total) / Math.min(liveBlocks, powers.length));
        const isSettled = liveBlocks > SETTLE_BLOCKS;
        levelDb = isSettled ? Math.max(windowDb, levelDb - DECAY_PER_BLOCK) : windowDb;
        if (levelDb < SOUND.silenceDb) return fallSilent();
        if (!isSettled) return;
        isSilent = false;
        onLevel(atMs, levelDb);
    };

    const measure = ({ atMs, samples, sampleRate, gainDb = 0 }) => {
        gain = 10 ** (gainDb / 10);
        if (sampleRate !== rate || Math.abs(atMs - expectedAtMs) > SOUND.dropOutMs) {
            rate = sampleRate;
            block = { filled: 0, sum: 0, squares: 0 };
            interrupt();
        }
        const msPerSample = SECOND / rate;
        expectedAtMs = atMs + samples.length * msPerSample;

        for (let from = 0; from < samples.length;) {
            const size = blockSize();
            const to = Math.min(samples.length, from + size - block.filled);
            let { sum, squares } = block;
            for (let i = from; i < to; i++) {
                const sample = samples[i];
                sum += sample;
                squares += sample * sample;
            }
            block.sum = sum;
            block.squares = squares;
            block.filled += to - from;
            from = to;
            if (block.filled === size) endBlock(atMs + (to - size) * msPerSample);
        }
        return liveBlocks > 0 && !isSilent;
    };

    return { measure };
};
