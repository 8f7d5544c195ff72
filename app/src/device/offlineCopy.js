/** The iPhone app carries its own code, so it has no copy to keep; see offlineCopy.web.js. */
export const keepOfflineCopy = () => () => {};
