import { toByteArray } from "base64-js";

import { DASHBOARD } from "@/config";

import { api } from "./api";

const ABOUT_THE_FEED = ["feedFailed", "feedNotAllowed"];

/** Has the owner's server fetch a feed. Resolves to `{ bytes, contentType }`. */
export const relayFeed = async (url, signal) => {
    const { data } = await api
        .post("/feed", { url }, { signal, timeout: DASHBOARD.feedTimeoutMs })
        .catch((cause) => {
            if (ABOUT_THE_FEED.includes(cause.code)) throw cause;
            const message = `Your server did not fetch the feed. ${cause.message}`;
            throw new Error(message, { cause });
        });
    return { bytes: toByteArray(data.base64), contentType: data.contentType };
};
