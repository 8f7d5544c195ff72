import { Stack, useSegments } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useAppState } from "@/hooks/useAppState";
import { locked } from "@/state/lockSlice";
import { selectRole } from "@/state/profileSlice";
import { colors } from "@/theme";

import LockGate from "./LockGate";

const OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.ground } };
const FADE = { animation: "fade" };
// A swipe on a zoomed photo moves the photo.
const FULL_SCREEN = { ...FADE, gestureEnabled: false };

// Pairing is locked too, because a phone that pairs can be sent the photos.
const LOCKED = ["events", "pairing"];

const withLock = ({ route, children }) =>
    LOCKED.includes(route.name.split("/")[0]) ? (
        <LockGate>{children}</LockGate>
    ) : (
        children
    );

const Navigator = () => {
    const dispatch = useDispatch();
    const role = useSelector(selectRole);
    const open = useSelector((state) => state.lock.open);
    const [area] = useSegments();
    const inBackground = useAppState() === "background";

    // The sub phone stays in the foreground for days, so leaving these screens also locks.
    // That includes a Face ID check that passes after they were left.
    useEffect(() => {
        if (open && (inBackground || !LOCKED.includes(area))) dispatch(locked());
    }, [open, area, inBackground, dispatch]);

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
                <Stack.Screen name="events/[id]" />
                <Stack.Screen name="events/photo" options={FULL_SCREEN} />
                <Stack.Screen name="settings" />
                <Stack.Screen name="home-location" />
                <Stack.Screen name="pairing" />
                <Stack.Screen name="shortcuts" />
                <Stack.Screen name="shortcut" />
            </Stack.Protected>
        </Stack>
    );
};

export default Navigator;
