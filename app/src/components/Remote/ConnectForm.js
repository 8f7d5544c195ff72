import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import UrlField from "@/components/Common/UrlField";
import { ownAddress } from "@/device/setupLink";
import { codeInLink, readAddress, readCode } from "@/sync/client/address";
import { meansOffline, syncError } from "@/sync/client/errors";
import { greet } from "@/sync/client/greeting";
import { connect } from "@/sync/client/session";

import CodeField from "./CodeField";
import LocalNetworkWarning from "./LocalNetworkWarning";

const submit = async ({ address, code }) => {
    const origin = readAddress(address);
    if (!readCode(code))
        throw syncError("badCode", "Enter a setup code or a pairing code.");
    await greet(origin);
    await connect(origin, readCode(code));
};

const ConnectForm = () => {
    const lastAddress = useSelector((state) => state.connection.address);
    const [address, setAddress] = useState(lastAddress ?? ownAddress ?? "");
    const [code, setCode] = useState("");
    const { mutate, isPending, error } = useMutation({ mutationFn: submit });

    const changeAddress = (text) => {
        setAddress(text);
        if (codeInLink(text)) setCode(codeInLink(text));
    };
    const send = () => !isPending && mutate({ address, code });
    const isAboutAddress =
        error && (!error.code || error.code === "refused" || meansOffline(error));

    return (
        <>
            <Label tone="muted">
                You run the server yourself, on a computer at home. It prints its link
                when it starts.
            </Label>
            <UrlField
                label="Server address"
                hint="Type the address, or paste the whole link."
                error={isAboutAddress && error.message}
                value={address}
                onChangeText={changeAddress}
                onSubmitEditing={send}
            />
            <LocalNetworkWarning error={error} />
            <CodeField
                label="Code"
                hint="The setup code that the server prints, or a pairing code from your other phone."
                error={!isAboutAddress && error?.message}
                value={code}
                onChangeText={setCode}
                onSubmitEditing={send}
            />
            <Button label="Connect" kind="primary" busy={isPending} onPress={send} />
        </>
    );
};

export default ConnectForm;
