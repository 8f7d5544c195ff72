import AwayScreen from "@/components/Away/AwayScreen";

export default function Page() {
    return <AwayScreen />;
}
