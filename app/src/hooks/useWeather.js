import { useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";

import { DASHBOARD } from "@/config";
import { useLocales } from "@/device/locale";
import { selectSignedIn } from "@/state/connectionSlice";
import { api } from "@/sync/client/api";
import { PERSISTED } from "@/utils/queryClient";
import { describeWeather } from "@/utils/weather";

const readWeatherCache = async ({ signal }) => {
    const { data } = await api.get("/weather", { signal });
    // The reading's age is known by the server's clock, which may differ from this one.
    const age = Date.parse(data.serverTime) - Date.parse(data.fetchedAt);
    const fetchedAt = new Date(Date.now() - age).toISOString();
    return { tempC: data.tempC, code: data.code, fetchedAt };
};

/**
 * The weather, asked for only while `inView`. `weather` is the last good reading, which
 * outlives failures and restarts, as `describeWeather` gives it.
 */
export const useWeather = (inView, now) => {
    const signedIn = useSelector(selectSignedIn);
    const [{ temperatureUnit }] = useLocales();
    const { data, error } = useQuery({
        ...PERSISTED,
        queryKey: ["weather"],
        queryFn: readWeatherCache,
        enabled: signedIn,
        subscribed: inView,
        staleTime: DASHBOARD.weatherEveryMs,
        refetchInterval: ({ state }) =>
            state.error ? DASHBOARD.weatherRetryMs : DASHBOARD.weatherEveryMs
    });
    const weather = data && describeWeather(data, temperatureUnit, now);
    return { signedIn, weather, error };
};
