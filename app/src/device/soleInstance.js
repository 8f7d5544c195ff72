/** Resolves when no other copy of the app is using its storage. iOS runs only one. */
export const becomeSoleInstance = async () => {};
