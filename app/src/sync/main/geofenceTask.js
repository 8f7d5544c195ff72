import { geofence } from "@/device/location";

import { onGeofenceReport } from "./geofence";

geofence.define(onGeofenceReport);
