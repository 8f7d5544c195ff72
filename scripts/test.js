import { installPackages, installTestPrograms } from "./lib/setup.js";
import { APP, runAside } from "./lib/shell.js";

/** Runs one stage, and prints its whole output when it ends. Resolves to whether it passed. */
const stage = async (name, line, options) => {
    const [command, ...args] = line.split(" ");
    const startedAtMs = performance.now();
    const { passed, output } = await runAside(command, args, options);
    const seconds = Math.round((performance.now() - startedAtMs) / 1000);
    console.log(
        `\n=== ${name}: ${passed ? "passed" : "FAILED"} in ${seconds} s ===\n\n${output}`
    );
    if (!passed) process.exitCode = 1;
    return passed;
};

installPackages();
installTestPrograms();
console.log("Running all stages side by side. Each prints its output when it ends.");

// The browser tests record in real time, so every other stage yields the processor to them.
const yields = true;
const results = await Promise.all([
    stage("Web build", "node scripts/build.js").then(
        (isBuilt) => isBuilt && stage("Browser", "npx playwright test")
    ),
    stage("App", "npx jest", { cwd: APP, yields }),
    stage("Server", "npm test --silent --workspace server", { yields }),
    stage("Lint", "npm run --silent lint", { yields }),
    stage("Format", "npm run --silent format:check", { yields }),
    stage(
        "iOS bundle and project",
        "node --test --test-reporter=spec app/scripts/checkIos.js",
        { yields }
    )
]);
console.log(
    results.every(Boolean) ? "Every stage passed." : "A stage FAILED: see above."
);
