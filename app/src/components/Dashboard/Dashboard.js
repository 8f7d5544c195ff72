import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Pressable, StyleSheet, View, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import OfflineBadge from "@/components/Remote/OfflineBadge";
import { DASHBOARD, MINUTE } from "@/config";
import { useNow } from "@/hooks/useNow";
import { space } from "@/theme";

import AwaySummary from "./AwaySummary";
import CardDeck from "./CardDeck";
import NightShade from "./NightShade";
import Sky from "./Sky";
import TimeOfDay from "./TimeOfDay";
import Toolbar from "./Toolbar";
import { useForgetOldData } from "./useForgetOldData";
import { usePause } from "./usePause";

// A small phone on its side, under a browser's bars.
const LOW_HEIGHT = 360;

// Against burn-in, everything creeps round a small circle, a step too short to notice.
const driftAt = (now) => {
    const angle = Math.floor(now / DASHBOARD.shiftEveryMs) / 2;
    return [
        { translateX: Math.round(Math.cos(angle) * DASHBOARD.shiftPoints) },
        { translateY: Math.round(Math.sin(angle) * DASHBOARD.shiftPoints) }
    ];
};

/** It stays mounted under other screens, and rests whenever it is not `inView`. */
const Dashboard = () => {
    const inView = useIsFocused();
    const now = useNow(MINUTE);
    const lastAway = useSelector((state) => state.monitor.lastAway);
    const [paused, pause] = usePause();
    const { width, height } = useWindowDimensions();
    const hour = new Date(now).getHours();
    const sideways = width > height;
    const clockSize = Math.round(Math.min(width, height) * (sideways ? 0.25 : 0.27));
    useForgetOldData(now);

    return (
        <Pressable accessible={false} tabIndex={-1} onPress={pause} style={styles.screen}>
            {inView && <StatusBar hidden style="light" />}
            <Sky hour={hour} />
            <SafeAreaView style={styles.fill}>
                <View
                    style={[
                        styles.page,
                        height < LOW_HEIGHT && styles.low,
                        { transform: driftAt(now) }
                    ]}
                >
                    <View>
                        <Toolbar withBadge={sideways} />
                        {!sideways && (
                            <View style={styles.badge}>
                                <OfflineBadge />
                            </View>
                        )}
                    </View>
                    <View
                        style={[styles.body, sideways ? styles.sideways : styles.upright]}
                    >
                        {lastAway ? (
                            <AwaySummary away={lastAway} />
                        ) : (
                            <CardDeck inView={inView} paused={paused} now={now} />
                        )}
                        <TimeOfDay inView={inView} now={now} size={clockSize} />
                    </View>
                </View>
            </SafeAreaView>
            <NightShade hour={hour} lifted={paused} />
        </Pressable>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: "hidden", cursor: "auto", outlineWidth: 0 },
    fill: { flex: 1 },
    page: {
        flex: 1,
        gap: space.lg,
        padding: space.lg,
        paddingHorizontal: space.lg + space.sm
    },
    low: { gap: space.sm, paddingVertical: space.md },
    badge: { alignItems: "flex-end" },
    body: { flex: 1, gap: space.lg },
    upright: { marginTop: space.lg },
    sideways: { flexDirection: "row" }
});

export default Dashboard;
