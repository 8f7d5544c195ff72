import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import VideoRequest from "@/components/Remote/VideoRequest";
import { selectRole } from "@/state/profileSlice";
import { space } from "@/theme";

import Clip from "./Clip";
import MediaBox from "./MediaBox";
import SaveButton from "./SaveButton";

const FULL_PRE_ROLL_SEC = 4;

const NO_CLIP = {
    noCamera: "No clip: the camera was not running.",
    noSpace: "No clip: the sub phone was short of storage.",
    failed: "No clip: it could not be stored."
};

/** The event's clip, the way to get it, or the reason that there is none. */
const ClipArea = ({ event, shape }) => {
    const isMain = useSelector(selectRole) === "main";
    const { clip, clipStatus } = event;

    if (!clip) {
        if (clipStatus in NO_CLIP) {
            return <MediaBox message={NO_CLIP[clipStatus]} />;
        }
        return isMain ? (
            <MediaBox>
                <VideoRequest event={event} />
            </MediaBox>
        ) : (
            <MediaBox busy message="The clip is being recorded…" />
        );
    }

    const preRoll = Math.round(clip.preRollSec);
    return (
        <>
            <Clip event={event} shape={shape} />
            <View style={styles.controls}>
                <Label size="small" tone="muted" style={styles.caption}>
                    {`${Math.round(clip.durationSec)} s, silent. Detected ${preRoll} s in.`}
                </Label>
                <SaveButton label="Save clip" event={event} assets={[clip]} />
            </View>
            {clip.preRollSec < FULL_PRE_ROLL_SEC && (
                <Label size="small" tone="muted">
                    The camera had only just started, so the clip shows less than usual of
                    what came before.
                </Label>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    controls: { flexDirection: "row", alignItems: "center", gap: space.md },
    caption: { flex: 1 }
});

export default ClipArea;
