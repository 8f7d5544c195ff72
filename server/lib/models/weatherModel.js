import axios from "axios";

import { ApiError } from "../errors.js";
import { WEATHER } from "../limits.js";
import { toIso } from "../time.js";
import { likelyPaths, numberAt } from "./weatherFields.js";

const NOT_SET =
    "No weather source is set. Put WEATHER_URL in the server's .env, then restart it.";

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

const onlyTemperature = (paths) => {
    if (paths.length === 1) return paths[0];
    throw failure(
        paths.length === 0
            ? "has no field named like a temperature. Set WEATHER_TEMP_PATH"
            : `has several temperatures. Set WEATHER_TEMP_PATH to one, such as ${paths[0]}`
    );
};

const read = async (source) => {
    const data = await download(source.url);
    if (typeof data !== "object") throw failure("did not answer with JSON");
    const { temperatures, codes } = likelyPaths(data);

    const tempPath = source.tempPath ?? onlyTemperature(temperatures);
    const tempC = numberAt(data, tempPath);
    if (!(tempC > -100 && tempC < 65)) {
        throw failure(`has no temperature in °C at WEATHER_TEMP_PATH (${tempPath})`);
    }
    const codePath = source.codePath ?? (codes.length === 1 ? codes[0] : undefined);
    const code = numberAt(data, codePath);
    // The code is left out rather than null, which a phone would read as 0, "Clear".
    return Number.isInteger(code) && code >= 0 && code <= 99
        ? { tempC, code }
        : { tempC };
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
