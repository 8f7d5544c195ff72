import { buildWeb, installPackages } from "./lib/setup.js";
import { run } from "./lib/shell.js";
import { installWebKit } from "./lib/webkit.js";

installPackages();
installWebKit();
buildWeb();
run("xvfb-run", [
    "--auto-servernum",
    "dbus-run-session",
    process.execPath,
    "--test",
    "--test-reporter=spec",
    "e2e/webkit/armedRun.js"
]);
