import { BatteryState, useBatteryLevel, useBatteryState } from "expo-battery";

/** `{ level, unplugged }`, where `level` runs from 0 to 1 and is null when unknown. */
export const useBattery = () => {
    const level = useBatteryLevel();
    const unplugged = useBatteryState() === BatteryState.UNPLUGGED;
    return { level: level < 0 ? null : level, unplugged };
};
