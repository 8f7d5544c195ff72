import { geoGraticule, geoPath } from "d3-geo";
import { merge, mesh } from "topojson-client";
import world from "world-atlas/countries-110m.json";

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

/** Natural Earth's `land` and `borders`, and a `grid`, as SVG paths that end at `reach` points. */
export const outlinesOf = (view, reach) => {
    const clipped = projectionOf(view)
        .precision(0)
        .clipExtent([
            [-reach, -reach],
            [reach, reach]
        ]);
    const draw = (shape) => geoPath(clipped).digits(1)(shape) ?? "";
    return {
        land: draw(LAND),
        borders: draw(BORDERS),
        grid: draw(gridAround(view, reach))
    };
};
