const { readFileSync, renameSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

const ANCHOR = "    let hardwareFormat = inputNode.outputFormat(forBus: 0)\n";

const GUARD = `    guard hardwareFormat.sampleRate > 0, hardwareFormat.channelCount > 0 else {
      throw AudioStreamException("The microphone is in use elsewhere.")
    }
`;

const patchAudioStream = () => {
    const library = dirname(require.resolve("expo-audio/package.json"));
    const path = join(library, "ios/AudioStream.swift");
    const source = readFileSync(path, "utf8");
    if (source.includes(GUARD)) return;
    if (!source.includes(ANCHOR)) {
        throw new Error("expo-audio's AudioStream.swift no longer reads the format.");
    }
    // A new file, because a package manager may share the old one with other projects.
    writeFileSync(`${path}.part`, source.replace(ANCHOR, ANCHOR + GUARD));
    renameSync(`${path}.part`, path);
};

/**
 * With no input, as during a call, the microphone's format is 0 Hz. expo-audio hands that to
 * `installTap`, whose exception ends the app. This makes `start` reject instead. The patch counts
 * only because package.json has expo-audio built from source.
 */
module.exports = (config) =>
    withDangerousMod(config, [
        "ios",
        (next) => {
            patchAudioStream();
            return next;
        }
    ]);

// Installing packages undoes the patch, and a build prebuilds only once, so each build runs this.
if (require.main === module) patchAudioStream();
