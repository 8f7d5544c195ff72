import { uptime } from "node:os";

import { StartError } from "../errors.js";
import { JUST_BOOTED_MS } from "../limits.js";
import { ENV_FILE, readConfig, readEnvFile } from "./config.js";
import { readFlags } from "./flags.js";
import { forgetLinks, readLinks, saveLinks } from "./linkFile.js";
import { describeLinks } from "./links.js";

const serve = async (start, config) => {
    const { dataDir } = config;
    // The stand-in keeps nothing in DATA_DIR, where a real server may be running.
    const isOnDisk = (server) => server.location === dataDir;
    const announce = (server, news) => {
        const links = describeLinks(server, dataDir);
        if (isOnDisk(server)) saveLinks(dataDir, links);
        console.log(news ? `\n${news}\n${links}` : links);
    };

    const server = await start(config, {
        hasJustBooted: uptime() * 1000 < JUST_BOOTED_MS,
        onNewSetupCode: (running) =>
            announce(running, "A phone was unpaired, so the setup code has changed."),
        onMoved: (running) =>
            announce(running, "This computer's address or certificate has changed.")
    });
    for (const signal of ["SIGINT", "SIGTERM"]) {
        process.once(signal, async () => {
            await server.stop();
            if (isOnDisk(server)) forgetLinks(dataDir);
            process.exit(0);
        });
    }
    announce(server);
    console.log(`\nSettings: ${ENV_FILE}\nData: ${server.location}`);
};

/** Runs `start(config, parts)` as a command: flags, .env, the printed links and signals. */
export const runCommand = async (start, args = process.argv.slice(2)) => {
    const { lan, link } = readFlags(args);
    try {
        const config = readConfig(process.env, { lan, saved: readEnvFile(ENV_FILE) });
        if (link) console.log(readLinks(config.dataDir));
        else await serve(start, config);
    } catch (error) {
        if (!(error instanceof StartError)) throw error;
        console.error(error.message);
        process.exit(1);
    }
};
