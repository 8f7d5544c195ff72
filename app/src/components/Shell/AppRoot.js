import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { Toaster } from "sonner-native";

import ScreenLight from "@/components/Away/ScreenLight";
import SensorHost from "@/components/Away/SensorHost";
import StatusBanner from "@/components/Away/StatusBanner";
import Placeholder from "@/components/Common/Placeholder";
import TapShield from "@/components/Common/TapShield";
import PinHost from "@/components/Lock/PinHost";
import SyncHost from "@/components/Remote/SyncHost";
import ShortcutHost from "@/components/Shortcuts/ShortcutHost";
import { useLaunch } from "@/hooks/useLaunch";
import { store } from "@/state";
import { FONT, TOUCH, colors } from "@/theme";
import { persistOptions, queryClient } from "@/utils/queryClient";

import Navigator from "./Navigator";

const TOAST = {
    style: { backgroundColor: colors.raised },
    titleStyle: { fontFamily: FONT, fontWeight: "normal" },
    descriptionStyle: { fontFamily: FONT },
    actionButtonStyle: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: "center" },
    actionButtonTextStyle: { fontFamily: FONT, fontWeight: "normal" }
};

const AppRoot = () => {
    const { ready, notice } = useLaunch();

    if (notice) return <Placeholder {...notice} />;
    if (!ready) return null;

    return (
        <GestureHandlerRootView style={styles.root}>
            <Provider store={store}>
                <PersistQueryClientProvider
                    client={queryClient}
                    persistOptions={persistOptions}
                >
                    <StatusBar style="light" />
                    <StatusBanner />
                    <SensorHost>
                        {/* Its own provider, so that screens below the banner get no top inset. */}
                        <SafeAreaProvider>
                            <Navigator />
                            <ScreenLight />
                        </SafeAreaProvider>
                    </SensorHost>
                    <SyncHost />
                    <ShortcutHost />
                    <PinHost />
                    <Toaster theme="dark" position="bottom-center" toastOptions={TOAST} />
                    <TapShield />
                </PersistQueryClientProvider>
            </Provider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.ground }
});

export default AppRoot;
