import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";

import { outlinesOf } from "./outlines";

/** The world, drawn `reach` points each way from the view's middle. */
const Countries = ({ view, reach }) => {
    const { land, borders, grid } = outlinesOf(view, reach);
    const side = 2 * reach;

    return (
        <Svg
            width={side}
            height={side}
            viewBox={`${-reach} ${-reach} ${side} ${side}`}
            style={[styles.sheet, { left: -reach, top: -reach }]}
        >
            <Path testID="land" d={land} fill={colors.line} />
            <Path d={borders} fill="none" stroke={colors.muted} strokeWidth={0.5} />
            <Path d={grid} fill="none" stroke={colors.line} strokeWidth={0.5} />
        </Svg>
    );
};

const styles = StyleSheet.create({
    sheet: { position: "absolute" }
});

export default memo(Countries);
