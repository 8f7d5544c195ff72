import Cloud from "lucide-react-native/icons/cloud";
import CloudDrizzle from "lucide-react-native/icons/cloud-drizzle";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import CloudHail from "lucide-react-native/icons/cloud-hail";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import Thermometer from "lucide-react-native/icons/thermometer";
import moment from "moment";

import { DASHBOARD } from "@/config";

// WMO codes: the last code of each range, its name, its icon and its icon at night.
const CONDITIONS = [
    [0, "Clear", Sun, Moon],
    [1, "Mostly clear", Sun, Moon],
    [2, "Partly cloudy", CloudSun, CloudMoon],
    [3, "Overcast", Cloud],
    [9, "Haze", CloudFog],
    [12, "Mist", CloudFog],
    [29, "Unsettled", Cloud],
    [35, "Dust storm", CloudFog],
    [39, "Blowing snow", CloudSnow],
    [49, "Fog", CloudFog],
    [55, "Drizzle", CloudDrizzle],
    [57, "Freezing drizzle", CloudHail],
    [65, "Rain", CloudRain],
    [67, "Freezing rain", CloudHail],
    [69, "Sleet", CloudHail],
    [79, "Snow", CloudSnow],
    [82, "Showers", CloudRain],
    [86, "Snow showers", CloudSnow],
    [90, "Hail", CloudHail],
    [99, "Thunderstorm", CloudLightning]
];
const UNKNOWN = [Infinity, "Outside", Thermometer];

/** A WeatherCache as it is shown at `now`. `age` is null until the reading is stale. */
export const describeWeather = ({ tempC, code, fetchedAt }, temperatureUnit, now) => {
    const [, name, dayIcon, nightIcon = dayIcon] =
        CONDITIONS.find(([last]) => code <= last) ?? UNKNOWN;
    const hour = new Date(now).getHours();
    const inFahrenheit = temperatureUnit === "fahrenheit";
    const isStale = now - Date.parse(fetchedAt) > DASHBOARD.weatherStaleMs;
    return {
        name,
        Icon: hour >= 6 && hour < 19 ? dayIcon : nightIcon,
        degrees: `${Math.round(inFahrenheit ? tempC * 1.8 + 32 : tempC)}°`.replace(
            "-",
            "−"
        ),
        unit: inFahrenheit ? "F" : "C",
        age: isStale ? moment(fetchedAt).from(now) : null
    };
};
