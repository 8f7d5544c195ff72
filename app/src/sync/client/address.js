import { isHomeAddress } from "@/utils/homeAddress";

const EXAMPLE = "Type it as the server prints it, such as 192.168.1.20:5000.";

// Safari before 17 has no URL.canParse.
const isUrl = (text) => {
    try {
        return Boolean(new URL(text));
    } catch {
        return false;
    }
};

/** The setup code in the server's link, or "". */
export const codeInLink = (text) => text.match(/#setup=([\w-]+)/i)?.[1] ?? "";

/** A code as typed or pasted, the whole link included, in the form that is sent. */
export const readCode = (text) =>
    (codeInLink(text) || text.normalize("NFKC")).replace(/[^a-z\d]/gi, "").toUpperCase();

/** The origin of a typed address or pasted link. Throws an error that says what is wrong. */
export const readAddress = (text) => {
    const typed = text.normalize("NFKC").trim();
    if (!typed) throw new Error(`Enter the server's address. ${EXAMPLE}`);
    const link = typed.match(/https?:\/\/\S+/i)?.[0];
    const bare = `http://${typed}`;
    const isAddress = link || !/\s|:\/\//.test(typed);
    if (!isAddress || !isUrl(link ?? bare)) {
        throw new Error(`That is not an address. ${EXAMPLE}`);
    }

    const { origin, protocol } = new URL(link ?? bare);
    if (protocol === "https:" || isHomeAddress(origin)) return origin;
    if (!link) return new URL(`https://${typed}`).origin;
    throw new Error("Outside the home network the address must start with https://.");
};
