import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import MapPin from "lucide-react-native/icons/map-pin";
import Mic from "lucide-react-native/icons/mic";

import { calendarPermission } from "@/device/calendar";
import { camera } from "@/device/camera";
import { locationPermission } from "@/device/location";
import { microphone } from "@/device/microphone";
import { notificationPermission } from "@/device/notifications";

/** The two permissions that away mode needs. `without` says what a refusal costs. */
export const SENSOR_ACCESS = [
    {
        name: "Camera",
        icon: Camera,
        hint: "Detects motion, and takes the photos and clips.",
        without:
            "Without the camera, motion is not detected and events have no pictures.",
        permission: camera.permission
    },
    {
        name: "Microphone",
        icon: Mic,
        hint: "Detects sounds that are louder than usual.",
        without: "Without the microphone, sound is not detected.",
        permission: microphone.permission
    }
];

/** The optional permission for the dashboard's schedule. */
export const CALENDAR_ACCESS = {
    name: "Calendar and reminders",
    icon: Calendar,
    hint: "Optional. Puts today's schedule on the dashboard.",
    optional: true,
    permission: calendarPermission
};

/** The two permissions that auto switching needs. */
export const AUTO_SWITCH_ACCESS = [
    {
        name: "Location",
        icon: MapPin,
        hint: "With “Always”, away mode can start when you leave and stop when you return. Your route is never recorded.",
        without: "Without location set to “Always”, away mode cannot switch by itself.",
        permission: locationPermission
    },
    {
        name: "Notifications",
        icon: Bell,
        hint: "Tells you when away mode starts or stops.",
        without: "Without notifications, you see mode changes only inside the app.",
        permission: notificationPermission
    }
];

/** What setup asks for, by role. */
export const ACCESS = {
    sub: [...SENSOR_ACCESS, CALENDAR_ACCESS],
    main: AUTO_SWITCH_ACCESS
};
