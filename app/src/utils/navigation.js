import { router } from "expo-router";

/** Goes back, or to the first screen when this one was opened by a link. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));
