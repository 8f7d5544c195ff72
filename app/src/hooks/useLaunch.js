import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { restoreState } from "@/state";
import { FONT } from "@/theme";

SplashScreen.preventAutoHideAsync();

/** Loads the font and the stored state behind the splash screen. */
export const useLaunch = () => {
    const [launch, setLaunch] = useState({ ready: false, error: null });

    useEffect(() => {
        Promise.all([loadAsync({ [FONT]: Roboto_500Medium }), restoreState()])
            .then(
                () => setLaunch({ ready: true, error: null }),
                (error) => setLaunch({ ready: false, error })
            )
            .then(SplashScreen.hideAsync);
    }, []);

    return launch;
};
