import { createSignal } from "@/device/signal";

/** Each sensor's latest reading, or null. They change too often to go through Redux. */
export const meters = { motion: createSignal(null), sound: createSignal(null) };
