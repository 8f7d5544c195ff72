import { DomWebView } from "@expo/dom-webview";
import { fromByteArray } from "base64-js";
import { Asset } from "expo-asset";
import { useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";

import { createSignal } from "./signal";

const MODEL_PAGE = require("../../model/dist/model.html");

// The props of the mounted web view, or null. A new key gives a new web process.
const mount = createSignal(null);
let mountCount = 0;

const open = ({ onAnswer, onFault }) => {
    const key = ++mountCount;
    let view = null;
    let isOpen = true;
    let onPageReady;
    // A script that is injected before the page has loaded is lost.
    const pageReady = new Promise((resolve) => (onPageReady = resolve));

    const show = ({ localUri }) =>
        isOpen &&
        mount.set({
            key,
            ref: (instance) => {
                view = instance;
            },
            source: { uri: localUri },
            onMessage: ({ nativeEvent: { data } }) =>
                data === "ready" ? onPageReady() : onAnswer(JSON.parse(data)),
            onContentProcessDidTerminate: () => onFault(new Error("The system ended it."))
        });
    Asset.fromModule(MODEL_PAGE).downloadAsync().then(show, onFault);

    return {
        send: ({ jpeg, ...fields }) => {
            const request = JSON.stringify({
                ...fields,
                jpeg: jpeg && fromByteArray(jpeg)
            });
            pageReady.then(() => view?.injectJavaScript(`receive(${request}); true;`));
        },
        close: () => {
            isOpen = false;
            mount.set(null);
        }
    };
};

/**
 * Where the model runs: a hidden web view, which unlike Hermes has WebAssembly. `open` is for
 * capture/modelRunner.js, and `ModelHost` must be mounted.
 */
export const modelThread = { prepare: () => {}, open };

/** Holds the model's web view. Mount it once, and keep it mounted. */
export const ModelHost = () => {
    const current = useSyncExternalStore(mount.subscribe, mount.get);
    if (!current) return null;
    const { key, ...props } = current;
    return <DomWebView key={key} aria-hidden containerStyle={styles.speck} {...props} />;
};

const styles = StyleSheet.create({
    // iOS may suspend a web view that is not in the window, so it keeps a size.
    speck: {
        position: "absolute",
        width: 1,
        height: 1,
        opacity: 0.01,
        pointerEvents: "none"
    }
});
