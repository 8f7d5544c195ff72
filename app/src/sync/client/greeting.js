import { GUARDS_LOCAL_NETWORK, afterNetworkQuestion } from "@/device/reachability";
import { isHomeAddress } from "@/utils/homeAddress";

import { postUnsigned } from "./api";
import { syncError } from "./errors";

const NO_ANSWER = syncError("unreachable").message;
const HTTPS_HINT =
    " If the server made its own certificate, trust it first: scan the first QR code that it prints.";

// A server that takes phones only over https sends the same code, with words of its own.
const gotNoAnswer = ({ code, message }) =>
    code === "timeout" || (code === "unreachable" && message === NO_ANSWER);

const sayHello = (address, body) =>
    postUnsigned(address, "/auth/hello", body).then(
        ({ data }) => data,
        // An older server has no such route.
        (error) => (error.code === "notFound" ? {} : Promise.reject(error))
    );

/**
 * Makes sure that a server takes phones at `address`, before any code or secret goes there, and
 * gives its answer. An error that `mayBeRefused` can come from the Local Network permission.
 */
export const greet = async (address, body = {}) => {
    const mayBeRefused = GUARDS_LOCAL_NETWORK && isHomeAddress(address);
    const retry = async (error) => {
        if (!mayBeRefused || !gotNoAnswer(error)) throw error;
        await afterNetworkQuestion();
        return sayHello(address, body);
    };
    const explain = (error) => {
        if (!gotNoAnswer(error)) throw error;
        const hint = address.startsWith("https:") ? HTTPS_HINT : "";
        throw Object.assign(syncError(error.code, error.message + hint), {
            mayBeRefused
        });
    };
    return sayHello(address, body).catch(retry).catch(explain);
};
