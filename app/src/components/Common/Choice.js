import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import Row from "./Row";
import Segments from "./Segments";

/** A setting that is one of a few `options`, each `{ value, label }`. */
const Choice = ({ label, hint, ...props }) => (
    <View style={styles.choice}>
        <Row label={label} hint={hint} />
        <Segments fill label={label} {...props} />
    </View>
);

const styles = StyleSheet.create({
    choice: { gap: space.xs }
});

export default Choice;
