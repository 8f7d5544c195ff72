import { fileURLToPath } from "node:url";

import express from "express";

const web = fileURLToPath(new URL("web", import.meta.url));

const server = express()
    .use(express.static(web))
    .get("/{*path}", (request, response) =>
        response.sendFile("index.html", { root: web })
    )
    .listen(process.env.PORT ?? 5000, "127.0.0.1", () => {
        console.log(`Open http://127.0.0.1:${server.address().port}/`);
    });
