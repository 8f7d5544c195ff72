import { CAPTURE } from "@/config";

/** An event's later photos. One stored by release 1.0.0 has no such list. */
export const laterPhotosOf = ({ laterPhotos = [] }) => laterPhotos;

/** An event's three photos, then its later ones. */
export const allPhotosOf = (event) => [...event.photos, ...laterPhotosOf(event)];

/** The event's best photo, or its first until that is known and at hand. */
export const coverOf = (event) =>
    allPhotosOf(event).find(({ index }) => index === event.cover) ??
    allPhotosOf(event)[0];

/** When one of an event's photos was taken, in ms. */
export const takenAt = (event, { index, offsetMs = CAPTURE.photoOffsetsMs[index] }) =>
    Date.parse(event.detectedAt) + offsetMs;
