import { settingsBody, stateBody, stateQuery } from "../schemas.js";

/** The poll, the sub phone's reports and the shared settings. */
export const stateController = (context) => {
    const { accounts, devices, changes, commands, events, monitor, notices, runs } =
        context;

    const describe = (accountId, rows) => {
        const ofKind = (...kinds) => rows.filter(({ kind }) => kinds.includes(kind));
        const ids = (...kinds) => [...new Set(ofKind(...kinds).map(({ id }) => id))];
        const present = (model, list) =>
            list.flatMap((id) => model.find(accountId, id) ?? []);
        const logged = (kind) =>
            ofKind(kind).map(({ id, data }) => ({ id, ...JSON.parse(data) }));
        const newIds = ids("newEvent");
        return {
            modes: logged("mode"),
            notices: logged("notice"),
            commands: present(commands, ids("command")),
            events: present(events, ids("newEvent", "event")).map((event) => ({
                ...event,
                isNew: newIds.includes(event.id)
            })),
            deletedEventIds: ids("deleted")
        };
    };

    return {
        poll: ({ device: { accountId }, query }) => {
            const { cursor, run } = stateQuery.parse(query);
            const wasRestored = runs.hasLost(run, cursor);
            const { rows, ...position } = changes.since(
                accountId,
                wasRestored ? Math.min(cursor ?? Infinity, runs.startCursor) : cursor
            );
            return {
                accountId,
                devices: devices.profiles(accountId),
                state: monitor.current(accountId),
                settings: accounts.settings(accountId),
                changes: describe(accountId, rows),
                run: runs.id,
                wasRestored,
                ...position
            };
        },

        report: ({ device, body }) => {
            monitor.report(device, stateBody.parse(body));
            return { state: monitor.current(device.accountId) };
        },

        readSettings: ({ device }) => ({ settings: accounts.settings(device.accountId) }),

        mergeSettings: ({ device, body }) => {
            const { accountId, role } = device;
            const { sendingChosenAgoMs = 0, ...fields } = settingsBody.parse(body);
            if (
                "syncToMain" in fields &&
                !accounts.chooseSending(device, fields.syncToMain, sendingChosenAgoMs)
            ) {
                delete fields.syncToMain;
            }
            // Whoever holds the sub phone must not keep its clips from being fetched.
            if (role === "sub") delete fields.fetchPeopleClips;
            if (fields.syncToMain === false && accounts.settings(accountId).syncToMain) {
                notices.raise(accountId, { type: "sendingOff", by: role });
            }
            return { settings: accounts.mergeSettings(accountId, fields) };
        }
    };
};
