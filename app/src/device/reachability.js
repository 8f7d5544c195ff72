import { appState } from "./appState";

// The request can fail a moment before iOS shows its question.
const QUESTION_APPEARS_MS = 1000;

/** Why a request to `url` got no answer, in words for the owner. */
export const whyUnreachable = async (url) =>
    url.startsWith("http:")
        ? "The site did not answer. An iPhone reads http only on the home network, by number or by .local name: try https."
        : "The site did not answer. Check the address and the connection.";

/** Whether reaching a home address needs the Local Network permission. iOS tells no app its status. */
export const GUARDS_LOCAL_NETWORK = true;

/** Resolves once the owner has answered the Local Network question, if iOS is asking it. */
export const afterNetworkQuestion = async () => {
    await new Promise((resolve) => setTimeout(resolve, QUESTION_APPEARS_MS));
    if (appState.get() === "active") return;
    await new Promise((resolve) => {
        const stop = appState.subscribe((state) => {
            if (state !== "active") return;
            stop();
            resolve();
        });
    });
};
