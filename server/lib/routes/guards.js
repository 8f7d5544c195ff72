import { rateLimit } from "express-rate-limit";

import { ApiError } from "../errors.js";
import { MINUTE_MS, UPLOADS, WRONG_CODES } from "../limits.js";

/** Middleware that puts the signed-in phone in `request.device`, if it has `role`. */
export const signedIn =
    ({ devices, settle }, role) =>
    (request, response, next) => {
        const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
        const device = token && devices.findByToken(token);
        if (!device) throw new ApiError("unauthorized", "This phone must sign in again.");
        if (role && device.role !== role) {
            throw new ApiError("forbidden", `Only the ${role} phone may do that.`);
        }
        // Time-outs are applied here as well as by the timer, so that no answer is out of date.
        settle(device.accountId);
        request.device = devices.find(device.id);
        next();
    };

/** Middleware that stops an address from guessing codes. `isGuess` picks the requests. */
export const limitGuesses = (isGuess) =>
    rateLimit({
        ...WRONG_CODES,
        skip: (request) => !isGuess(request),
        skipSuccessfulRequests: true,
        requestWasSuccessful: (request, response) => response.statusCode !== 403,
        // Forwarded addresses can be forged, so behind a proxy everyone shares one count.
        validate: { xForwardedForHeader: false, forwardedHeader: false },
        handler: (request, response, next) => {
            const waitMs = request.rateLimit.resetTime - Date.now();
            const minutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
            const message = `Too many wrong codes. Try again in ${minutes} min.`;
            next(new ApiError("tooManyAttempts", message));
        }
    });

/** Middleware that limits the uploads under way, and hangs up on one that has stalled. */
export const limitUploads = () => {
    const underWay = new Set();
    return (request, response, next) => {
        const own = [...underWay].filter(({ device }) => device.id === request.device.id);
        if (own.length >= UPLOADS.perPhone || underWay.size >= UPLOADS.inAll) {
            response.set("Retry-After", String(UPLOADS.stallMs / 1000));
            throw new ApiError(
                "tooManyUploads",
                "Too many uploads are under way. Try again in a minute."
            );
        }
        underWay.add(request);
        response.once("close", () => underWay.delete(request));
        request.setTimeout(UPLOADS.stallMs, () => request.destroy());
        next();
    };
};
