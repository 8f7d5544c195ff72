import { toast } from "sonner-native";
import { v4 as uuid } from "uuid";

import { appState } from "@/device/appState";
import { raiseNotification } from "@/device/notifications";
import { store } from "@/state";
import { noticeAdded } from "@/state/noticesSlice";
import { openScreen } from "@/utils/navigation";
import { showError } from "@/utils/showError";

/** The Notifier: a stored list, with a toast in the open app and a notification otherwise. */
export const notifier = {
    /**
     * A notice with an `id` is given only once. `at` is when it happened, `href` is the screen
     * that it opens, and a `quiet` one goes only into the list.
     */
    notify: async (title, body, { id = uuid(), at, href, quiet = false } = {}) => {
        if (store.getState().notices.list.some((notice) => notice.id === id)) return;
        store.dispatch(
            noticeAdded({ id, title, body, href, at: at ?? new Date().toISOString() })
        );
        if (quiet) return;
        const action = href && { label: "Open", onClick: () => openScreen(href) };
        if (appState.get() === "active") toast(title, { description: body, action });
        else await raiseNotification({ title, body, href }).catch(showError(title));
    }
};
