import { createURL } from "expo-linking";

/** What Siri is asked for, by the command that it stands for. */
export const PHRASES = { arm: "Start away mode", disarm: "Stop away mode" };

/** The link that runs `command` on the install that holds `secret`. */
export const linkFor = (command, secret) =>
    createURL("shortcut", { queryParams: { command, secret } });

/** Whether a link's parameters are one of this install's links. */
export const isOwnLink = ({ command, secret }, ownSecret) =>
    secret === ownSecret && Object.keys(PHRASES).includes(command);

/** What is said of a link that is not one of this install's. */
export const FOREIGN_LINK = {
    title: "This link is not from this phone",
    hint: "Nothing was changed. Copy the link again from Settings, under Siri and Shortcuts."
};
