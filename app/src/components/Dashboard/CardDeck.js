import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCards } from "@/hooks/useCards";
import { COLUMN_WIDTH } from "@/theme";

import Rotation from "./Rotation";

/** Gives the chosen cards the room that the clock leaves. */
const CardDeck = (props) => {
    const [cards] = useCards();
    const [size, setSize] = useState(null);

    // A browser reports a covered screen as having no size.
    const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

    return (
        <View testID="deck" onLayout={measure} style={styles.deck}>
            {size && cards.length > 0 && (
                <Rotation key={cards.join()} cards={cards} size={size} {...props} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    deck: { flex: 1, maxWidth: COLUMN_WIDTH }
});

export default CardDeck;
