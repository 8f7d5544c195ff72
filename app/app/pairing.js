import PairingScreen from "@/components/Remote/PairingScreen";

export default function Page() {
    return <PairingScreen />;
}
