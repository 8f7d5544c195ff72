/** The phone's Language & Region settings. */
export const region = { uses24hourClock: true, temperatureUnit: "celsius" };

export const getCalendars = () => [{ uses24hourClock: region.uses24hourClock }];

export const useLocales = () => [{ temperatureUnit: region.temperatureUnit }];
