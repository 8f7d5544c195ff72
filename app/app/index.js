import FirstScreen from "@/components/Shell/FirstScreen";

export default function Page() {
    return <FirstScreen />;
}
