import qrcode from "qrcode-terminal";

import { isLoopback } from "./addresses.js";
import { certificatePath } from "./certificate.js";

const qrCode = (text) => {
    let picture;
    qrcode.generate(text, { small: true }, (drawn) => (picture = drawn));
    return picture;
};

// The welcome page comes over http, so its link carries no code, not even after a "#".
const trustLines = ({ urls, fingerprint }) => [
    `\nFirst, once on each phone, trust this server. Scan this or open ${urls.welcome}`,
    qrCode(urls.welcome),
    "The phone must show this SHA-256 fingerprint for the certificate:",
    ...fingerprint.match(/\S.{46}/g).map((half) => `  ${half}`)
];

/** What the owner is told of a running server: its links, its setup code and its QR codes. */
export const describeLinks = (server, dataDir) => {
    const { urls, fingerprint, uncovered } = server.describe();
    const code = server.setupCode();
    const link = (url) => `${url}/#setup=${code}`;
    const lines = [`Open ${link(urls.local)}`, `Setup code: ${code}`];
    if (!urls.phones) return lines.join("\n");

    const [best, fallback] = urls.phones;
    return [
        ...lines,
        ...(fingerprint ? trustLines({ urls, fingerprint }) : []),
        `\nIn Safari, scan this or open ${link(best)}`,
        qrCode(link(best)),
        `In the iPhone app, enter the setup code and the address ${best}`,
        fallback && `If a phone cannot find that name, use ${link(fallback)}`,
        uncovered &&
            `The certificate does not cover this computer's name, ${uncovered}. To use the name, delete ${certificatePath(dataDir)}, restart, and trust the new certificate on each phone.`,
        isLoopback(new URL(urls.welcome).hostname) &&
            "No phone can reach these addresses. Check HOST and the network."
    ]
        .filter(Boolean)
        .join("\n");
};
