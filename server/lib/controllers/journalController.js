import { journalBody } from "../schemas.js";

/** What the sub phone reports after the fact. */
export const journalController = ({ gaps, notices, clock }) => ({
    record: ({ device, body }) => {
        const { accountId } = device;
        const { entries, sentAt } = journalBody.parse(body);
        const skew = clock.skew(device, sentAt);
        for (const entry of entries) {
            if (entry.type === "gap")
                gaps.add(accountId, {
                    ...entry,
                    from: entry.from + skew,
                    until: entry.until + skew
                });
            else notices.raise(accountId, { ...entry, at: entry.at + skew, by: "sub" });
        }
    },

    listGaps: ({ device }) => ({ gaps: gaps.list(device.accountId) })
});
