/** A finding is `{ topic, status, text, action? }`. An `action` is `{ label, href }` or `{ label, onPress }`. */

const finding = (status) => (topic, text, action) => ({ topic, status, text, action });

/** Something that would spoil an absence. Its text gives the remedy. */
export const problem = finding("problem");

/** Something that this phone cannot tell. Its text says how the owner can. */
export const unknown = finding("unknown");

/** Something that is in order. */
export const fine = finding("fine");

/** The ways to the screens that mend things. */
export const GO = {
    settings: { label: "Open Settings", href: "/settings" },
    pairing: { label: "Open Server and pairing", href: "/pairing" },
    address: { label: "Move to another address", href: "/server-address" },
    trial: { label: "Open Try it", href: "/try" },
    events: { label: "Open Events", href: "/events" }
};
