import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useAppState } from "@/hooks/useAppState";
import { useCanLock } from "@/hooks/useCanLock";
import { useSetting } from "@/hooks/useSetting";
import { colors } from "@/theme";

import LockedScreen from "./LockedScreen";

/** Renders its children only while the lock is off or the owner has passed it. */
const LockGate = ({ children }) => {
    const [lockEvents] = useSetting("lockEvents");
    const open = useSelector((state) => state.lock.open);
    const canLock = useCanLock();
    const active = useAppState() === "active";

    // Removing the passcode takes the passcode, and must not shut the owner out for good.
    const guarded = lockEvents && canLock !== false;
    if (guarded && !open) return <LockedScreen />;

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
