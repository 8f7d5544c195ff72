/** A page cannot change the screen's brightness. */
export const brightness = {
    isAdjustable: false,
    raise: async () => {},
    restore: async () => {}
};
