import PhotoScreen from "@/components/Events/PhotoScreen";

export default function Page() {
    return <PhotoScreen />;
}
