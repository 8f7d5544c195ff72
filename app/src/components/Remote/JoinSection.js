import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Section from "@/components/Common/Section";
import { readCode } from "@/sync/client/address";
import { join } from "@/sync/client/session";
import { syncNow } from "@/sync/syncCycle";

import CodeField from "./CodeField";

const JoinSection = () => {
    const address = useSelector((state) => state.connection.address);
    const [code, setCode] = useState("");
    const { mutate, isPending, error } = useMutation({
        mutationFn: async () => {
            if (!readCode(code))
                throw new Error("Enter the code that the other phone shows.");
            await join(address, readCode(code));
            await syncNow();
        }
    });
    const send = () => !isPending && mutate();

    return (
        <Section title="Or from the other phone">
            <CodeField
                label="Pairing code"
                error={error?.message}
                value={code}
                onChangeText={setCode}
                onSubmitEditing={send}
            />
            <Button label="Pair" busy={isPending} onPress={send} />
        </Section>
    );
};

export default JoinSection;
