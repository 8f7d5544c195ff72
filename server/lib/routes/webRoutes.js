import express from "express";

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

// Safari 15 runs WebAssembly only under 'unsafe-eval', so the model's worker alone is given
// that. In return it may load nothing and reach nowhere.
const MODEL_WORKER = {
    "Content-Security-Policy": "default-src 'none'; script-src 'unsafe-eval'",
    "Cache-Control": "no-cache"
};

const setHeaders = (response, path) => {
    // Or the service worker would not find its copy when a page asks with other headers.
    response.removeHeader("Vary");
    if (HASHED_NAME.test(path))
        response.set("Cache-Control", "public, max-age=31536000, immutable");
    if (path.endsWith("model-worker.js")) response.set(MODEL_WORKER);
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
        .use(express.static(webDir, { redirect: false, setHeaders }))
        .get("/{*page}", (request, response, next) => {
            if (!request.get("Accept")?.includes("text/html")) return next();
            response.sendFile("index.html", { root: webDir }, (error) => {
                if (!error || response.headersSent) return;
                response.status(503).type("text").send("Run `npm run build` first.");
            });
        });
