/** The app's one palette, type scale and spacing. LOOK.md says how they are used. */

export const colors = {
    ground: "#0a0e14",
    raised: "#1a2029",
    line: "rgba(255, 255, 255, 0.14)",
    control: "rgba(255, 255, 255, 0.12)",
    text: "rgba(255, 255, 255, 0.9)",
    muted: "rgba(255, 255, 255, 0.64)",
    scrim: "rgba(0, 0, 0, 0.7)",
    black: "#000000",
    white: "#ffffff",
    monitoring: "#5ee6a8",
    warning: "#ffc857",
    danger: "#ff8f87"
};

export const FONT = "Roboto-Medium";

export const type = {
    display: { fontSize: 45, lineHeight: 54 },
    title: { fontSize: 24, lineHeight: 30 },
    heading: { fontSize: 20, lineHeight: 26 },
    body: { fontSize: 16, lineHeight: 22 },
    small: { fontSize: 13, lineHeight: 18 }
};

export const space = { xs: 4, sm: 8, md: 12, lg: 20, xl: 32 };

export const RADIUS = 10;
export const TOUCH = 44;
export const COLUMN_WIDTH = 640;
export const PRESSED = { opacity: 0.55 };
export const DISABLED = { opacity: 0.4 };
