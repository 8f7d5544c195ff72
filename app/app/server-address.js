import AddressScreen from "@/components/Remote/AddressScreen";

export default function Page() {
    return <AddressScreen />;
}
