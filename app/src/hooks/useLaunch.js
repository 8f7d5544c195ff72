import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { becomeSoleInstance } from "@/device/soleInstance";
import { restoreState } from "@/state";
import { FONT } from "@/theme";

const OTHER_TAB = new Error("It is open in another tab. Use that one, or close it.");

SplashScreen.preventAutoHideAsync();

/** Loads the font and the stored state behind the splash screen. */
export const useLaunch = () => {
    const [launch, setLaunch] = useState({ ready: false, error: null });

    useEffect(() => {
        const restoring = becomeSoleInstance(() =>
            setLaunch({ ready: false, error: OTHER_TAB })
        ).then(restoreState);
        Promise.all([loadAsync({ [FONT]: Roboto_500Medium }), restoring])
            .then(
                () => setLaunch({ ready: true, error: null }),
                (error) => setLaunch({ ready: false, error })
            )
            .then(SplashScreen.hideAsync);
    }, []);

    return launch;
};
