import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { startAwayMode } from "@/away/awayMode";
import { startLeftoverExpiry } from "@/away/leftovers";
import { selectPhase } from "@/away/monitoringStatus";
import { useBattery } from "@/device/battery";
import { ModelHost, modelThread } from "@/device/modelThread";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useSetting } from "@/hooks/useSetting";
import { selectRole } from "@/state/profileSlice";
import { sensorsChanged } from "@/state/sensorsSlice";

import FloatingPreview from "./FloatingPreview";
import { SlotContext } from "./PreviewSlot";
import RefusalDialog from "./RefusalDialog";

/** Runs away mode and holds the camera above all screens, so that no navigation stops them. */
const SensorHost = ({ children }) => {
    const store = useStore();
    const role = useSelector(selectRole);
    const isSub = role === "sub";
    const isMain = role === "main";
    const phase = useSelector(selectPhase);
    const isLighting = useSelector((state) => state.sensors.isLighting);
    const pathname = usePathname();
    const [keepAwake] = useSetting("keepAwake");
    const [slot, setSlot] = useState(null);

    useEffect(
        () => (isMain ? startLeftoverExpiry() : startAwayMode(store)),
        [store, isMain]
    );
    useEffect(() => {
        if (isSub) modelThread.prepare();
    }, [isSub]);

    const screenMayLock = useScreenAwake(isSub && (keepAwake || phase !== "idle"));
    const { level, unplugged } = useBattery();
    useEffect(() => {
        store.dispatch(sensorsChanged({ screenMayLock, battery: { level, unplugged } }));
    }, [store, screenMayLock, level, unplugged]);

    const openAwayScreen = useEffectEvent(() => {
        // The first screen gives way by itself.
        if (pathname === "/" || pathname === "/away") return;
        if (router.canDismiss()) router.dismissAll();
        router.replace("/away");
    });
    useEffect(() => {
        if (phase === "leaving" || phase === "armed") openAwayScreen();
    }, [phase]);

    return (
        <SlotContext value={setSlot}>
            {children}
            {isSub && <FloatingPreview slot={isLighting ? null : slot} />}
            <ModelHost />
            <RefusalDialog />
        </SlotContext>
    );
};

export default SensorHost;
