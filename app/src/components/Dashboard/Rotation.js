import Pause from "lucide-react-native/icons/pause";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";

import { DASHBOARD, SECOND } from "@/config";
import { useSetting } from "@/hooks/useSetting";
import { colors, space } from "@/theme";

import CalendarCard from "./CalendarCard";
import HeadlinesCard from "./HeadlinesCard";
import TodoCard from "./TodoCard";
import WeatherCard from "./WeatherCard";

const BY_NAME = {
    weather: WeatherCard,
    calendar: CalendarCard,
    tasks: TodoCard,
    headlines: HeadlinesCard
};
const DOTS_HEIGHT = 18;
const TIMING = { type: "timing", duration: DASHBOARD.fadeMs };

// One card has gone before the next appears, so their text never overlaps.
const fade = (offset) => {
    "worklet";
    return { opacity: Math.max(0, 1 - 2 * Math.abs(offset)) };
};

/** Fades from card to card while it is in view and not paused. A swipe turns it by hand. */
const Rotation = ({ cards, size, inView, paused, now }) => {
    const [rotateSec] = useSetting("rotateSec");
    const [shown, setShown] = useState(0);
    const turns = cards.length > 1;
    const height = size.height - DOTS_HEIGHT;

    const carousel = useRef(null);
    const running = turns && inView && !paused;

    // The carousel's own autoplay starts its wait again when it is drawn, as it is each minute.
    useEffect(() => {
        if (!running) return;
        const restMs = rotateSec * SECOND - DASHBOARD.fadeMs;
        const timer = setInterval(() => carousel.current.next(), restMs);
        return () => clearInterval(timer);
    }, [running, rotateSec, shown]);

    const renderCard = ({ item }) => {
        const Card = BY_NAME[item];
        return (
            <View aria-hidden={item !== cards[shown]}>
                <Card inView={inView} now={now} height={height} />
            </View>
        );
    };

    return (
        <View style={StyleSheet.absoluteFill}>
            <Carousel
                ref={carousel}
                data={cards}
                renderItem={renderCard}
                loop={turns}
                scrollEnabled={turns}

                animation={TIMING}
                itemAnimation={fade}
                onSnapToItem={setShown}
                style={{ width: size.width, height }}
            />
            {turns && (
                <View style={styles.dots}>
                    {cards.map((card, index) => (
                        <View
                            key={card}
                            style={[styles.dot, index === shown && styles.shown]}
                        />
                    ))}
                    {paused && (
                        <View role="img" aria-label="Cards paused">
                            <Pause size={12} color={colors.muted} fill={colors.muted} />
                        </View>
                    )}
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    dots: {
        height: DOTS_HEIGHT,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm
    },
    dot: {
        width: 5,
        height: 5,
        borderRadius: 3,
        backgroundColor: colors.text,
        opacity: 0.3
    },
    shown: { opacity: 1 }
});

export default Rotation;
