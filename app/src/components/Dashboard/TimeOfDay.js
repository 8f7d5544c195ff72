import moment from "moment";
import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { useSetting } from "@/hooks/useSetting";
import { useWeather } from "@/hooks/useWeather";
import { colors, space } from "@/theme";
import { formatTime } from "@/utils/time";

/** The clock, `size` points tall, with the temperature and the date. */
const TimeOfDay = ({ inView, now, size }) => {
    const [cards] = useSetting("cards");
    const wanted = cards.includes("weather");
    const { weather } = useWeather(inView && wanted, now);
    const [digits, period] = formatTime(now).split(" ");

    return (
        <View style={styles.corner}>
            {wanted && weather && !weather.age && (
                <View style={styles.temperature}>
                    <Label size="title">{weather.degrees}</Label>
                    <weather.Icon size={26} color={colors.text} />
                </View>
            )}
            <View accessible role="timer" style={styles.time}>
                <Label
                    allowFontScaling={false}
                    style={[styles.digits, { fontSize: size, lineHeight: size * 1.08 }]}
                >
                    {digits}
                </Label>
                {period && (
                    <Label size="heading" allowFontScaling={false}>
                        {period}
                    </Label>
                )}
            </View>
            <Label tone="muted">{moment(now).format("dddd D MMMM")}</Label>
        </View>
    );
};

const styles = StyleSheet.create({
    corner: { alignSelf: "flex-end", alignItems: "flex-end" },
    temperature: { flexDirection: "row", alignItems: "center", gap: space.sm },
    digits: { fontVariant: ["tabular-nums"], letterSpacing: -1 },
    time: { flexDirection: "row", alignItems: "baseline", gap: space.xs }
});

export default TimeOfDay;
