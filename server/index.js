#!/usr/bin/env node
import { startServer } from "./lib/server.js";
import { runCommand } from "./lib/startup/command.js";

await runCommand(startServer);
