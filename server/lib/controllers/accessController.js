import { MAIN_PHONES_SETTINGS } from "../contract.js";
import { ApiError } from "../errors.js";
import {
    heartbeatBody,
    idParams,
    joinBody,
    sessionBody,
    setupCodeBody
} from "../schemas.js";
import { hashSecret } from "../secrets.js";

const roleTaken = (role) =>
    new ApiError(
        "roleTaken",
        `The other phone is the ${role} phone. A pair needs one main and one sub phone.`
    );

const wrongSetupCode = () =>
    new ApiError(
        "badCode",
        "That is not the setup code. The server prints a new one each time it starts, and when a phone leaves."
    );

const alreadyPaired = () =>
    new ApiError("alreadyPaired", "This phone is already paired. Unpair it first.");

const mergedSettings = ({ main, sub }) => ({
    ...main,
    ...sub,
    ...Object.fromEntries(
        Object.entries(main).filter(([field]) => MAIN_PHONES_SETTINGS.includes(field))
    )
});

/** Signing in, pairing, heartbeats and unpairing. */
export const accessController = (context) => {
    const { accounts, devices, changes, commands, events, monitor, notices } = context;
    const { clock, setupCode } = context;

    /** The phone's row, if it has one. Its id is public, so the secret must match. */
    const identify = ({ deviceId, secret }) => {
        const device = devices.find(deviceId);
        if (device && device.secretHash !== hashSecret(secret)) {
            throw new ApiError(
                "notAdmitted",
                "The server has another secret for this phone."
            );
        }
        return device;
    };

    const session = (deviceId, accountId) => ({
        token: devices.issueToken(deviceId),
        accountId,
        devices: devices.profiles(accountId)
    });

    const isPaired = (accountId) => devices.inAccount(accountId).length > 1;

    /** Moves the joiner, and whatever its own account held, into the host's account. */
    const pair = (host, joiner, formerId) => {
        const { accountId } = host;
        const accountIds = formerId ? [accountId, formerId] : [accountId];
        const deleted = accountIds.flatMap(changes.tombstones);
        devices.admit(accountId, joiner);
        if (formerId) {
            const settings = mergedSettings({
                [host.role]: accounts.settings(accountId),
                [joiner.role]: accounts.settings(formerId)
            });
            accounts.mergeSettings(accountId, settings);
            events.move(formerId, accountId);
            accounts.remove(formerId);
        }
        // What came before is not news, but both phones must hear of every delete.
        changes.clear(accountId);
        deleted.forEach((id) => events.remove(accountId, id));
    };

    const requireSetupCode = (typed = "") => {
        if (!setupCode.matches(typed)) throw wrongSetupCode();
    };

    return {
        /** For a phone whose owner has forgotten its PIN. */
        checkSetupCode: ({ body }) =>
            requireSetupCode(setupCodeBody.parse(body).setupCode),

        resetPin: ({ device: { accountId } }) => {
            if (!isPaired(accountId))
                throw new ApiError("noSubPhone", "Pair a sub phone first.");
            notices.raise(accountId, { type: "pinReset", by: "main" });
        },

        /** Whether a sign-in would have its setup code checked, and so may be a guess. */
        triesSetupCode: ({ body }) => {
            const { data } = sessionBody.safeParse(body);
            return Boolean(data?.setupCode) && !devices.find(data.deviceId)?.accountId;
        },

        signIn: ({ body }) => {
            const phone = sessionBody.parse(body);
            const known = identify(phone);
            if (known?.accountId) return session(known.id, known.accountId);

            if (phone.setupCode && setupCode.matches(phone.setupCode)) {
                const accountId = accounts.create();
                devices.admit(accountId, phone);
                return session(phone.deviceId, accountId);
            }
            if (known) {
                throw new ApiError(
                    "unpaired",
                    "This phone was unpaired. Enter a pairing code or the server's new setup code."
                );
            }
            if (phone.setupCode) {
                throw wrongSetupCode();
            }
            throw new ApiError(
                "notAdmitted",
                "Enter the setup code that the server printed, or a pairing code from the other phone."
            );
        },

        issueCode: ({ device }) => {
            if (isPaired(device.accountId)) throw alreadyPaired();
            return accounts.issueCode(device.accountId);
        },

        join: ({ body }) => {
            const joiner = joinBody.parse(body);
            const formerId = identify(joiner)?.accountId;
            const { accountId, usedBy } = accounts.findCode(joiner.code) ?? {};

            // A repeat, after the first answer was lost.
            if (usedBy === joiner.deviceId) return session(usedBy, accountId);
            if (!accountId || usedBy) {
                throw new ApiError(
                    "badCode",
                    "That pairing code is wrong, used or expired."
                );
            }
            if (accountId === formerId) {
                throw new ApiError("badCode", "Enter this code on the other phone.");
            }
            if (formerId && isPaired(formerId)) throw alreadyPaired();
            const [host] = devices.inAccount(accountId);
            if (host.role === joiner.role) throw roleTaken(host.role);

            accounts.useCode(accountId, joiner.deviceId);
            pair(host, joiner, formerId);
            return session(joiner.deviceId, accountId);
        },

        heartbeat: ({ device, params, body }) => {
            if (idParams.parse(params).id !== device.id) {
                throw new ApiError("forbidden", "A phone sends only its own heartbeat.");
            }
            const beat = { ...device, ...heartbeatBody.parse(body) };
            if (beat.role !== device.role && isPaired(device.accountId)) {
                throw roleTaken(beat.role);
            }
            clock.hear(device, beat.sentAt);
            devices.markSeen(beat);
            monitor.settle(device.accountId);
            return { devices: devices.profiles(device.accountId) };
        },

        unpair: ({ device, params, headers }) => {
            const { accountId } = device;
            const { id } = idParams.parse(params);
            const target = devices.find(id);
            if (target?.accountId === null) return;
            if (target?.accountId !== accountId) {
                throw new ApiError("notFound", "There is no such phone.");
            }
            const hadPartner = isPaired(accountId);
            if (hadPartner && device.role === "sub") {
                // Or whoever holds the sub phone could cut the owner off from the evidence.
                if (id !== device.id) requireSetupCode(headers["setup-code"]);
                const wasArmed = monitor.current(accountId).reportedState !== "idle";
                notices.raise(
                    accountId,
                    id === device.id
                        ? { type: "subLeft", wasArmed }
                        : { type: "mainRemoved" }
                );
            }
            devices.unpair(id);
            if (hadPartner) {
                accounts.revokeCode(accountId);
                accounts.mergeSettings(accountId, {
                    syncToMain: false,
                    autoSwitch: false
                });
                commands.fail(accountId, "cancelled", () => true);
            } else {
                accounts.remove(accountId);
            }
            // The phone may still hold the link that first admitted it.
            setupCode.renew();
        }
    };
};
