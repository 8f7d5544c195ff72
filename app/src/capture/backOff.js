/** The wait after `count` earlier tries, from a list whose last wait is repeated. */
export const waitAfter = (count, waits) => waits[Math.min(count, waits.length - 1)];
