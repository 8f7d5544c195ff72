const SCRIPT = "/model-worker.js";

// A worker that has its script but no model yet, and so holds little memory.
let spare = null;

const startWorker = () => {
    const worker = new Worker(SCRIPT);
    worker.onerror = () => spare === worker && (spare = null);
    return worker;
};

/** The browser's twin of `modelThread` in modelThread.js: a web worker. */
export const modelThread = {
    /** Fetches the script now, so that the model can start later with the server away. */
    prepare: () => {
        spare ??= startWorker();
    },

    open: ({ onAnswer, onFault }) => {
        const worker = spare ?? startWorker();
        spare = null;
        worker.onmessage = ({ data }) => onAnswer(data);
        worker.onerror = (event) => {
            // Or the page would report it as an error of its own.
            event.preventDefault();
            onFault(
                new Error(event.message ?? "It could not be fetched from the server.")
            );
        };
        return {
            send: (request) => worker.postMessage(request),
            close: () => worker.terminate()
        };
    }
};

/** A worker needs no place on the page. */
export const ModelHost = () => null;
