/** Stands in for expo-keep-awake, after KeepAwakeModule.swift. */

const tags = new Set();

/** For tests: whether the screen is being kept on. */
export const isScreenKeptAwake = () => tags.size > 0;

export const activateKeepAwakeAsync = async (tag) => void tags.add(tag);

export const deactivateKeepAwake = async (tag) => void tags.delete(tag);
