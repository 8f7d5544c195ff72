import { parseArgs } from "node:util";

import { buildWeb, installPackages, installTestPrograms } from "./lib/setup.js";
import { run } from "./lib/shell.js";
import { soakIphone } from "./lib/soakIphone.js";

const USAGE = "Usage: npm run soak -- [--only iphone|browser] [--seed WHOLE_NUMBER]";

const HALVES = {
    iphone: soakIphone,
    browser: () => {
        buildWeb();
        run("npx", ["playwright", "test", "--config", "e2e/soak.config.js"]);
    }
};

const readOptions = () => {
    try {
        const { only, seed } = parseArgs({
            options: { only: { type: "string" }, seed: { type: "string", default: "1" } }
        }).values;
        if (only !== undefined && !Object.hasOwn(HALVES, only)) {
            throw new Error(`There is no half named "${only}".`);
        }
        if (!/^\d{1,9}$/.test(seed)) throw new Error(`"${seed}" is not a usable seed.`);
        return { names: only ? [only] : Object.keys(HALVES), seed: Number(seed) };
    } catch (error) {
        console.error(`${error.message}\n${USAGE}`);
        process.exit(2);
    }
};

const { names, seed } = readOptions();
installPackages();
installTestPrograms();
for (const name of names) {
    console.log(`\n=== Soak: ${name} ===\n`);
    await HALVES[name](seed);
}
