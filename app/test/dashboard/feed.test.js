import fc from "fast-check";

import { readFeedAddress } from "@/utils/feed/address";
import { parseHeadlines } from "@/utils/feed/parse";

// The decoder takes Buffer as a sign of Node and of a full TextDecoder. A phone has neither.
jest.mock("@exodus/bytes/encoding-browser.js", () => {
    const { Buffer } = globalThis;
    globalThis.Buffer = undefined;
    const decoder = jest.requireActual("@exodus/bytes/encoding-browser.js");
    globalThis.Buffer = Buffer;
    return decoder;
});

const bytesOf = (text, encoding) => new Uint8Array(Buffer.from(text, encoding));
const item = (title) => `<item><title>${title}</title></item>`;
const rss = (items, head = "") =>
    `${head}<rss version="2.0"><channel><title>News</title>${items}</channel></rss>`;
const atom = (entry) =>
    `<feed xmlns="http://www.w3.org/2005/Atom"><title>News</title><entry>${entry}</entry></feed>`;
const declaring = (charset) => `<?xml version="1.0" encoding="${charset}"?>`;
const titlesOf = (xml, encoding, contentType) =>
    parseHeadlines(bytesOf(xml, encoding), contentType).map(({ title }) => title);

describe("formats", () => {
    const HEADLINE = {
        title: "Ferry is back",
        link: "https://news.example/1",
        publishedAt: "2027-01-06T08:30:00.000Z"
    };

    test.each([
        [
            "RSS",
            rss(`<item><title>Ferry is back</title><link>https://news.example/1</link>
                <pubDate>Wed, 06 Jan 2027 09:30:00 +0100</pubDate></item>`)
        ],
        [
            "Atom",
            atom(`<title>Ferry is back</title><link rel="edit" href="https://news.example/e"/>
                <link href="https://news.example/1"/><updated>2027-01-06T08:30:00Z</updated>`)
        ],
        [
            "RDF",
            `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
                xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
                <channel><title>News</title></channel><item><title>Ferry is back</title>
                <link>https://news.example/1</link><dc:date>2027-01-06T08:30:00Z</dc:date>
                </item></rdf:RDF>`
        ]
    ])("%s gives a headline", (_format, xml) => {
        expect(parseHeadlines(bytesOf(xml))).toEqual([HEADLINE]);
    });

    test("an item needs only a title, and one with none is left out", () => {
        const xml = rss(`<item><description>Text</description></item>
            <item><title>1984</title><pubDate>soon</pubDate></item>`);
        expect(parseHeadlines(bytesOf(xml))).toEqual([
            { title: "1984", link: "", publishedAt: null }
        ]);
    });

    test("a feed of any length gives its first ten, whatever its items quote", () => {
        const quote = "<!-- </item> --><description><![CDATA[</item>]]></description>";
        fc.assert(
            fc.property(fc.integer({ min: 0, max: 40 }), (length) => {
                const titles = Array.from({ length }, (_, index) => `Story ${index}`);
                const items = titles.map(
                    (t) => `<item><title>${t}</title>${quote}</item>`
                );
                expect(titlesOf(rss(items.join("")))).toEqual(titles.slice(0, 10));
            })
        );
    });
});

describe("titles are plain text", () => {
    test.each([
        ["Cr&egrave;me &mdash; Q&amp;A", "Crème — Q&A"],
        ["<![CDATA[Salt &amp; pepper &#8216;n&#x2019; more]]>", "Salt & pepper ‘n’ more"],
        ["<![CDATA[40 m<sup>2</sup>,<br/><b class='x'>new</b>]]>", "40 m2, new"],
        ["Why Vec&lt;T&gt; and 1 &lt; 2", "Why Vec<T> and 1 < 2"],
        ["\n   Two\n   lines  ", "Two lines"],
        ["AT&T wins", "AT&T wins"],
        ["東京で初雪 ❄️ שלום", "東京で初雪 ❄️ שלום"]
    ])("%j", (written, shown) => {
        expect(titlesOf(rss(item(written)))).toEqual([shown]);
    });

    test.each([
        ['<title type="text">The &lt;b&gt; tag</title>', "The <b> tag"],
        [
            '<title type="html">A &lt;em&gt;big&lt;/em&gt; &amp;amp; day</title>',
            "A big & day"
        ],
        [
            '<title type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">A <b>big</b> day</div></title>',
            "A big day"
        ]
    ])("Atom's %s", (written, shown) => {
        expect(titlesOf(atom(written))).toEqual([shown]);
    });
});

describe("charsets", () => {
    test.each([
        ["ISO-8859-1", "Ver\xe3o \x96 sol", "Verão – sol"],
        ["windows-1251", "\xd1\xed\xe5\xe3", "Снег"],
        ["Shift_JIS", "\x93\x8c\x8b\x9e", "東京"],
        ["gb2312", "\xd0\xc2\xce\xc5", "新闻"]
    ])("%s is read from the file, or else from the header", (charset, raw, shown) => {
        const declared = rss(item(raw), declaring(charset));
        expect(titlesOf(declared, "latin1", "text/xml; charset=utf-8")).toEqual([shown]);
        expect(
            titlesOf(rss(item(raw)), "latin1", `text/xml; charset=${charset}`)
        ).toEqual([shown]);
    });

    test.each(["utf8", "utf16le"])("a byte order mark wins: %s", (encoding) => {
        const xml = rss(item("Żółw"), `\ufeff${declaring("ISO-8859-1")}`);
        expect(titlesOf(xml, encoding)).toEqual(["Żółw"]);
    });
});

test.each([
    ["<!DOCTYPE html><html><body>Hello</body></html>", /web page, not a feed/],
    ["", /empty/],
    ["Service unavailable", /not a readable RSS or Atom feed/],
    [rss(item("A"), declaring("klingon")), /encoding/i]
])("%j is refused with the cause", (text, cause) => {
    expect(() => titlesOf(text)).toThrow(cause);
});

describe("typed addresses", () => {
    test.each([
        ["  https://news.example/rss \n", "https://news.example/rss"],
        ["news.example/Feed.xml?a=1&b=2", "https://news.example/Feed.xml?a=1&b=2"],
        ["news.example:8443", "https://news.example:8443"],
        ["HTTP://news.example/rss", "http://news.example/rss"],
        ["feed://news.example/rss", "https://news.example/rss"],
        ["feed:https://news.example/rss", "https://news.example/rss"],
        ["192.168.1.5:8080/my feed", "http://192.168.1.5:8080/my%20feed"],
        ["localhost:3000/rss", "http://localhost:3000/rss"]
    ])("%j", (typed, url) => {
        expect(readFeedAddress(typed)).toBe(url);
    });

    test.each([
        "local news",
        "news",
        "ftp://news.example/rss",
        "javascript:go()",
        "192.168.1.999/feed",
        "https://news.example:99999/rss",
        "https://"
    ])("%j is refused", (typed) =>
        expect(() => readFeedAddress(typed)).toThrow(/not a web address/)
    );

    test("an address that the server would refuse is too long", () => {
        expect(() => readFeedAddress(`news.example/${"a".repeat(2000)}`)).toThrow(
            /over 2000/
        );
    });
});
