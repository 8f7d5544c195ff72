import { ApiError } from "../errors.js";
import { commandBody, commandsQuery, idParams, outcomeBody } from "../schemas.js";

/** Issuing, listing and finishing commands. */
export const commandController = ({ commands, events, monitor }) => {
    const switchMode = (accountId, command) => {
        commands.fail(accountId, "superseded", ({ type }) => type !== "requestVideo");
        commands.add(accountId, command);
        return commands.find(accountId, command.id);
    };

    const requestVideo = (accountId, command) => {
        const { videoRequest, clip } = events.require(accountId, command.eventId);
        if (videoRequest?.status === "pending") return videoRequest;
        commands.add(accountId, command);
        if (clip?.url) {
            commands.close(accountId, ({ id }) => id === command.id, { status: "done" });
        }
        return commands.find(accountId, command.id);
    };

    return {
        issue: ({ device: { accountId }, body }) => {
            const posted = commandBody.parse(body);
            const state = monitor.current(accountId);
            if (!state) throw new ApiError("noSubPhone", "Pair a sub phone first.");
            const add = posted.type === "requestVideo" ? requestVideo : switchMode;
            const command = commands.find(accountId, posted.id) ?? add(accountId, posted);
            return { command, state };
        },

        list: ({ device, query }) => ({
            commands: commands.list(device.accountId, commandsQuery.parse(query).status)
        }),

        finish: ({ device: { accountId }, params, body }) => {
            const { id } = idParams.parse(params);
            const { status, detail } = outcomeBody.parse(body);
            const failure = status === "failed" ? "refused" : null;
            commands.close(accountId, (row) => row.id === id, {
                status,
                failure,
                detail
            });
            const command = commands.find(accountId, id);
            if (!command) throw new ApiError("notFound", "There is no such command.");
            return { command };
        }
    };
};
