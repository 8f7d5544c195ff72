await import("./build.js");
await import("../server/index.js");
