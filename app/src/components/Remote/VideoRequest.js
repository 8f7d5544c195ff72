import { useMutation } from "@tanstack/react-query";
import Video from "lucide-react-native/icons/video";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import { requestVideo } from "@/events/remoteEvents";
import { useQuickPolls } from "@/hooks/useQuickPolls";
import { describeFailure } from "@/sync/client/wording";
import { colors, space } from "@/theme";

/** "Request video", then "Requested…" until the sub phone has sent the clip. */
const VideoRequest = ({ event }) => {
    const { mutate, isPending, error } = useMutation({ mutationFn: requestVideo });
    const { videoRequest } = event;
    const isRequested = Boolean(videoRequest) && videoRequest.status !== "failed";
    useQuickPolls(isRequested);

    if (isRequested) {
        return (
            <View style={styles.request}>
                <ActivityIndicator color={colors.muted} />
                <Label tone="muted">Requested…</Label>
            </View>
        );
    }

    const failure = videoRequest && describeFailure(videoRequest);
    const problem = error?.message ?? (failure && `${failure.title}. ${failure.body}`);
    return (
        <View style={styles.request}>
            {Boolean(problem) && (
                <Label role="alert" size="small" tone="danger" style={styles.centred}>
                    {problem}
                </Label>
            )}
            <Button
                label="Request video"
                icon={Video}
                busy={isPending}
                onPress={() => mutate(event)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    request: { alignItems: "center", gap: space.md },
    centred: { textAlign: "center" }
});

export default VideoRequest;
