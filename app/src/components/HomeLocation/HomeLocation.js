import { useMutation } from "@tanstack/react-query";
import { RADIUS_M } from "home-camera-server/contract";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import ConfirmedButton from "@/components/Common/ConfirmedButton";
import Label from "@/components/Common/Label";
import Screen from "@/components/Common/Screen";
import Stepper from "@/components/Common/Stepper";
import { currentPosition } from "@/device/location";
import { settingsChanged } from "@/state/settingsSlice";
import { space } from "@/theme";
import { showError } from "@/utils/showError";

import WorldMap from "./WorldMap";
import { formatPlace, metresPerPoint } from "./viewport";

const WHOLE_WORLD = { latitude: 25, longitude: 0, zoom: 1 };
const HOME_ZOOM = 14;
// A crosshair is placed to within a few points, and the home must lie inside the radius.
const AIM_POINTS = 5;

const REMOVAL = {
    kind: "danger",
    title: "Remove the home location?",
    message: "This phone forgets where home is, and auto switching turns off.",
    confirmLabel: "Remove it"
};

const HomeLocation = () => {
    const dispatch = useDispatch();
    const { latitude, longitude, radiusM } = useSelector((state) => state.settings);
    const home = latitude === null ? null : { latitude, longitude, radiusM };
    const [view, setView] = useState(home ? { ...home, zoom: HOME_ZOOM } : WHOLE_WORLD);
    const { width, height } = useWindowDimensions();
    const sideways = width > height;
    const isCloseEnough = metresPerPoint(view) * AIM_POINTS <= radiusM;

    const save = ({ latitude, longitude }) =>
        dispatch(settingsChanged({ latitude, longitude }));
    const remove = () =>
        dispatch(settingsChanged({ latitude: null, longitude: null, autoSwitch: false }));
    const locating = useMutation({
        mutationFn: () => currentPosition(),
        onError: showError("Your position was not found"),
        onSuccess: (position) => {
            save(position);
            setView({ ...position, zoom: HOME_ZOOM });
        }
    });

    return (
        <Screen title="Home location" scroll={false}>
            <View style={[styles.page, sideways && styles.sideways]}>
                <WorldMap view={view} setView={setView} home={home} />
                <ScrollView
                    style={sideways ? styles.beside : styles.below}
                    contentContainerStyle={styles.controls}
                >
                    <Label role="status" size="small" tone={home ? "text" : "muted"}>
                        {home
                            ? `Home is at ${formatPlace(home)}. It never leaves this phone.`
                            : "The map has no streets, so it is easiest to set this at home. It never leaves this phone."}
                    </Label>
                    <Button
                        kind="primary"
                        icon={LocateFixed}
                        label="Use current position"
                        busy={locating.isPending}
                        onPress={() => locating.mutate()}
                    />
                    <Button
                        label={
                            isCloseEnough
                                ? "Set home at the crosshair"
                                : "Zoom in to set by map"
                        }
                        disabled={!isCloseEnough}
                        onPress={() => save(view)}
                    />
                    <Stepper
                        label="Radius"
                        unit="m"
                        range={RADIUS_M}
                        step={50}
                        value={radiusM}
                        onChange={(next) => dispatch(settingsChanged({ radiusM: next }))}
                    />
                    {home && (
                        <ConfirmedButton
                            label="Remove home"
                            kind="danger"
                            question={REMOVAL}
                            action={remove}
                            failure="The home is not removed"
                        />
                    )}
                </ScrollView>
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    page: { flex: 1, gap: space.md, paddingBottom: space.lg },
    sideways: { flexDirection: "row", gap: space.lg },
    below: { flexGrow: 0, maxHeight: "55%" },
    beside: { flexGrow: 0, width: "44%" },
    controls: { gap: space.md }
});

export default HomeLocation;
