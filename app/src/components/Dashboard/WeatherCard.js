import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { useWeather } from "@/hooks/useWeather";
import { colors, space } from "@/theme";

import Card from "./Card";

const FAILED = "Weather unavailable – retrying";
const NO_SOURCE = "No weather source";

const WeatherCard = ({ inView, now }) => {
    const { signedIn, weather, error } = useWeather(inView, now);
    const hasSource = signedIn && error?.code !== "weatherNotSet";
    const trouble = hasSource ? error && FAILED : NO_SOURCE;

    if (!weather) {
        return (
            <Card
                title="Weather"
                message={trouble ?? "Loading…"}
                note={!hasSource && "Settings says how to set it up."}
            />
        );
    }
    return (
        <Card title="Weather" note={trouble}>
            <View>
                <View style={styles.reading}>
                    <weather.Icon size={48} strokeWidth={1.5} color={colors.text} />
                    <Label size="display">{weather.degrees + weather.unit}</Label>
                </View>
                <Label size="heading">{weather.name}</Label>
                {weather.age && <Label tone="muted">Updated {weather.age}</Label>}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    reading: { flexDirection: "row", alignItems: "center", gap: space.md }
});

export default WeatherCard;
