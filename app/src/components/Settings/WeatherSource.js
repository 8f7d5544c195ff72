import { useIsFocused } from "expo-router";

import Label from "@/components/Common/Label";
import { useWeather } from "@/hooks/useWeather";

/** Says why there is no weather. The server's own message names what to set. */
const WeatherSource = () => {
    const { signedIn, error } = useWeather(useIsFocused(), 0);
    if (signedIn && !error) return null;
    return (
        <Label size="small" tone="muted">
            {signedIn
                ? error.message
                : "Weather comes from your server. Connect to it below."}
        </Label>
    );
};

export default WeatherSource;
