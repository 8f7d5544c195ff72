import NoticesScreen from "@/components/Remote/NoticesScreen";

export default function Page() {
    return <NoticesScreen />;
}
