import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useSelector } from "react-redux";
import { toast } from "sonner-native";

import { testPhone } from "@/away/phoneTest";
import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Screen from "@/components/Common/Screen";
import Section from "@/components/Common/Section";
import Warning from "@/components/Common/Warning";
import { PHONE_TEST, SECOND } from "@/config";
import { appState } from "@/device/appState";
import { copyText } from "@/device/clipboard";
import { showError } from "@/utils/showError";

const PhoneTest = () => {
    const isArmed = useSelector(({ monitor }) => monitor.state === "armed");
    const controller = useRef(null);
    const {
        mutate,
        data: report,
        error,
        isPending
    } = useMutation({
        mutationFn: () => {
            controller.current = new AbortController();
            return testPhone(controller.current.signal);
        }
    });

    // Arming, leaving the screen and leaving the app each take the sensors away.
    useEffect(() => {
        const abort = () => controller.current?.abort();
        const unsubscribe = appState.subscribe((state) => {
            if (state === "background") abort();
        });
        return () => {
            unsubscribe();
            abort();
        };
    }, [isArmed]);

    const copy = () =>
        copyText(report).then(
            () => toast.success("Report copied"),
            showError("The report was not copied")
        );

    return (
        <Screen title="Test this phone">
            <Label tone="muted">
                Runs the camera and the microphone for {PHONE_TEST.durationMs / SECOND}{" "}
                seconds, as away mode does, and reports how well this phone keeps up.
                Nothing is kept.
            </Label>
            {isArmed && <Warning>Disarm first: away mode is using the sensors.</Warning>}
            <Button
                kind="primary"
                label={isPending ? "Testing…" : "Start the test"}
                busy={isPending}
                disabled={isArmed}
                onPress={() => mutate()}
            />
            {report === null && (
                <Warning>The test was interrupted. Start it again.</Warning>
            )}
            {error && <Warning>The test failed: {error.message}</Warning>}
            {report && (
                <Section title="Report">
                    <Label selectable>{report}</Label>
                    <Button label="Copy the report" onPress={copy} />
                </Section>
            )}
        </Screen>
    );
};

export default PhoneTest;
