import EyeOff from "lucide-react-native/icons/eye-off";
import { Pressable, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectIgnoredCells, selectOrientation } from "@/away/monitoringStatus";
import { useSetting } from "@/hooks/useSetting";
import { colors } from "@/theme";

import MovedCells from "./MovedCells";
import RestlessAreas from "./RestlessAreas";
import { CELLS, placeOf } from "./cells";

/** Marks the ignored cells on the preview. While "editing", a tap on any cell toggles it. */
const CellGrid = ({ mode }) => {
    const orientation = useSelector(selectOrientation);
    const ignored = useSelector(selectIgnoredCells);
    const [byOrientation, setByOrientation] = useSetting("ignoredCells");
    const editing = mode === "editing";

    const toggle = (cell) => {
        const next = CELLS.filter((each) => ignored.includes(each) !== (each === cell));
        setByOrientation({ ...byOrientation, [orientation]: next });
    };

    const draw = (cell) => {
        const { row, column, style } = placeOf(cell, orientation);
        const isIgnored = ignored.includes(cell);
        return (
            <Pressable
                key={cell}
                role="checkbox"
                aria-label={`Ignore row ${row + 1}, column ${column + 1}`}
                aria-checked={isIgnored}
                disabled={!editing}
                onPress={() => toggle(cell)}
                style={({ pressed }) => [
                    style,
                    styles.cell,
                    editing && styles.outlined,
                    (isIgnored || pressed) && styles.ignored
                ]}
            >
                {isIgnored && <EyeOff size={14} color={colors.muted} />}
            </Pressable>
        );
    };

    return (
        <View style={StyleSheet.absoluteFill}>
            {mode !== "dimmed" && <MovedCells orientation={orientation} />}
            <RestlessAreas orientation={orientation} />
            {(editing ? CELLS : ignored).map(draw)}
        </View>
    );
};

const styles = StyleSheet.create({
    cell: {
        alignItems: "center",
        justifyContent: "center"
    },
    // A light line beside a dark one shows on any picture.
    outlined: {
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.scrim,
        borderTopColor: colors.muted,
        borderLeftColor: colors.muted
    },
    ignored: { backgroundColor: colors.scrim }
});

export default CellGrid;
