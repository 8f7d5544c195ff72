// Follows src/TaskManager.ts and ios/EXTaskManager/EXTaskService.m.
import { services } from "../support/services.js";

const tasks = new Map();

export const defineTask = (name, executor) => {
    tasks.set(name, executor);
};

/** The native side's way in. Events don't wait for each other, and no task unregisters it. */
export const executeTask = (taskName, data, error = null) => {
    const executor = tasks.get(taskName);
    if (!executor) {
        services.fence = null;
        return;
    }
    const run = Promise.resolve({ data: data ?? {}, error, executionInfo: { taskName } })
        .then(executor)
        .finally(() => services.runningTasks.delete(run));
    services.runningTasks.add(run);
};
