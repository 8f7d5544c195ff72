import axios from "axios";
import {
    RequestFilteringHttpAgent,
    RequestFilteringHttpsAgent
} from "request-filtering-agent";

import { ApiError } from "../errors.js";

// The time-out is under the phone's 30 s, so that it hears the cause.
const LIMITS = { timeoutMs: 20_000, maxBytes: 5_000_000, maxRedirects: 5 };

const HEADERS = {
    Accept: "application/rss+xml, application/atom+xml, application/xml, */*;q=0.1",
    // Many sites refuse a name that is not a browser's.
    "User-Agent":
        "Mozilla/5.0 (iPhone; CPU iPhone OS 17_6 like Mac OS X) AppleWebKit/605.1.15 " +
        "(KHTML, like Gecko) Version/17.6 Mobile/15E148 Safari/604.1"
};

const NOT_ALLOWED =
    "That feed is on a private network. To allow it, put its IP address in " +
    "FEED_ALLOWED_IPS in the server's .env.";

// The URL may hold a password, so no message quotes it or the library's own words.
const describe = (error, { timeoutMs, maxBytes }) => {
    const status = error.response?.status;
    if (axios.isCancel(error))
        return `The feed took over ${timeoutMs / 1000} s to arrive.`;
    if (status === 404) return "There is no feed at that address (404).";
    if (status >= 300) return `The feed's site answered with error ${status}.`;
    if (/maxContentLength/.test(error.message)) {
        return `The feed is over ${maxBytes / 1e6} MB.`;
    }
    if (error.code === "ERR_FR_TOO_MANY_REDIRECTS") {
        return "The feed's site redirects too many times.";
    }
    return `The site did not answer (${error.code}). Check the address and the connection.`;
};

// The filter's errors have no code.
const isFiltered = ({ message }) => /^DNS lookup .* is not allowed/.test(message);

/**
 * Fetches feeds for browsers, which most sites do not let read them. It parses and stores
 * nothing. Each connection, also after a redirect, must be to a public address or to one of
 * `allowedIps`.
 */
export const feedModel = (allowedIps, limits = LIMITS) => {
    const filter = { allowIPAddressList: allowedIps };
    const site = axios.create({
        headers: HEADERS,
        responseType: "arraybuffer",
        maxContentLength: limits.maxBytes,
        maxRedirects: limits.maxRedirects,
        httpAgent: new RequestFilteringHttpAgent(filter),
        httpsAgent: new RequestFilteringHttpsAgent(filter),
        // A proxy would make the connection, out of the filter's sight.
        proxy: false
    });

    return {
        /** Resolves to `{ base64, contentType }`: the site's bytes, and what it calls them. */
        download: async (url) => {
            const { data, headers } = await site
                .get(url, { signal: AbortSignal.timeout(limits.timeoutMs) })
                .catch((error) => {
                    throw isFiltered(error)
                        ? new ApiError("feedNotAllowed", NOT_ALLOWED)
                        : new ApiError("feedFailed", describe(error, limits));
                });
            return {
                base64: data.toString("base64"),
                contentType: headers["content-type"] ?? ""
            };
        }
    };
};
