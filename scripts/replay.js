import { existsSync } from "node:fs";
import { join } from "node:path";

import { ROOT } from "./lib/shell.js";

// It does not install them itself: it is often run many times at once.
if (existsSync(join(ROOT, "node_modules"))) {
    await import("../app/scripts/replay.js");
} else {
    console.error('The packages are not installed. Run "npm install" first.');
    process.exitCode = 2;
}
