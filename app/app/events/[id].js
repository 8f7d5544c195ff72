import EventScreen from "@/components/Events/EventScreen";

export default function Page() {
    return <EventScreen />;
}
