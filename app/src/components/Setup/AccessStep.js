import { useState } from "react";
import { View } from "react-native";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Warning from "@/components/Common/Warning";
import LockRow from "@/components/Lock/LockRow";
import { usePermissions } from "@/hooks/usePermissions";

import AccessWarning from "./AccessWarning";
import IconRow from "./IconRow";
import Step from "./Step";
import { ACCESS } from "./access";

const ANSWERS = {
    granted: { tone: "text", children: "Allowed" },
    denied: { tone: "warning", children: "Not allowed" },
    unavailable: { tone: "muted", children: "Not in a browser" }
};

const AccessStep = ({ role, onBack, onDone }) => {
    const [statuses, ask] = usePermissions(ACCESS[role]);
    const needed = (status) =>
        ACCESS[role].filter(
            ({ name, optional }) => !optional && statuses[name] === status
        );
    const unasked = needed("undetermined");
    const [faults, setFaults] = useState([]);
    const onFault = ({ message }) => setFaults((earlier) => [...earlier, message]);
    const askForAll = async () => {
        setFaults([]);
        for (const entry of unasked) await ask(entry, { onFault });
    };

    const buttons = (
        <>
            {unasked.length > 0 && (
                <Button kind="primary" label="Allow access" onPress={askForAll} />
            )}
            <Button
                kind={unasked.length > 0 ? "plain" : "primary"}
                label="Finish setup"
                onPress={onDone}
            />
        </>
    );

    return (
        <Step title="Permissions" onBack={onBack} buttons={buttons}>
            <View>
                {ACCESS[role].map((entry) => {
                    const { name, icon, hint, optional } = entry;
                    const answer = ANSWERS[statuses[name]];
                    return (
                        <IconRow key={name} icon={icon} label={name} hint={hint}>
                            {answer && <Label size="small" {...answer} />}
                            {optional && statuses[name] === "undetermined" && (
                                <Button label="Allow" onPress={() => ask(entry)} />
                            )}
                        </IconRow>
                    );
                })}
            </View>
            {role === "sub" && <LockRow role={role} />}
            {faults.length > 0 && <Warning>{faults.join(" ")}</Warning>}
            <AccessWarning refused={needed("denied")} />
        </Step>
    );
};

export default AccessStep;
