import {
    BufferTarget,
    EncodedVideoPacketSource,
    Mp4OutputFormat,
    Output
} from "mediabunny";

import { CAPTURE, SECOND, VIDEO } from "../config.js";
import { readFootage } from "./footage.js";
import { nearestMoments } from "./nearestMoments.js";

// Times in this file are seconds from the trigger.
const START = -CAPTURE.preRollMs / SECOND;
const END = CAPTURE.postRollMs / SECOND;
const SHORTEST_FRAME = 0.005;
// A camera may run this part faster than its stated rate.
const RATE_SLACK = 0.2;

/** Whether any of a segment lies between the pre-roll's start and the post-roll's end. */
export const isInClip = ({ offsetMs, durationMs }) =>
    offsetMs + durationMs > -CAPTURE.preRollMs && offsetMs < CAPTURE.postRollMs;

/** Reads the segments that are whole. A damaged one is left out. */
const readWhole = async (segments) => {
    const read = [];
    for (const { offsetMs, durationMs, bytes } of segments) {
        const footage = await readFootage(bytes).catch(() => null);
        if (!footage) continue;
        const packets = footage.packets.map((packet) =>
            packet.clone({ timestamp: packet.timestamp + offsetMs / SECOND })
        );
        read.push({ ...footage, offsetMs, durationMs, packets });
    }
    return read;
};

/** The camera's frame rate, or the multiple of it that the fastest segment needs. */
const rateOf = (segments) => {
    const rates = segments.map(
        ({ packets, durationMs }) => (packets.length * SECOND) / durationMs
    );
    return (
        VIDEO.frameRate *
        Math.max(1, Math.ceil(Math.max(...rates) / VIDEO.frameRate - RATE_SLACK))
    );
};

/**
 * Moves each frame to a time slot of its own at a steady rate. Recorders jitter and segments meet
 * at any phase, and a player that finds two frames in one slot drops one or reports an error.
 */
const onSteadyRate = (packets, rate) => {
    const slots = new Map();
    let slot = -Infinity;
    for (const packet of [...packets].sort((a, b) => a.timestamp - b.timestamp)) {
        slot = Math.max(slot + 1, Math.round(packet.timestamp * rate));
        slots.set(packet, slot);
    }
    return packets.map((packet) => packet.clone({ timestamp: slots.get(packet) / rate }));
};

/** Cutting in decoding order never takes away a frame that a kept one depends on. */
const cutAt = (packets, until) => {
    const index = packets.findIndex(
        ({ timestamp }) => timestamp > until - SHORTEST_FRAME
    );
    return index < 0 ? packets : packets.slice(0, index);
};

/** From the last key frame that is shown by `start`, less frames that depend on earlier ones. */
const fromKeyFrame = (packets, start) => {
    const index = packets.findLastIndex(
        ({ type, timestamp }) => type === "key" && timestamp <= start
    );
    const rest = packets.slice(Math.max(index, 0));
    return rest.filter(({ timestamp }) => timestamp >= rest[0].timestamp);
};

/** Shows the last frame until the clip's end if that falls in a gap, and no longer. */
const fitEnd = (packets) => {
    const last = packets.reduce((a, b) => (b.timestamp > a.timestamp ? b : a));
    const rest = END - last.timestamp;
    const duration = rest <= CAPTURE.longestGapMs / SECOND ? rest : last.duration;
    // An MP4 takes its last frame's length from the packet that is decoded last.
    const fitted = packets.map((packet) =>
        packet === last || packet === packets.at(-1) ? packet.clone({ duration }) : packet
    );
    return { packets: fitted, end: last.timestamp + duration };
};

const mux = async ({ decoderConfig, rotation }, packets, start) => {
    const output = new Output({
        format: new Mp4OutputFormat({ fastStart: "in-memory" }),
        target: new BufferTarget()
    });
    const source = new EncodedVideoPacketSource("avc");
    output.addVideoTrack(source, { rotation });
    await output.start();
    for (const [index, packet] of packets.entries()) {
        const meta = index === 0 ? { decoderConfig } : undefined;
        await source.add(packet.clone({ timestamp: packet.timestamp - start }), meta);
    }
    await output.finalize();
    return new Uint8Array(output.target.buffer);
};

const toThousandths = (seconds) => Math.round(seconds * SECOND) / SECOND;

/**
 * Joins segments (`{ offsetMs, durationMs, bytes }`, in order, offsets from the trigger) into
 * one MP4 of picture only, without re-encoding. Gaps keep their real time, and an edit list
 * hides what lies between the first key frame and the pre-roll's start. The segment nearest the
 * trigger sets the rotation and the format. Resolves to `{ bytes, durationSec, preRollSec }`,
 * or to null if no segment is usable.
 */
export const joinClip = async (segments) => {
    const whole = await readWhole(segments.filter(isInClip));
    if (whole.length === 0) return null;

    const anchor = nearestMoments(whole, 0)[0].segment;
    const joinable = whole.filter(({ format }) => format === anchor.format);
    const rate = rateOf(joinable);
    const runs = joinable.map((segment) => onSteadyRate(segment.packets, rate));
    const start = Math.max(
        START,
        Math.round((joinable[0].offsetMs / SECOND) * rate) / rate
    );
    const joined = runs.flatMap((run, index) =>
        cutAt(run, runs[index + 1]?.[0].timestamp ?? END)
    );
    if (joined.length === 0) return null;
    const { packets, end } = fitEnd(fromKeyFrame(joined, start));

    return {
        bytes: await mux(anchor, packets, start),
        durationSec: toThousandths(end - start),
        preRollSec: toThousandths(Math.max(0, Math.min(end, 0) - start))
    };
};
