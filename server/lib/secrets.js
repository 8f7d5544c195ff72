import { createHash, randomInt } from "node:crypto";

import { CODE_LENGTH } from "./contract.js";

// No 0, 1, I, L, O or U, which people misread.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const GROUP_LENGTH = 4;

const randomGroup = () =>
    Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
        ""
    );

/** Every secret here is random, so a fast hash is enough. */
export const hashSecret = (secret) => createHash("sha256").update(secret).digest("hex");

/** A code for people to type, such as `K7QM-2XPD`. */
export const makeCode = (length) =>
    Array.from({ length: length / GROUP_LENGTH }, randomGroup).join("-");

/** The same hash whatever the case, width, spaces and dashes that a keyboard gave. */
export const hashCode = (typed) =>
    hashSecret(
        typed
            .normalize("NFKC")
            .toUpperCase()
            .replace(/[^\p{L}\p{N}]|ー/gu, "")
    );

/** The code that admits new phones. It is never stored; `onRenew` hears of a new one. */
export const createSetupCode = (onRenew) => {
    let code = makeCode(CODE_LENGTH.setup);
    return {
        current: () => code,
        matches: (typed) => hashCode(typed) === hashCode(code),
        renew: () => {
            code = makeCode(CODE_LENGTH.setup);
            onRenew();
        }
    };
};
