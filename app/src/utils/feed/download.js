import axios from "axios";

import { DASHBOARD, SECOND } from "@/config";
import { whyUnreachable } from "@/device/reachability";

const TIMEOUT_SEC = DASHBOARD.feedTimeoutMs / SECOND;
const TOO_LARGE = `The feed is over ${DASHBOARD.feedMaxBytes / 1e6} MB.`;
const FEED_TYPES =
    "application/rss+xml, application/atom+xml, application/xml, */*;q=0.1";

const describe = ({ code, response }, url) => {
    if (response?.status === 404) return "There is no feed at that address (404).";
    if (response) return `The feed's site answered with error ${response.status}.`;
    if (code === "ECONNABORTED") return `The feed took over ${TIMEOUT_SEC} s to arrive.`;
    return whyUnreachable(url);
};

/** The headlines at `url`. Rejects with an Error that names the cause for the owner. */
export const downloadHeadlines = async (url, signal) => {
    const stop = new AbortController();
    signal?.addEventListener("abort", () => stop.abort());
    let bytes = 0;
    const isTooLarge = () => bytes > DASHBOARD.feedMaxBytes;

    const { data, headers } = await axios
        .get(url, {
            responseType: "arraybuffer",
            headers: { Accept: FEED_TYPES },
            timeout: DASHBOARD.feedTimeoutMs,
            signal: stop.signal,
            // axios enforces maxContentLength only in Node.
            onDownloadProgress: ({ loaded, total = 0 }) => {
                bytes = Math.max(loaded, total);
                if (isTooLarge()) stop.abort();
            }
        })
        .catch(async (cause) => {
            if (signal?.aborted) throw cause;
            throw new Error(isTooLarge() ? TOO_LARGE : await describe(cause, url), {
                cause
            });
        });

    bytes = data.byteLength;
    if (isTooLarge()) throw new Error(TOO_LARGE);
    // The parser is large, and many owners have no feed.
    const { parseHeadlines } = await import("./parse");
    return parseHeadlines(new Uint8Array(data), headers["content-type"]);
};
