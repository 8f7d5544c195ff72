/**
 * Follows ios/DomWebView.swift, showing the page of app/model/page.js. In the model's place, it
 * takes a hand in the picture for the phone's `visitor`. e2e/model.spec.js runs the real page.
 */
import { useEffect, useImperativeHandle, useState } from "react";

import { readPicture } from "../../support/phone/picture.js";
import { announce, nativeTimer, ownProcess, system } from "../../support/phone/system.js";

const answerTo = ({ type, jpeg }) => {
    if (system.modelBroken) return { error: "WebAssembly did not start." };
    if (type === "load") return {};
    announce("model.run");
    const { hand } = readPicture(Buffer.from(jpeg, "base64"));
    const figure = { label: system.visitor, score: 0.8, box: [0, 0.3, 1, 0.9] };
    return { figures: hand && system.visitor ? [figure] : [], memoryBytes: 60e6 };
};

const createPage = ({ onMessage, onContentProcessDidTerminate }) => {
    // Only text crosses, and nothing once the page hangs or its process has gone.
    const post = (delayMs, makeText) =>
        nativeTimer(
            delayMs,
            () =>
                page.state === "running" &&
                onMessage({ nativeEvent: { data: makeText() } })
        );
    const receive = (request) =>
        post(system.latency[`model.${request.type}`], () =>
            JSON.stringify(answerTo(request))
        );

    const page = {
        state: "loading",
        load: () =>
            nativeTimer(system.latency["model.page"], () => {
                if (page.state === "loading") page.state = "running";
                post(0, () => "ready");
            }),
        // A script that comes before the page has loaded fails, and nobody is told.
        injectJavaScript: (script) => {
            if (page.state === "running") new Function("receive", script)(receive);
        },
        terminate: () => {
            page.state = "gone";
            onContentProcessDidTerminate({ nativeEvent: { url: "", title: "" } });
        }
    };
    return page;
};

export const DomWebView = ({ ref, ...props }) => {
    const [page] = useState(() => createPage(props));
    useImperativeHandle(ref, () => ({ injectJavaScript: page.injectJavaScript }), [page]);
    useEffect(() => {
        ownProcess.webViews.add(page);
        page.load();
        return () => {
            Object.assign(page, { state: "gone" });
            ownProcess.webViews.delete(page);
        };
    }, [page]);
    return null;
};
