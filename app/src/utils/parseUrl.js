/** The URL, or undefined if it is none. Safari before 18 has no URL.parse. */
export const parseUrl = (address, base) => {
    try {
        return new URL(address, base);
    } catch {
        return undefined;
    }
};
