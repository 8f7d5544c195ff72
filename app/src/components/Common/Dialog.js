import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { RADIUS, colors, space } from "@/theme";

import Button from "./Button";
import Label from "./Label";
import TapShield from "./TapShield";

// Without this an iPhone turns a modal upright, whichever way it stands.
const ORIENTATIONS = ["portrait", "landscape"];

/** A question with its `children`, shown for as long as it is rendered. */
const Dialog = ({
    title,
    message,
    confirmLabel,
    kind = "primary",
    onConfirm,
    onCancel,
    busy,
    children
}) => (
    <Modal transparent supportedOrientations={ORIENTATIONS} onRequestClose={onCancel}>
        <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrim}
            contentContainerStyle={styles.centre}
        >
            <View style={styles.dialog}>
                <Label role="heading" size="heading">
                    {title}
                </Label>
                {Boolean(message) && <Label tone="muted">{message}</Label>}
                {children}
                <View style={styles.buttons}>
                    <Button label="Cancel" onPress={onCancel} style={styles.button} />
                    <Button
                        label={confirmLabel}
                        kind={kind}
                        busy={busy}
                        onPress={onConfirm}
                        style={styles.button}
                    />
                </View>
            </View>
        </ScrollView>
        <TapShield />
    </Modal>
);

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    centre: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: space.lg
    },
    dialog: {
        width: "100%",
        maxWidth: 400,
        gap: space.md,
        padding: space.lg,
        borderRadius: RADIUS * 2,
        backgroundColor: colors.raised
    },
    buttons: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: space.md,
        marginTop: space.sm
    },
    button: { flexGrow: 1 }
});

export default Dialog;
