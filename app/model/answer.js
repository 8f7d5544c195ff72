import { loadFigureFinder, memoryBytes } from "./figureFinder.js";

/**
 * Returns `answer(request)`, the model's side of capture/modelRunner.js. `{ type: "load" }` gets
 * `{}`, `{ type: "find", jpeg, around }` gets `{ figures, memoryBytes }`, and a
 * failure gets `{ error }`.
 */
export const createAnswerer = (readFiles) => {
    let loading;
    return async ({ type, jpeg, around }) => {
        try {
            const find = await (loading ??= loadFigureFinder(readFiles()));
            return type === "find"
                ? { figures: find(jpeg, around), memoryBytes: memoryBytes() }
                : {};
        } catch (error) {
            return { error: error.message };
        }
    };
};
