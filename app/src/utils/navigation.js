import { router } from "expo-router";

/** Goes back, or to the first screen when this one was opened by a link. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** The address of an event, whose previous and next are those of this view of the list. */
export const eventHref = (id, view = "all") =>
    `/events/${encodeURIComponent(id)}${view === "all" ? "" : `?view=${view}`}`;

/** Opens a screen from outside any component, as a notice does. */
export const openScreen = (href) => router.navigate(href);
