import "react-native-get-random-values";
// iOS may start the app for the geofence alone, so the task is defined before any screen.
import "@/sync/geofenceTask";
import "expo-router/entry";
