import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { useWeather } from "@/hooks/useWeather";
import { colors, space } from "@/theme";

import Card from "./Card";

const FAILED = "Weather unavailable – retrying";

const WeatherCard = ({ inView, now }) => {
    const { signedIn, weather, error } = useWeather(inView, now);

    if (!weather) {
        const needsSetUp = !signedIn || error?.code === "weatherNotSet";
        return (
            <Card
                title="Weather"
                message={signedIn && !error ? "Loading…" : FAILED}
                note={needsSetUp && "Settings says how to set it up."}
            />
        );
    }
    return (
        <Card title="Weather" note={error && FAILED}>
            <View style={styles.reading}>
                <weather.Icon size={48} strokeWidth={1.5} color={colors.text} />
                <Label size="display">{weather.degrees + weather.unit}</Label>
            </View>
            <Label size="heading">{weather.name}</Label>
            {weather.age && <Label tone="muted">Updated {weather.age}</Label>}
        </Card>
    );
};

const styles = StyleSheet.create({
    reading: { flexDirection: "row", alignItems: "center", gap: space.md }
});

export default WeatherCard;
