import axios from "axios";

import { ApiError } from "../errors.js";
import { WEATHER } from "../limits.js";
import { toIso } from "../time.js";

const NOT_SET =
    "No weather source is set. Put WEATHER_URL, WEATHER_TEMP_PATH and " +
    "WEATHER_CODE_PATH in the server's .env, then restart it.";

const failure = (cause) => new ApiError("weatherFailed", `The weather source ${cause}.`);

// The URL may hold a key, so no message quotes it or the library's own words.
const download = async (url) => {
    try {
        const { data } = await axios.get(url, {
            signal: AbortSignal.timeout(WEATHER.timeoutMs),
            maxContentLength: WEATHER.maxBytes,
            proxy: false
        });
        return data;
    } catch (error) {
        if (error.response) throw failure(`answered ${error.response.status}`);
        if (axios.isCancel(error)) throw failure("did not answer in time");
        throw failure(`could not be read (${error.code})`);
    }
};

/** The number at a path such as `current.temp` or `list[0].temp`; NaN if there is none. */
const numberAt = (data, path) => {
    const value = path.match(/[^.[\]]+/g)?.reduce((node, key) => node?.[key], data);
    const isNumeric =
        typeof value === "number" || (typeof value === "string" && value.trim());
    return isNumeric ? Number(value) : NaN;
};

const read = async ({ url, tempPath, codePath }) => {
    const data = await download(url);
    if (typeof data !== "object") throw failure("did not answer with JSON");
    const tempC = numberAt(data, tempPath);
    const code = numberAt(data, codePath);
    if (!(tempC > -100 && tempC < 65)) {
        throw failure(`has no temperature in °C at WEATHER_TEMP_PATH (${tempPath})`);
    }
    if (!(Number.isInteger(code) && code >= 0 && code <= 99)) {
        throw failure(`has no WMO code at WEATHER_CODE_PATH (${codePath})`);
    }
    return { tempC, code };
};

/** The reading from the owner's source. Phones that ask together share one fetch. */
export const weatherModel = ({ now, monotonic, config: { weather } }) => {
    let reading;
    let freshUntil = -Infinity;

    return {
        current: () => {
            if (!weather) throw new ApiError("weatherNotSet", NOT_SET);
            if (monotonic() >= freshUntil) {
                freshUntil = monotonic() + WEATHER.freshMs;
                reading = read(weather).then(
                    (values) => ({ ...values, fetchedAt: toIso(now()) }),
                    (error) => {
                        freshUntil = -Infinity;
                        throw error;
                    }
                );
            }
            return reading;
        }
    };
};
