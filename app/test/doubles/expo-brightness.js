// Follows ios/BrightnessModule.swift. The brightness belongs to the phone, and outlives the app.
import { nativeCallAsync, system } from "../support/phone/system.js";

export const getBrightnessAsync = () =>
    nativeCallAsync("brightness.get", null, () => system.brightness);

export const setBrightnessAsync = (level) =>
    nativeCallAsync("brightness.set", level, () => {
        system.brightness = Math.max(0, Math.min(level, 1));
    });
