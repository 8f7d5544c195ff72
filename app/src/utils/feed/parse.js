import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";
import { decodeHTMLStrict } from "entities/decode";
import { parseFeed } from "feedsmith";

const MOST_HEADLINES = 10;
const DECLARATION_BYTES = 200;

const XML_CHARSET = /<\?xml[^>]*encoding\s*=\s*["']([^"']+)/;
const HTTP_CHARSET = /charset\s*=\s*"?([^\s";]+)/i;
const ITEM_END = /<!\[CDATA\[[^]*?\]\]>|<!--[^]*?-->|(<\/(?:item|entry)>)/g;
const WEB_PAGE = /^\s*(<\?xml[^>]*>\s*)?<(!doctype\s+)?html/i;
// Only formatting goes, so that "Vec<T>" and "the <dialog> element" stay whole.
const FORMATTING =
    /<\/?(a|abbr|b|cite|code|div|em|font|i|img|mark|p|small|span|strong|sub|sup|u)(\s[^<>]*)?\/?>/gi;

// The file's own word comes first: many servers call every file UTF-8.
const declaredCharset = (bytes, contentType) =>
    String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES)).match(
        XML_CHARSET
    )?.[1] ?? contentType.match(HTTP_CHARSET)?.[1];

// Parsing blocks the app, and a long feed is mostly items that the card never shows.
const withoutLaterItems = (xml) => {
    let count = 0;
    for (const { 1: endTag, index } of xml.matchAll(ITEM_END)) {
        if (endTag && ++count === MOST_HEADLINES) {
            return xml.slice(0, index) + xml.slice(xml.lastIndexOf(endTag));
        }
    }
    return xml;
};

const plainTitle = ({ title = "" }) => {
    const text = title.value ?? (typeof title === "string" ? title : "");
    const plain =
        title.type === "text"
            ? text
            : decodeHTMLStrict(text.replace(/<br\s*\/?>/gi, " ").replace(FORMATTING, ""));
    return plain.replace(/[ \t\r\n]+/g, " ").trim();
};

const toHeadline = (item) => ({
    title: plainTitle(item),
    link:
        item.link ??
        item.links?.find(({ rel = "alternate" }) => rel === "alternate")?.href ??
        "",
    publishedAt: new Date(
        item.pubDate ?? item.published ?? item.updated ?? item.dc?.dates?.[0]
    ).toJSON()
});

/**
 * The first headlines of an RSS, RDF or Atom feed, each `{ title, link, publishedAt }` with a
 * title in plain text. Throws an Error for the owner when `bytes` are not a feed.
 */
export const parseHeadlines = (bytes, contentType = "") => {
    if (bytes.length === 0) throw new Error("The feed is empty.");
    let text = "";
    try {
        text = legacyHookDecode(bytes, declaredCharset(bytes, contentType));
        const { feed } = parseFeed(withoutLaterItems(text), { maxItems: MOST_HEADLINES });
        return (feed.items ?? feed.entries ?? [])
            .map(toHeadline)
            .filter(({ title }) => title);
    } catch (cause) {
        throw new Error(
            WEB_PAGE.test(text)
                ? "That address is a web page, not a feed. Look for the site's RSS link."
                : `That is not a readable RSS or Atom feed (${cause.message}).`,
            { cause }
        );
    }
};
