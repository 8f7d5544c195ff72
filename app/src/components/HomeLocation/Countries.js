import { geoGraticule, geoPath } from "d3-geo";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { merge, mesh } from "topojson-client";
import world from "world-atlas/countries-110m.json";

import { colors } from "@/theme";

import { TILE_POINTS, projectionOf } from "./viewport";

const LAND = merge(world, world.objects.countries.geometries);
const BORDERS = mesh(world, world.objects.countries, (a, b) => a !== b);

// Far from a coast the grid is all that shows the map moving.
const gridAround = ({ latitude, longitude, zoom }, reachPoints) => {
    const step = 90 / 2 ** Math.floor(zoom);
    const reach = Math.min(180, (360 * reachPoints) / (TILE_POINTS * 2 ** zoom));
    return geoGraticule()
        .extent([
            [longitude - reach, Math.max(-85, latitude - reach)],
            [longitude + reach, Math.min(85, latitude + reach)]
        ])
        .step([step, step])
        .precision(step)();
};

/** Natural Earth's coasts and borders, drawn `reach` points each way from the view's middle. */
const Countries = ({ view, reach }) => {
    const clipped = projectionOf(view)
        .precision(0)
        .clipExtent([
            [-reach, -reach],
            [reach, reach]
        ]);
    const draw = (shape) => geoPath(clipped).digits(1)(shape) ?? "";
    const side = 2 * reach;

    return (
        <Svg
            width={side}
            height={side}
            viewBox={`${-reach} ${-reach} ${side} ${side}`}
            style={[styles.sheet, { left: -reach, top: -reach }]}
        >
            <Path testID="land" d={draw(LAND)} fill={colors.line} />
            <Path d={draw(BORDERS)} fill="none" stroke={colors.muted} strokeWidth={0.5} />
            <Path
                d={draw(gridAround(view, reach))}
                fill="none"
                stroke={colors.line}
                strokeWidth={0.5}
            />
        </Svg>
    );
};

const styles = StyleSheet.create({
    sheet: { position: "absolute" }
});

export default memo(Countries);
