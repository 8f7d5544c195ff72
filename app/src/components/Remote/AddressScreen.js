import { useMutation } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";
import { toast } from "sonner-native";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Row from "@/components/Common/Row";
import Screen from "@/components/Common/Screen";
import UrlField from "@/components/Common/UrlField";
import { ownAddress } from "@/device/setupLink";
import { readAddress } from "@/sync/client/address";
import { moveTo } from "@/sync/client/move";
import { syncNow } from "@/sync/syncCycle";
import { goBack } from "@/utils/navigation";

import LocalNetworkWarning from "./LocalNetworkWarning";

const AddressScreen = () => {
    const { id, address } = useSelector((state) => state.connection);
    const [typed, setTyped] = useState("");
    const { mutate, isPending, error } = useMutation({
        mutationFn: async (text) => moveTo(readAddress(text)),
        onSuccess: () => {
            toast.success("This phone uses the new address");
            syncNow();
        }
    });
    if (!id) return <Redirect href="/" />;

    const send = () => !isPending && mutate(typed, { onSuccess: goBack });
    return (
        <Screen title="Move address">
            <Label tone="muted">
                Use this when your server has a new address, or one that also works away
                from home. The phones stay paired, and no event is lost.
            </Label>
            <Row label={address} hint="The address in use now" />
            <UrlField
                label="New address"
                hint={
                    ownAddress
                        ? `Type it, or paste the whole link. Keep opening the app at ${ownAddress}, where this browser holds its data.`
                        : "Type it, or paste the whole link."
                }
                error={error?.message}
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={send}
            />
            <LocalNetworkWarning error={error} />
            <Button label="Move" kind="primary" busy={isPending} onPress={send} />
        </Screen>
    );
};

export default AddressScreen;
