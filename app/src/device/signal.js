/** One value outside Redux, in the shape that `useSyncExternalStore` reads. */
export const createSignal = (initial) => {
    const listeners = new Set();
    let value = initial;

    return {
        get: () => value,
        set: (next) => {
            value = next;
            listeners.forEach((listener) => listener());
        },
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        }
    };
};
