import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useSelector } from "react-redux";

import { testPhone } from "@/away/phoneTest";
import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Screen from "@/components/Common/Screen";
import Warning from "@/components/Common/Warning";
import { PHONE_TEST, SECOND } from "@/config";
import { appState } from "@/device/appState";

import RunningTest from "./RunningTest";
import TestResult from "./TestResult";

const TEST_SEC = Object.values(PHONE_TEST.stepsMs).reduce((sum, ms) => sum + ms) / SECOND;

const PhoneTest = () => {
    const isArmed = useSelector(({ monitor }) => monitor.state === "armed");
    const controller = useRef(null);
    const [step, setStep] = useState("settle");
    const {
        mutate,
        data: result,
        error,
        isPending
    } = useMutation({
        mutationFn: () => {
            controller.current = new AbortController();
            setStep("settle");
            return testPhone({ signal: controller.current.signal, onStep: setStep });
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

    if (isPending)
        return <RunningTest step={step} onStop={() => controller.current?.abort()} />;

    return (
        <Screen title="Test this phone">
            <Label tone="muted">
                Put the phone where it will stand. The test runs the camera and the
                microphone for {TEST_SEC} seconds, as away mode does, and asks you to wave
                and to clap. Nothing is kept.
            </Label>
            {isArmed && <Warning>Disarm first: away mode is using the sensors.</Warning>}
            <Button
                kind="primary"
                label={result ? "Test again" : "Start the test"}
                disabled={isArmed}
                onPress={() => mutate()}
            />
            {result === null && (
                <Warning>The test was interrupted. Start it again.</Warning>
            )}
            {error && <Warning>The test failed: {error.message}</Warning>}
            {result && <TestResult result={result} />}
        </Screen>
    );
};

export default PhoneTest;
