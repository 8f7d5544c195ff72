import { StyleSheet, View } from "react-native";

import { SENSOR_WORDING } from "@/away/sensorWording";
import Label from "@/components/Common/Label";
import { useMeter } from "@/hooks/useMeter";
import { colors, space } from "@/theme";

// The level at the end of the track. The trigger line is at level 1.
const FULL = 1.5;

const percentOf = (level) =>
    Math.round((100 * Math.min(Math.max(level, 0), FULL)) / FULL);

/** A sensor's live level against its trigger line. */
const Meter = ({ sensor, label, status }) => {
    const reading = useMeter(sensor);
    const level = status === "on" && reading ? reading.level : 0;
    const statusText = SENSOR_WORDING[sensor][status].meter;
    const over = level >= 1;

    return (
        <View
            accessible
            role="progressbar"
            aria-label={`${label} level`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentOf(level)}
            aria-valuetext={statusText}
        >
            <View style={styles.labels}>
                <Label size="small" tone="muted">
                    {label}
                </Label>
                <Label size="small" tone={over ? "warning" : "muted"}>
                    {over ? "Over the line" : statusText}
                </Label>
            </View>
            <View style={styles.track}>
                <View
                    style={[
                        styles.bar,
                        over && styles.over,
                        { width: `${percentOf(level)}%` }
                    ]}
                />
                <View style={styles.line} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    labels: { flexDirection: "row", justifyContent: "space-between" },
    track: {
        height: 6,
        marginVertical: space.sm,
        borderRadius: 3,
        backgroundColor: colors.control
    },
    bar: { height: "100%", borderRadius: 3, backgroundColor: colors.muted },
    over: { backgroundColor: colors.warning },
    line: {
        position: "absolute",
        left: `${percentOf(1)}%`,
        top: -space.xs,
        bottom: -space.xs,
        width: 2,
        backgroundColor: colors.text
    }
});

export default Meter;
