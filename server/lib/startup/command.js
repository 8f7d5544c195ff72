import qrcode from "qrcode-terminal";

import { StartError } from "../errors.js";
import { isLoopback } from "./addresses.js";
import { ENV_FILE, readConfig, readEnvFile } from "./config.js";
import { readFlags } from "./flags.js";

const printLinks = ({ urls, setupCode }) => {
    const link = (url) => `${url}/#setup=${setupCode()}`;
    console.log(`Open ${link(urls.local)}`);
    console.log(`Setup code: ${setupCode()}`);
    if (!urls.app) return;

    console.log(`\nIn the iPhone app, enter that code and the address ${urls.app}`);
    console.log(`In Safari, scan this or open ${link(urls.safari)}`);
    qrcode.generate(link(urls.safari), { small: true });
    if (urls.certificate) {
        console.log(
            "Safari will warn of this server's own certificate: choose Show Details,"
        );
        console.log(`then visit the website. Or install and trust ${urls.certificate}`);
    }
    if (isLoopback(new URL(urls.app).hostname)) {
        console.log("No phone can reach these addresses. Check HOST and the network.");
    }
};

/** Runs `start(config, parts)` as a command: flags, .env, the printed links and signals. */
export const runCommand = async (start, args = process.argv.slice(2)) => {
    const { lan } = readFlags(args);
    try {
        const config = readConfig(process.env, { lan, saved: readEnvFile(ENV_FILE) });
        const server = await start(config, {
            onNewSetupCode: (running) => {
                console.log("\nA phone was unpaired, so the setup code has changed.");
                printLinks(running);
            }
        });
        for (const signal of ["SIGINT", "SIGTERM"]) {
            process.once(signal, () => server.stop().then(() => process.exit(0)));
        }
        printLinks(server);
        console.log(`\nSettings: ${ENV_FILE}\nData: ${server.location}`);
    } catch (error) {
        if (!(error instanceof StartError)) throw error;
        console.error(error.message);
        process.exit(1);
    }
};
