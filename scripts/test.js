import { installPackages, installTestPrograms } from "./lib/setup.js";
import { APP, runAside } from "./lib/shell.js";

const failures = new Map();

/**
 * Runs one stage, and resolves to whether it passed. The output of one that fails is kept for the
 * end, where a reader looks first and where a shortened log still has it.
 */
const stage = async (name, line, options) => {
    const [command, ...args] = line.split(" ");
    const startedAtMs = performance.now();
    const { passed, output } = await runAside(command, args, options);
    const seconds = Math.round((performance.now() - startedAtMs) / 1000);
    const heading = `\n=== ${name}: ${passed ? "passed" : "FAILED"} in ${seconds} s ===\n`;
    console.log(heading);
    if (passed) console.log(output);
    else failures.set(name, `${heading}\n${output}`);
    return passed;
};

installPackages();
installTestPrograms();
console.log("Running all stages side by side. The output of any that fail comes last.");

// The browser tests record in real time, so every stage beside them yields the processor. The
// server's tests wait on real sockets and timers, so they finish first.
const yields = true;
await Promise.all([
    Promise.all([
        stage("Web build", "node scripts/build.js"),
        stage("Server", "npm test --silent --workspace server")
    ]).then(([isBuilt]) => isBuilt && stage("Browser", "npx playwright test")),
    stage("App", "npx jest", { cwd: APP, yields }),
    stage("Lint", "npm run --silent lint", { yields }),
    stage("Format", "npm run --silent format:check", { yields }),
    stage(
        "iOS bundle and project",
        "node --test --test-reporter=spec app/scripts/checkIos.js",
        { yields }
    )
]);

if (failures.size === 0) {
    console.log("Every stage passed.");
} else {
    console.log([...failures.values()].join("\n"));
    console.log(`FAILED: ${[...failures.keys()].join(", ")}.`);
    process.exitCode = 1;
}
