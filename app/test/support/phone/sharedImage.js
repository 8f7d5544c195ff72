import { ownProcess } from "./system.js";

/** Native memory that JavaScript's collector does not see. `phone.held()` counts these. */
export class SharedImage {
    constructor(fields) {
        Object.assign(this, fields);
        ownProcess.imageReferences.add(this);
    }

    release() {
        ownProcess.imageReferences.delete(this);
    }

    checkHeld() {
        if (ownProcess.imageReferences.has(this)) return;
        throw new Error("Unable to find the native shared object");
    }
}
