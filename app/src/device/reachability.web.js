import pTimeout from "p-timeout";

import { SYNC } from "@/config";

/**
 * Why a request to `url` got no answer, in words for the owner. A browser reports a site
 * that forbids reading just like one that is down, but only the first answers a blind request.
 */
export const whyUnreachable = async (url) => {
    if (location.protocol === "https:" && url.startsWith("http:")) {
        return "A browser may not read an http address from an https page. Try https.";
    }
    // Safari before 16 has no AbortSignal.timeout.
    const answer = fetch(url, { method: "HEAD", mode: "no-cors" });
    return pTimeout(answer, { milliseconds: SYNC.timeoutMs }).then(
        () =>
            "The site does not let browsers read it. Connect to your server, which can fetch it.",
        () => "The site did not answer. Check the address and the connection."
    );
};

/** Safari needs no permission for the home network. */
export const GUARDS_LOCAL_NETWORK = false;

/** The browser's twin of `afterNetworkQuestion` in reachability.js. */
export const afterNetworkQuestion = async () => {};
