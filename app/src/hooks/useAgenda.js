import { useQuery } from "@tanstack/react-query";

import { DASHBOARD } from "@/config";
import { readAgenda } from "@/utils/agenda";

/** The `events` and `reminders` of `day`, read only while `inView`. */
export const useAgenda = (inView, day) => {
    const { data, error } = useQuery({
        queryKey: ["agenda", day],
        queryFn: () => readAgenda(day),
        subscribed: inView,
        refetchInterval: DASHBOARD.calendarEveryMs
    });
    return { ...data, error };
};
