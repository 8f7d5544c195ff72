/** Stands in for expo-battery, after BatteryModule.swift and its hooks. */
import { useEffect, useState } from "react";

export const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 };

const battery = { level: 1, state: BatteryState.FULL };
const listeners = new Set();

/** For tests: changes `level` (-1 when unknown) or `state`. */
export const setBattery = (change) => {
    Object.assign(battery, change);
    listeners.forEach((listener) => listener());
};

// As in the library, the first render has no reading yet.
const useReading = (name, unknown) => {
    const [value, setValue] = useState(unknown);
    useEffect(() => {
        const read = () => setValue(battery[name]);
        Promise.resolve().then(read);
        listeners.add(read);
        return () => listeners.delete(read);
    }, [name]);
    return value;
};

export const useBatteryLevel = () => useReading("level", -1);

export const useBatteryState = () => useReading("state", BatteryState.UNKNOWN);
