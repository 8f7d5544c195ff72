import { readFlags } from "../server/lib/startup/flags.js";

const standIn = process.argv.includes("--stand-in");
const args = process.argv.slice(2).filter((arg) => arg !== "--stand-in");

// A wrong flag is refused before minutes go into installing and building.
const { link } = readFlags(args);

// Printing the link must not replace the web app under the server that is running.
if (!link) await import("./build.js");

const { runCommand } = await import("../server/lib/startup/command.js");
const { startServer } = await import("../server/lib/server.js");
const start = standIn
    ? (await import("../server/standIn/index.js")).startStandIn
    : startServer;

await runCommand(start, args);
