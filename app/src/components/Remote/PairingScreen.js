import { useSelector } from "react-redux";

import Screen from "@/components/Common/Screen";
import { selectPaired, selectSignedIn } from "@/state/connectionSlice";

import ConnectForm from "./ConnectForm";
import ConnectionWarning from "./ConnectionWarning";
import DisconnectSection from "./DisconnectSection";
import JoinSection from "./JoinSection";
import PairedSection from "./PairedSection";
import PairingCodeSection from "./PairingCodeSection";

const PairingScreen = () => {
    const signedIn = useSelector(selectSignedIn);
    const paired = useSelector(selectPaired);

    return (
        <Screen title="Server and pairing">
            <ConnectionWarning />
            {!signedIn && <ConnectForm />}
            {signedIn && !paired && (
                <>
                    <PairingCodeSection />
                    <JoinSection />
                </>
            )}
            {paired && <PairedSection />}
            {signedIn && <DisconnectSection />}
        </Screen>
    );
};

export default PairingScreen;
