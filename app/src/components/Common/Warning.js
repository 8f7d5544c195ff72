import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { colors, space } from "@/theme";

import Button from "./Button";
import Label from "./Label";

/** Something that needs the owner's eye, with an optional `action`: `{ label, onPress }`. */
const Warning = ({ action, children }) => (
    <View style={styles.warning}>
        <View role="alert" style={styles.message}>
            <TriangleAlert size={18} color={colors.warning} />
            <Label size="small" tone="warning" style={styles.text}>
                {children}
            </Label>
        </View>
        {action && <Button {...action} />}
    </View>
);

const styles = StyleSheet.create({
    warning: { gap: space.sm },
    message: { flexDirection: "row", gap: space.sm },
    text: { flex: 1 }
});

export default Warning;
