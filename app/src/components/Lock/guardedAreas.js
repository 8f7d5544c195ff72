// Pairing is locked too, because a phone that pairs can be sent the photos, and the
// server's address, because the photos go there.
const ALWAYS = { events: "Events", pairing: "Settings", "server-address": "Settings" };
// Each of these could blind the phone, or hand over the link that disarms it.
const WHILE_AWAY = {
    settings: "Settings",
    try: "Settings",
    shortcuts: "Settings",
    "phone-test": "Settings",
    // This one lists the watch's weak points.
    ready: "Settings"
};

/** What the lock calls the screens under this first part of a route, or undefined if it leaves them open. */
export const guardedNameOf = (area, isAway) =>
    ALWAYS[area] ?? (isAway ? WHILE_AWAY[area] : undefined);

/** Whether away mode is on or paused. */
export const selectIsAway = ({ monitor }) => monitor.state !== "idle";
