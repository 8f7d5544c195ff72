import { endProcess, removeContainer } from "./system.js";

// Each test file has a container of its own.
afterAll(() => {
    endProcess();
    removeContainer();
});
