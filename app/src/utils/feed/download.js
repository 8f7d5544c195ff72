import axios from "axios";

import { DASHBOARD, SECOND } from "@/config";
import { whyUnreachable } from "@/device/reachability";

const TIMEOUT_SEC = DASHBOARD.feedTimeoutMs / SECOND;
const TOO_LARGE = `The feed is over ${DASHBOARD.feedMaxBytes / 1e6} MB.`;
const FEED_TYPES =
    "application/rss+xml, application/atom+xml, application/xml, */*;q=0.1";

// Null when no answer reached the app, which is also how a browser reports a site without CORS.
const describe = ({ code, response }) => {
    if (response?.status === 404) return "There is no feed at that address (404).";
    if (response) return `The feed's site answered with error ${response.status}.`;
    if (code === "ECONNABORTED") return `The feed took over ${TIMEOUT_SEC} s to arrive.`;
    return null;
};

const download = async (url, { signal, relay }) => {
    const stop = new AbortController();
    signal?.addEventListener("abort", () => stop.abort());
    let size = 0;
    const isTooLarge = () => size > DASHBOARD.feedMaxBytes;

    try {
        const { data, headers } = await axios.get(url, {
            responseType: "arraybuffer",
            headers: { Accept: FEED_TYPES },
            timeout: DASHBOARD.feedTimeoutMs,
            signal: stop.signal,
            // axios enforces maxContentLength only in Node.
            onDownloadProgress: ({ loaded, total = 0 }) => {
                size = Math.max(loaded, total);
                if (isTooLarge()) stop.abort();
            }
        });
        return { bytes: new Uint8Array(data), contentType: headers["content-type"] };
    } catch (cause) {
        if (signal?.aborted) throw cause;
        const reason = isTooLarge() ? TOO_LARGE : describe(cause);
        if (reason) throw new Error(reason, { cause });
        if (relay) return relay(url, signal);
        const error = new Error(await whyUnreachable(url), { cause });
        throw Object.assign(error, { wantedRelay: true });
    }
};

/**
 * The headlines at `url`, at least one. `relay(url, signal)` is asked for a feed that cannot be
 * reached directly. Rejects with an Error that names the cause for the owner, and has
 * `wantedRelay` if a relay would have been asked.
 */
export const downloadHeadlines = async (url, { signal, relay }) => {
    const { bytes, contentType } = await download(url, { signal, relay });
    if (bytes.length > DASHBOARD.feedMaxBytes) throw new Error(TOO_LARGE);
    // The parser is large, and many owners have no feed.
    const { parseHeadlines } = await import("./parse");
    const headlines = parseHeadlines(bytes, contentType);
    if (headlines.length === 0) throw new Error("The feed has no items with a title.");
    return headlines;
};
