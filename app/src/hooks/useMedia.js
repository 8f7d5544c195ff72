import { useCallback, useEffect, useRef, useState } from "react";

import { mayLoadLater, onServerAnswering } from "@/events/failedLoads";

import { useEventSource } from "./useEventSource";

/**
 * Opens an event's photo or clip for as long as it is shown. Returns `{ uri, error, retry }`,
 * with neither of the first two while it opens or when there is no `asset`. One that failed for want of
 * the server is opened again when the server is back.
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
    const retry = useCallback(() => setAttempt((count) => count + 1), []);
    useEffect(
        () => (mayLoadLater(error) ? onServerAnswering(retry) : undefined),
        [error, retry]
    );

    return { uri, error, retry };
};
