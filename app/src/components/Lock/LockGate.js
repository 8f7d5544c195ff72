import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useAppState } from "@/hooks/useAppState";
import { useLockIsOn } from "@/hooks/useCanLock";
import { colors } from "@/theme";

import LockedScreen from "./LockedScreen";
import { guardedNameOf, selectIsAway } from "./guardedAreas";

/** Renders the screen of an `area` unless the lock guards it and the owner has not passed. */
const LockGate = ({ area, children }) => {
    const name = guardedNameOf(area, useSelector(selectIsAway));
    const open = useSelector((state) => state.lock.open);
    const isOn = useLockIsOn();
    const active = useAppState() === "active";

    const guarded = isOn && Boolean(name);
    if (guarded && !open) return <LockedScreen name={name} />;

    // The app switcher shows a picture of the app as it was when it became inactive.
    return (
        <>
            {children}
            {guarded && !active && <View testID="cover" style={styles.cover} />}
        </>
    );
};

const styles = StyleSheet.create({
    cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.ground }
});

export default LockGate;
