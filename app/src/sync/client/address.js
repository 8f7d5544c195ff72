import { ownAddress } from "@/device/setupLink";
import { allowsPlainHttp, isHomeAddress } from "@/utils/homeAddress";
import { parseUrl } from "@/utils/parseUrl";

const EXAMPLE = "Type it as the server prints it, such as https://study.local:5443.";
const PLAIN_PORT = "5000";
const LOOPBACK = /^(127\.|localhost$|\[::1\]$)/;

/** The setup code in the server's link, or "". */
export const codeInLink = (text) => text.match(/#setup=([\w-]+)/i)?.[1] ?? "";

/** A code as typed or pasted, the whole link included, in the form that is sent. */
export const readCode = (text) =>
    (codeInLink(text) || text.normalize("NFKC")).replace(/[^a-z\d]/gi, "").toUpperCase();

/**
 * The origin of a typed address or pasted link. Throws an error that says what is wrong. With no
 * scheme it is https, but for the server's usual http port and for this device itself.
 */
export const readAddress = (text) => {
    const typed = text.normalize("NFKC").trim();
    if (!typed) throw new Error(`Enter the server's address. ${EXAMPLE}`);
    if (typed === ownAddress) return ownAddress;
    const link = typed.match(/https?:\/\/\S+/i)?.[0];
    const bare = `http://${typed}`;
    const isAddress = link || !/\s|:\/\//.test(typed);
    if (!isAddress || !parseUrl(link ?? bare)) {
        throw new Error(`That is not an address. ${EXAMPLE}`);
    }

    const { origin, protocol, hostname, port } = new URL(link ?? bare);
    if (!link) {
        const isPlain = port === PLAIN_PORT || LOOPBACK.test(hostname);
        return isPlain && allowsPlainHttp(origin)
            ? origin
            : new URL(`https://${typed}`).origin;
    }
    if (protocol === "https:" || allowsPlainHttp(origin)) return origin;
    if (!isHomeAddress(origin))
        throw new Error("Outside the home network the address must start with https://.");
    // Only the iPhone app is held to the rule of iOS.
    if (ownAddress) return origin;
    throw new Error(
        "An iPhone refuses http for this name. Use https://, or the computer's number or .local name."
    );
};
