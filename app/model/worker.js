// The model's entry point in a browser's worker.
import { createAnswerer } from "./answer.js";
import { readBundledFiles } from "./bundledFiles.js";

const answer = createAnswerer(readBundledFiles);

self.onmessage = async ({ data }) => self.postMessage(await answer(data));
