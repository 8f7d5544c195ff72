/** The process behind `spawnServer`: the server, with a clock that its parent can move. */
import { readConfig, startServer } from "../lib/server.js";
import { startStandIn } from "../standIn/index.js";

const { standIn, lan, env, offsetMs } = JSON.parse(process.argv[2]);
let aheadMs = offsetMs;

const announce = ({ urls, setupCode }) =>
    process.send({ url: urls.local, setupCode: setupCode() });

const server = await (standIn ? startStandIn : startServer)(readConfig(env, { lan }), {
    now: () => Date.now() + aheadMs,
    onNewSetupCode: announce
});

const ACTIONS = {
    setOffset: (ms) => {
        aheadMs = ms;
        return server.purge();
    },
    setSwitches: async (switches) => {
        const response = await fetch(`${server.urls.local}/stand-in`, {
            method: "PUT",
            headers: { "Content-Type": "application/json" },
            body: JSON.stringify(switches)
        });
        if (!response.ok) throw new Error((await response.json()).error.message);
    }
};

process.on("message", ({ id, action, value }) =>
    ACTIONS[action](value).then(
        () => process.send({ id }),
        (error) => process.send({ id, error: error.message })
    )
);
process.on("disconnect", () => process.exit());
announce(server);
