/**
 * The bundle has this in place of feedsmith's URL helpers (see metro.config.cjs). As they load,
 * they build patterns with look-behind, which throws in Safari before 16.4.
 */
export { parseUrl } from "@/utils/parseUrl";
