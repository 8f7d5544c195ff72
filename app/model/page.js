// The model's entry point in the iPhone's hidden web view, which passes only text.
import { toByteArray } from "base64-js";

import { createAnswerer } from "./answer.js";
import { readBundledFiles } from "./bundledFiles.js";

const answer = createAnswerer(readBundledFiles);
const post = (text) => window.ReactNativeWebView.postMessage(text);

window.receive = async ({ jpeg, ...request }) =>
    post(JSON.stringify(await answer({ ...request, jpeg: jpeg && toByteArray(jpeg) })));

post("ready");
