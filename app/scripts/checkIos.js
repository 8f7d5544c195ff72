// What can be proved of the iPhone app without Apple's tools. Run with `node --test`.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { after, before, test } from "node:test";
import { fileURLToPath } from "node:url";

import plist from "@expo/plist";

const APP = fileURLToPath(new URL("..", import.meta.url));

// Inside the app, so that packages resolve, and apart from any ios/ folder the owner has.
const scratch = mkdtempSync(join(APP, ".ios-check-"));
after(() => rmSync(scratch, { recursive: true }));

const expo = (cwd, ...args) =>
    execFileSync("npx", ["expo", ...args], { cwd, stdio: "pipe" });

const readPlist = (name) =>
    plist.default.parse(readFileSync(join(scratch, "ios/HomeCamera", name), "utf8"));

before(() => {
    for (const name of ["app.json", "package.json", "assets", "plugins"]) {
        cpSync(join(APP, name), join(scratch, name), { recursive: true });
    }
    expo(scratch, "prebuild", "--platform", "ios", "--no-install");
});

test("the app bundles for iOS, with the model inside it", () => {
    // Expo ships no Hermes compiler for Linux on Arm.
    const hasCompiler = !(process.platform === "linux" && process.arch === "arm64");
    const dist = join(scratch, "dist");
    expo(
        APP,
        "export",
        "--platform",
        "ios",
        "--output-dir",
        dist,
        ...(hasCompiler ? [] : ["--no-bytecode"])
    );
    const bundles = readdirSync(join(dist, "_expo/static/js/ios"));
    const { assets } = JSON.parse(readFileSync(join(dist, "metadata.json"))).fileMetadata
        .ios;
    const page = assets.find(({ ext }) => ext === "html");
    assert.ok(
        readFileSync(join(dist, page.path)).equals(
            readFileSync(join(APP, "model/dist/model.html"))
        ),
        "It carries the model's page."
    );
    assert.match(bundles.join(), hasCompiler ? /\.hbc$/ : /\.js$/);
});

test("Info.plist asks for what the app uses, in our own words, and for nothing else", () => {
    const reasons = Object.entries(readPlist("Info.plist")).filter(([key]) =>
        key.endsWith("UsageDescription")
    );
    assert.deepEqual(
        reasons.map(([key]) => key.slice(2, -"UsageDescription".length)).sort(),
        [
            "Calendars",
            "CalendarsFullAccess",
            "Camera",
            "FaceID",
            "LocalNetwork",
            "LocationAlwaysAndWhenInUse",
            "LocationWhenInUse",
            "Microphone",
            "PhotoLibraryAdd",
            "Reminders",
            "RemindersFullAccess"
        ]
    );
    for (const [key, text] of reasons) assert.doesNotMatch(text, /PRODUCT_NAME/, key);
});

test("only the geofence runs in the background, and there is no entitlement", () => {
    assert.deepEqual(readPlist("Info.plist").UIBackgroundModes, ["location"]);
    assert.deepEqual(Object.keys(readPlist("HomeCamera.entitlements")), []);
});

test("plain http reaches the home network only", () => {
    assert.deepEqual(
        { ...readPlist("Info.plist").NSAppTransportSecurity },
        { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }
    );
});

test("the app has scenes, turns sideways and opens its own links", () => {
    const info = readPlist("Info.plist");
    assert.ok(info.UIApplicationSceneManifest);
    assert.ok(
        info.UISupportedInterfaceOrientations.includes(
            "UIInterfaceOrientationLandscapeLeft"
        )
    );
    assert.ok(
        info.CFBundleURLTypes.some((type) =>
            type.CFBundleURLSchemes.includes("homecamera")
        )
    );
});

test("a launch for the geofence starts JavaScript without a window", () => {
    const path = join(scratch, "ios/HomeCamera/AppDelegate.swift");
    const source = readFileSync(path, "utf8");
    assert.match(source, /"EXTaskService"[^}]*initializeReactHost\(/);
    assert.doesNotMatch(source, /startReactNative\(/);
});

test("every launch keeps the app's documents out of the phone's backups", () => {
    const source = readFileSync(
        join(scratch, "ios/HomeCamera/AppDelegate.swift"),
        "utf8"
    );
    assert.match(
        source,
        /didFinishLaunchingWithOptions.*\.documentDirectory[^}]*isExcludedFromBackup = true\s+try documents\.setResourceValues.*return super/s
    );
});

test("expo-audio is built from source that refuses a microphone with no format", () => {
    const { modules, configuration } = JSON.parse(
        execFileSync(
            "npx",
            ["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"],
            { cwd: APP }
        )
    );
    assert.deepEqual(configuration.buildFromSource, ["expo-audio"]);
    const { pods } = modules.find(({ packageName }) => packageName === "expo-audio");
    const source = readFileSync(join(pods[0].podspecDir, "AudioStream.swift"), "utf8");
    assert.match(
        source,
        /outputFormat\(forBus: 0\)\s+guard hardwareFormat\.sampleRate > 0/
    );
    assert.equal(source.match(/guard hardwareFormat/g).length, 1);
});
