import { buildWeb, installPackages, installTestPrograms } from "./lib/setup.js";
import { APP, run } from "./lib/shell.js";

const STEPS = {
    Lint: () => run("npm", ["run", "--silent", "lint"]),
    Format: () => run("npm", ["run", "--silent", "format:check"]),
    "Web build": buildWeb,
    Server: () => run("npm", ["test", "--silent", "--workspace", "server"]),
    App: () => run("npx", ["jest"], { cwd: APP }),
    Browser: () => run("npx", ["playwright", "test"]),
    "iOS bundle and project": () =>
        run("node", ["--test", "--test-reporter=spec", "app/scripts/checkIos.js"])
};

installPackages();
installTestPrograms();
for (const [name, step] of Object.entries(STEPS)) {
    console.log(`\n=== ${name} ===\n`);
    step();
}
