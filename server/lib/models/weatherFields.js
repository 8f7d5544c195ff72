const LIKELY_TEMPERATURE = /(^|\.)(air_?)?temp(erature)?(_?2m|_?c)?$/i;
const LIKELY_CODE = /(^|\.)(weather_?code|wmo(_?code)?)$/i;
const DEEPEST = 8;

const toNumber = (value) =>
    typeof value === "number" || (typeof value === "string" && value.trim())
        ? Number(value)
        : NaN;

/** The number at a path such as `current.temp` or `list[0].temp`; NaN if there is none. */
export const numberAt = (data, path = "") =>
    toNumber(path.match(/[^.[\]]+/g)?.reduce((node, key) => node?.[key], data));

const pathsOfNumbers = (node, keys = []) => {
    if (Number.isFinite(toNumber(node))) return [keys.join(".")];
    if (!node || typeof node !== "object" || keys.length === DEEPEST) return [];
    return Object.entries(node).flatMap(([key, child]) =>
        pathsOfNumbers(child, [...keys, key])
    );
};

/** The paths in a source's answer that are named like `temperatures` and like WMO `codes`. */
export const likelyPaths = (data) => {
    const paths = pathsOfNumbers(data);
    return {
        temperatures: paths.filter((path) => LIKELY_TEMPERATURE.test(path)),
        codes: paths.filter((path) => LIKELY_CODE.test(path))
    };
};
