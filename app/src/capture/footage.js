import { BufferSource, EncodedPacketSink, Input, MP4, QTFF } from "mediabunny";

import { SECOND } from "../config.js";
import { editListEnd } from "./editList.js";

const withVideoTrack = async (bytes, read) => {
    const input = new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });
    try {
        const track = await input.getPrimaryVideoTrack();
        if (!track) throw new Error("The recording has no picture.");
        return await read(track);
    } finally {
        input.dispose();
    }
};

// An H.264 packet is a run of units, each behind its length. Damage breaks the chain.
const isWhole = (data, lengthSize) => {
    let at = 0;
    while (at + lengthSize < data.length) {
        let length = 0;
        for (let i = 0; i < lengthSize; i++) length = length * 256 + data[at++];
        if (length === 0) return false;
        at += length;
    }
    return at === data.length;
};

/** How long a recording's picture lasts, in ms. Rejects if it is damaged or empty. */
export const durationOf = (bytes) =>
    withVideoTrack(bytes, async (track) => {
        const seconds = Math.min(await track.computeDuration(), editListEnd(bytes));
        if (!(seconds > 0)) throw new Error("The recording is empty.");
        return Math.round(seconds * SECOND);
    });

/**
 * A recording's H.264 packets in decoding order, with what a decoder needs to show them.
 * Recordings can be joined if their `format` is equal. Rejects if the recording is damaged.
 */
export const readFootage = (bytes) =>
    withVideoTrack(bytes, async (track) => {
        if ((await track.getCodec()) !== "avc")
            throw new Error("The recording is not H.264.");
        const decoderConfig = await track.getDecoderConfig();
        const description = new Uint8Array(decoderConfig.description);
        const lengthSize = (description[4] & 3) + 1;

        const packets = [];
        const sink = new EncodedPacketSink(track);
        let packet = await sink.getFirstPacket();
        for (; packet; packet = await sink.getNextPacket(packet)) {
            if (!isWhole(packet.data, lengthSize))
                throw new Error("The recording is damaged.");
            packets.push(packet);
        }
        // A hidden frame stays if one that is shown is decoded after it, and may depend on it.
        const end = editListEnd(bytes);
        while (packets.at(-1)?.timestamp >= end) packets.pop();
        if (packets[0]?.type !== "key")
            throw new Error("The recording has no key frame.");

        const rotation = await track.getRotation();
        return { packets, decoderConfig, rotation, format: description.join() };
    });
