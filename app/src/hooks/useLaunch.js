import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { handOver, takeShortcutLink } from "@/device/otherTab";
import { becomeSoleInstance } from "@/device/soleInstance";
import { restoreState } from "@/state";
import { FONT } from "@/theme";

const cannotStart = (hint) => ({ title: "Home Camera cannot start", hint });

const OTHER_TAB = cannotStart("It is open in another tab. Use that one, or close it.");
const NO_ANSWER = {
    title: "The open tab did not answer",
    hint: "Nothing was changed. Use the tab where Home Camera is open, or close it and run the shortcut again."
};

SplashScreen.preventAutoHideAsync();

/**
 * Loads the font and the stored state behind the splash screen. Gives `{ ready }`, or a
 * `notice` of `{ title, hint }` to show in place of the app.
 */
export const useLaunch = () => {
    const [launch, setLaunch] = useState({ ready: false });

    useEffect(() => {
        const yieldToOtherTab = async (giveUp) => {
            const link = takeShortcutLink();
            if (!link) return setLaunch({ notice: OTHER_TAB });
            // The router still holds the link, and would run it when the other tab closed.
            giveUp();
            return setLaunch({ notice: (await handOver(link)) ?? NO_ANSWER });
        };
        const restoring = becomeSoleInstance(yieldToOtherTab).then(restoreState);
        Promise.all([loadAsync({ [FONT]: Roboto_500Medium }), restoring])
            .then(
                () => setLaunch({ ready: true }),
                (error) => setLaunch({ notice: cannotStart(error.message) })
            )
            .then(SplashScreen.hideAsync);
    }, []);

    return launch;
};
