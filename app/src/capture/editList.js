const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const uint64At = (view, at) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);
const textAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** The boxes of one type among those that fill `bytes`, each as the bytes inside it. */
const boxesIn = (bytes, type) => {
    const view = viewOf(bytes);
    const found = [];
    for (let at = 0; at + 8 <= bytes.length;) {
        const stated = view.getUint32(at);
        const isLong = stated === 1;
        const size = isLong ? uint64At(view, at + 8) : stated || bytes.length - at;
        if (size < 8) break;
        if (textAt(bytes, at + 4) === type)
            found.push(bytes.subarray(at + (isLong ? 16 : 8), at + size));
        at += size;
    }
    return found;
};

const boxAt = (bytes, ...path) =>
    path.reduce((outer, type) => outer && boxesIn(outer, type)[0], bytes);

const isVideo = (track) => {
    const handler = boxAt(track, "mdia", "hdlr");
    return handler && textAt(handler, 8) === "vide";
};

/**
 * The second at which a QuickTime or MP4 file's edit list ends its picture, or Infinity if it
 * names none. Players show nothing past it, but mediabunny reads only where the list starts.
 */
export const editListEnd = (bytes) => {
    const movie = boxAt(bytes, "moov");
    const header = boxAt(movie, "mvhd");
    const edits = header && boxAt(boxesIn(movie, "trak").find(isVideo), "edts", "elst");
    if (!edits) return Infinity;

    // The first byte of each is its version, and version 1 has 64-bit times.
    const ticksPerSecond = viewOf(header).getUint32(header[0] === 1 ? 20 : 12);
    const view = viewOf(edits);
    let ticks = 0;
    for (let index = 0; index < view.getUint32(4); index++) {
        const length =
            edits[0] === 1
                ? uint64At(view, 8 + index * 20)
                : view.getUint32(8 + index * 12);
        // A file that is written in fragments does not know its length yet.
        if (length === 0) return Infinity;
        ticks += length;
    }
    return ticks / ticksPerSecond || Infinity;
};
