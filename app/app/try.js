import TrialScreen from "@/components/Away/TrialScreen";

export default function Page() {
    return <TrialScreen />;
}
