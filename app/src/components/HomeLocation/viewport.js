import { geoMercator } from "d3-geo";

/**
 * A view is `{ latitude, longitude, zoom }`: the place at the middle of the map, which is
 * 256 × 2^zoom points wide. Points count from the middle.
 */

export const ZOOM = { min: 1, max: 16 };
export const TILE_POINTS = 256;

const EQUATOR_M = 40_075_017;
const LAST_LATITUDE = 85;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** The d3 projection from `[longitude, latitude]` to a view's points. */
export const projectionOf = ({ latitude, longitude, zoom }) =>
    geoMercator()
        .rotate([-longitude, 0])
        .center([0, latitude])
        .scale((TILE_POINTS * 2 ** zoom) / (2 * Math.PI))
        .translate([0, 0]);

/** Where `place` lies in a view, as `[x, y]`. */
export const pointOf = (place, view) =>
    projectionOf(view)([place.longitude, place.latitude]);

/** The view after the map is dragged by `dx` and `dy` points. */
export const dragged = (view, dx, dy) => {
    const [longitude, latitude] = projectionOf(view).invert([-dx, -dy]);
    return {
        ...view,
        longitude,
        latitude: clamp(latitude, -LAST_LATITUDE, LAST_LATITUDE)
    };
};

/** The view magnified `factor` times about its middle. */
export const magnified = (view, factor) => ({
    ...view,
    zoom: clamp(view.zoom + Math.log2(factor), ZOOM.min, ZOOM.max)
});

/** The metres that one point covers at `latitude`. */
export const metresPerPoint = ({ latitude, zoom }) =>
    (EQUATOR_M * Math.cos((latitude * Math.PI) / 180)) / (TILE_POINTS * 2 ** zoom);

/** "51.5074° N, 0.1278° W" */
export const formatPlace = ({ latitude, longitude }) => {
    const degrees = (value, sides) =>
        `${Math.abs(value).toFixed(4)}° ${sides[Number(value < 0)]}`;
    return `${degrees(latitude, "NS")}, ${degrees(longitude, "EW")}`;
};
