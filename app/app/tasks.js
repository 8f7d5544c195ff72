import Tasks from "@/components/Tasks/Tasks";

export default function Page() {
    return <Tasks />;
}
