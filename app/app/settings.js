import Settings from "@/components/Settings/Settings";

export default function Page() {
    return <Settings />;
}
