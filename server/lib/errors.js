import { ZodError } from "zod";

const STATUSES = {
    invalid: 400,
    unauthorized: 401,
    notAdmitted: 403,
    unpaired: 403,
    badCode: 403,
    forbidden: 403,
    feedNotAllowed: 403,
    notFound: 404,
    roleTaken: 409,
    alreadyPaired: 409,
    noSubPhone: 409,
    notRequested: 409,
    sendingOff: 409,
    deleted: 410,
    expired: 410,
    tooLarge: 413,
    wrongType: 415,
    badRange: 416,
    tooManyAttempts: 429,
    tooManyUploads: 429,
    internal: 500,
    alertFailed: 502,
    feedFailed: 502,
    weatherFailed: 502,
    alertsNotSet: 503,
    weatherNotSet: 503,
    quotaFull: 507
};

const DISK_FULL = ["ENOSPC", "EDQUOT", "SQLITE_FULL", "SQLITE_IOERR_SHMSIZE"];

/** Whether the file system, or SQLite, failed for lack of room. */
export const isDiskFull = ({ code }) => DISK_FULL.includes(code);

/** A refusal that a phone can act on by its code and show by its message. */
export class ApiError extends Error {
    constructor(code, message) {
        super(message);
        this.code = code;
    }
}

/** A reason not to start that the owner can mend; it is printed as one line. */
export class StartError extends Error {}

/** Any error as the ApiError to answer with. */
export const explain = (error) => {
    if (error instanceof ApiError) return error;
    if (error instanceof ZodError) {
        const [{ path, message }] = error.issues;
        return new ApiError("invalid", `${path.join(".") || "body"}: ${message}`);
    }
    if (isDiskFull(error)) {
        return new ApiError("quotaFull", "The server's disk is full.");
    }
    if (error.status >= 400 && error.status < 500) {
        return new ApiError(error.status === 413 ? "tooLarge" : "invalid", error.message);
    }
    console.error(error);
    return new ApiError("internal", "The server failed. Its log has the cause.");
};

/** Express error handler that answers `{ error: { code, message } }`. */
export const sendError = (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message } = explain(error);
    response.status(STATUSES[code]).type("json").json({ error: { code, message } });
};
