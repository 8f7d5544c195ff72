import { ScrollView, StyleSheet, View } from "react-native";

import Screen from "@/components/Common/Screen";
import { space } from "@/theme";

/** A page of setup, whose `buttons` stay in view while the rest scrolls. */
const Step = ({ title, onBack, buttons, children }) => (
    <Screen title={title} onBack={onBack} scroll={false}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <View style={styles.buttons}>{buttons}</View>
    </Screen>
);

const styles = StyleSheet.create({
    content: { gap: space.lg, paddingTop: space.sm },
    buttons: { gap: space.sm, paddingVertical: space.md }
});

export default Step;
