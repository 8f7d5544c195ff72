import ReadyScreen from "@/components/Ready/ReadyScreen";

export default function Page() {
    return <ReadyScreen />;
}
