import { FEED_URL_MAX_LENGTH } from "home-camera-server/contract";

import { allowsPlainHttp } from "@/utils/homeAddress";
import { parseUrl } from "@/utils/parseUrl";

const SCHEME = /^[a-z][a-z+.-]*:(?!\d)\/*/i;
const HOST =
    /^(?:[^\s/?#@]+@)?([^\s/?#@:[\]<>%^|\\]+|\[[\da-f:]+\])(?::\d{1,5})?(?:[/?#]|$)/i;

const NOT_AN_ADDRESS = "That is not a web address. Use one like example.com/feed.xml.";

/** A typed feed address as a whole URL. Throws an Error for the owner if it is none. */
export const readFeedAddress = (typed) => {
    // Browsers and podcast pages write feed://host/path and feed:https://host/path.
    const text = typed.trim().replace(/^feed:\/*/i, "");
    const scheme = text.match(SCHEME)?.[0].toLowerCase() ?? "";
    const rest = text.slice(scheme.length);
    const host = rest.match(HOST)?.[1] ?? "";

    if (!/^(https?:\/*)?$/.test(scheme) || !/[.:]|^localhost$/i.test(host)) {
        throw new Error(NOT_AN_ADDRESS);
    }
    // Only a URL parser knows that a number such as 192.168.1.999 is no host.
    if (!parseUrl(`http://${rest}`)) throw new Error(NOT_AN_ADDRESS);
    const isPlain = scheme
        ? scheme.startsWith("http:")
        : allowsPlainHttp(`http://${host}`);
    const url = `${isPlain ? "http" : "https"}://${rest.replaceAll(" ", "%20")}`;
    if (url.length > FEED_URL_MAX_LENGTH) {
        throw new Error(`The address is over ${FEED_URL_MAX_LENGTH} characters.`);
    }
    return url;
};
