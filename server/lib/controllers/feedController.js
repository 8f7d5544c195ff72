import { z } from "zod";

import { FEED_URL_MAX_LENGTH } from "../contract.js";
import { feedModel } from "../models/feedModel.js";

const feedRequest = z.object({
    url: z.url({ protocol: /^https?$/ }).max(FEED_URL_MAX_LENGTH)
});

/** The feed relay. The address comes in the body, which keeps it out of a proxy's log. */
export const feedController = ({ config }) => {
    const feeds = feedModel(config.feedAllowedIps);
    return { relay: ({ body }) => feeds.download(feedRequest.parse(body).url) };
};
