import express from "express";

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

const cacheIfHashed = (response, path) => {
    if (HASHED_NAME.test(path)) {
        response.set("Cache-Control", "public, max-age=31536000, immutable");
    }
};

/**
 * The single-page web app. It shares /events and /settings with the API: a browser that
 * is opening a page asks for HTML and sends no token.
 */
export const webRoutes = (webDir) =>
    express
        .Router()
        .use((request, response, next) =>
            next(request.get("Authorization") ? "router" : undefined)
        )
        .use(express.static(webDir, { redirect: false, setHeaders: cacheIfHashed }))
        .get("/{*page}", (request, response, next) => {
            if (!request.get("Accept")?.includes("text/html")) return next();
            response.sendFile("index.html", { root: webDir }, (error) => {
                if (!error || response.headersSent) return;
                response.status(503).type("text").send("Run `npm run build` first.");
            });
        });
