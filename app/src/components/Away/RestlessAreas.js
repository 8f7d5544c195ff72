import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { blockGrid } from "@/detection/blocks";
import { useRestlessBlocks } from "@/hooks/useMeter";
import { colors } from "@/theme";

/** Hatches the areas that were learnt to keep moving. The preview is a mirror image. */
const RestlessAreas = ({ orientation }) => {
    const blocks = useRestlessBlocks();
    if (blocks.length === 0) return null;

    const { columns, rows } = blockGrid(orientation === "upright");
    const strokes = blocks.map(
        (block) => `M${columns - (block % columns)} ${Math.floor(block / columns)}l-1 1`
    );
    return (
        <Svg
            testID="restless"
            viewBox={`0 0 ${columns} ${rows}`}
            preserveAspectRatio="none"
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
        >
            <Path d={strokes.join("")} stroke={colors.scrim} strokeWidth={0.2} />
            <Path d={strokes.join("")} stroke={colors.muted} strokeWidth={0.08} />
        </Svg>
    );
};

export default memo(RestlessAreas);
