import EventsScreen from "@/components/Events/EventsScreen";

export default function Page() {
    return <EventsScreen />;
}
