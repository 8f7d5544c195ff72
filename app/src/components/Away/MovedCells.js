import { StyleSheet, View } from "react-native";

import { useMeter } from "@/hooks/useMeter";
import { colors } from "@/theme";

import { placeOf } from "./cells";

const MovedCells = ({ orientation }) =>
    useMeter("motion")?.movedCells.map((cell) => (
        <View
            key={cell}
            testID="moved"
            style={[placeOf(cell, orientation).style, styles.moved]}
        />
    ));

const styles = StyleSheet.create({
    moved: { backgroundColor: colors.warning, opacity: 0.45 }
});

export default MovedCells;
