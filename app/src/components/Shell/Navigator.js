import { Stack } from "expo-router";

import { colors } from "@/theme";

const OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.ground } };

const Navigator = () => <Stack screenOptions={OPTIONS} />;

export default Navigator;
