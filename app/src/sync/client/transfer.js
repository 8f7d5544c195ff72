import { SYNC } from "@/config";
import { formWithFile } from "@/device/network";

import { api } from "./api";
import { changeConnection } from "./connection";
import { syncError } from "./errors";

/** A request that may take any time, for as long as bytes keep moving. */
const transfer = async (config, signal) => {
    const controller = new AbortController();
    const stop = () => controller.abort();
    let timer;
    let ended = false;
    const onProgress = () => {
        clearTimeout(timer);
        if (!ended) timer = setTimeout(stop, SYNC.transferStallMs);
    };
    if (signal?.aborted) stop();
    signal?.addEventListener("abort", stop);
    onProgress();
    try {
        const { data } = await api.request({
            ...config,
            timeout: 0,
            signal: controller.signal,
            onUploadProgress: config.data && onProgress,
            onDownloadProgress: onProgress
        });
        return data;
    } catch (error) {
        throw controller.signal.aborted && !signal?.aborted
            ? syncError("timeout")
            : error;
    } finally {
        ended = true;
        clearTimeout(timer);
        signal?.removeEventListener("abort", stop);
    }
};

/** Uploads a stored file, and gives the server's answer. */
export const upload = async (url, { name, type }, signal) => {
    const data = await formWithFile(name, type);
    try {
        const answer = await transfer({ method: "put", url, data }, signal);
        changeConnection({ quotaFull: false });
        return answer;
    } catch (error) {
        if (error.code === "quotaFull") changeConnection({ quotaFull: true });
        throw error;
    }
};

/** Resolves to the bytes of a photo or clip on the server. */
export const download = async (url) => {
    const bytes = await transfer({ url, responseType: "arraybuffer" });
    return new Uint8Array(bytes);
};
