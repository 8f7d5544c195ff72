/** Writes the service worker for the built web app in the folder that is the argument. */
import { join } from "node:path";

import { generateSW } from "workbox-build";

const folder = process.argv[2];

const { warnings } = await generateSW({
    swDest: join(folder, "service-worker.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    // In place of the default, which leaves out the fonts and icons from node_modules.
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: 30_000_000,
    dontCacheBustURLsMatching: /[.-][\da-f]{32}/,
    navigateFallback: "index.html",
    navigateFallbackDenylist: [/^\/certificate\.crt/, /^\/welcome/],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    sourcemap: false
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
