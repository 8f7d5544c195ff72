import compression from "compression";
import cors from "cors";
import express from "express";
import helmet from "helmet";

import { ApiError, sendError } from "./errors.js";
import { apiRoutes } from "./routes/apiRoutes.js";
import { certificateRoute } from "./routes/certificateRoute.js";
import { helloRoute } from "./routes/helloRoute.js";
import { webRoutes } from "./routes/webRoutes.js";

const OWN_OR_MADE = ["'self'", "blob:", "data:"];

const securityHeaders = helmet({
    contentSecurityPolicy: {
        directives: {
            // The owner names the feed and the server, so they can be anywhere.
            connectSrc: ["*", "blob:", "data:"],
            imgSrc: OWN_OR_MADE,
            mediaSrc: OWN_OR_MADE,
            fontSrc: OWN_OR_MADE,
            // The microphone's AudioWorklet is a blob, so that it starts with no server.
            scriptSrc: ["'self'", "blob:"],
            styleSrc: ["'self'", "'unsafe-inline'"],
            upgradeInsecureRequests: null
        }
    },
    // These break, or log errors on, the plain http that a home network uses.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false
});

// Private answers stay out of caches, and a page and an API answer share some paths.
const uncached = (request, response, next) => {
    response.set("Cache-Control", "no-store").vary("Accept").vary("Authorization");
    next();
};

/** The Express app, not yet listening. `beforeApi` is middleware that API calls meet first. */
export const createApp = (context, beforeApi) => {
    const app = express().set("etag", false);
    // Any origin may call: there are no cookies, so a page without a token gets nothing.
    app.use(cors({ maxAge: 600, exposedHeaders: ["Retry-After", "Content-Range"] }));
    app.use(securityHeaders, uncached, compression());

    return app
        .use(certificateRoute(context.authority), webRoutes(context.config.webDir))
        .use(...beforeApi, helloRoute(context), apiRoutes(context))
        .use(() => {
            throw new ApiError("notFound", "There is no such route.");
        })
        .use(sendError);
};
