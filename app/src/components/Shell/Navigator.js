import { Stack, useSegments } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import LockGate from "@/components/Lock/LockGate";
import { guardedNameOf, selectIsAway } from "@/components/Lock/guardedAreas";
import { LOCK } from "@/config";
import { useAppState } from "@/hooks/useAppState";
import { useOfflineCopy } from "@/hooks/useOfflineCopy";
import { locked } from "@/state/lockSlice";
import { selectRole } from "@/state/profileSlice";
import { colors } from "@/theme";

const OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.ground } };
const FADE = { animation: "fade" };
// A swipe on a zoomed photo moves the photo.
const FULL_SCREEN = { ...FADE, gestureEnabled: false };
// From iOS 26 a swipe anywhere goes back. These screens have swipes of their own.
const BACK_FROM_EDGE = { fullScreenGestureEnabled: false };

const withLock = ({ route, children }) => (
    <LockGate area={route.name.split("/")[0]}>{children}</LockGate>
);

const Navigator = () => {
    useOfflineCopy();
    const dispatch = useDispatch();
    const role = useSelector(selectRole);
    const open = useSelector((state) => state.lock.open);
    const [area] = useSegments();
    const isAway = useSelector(selectIsAway);
    const isGuarded = Boolean(guardedNameOf(area, isAway));
    const inBackground = useAppState() === "background";

    // The sub phone stays in the foreground for days, so leaving these screens also locks.
    // That includes a Face ID check that passes after they were left.
    useEffect(() => {
        if (open && (inBackground || !isGuarded)) dispatch(locked());
    }, [open, isGuarded, inBackground, dispatch]);

    // The owner may unlock something and then leave home.
    useEffect(() => {
        if (!open || !isAway) return undefined;
        const timer = setTimeout(() => dispatch(locked()), LOCK.idleMs);
        return () => clearTimeout(timer);
    }, [open, isAway, dispatch]);

    return (
        <Stack screenOptions={OPTIONS} screenLayout={withLock}>
            <Stack.Screen name="index" options={FADE} />
            <Stack.Protected guard={role === "sub"}>
                <Stack.Screen name="away" options={FADE} />
                <Stack.Screen name="try" options={FADE} />
                <Stack.Screen name="tasks" />
                <Stack.Screen name="phone-test" />
            </Stack.Protected>
            <Stack.Protected guard={role === "main"}>
                <Stack.Screen name="notices" />
            </Stack.Protected>
            <Stack.Protected guard={role !== null}>
                <Stack.Screen name="events/index" />
                <Stack.Screen name="events/[id]" options={BACK_FROM_EDGE} />
                <Stack.Screen name="events/photo" options={FULL_SCREEN} />
                <Stack.Screen name="settings" />
                <Stack.Screen name="home-location" options={BACK_FROM_EDGE} />
                <Stack.Screen name="pairing" />
                <Stack.Screen name="shortcuts" />
                <Stack.Screen name="shortcut" />
            </Stack.Protected>
        </Stack>
    );
};

export default Navigator;
