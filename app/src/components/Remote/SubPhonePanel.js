import { useMutation, useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Warning from "@/components/Common/Warning";
import { SYNC } from "@/config";
import { useNow } from "@/hooks/useNow";
import { useQuickPolls } from "@/hooks/useQuickPolls";
import { issueCommand } from "@/sync/main/commands";
import { SUB_PHONE_QUERY } from "@/sync/main/subPhoneQuery";
import { describeCommand, describeSubPhone } from "@/sync/main/subPhoneStatus";
import { space } from "@/theme";
import { formatMoment } from "@/utils/eventText";
import { showError } from "@/utils/showError";

const LABELS = { arm: "Arm", disarm: "Disarm" };

/** The sub phone's state, with the Arm and Disarm buttons and how their command stands. */
const SubPhonePanel = () => {
    const dispatch = useDispatch();
    const { data: known } = useQuery(SUB_PHONE_QUERY);
    const connection = useSelector((state) => state.connection);
    const now = useNow(SYNC.stateRedrawEveryMs);
    const issue = useMutation({
        mutationFn: (type) => dispatch(issueCommand(type, "remote")),
        onError: showError("The command was not sent")
    });

    const status = describeSubPhone(known, connection, now);
    const progress = describeCommand(connection, now);
    useQuickPolls(
        connection.command?.status === "pending" ||
            Boolean(connection.unconfirmedCommand) ||
            known?.reason === "starting"
    );
    const mainAction = known?.state === "armed" ? "disarm" : "arm";

    return (
        <View style={styles.panel}>
            <View aria-live="polite" style={styles.status}>
                <Label size="small" tone="muted">
                    Sub phone
                </Label>
                <Label role="heading" size="display" tone={status.tone}>
                    {status.title}
                </Label>
                <Label>{status.body}</Label>
                {Boolean(known) && (
                    <Label tone="muted">{`Last seen ${formatMoment(known.lastSeenAt, now)}`}</Label>
                )}
            </View>
            {status.troubles.map(({ title, body }) => (
                <Warning key={title}>{`${title}. ${body}`}</Warning>
            ))}
            {progress && (
                <View role="status" testID="command">
                    <Label tone={progress.tone}>{progress.title}</Label>
                    <Label size="small" tone="muted">
                        {progress.body}
                    </Label>
                </View>
            )}
            <View style={styles.buttons}>
                {Object.entries(LABELS).map(([type, label]) => (
                    <Button
                        key={type}
                        label={label}
                        kind={type === mainAction ? "primary" : "plain"}
                        busy={issue.isPending && issue.variables === type}
                        disabled={issue.isPending}
                        onPress={() => issue.mutate(type)}
                        style={styles.button}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    panel: { flexGrow: 1, gap: space.lg },
    status: { flexGrow: 1, justifyContent: "center", gap: space.xs },
    buttons: { flexDirection: "row", gap: space.md },
    button: { flex: 1 }
});

export default SubPhonePanel;
