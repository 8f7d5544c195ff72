import { useEffect, useRef, useState } from "react";

import { useEventSource } from "./useEventSource";

/**
 * Opens an event's photo or clip for as long as it is shown. Returns `{ uri, error, retry }`,
 * with neither of the first two while it opens or when there is no `asset`.
 */
export const useMedia = (event, asset) => {
    const source = useEventSource();
    const [attempt, setAttempt] = useState(0);
    const [result, setResult] = useState({});
    // The event's record is replaced as its parts arrive, which must not reopen this one.
    const key = asset ? `${event.id} ${asset.id} ${attempt}` : null;
    // Not useEffectEvent, which React 19.2 leaves stale inside a memo() component.
    const open = useRef(null);
    useEffect(() => {
        open.current = () => source.openMedia(event, asset);
    });

    useEffect(() => {
        if (!key) return undefined;
        let shown = true;
        const opening = open.current().catch((error) => ({ error }));
        opening.then((media) => shown && setResult({ ...media, key }));
        return () => {
            shown = false;
            opening.then((media) => media.release?.());
        };
    }, [key]);

    const { uri, error } = result.key === key ? result : {};
    return { uri, error, retry: () => setAttempt(attempt + 1) };
};
