import NotFound from "@/components/Shell/NotFound";

export default function Page() {
    return <NotFound />;
}
