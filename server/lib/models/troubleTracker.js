import { TROUBLES } from "../contract.js";
import { TROUBLE_WAITS } from "../limits.js";

const { tellMs, tellStoppedMs, relapseMs } = TROUBLE_WAITS;

// A clock that is set back must not hold back the news.
const elapsed = (from, now) => Math.abs(now - from);

const whilePresent = (code, known, now) => {
    const trouble =
        known && !known.clearedAt
            ? { ...known, endedAt: null }
            : { since: now, isRelapse: Boolean(known) };
    const waitMs = code.endsWith("Stopped") ? tellStoppedMs : tellMs;
    if (trouble.isTold || elapsed(trouble.since, now) < waitMs) return { trouble };
    return {
        trouble: { ...trouble, isTold: true },
        notice: { type: "trouble", code, at: trouble.since }
    };
};

const onceGone = (code, known, now) => {
    if (known.clearedAt)
        return elapsed(known.clearedAt, now) < relapseMs ? { trouble: known } : {};
    if (!known.isTold) return {};
    const endedAt = known.endedAt ?? now;
    if (elapsed(endedAt, now) < (known.isRelapse ? relapseMs : tellMs))
        return { trouble: { ...known, endedAt } };
    return {
        trouble: { clearedAt: now },
        notice: { type: "allClear", code, at: endedAt }
    };
};

/**
 * Works out which troubles and all-clears to tell, so that a passing hiccup gives none and a
 * flickering fault gives few. `known` is the `troubles` that the last call returned, by code.
 */
export const trackTroubles = (
    known,
    { state, sensors, troubles: reported = [] },
    now
) => {
    // The phone reports only the server's trouble while its sensors are off or starting.
    const isWatching = state === "armed" && !Object.values(sensors).includes("starting");

    const follow = (code) => {
        if (reported.includes(code)) return whilePresent(code, known[code], now);
        if (!isWatching && TROUBLES[code] !== "server")
            return state !== "idle" && known[code].isTold ? { trouble: known[code] } : {};
        // One trouble that gives way to another of the same part is no all-clear.
        const heir = reported.find((other) => TROUBLES[other] === TROUBLES[code]);
        if (heir && known[code].isTold)
            return known[heir]?.isTold ? {} : { trouble: known[code] };
        return onceGone(code, known[code], now);
    };

    const results = [...new Set([...Object.keys(known), ...reported])].map((code) => [
        code,
        follow(code)
    ]);
    return {
        troubles: Object.fromEntries(
            results.flatMap(([code, { trouble }]) => (trouble ? [[code, trouble]] : []))
        ),
        notices: results.flatMap(([, { notice }]) => notice ?? [])
    };
};
