import { fileURLToPath } from "node:url";

import cors from "cors";
import express from "express";
import helmet from "helmet";

import { certificateRoute } from "../routes/certificateRoute.js";
import { isLoopback } from "../startup/addresses.js";

const PUBLIC = fileURLToPath(new URL("public", import.meta.url));

const securityHeaders = helmet({
    contentSecurityPolicy: {
        directives: { connectSrc: ["'self'", "https:"], upgradeInsecureRequests: null }
    },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false
});

const isFromThisComputer = ({ socket }) =>
    isLoopback(socket.remoteAddress?.replace(/^::ffff:/, "") ?? "");

/**
 * What the http port of `--lan` serves: the page that leads to https. This computer's own requests
 * cross no network, so they go on to `app`. `describe` is that of `listen`.
 */
export const welcomeApp = (describe, app) => {
    const sendPage = (request, response) =>
        response.sendFile("index.html", { root: PUBLIC });

    const welcome = express()
        .use(cors(), securityHeaders, (request, response, next) => {
            response.set("Cache-Control", "no-store");
            next();
        })
        .get("/welcome/server.json", (request, response) => {
            const { urls, fingerprint } = describe();
            response.json({ addresses: urls.phones, fingerprint });
        })
        .use("/welcome", express.static(PUBLIC, { index: false, redirect: false }))
        .use(certificateRoute(() => describe().authority))
        .get("/{*page}", (request, response, next) =>
            request.get("Accept")?.includes("text/html")
                ? sendPage(request, response)
                : next()
        )
        .use((request, response) => {
            const { phones, welcome: page } = describe().urls;
            const message = `This server takes phones only over https. Open ${page} in Safari, then use the address ${phones[0]}`;
            // Every release of the app keeps its unsent events on this status and code.
            response.status(503).json({ error: { code: "unreachable", message } });
        });

    return (request, response) =>
        isFromThisComputer(request) && !request.url.startsWith("/welcome")
            ? app(request, response)
            : welcome(request, response);
};
