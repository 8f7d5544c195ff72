import "react-native-get-random-values";
// It takes the setup code out of the address before the router reads it.
import "@/device/setupLink";
// iOS may start the app for the geofence alone, so the task is defined before any screen.
import "@/sync/main/geofenceTask";
import "expo-router/entry";
