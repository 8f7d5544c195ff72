import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Section from "@/components/Common/Section";
import { useQuickPolls } from "@/hooks/useQuickPolls";
import { requestPairingCode } from "@/sync/client/session";
import { showError } from "@/utils/showError";

const PairingCodeSection = () => {
    const { mutate, reset, data, isPending } = useMutation({
        mutationFn: requestPairingCode,
        onError: showError("There is no pairing code")
    });
    useQuickPolls(Boolean(data));

    useEffect(() => {
        if (!data) return undefined;
        const timer = setTimeout(reset, data.lifetimeMs);
        return () => clearTimeout(timer);
    }, [data, reset]);

    return (
        <Section title="Pair from this phone">
            {data ? (
                <>
                    <Label
                        testID="pairing-code"
                        size="display"
                        selectable
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={styles.code}
                    >
                        {data.code}
                    </Label>
                    <Label tone="muted">
                        Enter it on the other phone, under Settings, Server and pairing.
                        It works once, within 10 minutes.
                    </Label>
                </>
            ) : (
                <>
                    <Label tone="muted">
                        Show a code on one phone, and enter it on the other.
                    </Label>
                    <Button
                        label="Show a pairing code"
                        kind="primary"
                        busy={isPending}
                        onPress={() => mutate()}
                    />
                </>
            )}
        </Section>
    );
};

const styles = StyleSheet.create({
    code: { textAlign: "center" }
});

export default PairingCodeSection;
