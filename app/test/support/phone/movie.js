import { memo, runOn } from "./ffmpeg.js";
import { SENSOR, drawFrame } from "./picture.js";

export const FRAME_MS = 1000 / 30;

// ffmpeg's option for rotation differs between its versions, so the matrix is set here.
const setRotation = (bytes, rotation) => {
    const matrix = bytes.indexOf("tkhd", bytes.lastIndexOf("moov")) + 44;
    const [cos, sin] = [Math.cos, Math.sin].map((f) =>
        Math.round(f((rotation * Math.PI) / 180))
    );
    [cos, sin, 0, -sin, cos].forEach((value, index) =>
        bytes.writeInt32BE(value * 0x10000, matrix + index * 4)
    );
    return bytes;
};

const ENCODERS = {
    avc1: "libx264 -preset veryfast -qp 14 -x264-params bframes=2:b-adapt=0:keyint=30:scenecut=0:ipratio=1:pbratio=1",
    hvc1: "libx265 -preset ultrafast -tag:v hvc1"
};

/**
 * A QuickTime file like an iPhone's: a time scale of 600, B-frames with an edit list, a key
 * frame each second, the index at the end and the rotation as a matrix. `frames` lists
 * `{ serial, frame, hand }`.
 */
export const encodeMovie = (movie) =>
    memo("movies", JSON.stringify(movie), () => {
        const { frames, rotation, mirror, audio, codec, coverGray } = movie;
        const { ok, log, output } = runOn(
            Buffer.concat(
                frames.map((frame) =>
                    drawFrame({ ...frame, rotation, mirror, coverGray })
                )
            ),
            `ffmpeg -v error -f rawvideo -pix_fmt gray -s ${SENSOR.width}x${SENSOR.height}
             -r 30 -i IN ${audio ? "-f lavfi -i sine -shortest -c:a aac" : ""}
             -threads 1 -pix_fmt yuv420p -c:v ${ENCODERS[codec]}
             -video_track_timescale 600 -movie_timescale 600 -f mov OUT`
        );
        if (!ok) throw new Error(log);
        return setRotation(output, rotation);
    });
