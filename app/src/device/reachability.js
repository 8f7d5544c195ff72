/** Why a request to `url` got no answer, in words for the owner. */
export const whyUnreachable = async (url) =>
    url.startsWith("http:")
        ? "The site did not answer. An iPhone reads http only on the home network: try https."
        : "The site did not answer. Check the address and the connection.";
