import { request } from "node:http";

/**
 * One HTTP exchange, as URLSession makes it. Resolves to `{ status, headers, body }` for
 * any status, and rejects with the library's words for a failure of `verb`.
 */
export const exchange = (verb, url, { method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
        const fail = (error) =>
            reject(new Error(`Unable to ${verb} a file: ${error.message}`));
        const abort = () => {
            const error = new Error(signal.reason ?? "The operation was aborted.");
            reject(Object.assign(error, { name: "AbortError" }));
        };
        if (signal?.aborted) return abort();

        const outgoing = request(url, { method, headers, agent: false }, (response) => {
            const chunks = [];
            response.on("data", (chunk) => chunks.push(chunk));
            response.on("error", fail);
            response.on("end", () =>
                resolve({
                    status: response.statusCode,
                    headers: { ...response.headers },
                    body: Buffer.concat(chunks)
                })
            );
        });
        signal?.addEventListener("abort", () => {
            abort();
            outgoing.destroy();
        });
        outgoing.on("error", fail);
        outgoing.end(body);
    });
