import { headlinesQuery } from "@/hooks/useHeadlines";
import { settingsChanged } from "@/state/settingsSlice";
import { readFeedAddress } from "@/utils/feed/address";
import { queryClient } from "@/utils/queryClient";

// Numbers each save, so that a slow one yields to a later one, even from another visit to Settings.
let saves = 0;

/**
 * Reads the feed at the typed address and then makes it the owner's; blank text removes the feed.
 * Resolves to false, with nothing changed, if a later save has begun.
 */
export const saveFeed = (text) => async (dispatch) => {
    const save = ++saves;
    try {
        const feedUrl = text.trim() ? readFeedAddress(text) : null;
        if (feedUrl) await queryClient.fetchQuery(headlinesQuery(feedUrl));
        if (save === saves) dispatch(settingsChanged({ feedUrl }));
    } catch (error) {
        if (save === saves) throw error;
    }
    return save === saves;
};
