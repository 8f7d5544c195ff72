import axios from "axios";

import { ALERTS } from "../limits.js";

// The address may hold a password, so no message quotes it or a library's own words.
const refusal = (what, error) =>
    new Error(`${what} could not be reached (${error.code ?? "no answer"}).`);

/** A plain POST, with the headers that ntfy reads. */
const httpChannel = ({ url }) => ({
    kind: "http",
    send: ({ title, text, priority }) =>
        axios
            .post(url, text, {
                headers: {
                    "Content-Type": "text/plain; charset=utf-8",
                    Title: title,
                    Priority: priority
                },
                signal: AbortSignal.timeout(ALERTS.timeoutMs),
                maxRedirects: 0,
                proxy: false
            })
            .catch((error) => {
                if (error.response)
                    throw new Error(`The receiver answered ${error.response.status}.`);
                throw axios.isCancel(error)
                    ? new Error("The receiver did not answer in time.")
                    : refusal("The receiver", error);
            })
});

const mailChannel = ({ url, to, from = to }) => {
    const transport = import("nodemailer").then(({ default: nodemailer }) =>
        nodemailer.createTransport({
            url,
            connectionTimeout: ALERTS.timeoutMs,
            greetingTimeout: ALERTS.timeoutMs,
            socketTimeout: ALERTS.timeoutMs
        })
    );
    return {
        kind: "mail",
        send: async ({ title, text, priority }) =>
            (await transport)
                .sendMail({
                    from,
                    to,
                    subject: title,
                    text,
                    priority: priority > 3 ? "high" : "normal"
                })
                .catch((error) => {
                    if (error.code === "EAUTH")
                        throw new Error(
                            "The mail server refused the user name or password."
                        );
                    throw error.responseCode
                        ? new Error(`The mail server answered ${error.responseCode}.`)
                        : refusal("The mail server", error);
                })
    };
};

/** Where alerts go: `{ kind, send({ title, text, priority }) }`. Its errors are safe to show. */
export const openAlertChannel = (notify) =>
    /^http/i.test(notify.url) ? httpChannel(notify) : mailChannel(notify);
