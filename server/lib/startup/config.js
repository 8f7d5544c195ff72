import { existsSync, readFileSync } from "node:fs";
import { homedir } from "node:os";
import { join, resolve, sep } from "node:path";
import { fileURLToPath } from "node:url";

import dotenv from "dotenv";
import { z } from "zod";

import { StartError } from "../errors.js";
import { MB } from "../limits.js";

const PACKAGE = fileURLToPath(new URL("../..", import.meta.url));

/** Where .env and the data live. An update replaces an installed package's own folder. */
const HOME = PACKAGE.split(sep).includes("node_modules")
    ? join(homedir(), ".home-camera-server")
    : PACKAGE;

export const ENV_FILE = join(HOME, ".env");

const PATHS = ["DATA_DIR", "TLS_CERT", "TLS_KEY"];
const NEEDS = {
    TLS_CERT: "TLS_KEY",
    TLS_KEY: "TLS_CERT",
    WEATHER_TEMP_PATH: "WEATHER_URL",
    WEATHER_CODE_PATH: "WEATHER_URL"
};

const wholeNumber = (min, max, error) =>
    z
        .string()
        .regex(/^\d+$/, error)
        .transform(Number)
        .pipe(z.number().min(min, error).max(max, error));

const port = wholeNumber(0, 65535, "must be a number from 0 to 65535");

const mailAddress = z.email({
    pattern: z.regexes.html5Email,
    error: "must be one mail address"
});

const ipList = z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
        z.array(
            z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
                error: "must be IP addresses or ranges, such as 192.168.1.5, 10.0.0.0/24"
            })
        )
    );

const schema = z
    .object({
        HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], {
            error: "must be an address such as 127.0.0.1, with no scheme or port"
        }),
        PORT: port,
        HTTPS_PORT: port,
        DATA_DIR: z.string(),
        QUOTA_MB: wholeNumber(1, 1e9, "must be a whole number of megabytes, from 1"),
        TLS_CERT: z.string(),
        TLS_KEY: z.string(),
        WEATHER_URL: z.url({
            protocol: /^https?$/,
            error: "must be a whole URL that starts with http:// or https://"
        }),
        WEATHER_TEMP_PATH: z.string(),
        WEATHER_CODE_PATH: z.string(),
        FEED_ALLOWED_IPS: ipList,
        NOTIFY_URL: z
            .url({
                protocol: /^(http|smtp)s?$/,
                hostname: /./,
                error: "must be a whole URL that starts with http://, https://, smtp:// or smtps://"
            })
            .refine(
                (url) => !/#|:\/\/[^/]*[/?].*@|%(?![\da-f]{2})/i.test(url),
                "must have %23, %2F, %3F and %25 for any #, /, ? and % in its password"
            ),
        NOTIFY_TO: mailAddress,
        NOTIFY_FROM: mailAddress
    })
    .partial();

const NAMES = Object.keys(schema.shape);

/** Our settings among `values`: blank means unset, and paths start from `folder`. */
const pick = (values, folder) =>
    Object.fromEntries(
        NAMES.flatMap((name) => {
            const value = values[name]?.trim();
            if (!value) return [];
            if (!PATHS.includes(name)) return [[name, value]];
            return [[name, resolve(folder, value.replace(/^~(?=\/|$)/, homedir))]];
        })
    );

/** The settings in a .env file, if there is one. A misspelt name is an error. */
export const readEnvFile = (path) => {
    if (!existsSync(path)) return {};
    const values = dotenv.parse(readFileSync(path));
    const unknown = Object.keys(values).find((name) => !NAMES.includes(name));
    if (unknown) {
        throw new StartError(
            `${path} sets ${unknown}, which is none of ${NAMES.join(", ")}.`
        );
    }
    return pick(values, join(path, ".."));
};

/** Checks the settings and fills in defaults. `env` wins over `saved`, from a .env file. */
export const readConfig = (env, { lan = false, saved } = {}) => {
    const { data, error } = schema.safeParse({ ...saved, ...pick(env, process.cwd()) });
    if (error) {
        const [{ path, message }] = error.issues;
        throw new StartError(`${path[0]} ${message}.`);
    }
    for (const [name, needed] of Object.entries(NEEDS)) {
        if (name in data && !(needed in data)) {
            throw new StartError(`${name} needs ${needed} as well.`);
        }
    }
    const sendsMail = /^smtp/i.test(data.NOTIFY_URL);
    if (sendsMail !== "NOTIFY_TO" in data) {
        throw new StartError(
            sendsMail
                ? "NOTIFY_URL needs NOTIFY_TO as well, to send mail."
                : "NOTIFY_TO needs a NOTIFY_URL that starts with smtp:// or smtps://."
        );
    }
    return {
        lan,
        host: data.HOST ?? (lan ? "0.0.0.0" : "127.0.0.1"),
        port: data.PORT ?? 5000,
        httpsPort: data.HTTPS_PORT ?? (data.PORT === 0 ? 0 : 5443),
        dataDir: data.DATA_DIR ?? join(HOME, "data"),
        webDir: join(PACKAGE, "web"),
        quotaBytes: (data.QUOTA_MB ?? 5000) * MB,
        tlsFiles: data.TLS_CERT && { cert: data.TLS_CERT, key: data.TLS_KEY },
        notify: data.NOTIFY_URL && {
            url: data.NOTIFY_URL,
            to: data.NOTIFY_TO,
            from: data.NOTIFY_FROM
        },
        feedAllowedIps: data.FEED_ALLOWED_IPS ?? [],
        weather: data.WEATHER_URL && {
            url: data.WEATHER_URL,
            tempPath: data.WEATHER_TEMP_PATH,
            codePath: data.WEATHER_CODE_PATH
        }
    };
};
