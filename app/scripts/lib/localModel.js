import { createModelRunner } from "../../src/capture/modelRunner.js";

let answering;

// Imported on first use, since it takes a while and many recordings never need it.
const loadAnswerer = async () => {
    const { createAnswerer } = await import("../../model/answer.js");
    const { readModelFiles } = await import("../../model/files.js");
    return createAnswerer(readModelFiles);
};

const open = ({ onAnswer, onFault }) => ({
    send: (request) =>
        (answering ??= loadAnswerer())
            .then((answer) => answer(request))
            .then(onAnswer, onFault),
    close: () => {}
});

/** A runner of the real model in this process. By default no time passes, so it is never slow. */
export const createLocalModel = (now = () => 0) => createModelRunner({ open, now });
