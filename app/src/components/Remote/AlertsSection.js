import { useMutation } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { toast } from "sonner-native";

import Button from "@/components/Common/Button";
import Row from "@/components/Common/Row";
import Section from "@/components/Common/Section";
import Warning from "@/components/Common/Warning";
import { MINUTE } from "@/config";
import { useAlerts } from "@/hooks/useAlerts";
import { useNow } from "@/hooks/useNow";
import { selectSignedIn } from "@/state/connectionSlice";
import { api } from "@/sync/client/api";
import { formatMoment } from "@/utils/eventText";
import { showError } from "@/utils/showError";

const SENT =
    "Your server tells you of people, changes of mode and troubles, with no app open.";
const CHANNELS = {
    http: { label: "Alerts go to your receiver", hint: SENT },
    mail: { label: "Alerts go by mail", hint: SENT },
    null: {
        label: "No alerts are set up",
        hint: "Nothing reaches you while this app is closed. Put NOTIFY_URL in the server's .env, then restart it."
    }
};

const AlertsSection = () => {
    const signedIn = useSelector(selectSignedIn);
    const now = useNow(MINUTE);
    const { data: alerts, refetch } = useAlerts();
    const test = useMutation({
        mutationFn: () => api.post("/alerts/test"),
        onSuccess: () => toast.success("The test was sent"),
        onError: showError("The test was not sent"),
        onSettled: () => refetch()
    });
    if (!signedIn || !alerts) return null;

    const { channel, lastFailure, waiting } = alerts;
    return (
        <Section title="Alerts">
            <Row {...CHANNELS[channel]} />
            {lastFailure && (
                <Warning>{`Last failure, ${formatMoment(lastFailure.at, now)}: ${lastFailure.message}${waiting > 0 ? ` ${waiting} waiting to be sent.` : ""}`}</Warning>
            )}
            {channel && (
                <Button
                    label="Send a test"
                    busy={test.isPending}
                    onPress={() => test.mutate()}
                />
            )}
        </Section>
    );
};

export default AlertsSection;
