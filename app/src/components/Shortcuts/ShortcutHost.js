import { useEffect } from "react";
import { useStore } from "react-redux";

import { onHandedOver } from "@/device/otherTab";

import { FOREIGN_LINK, PHRASES, isOwnLink } from "./links";
import { runShortcut } from "./runShortcut";

const hintFor = (command, role) =>
    role === "sub" && command === "arm"
        ? "Go back to it now: it watches only while it is on the screen."
        : "Go back to it to see the result. You can close this tab.";

/** Runs the links that were opened in other tabs, and tells those tabs what to show. */
const ShortcutHost = () => {
    const store = useStore();

    useEffect(
        () =>
            onHandedOver((link) => {
                const { role, shortcutSecret } = store.getState().profile;
                if (!role || !isOwnLink(link, shortcutSecret)) return FOREIGN_LINK;
                store.dispatch(runShortcut(link.command));
                return {
                    title: `The open tab got “${PHRASES[link.command]}”`,
                    hint: hintFor(link.command, role)
                };
            }),
        [store]
    );

    return null;
};

export default ShortcutHost;
