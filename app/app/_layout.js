import AppRoot from "@/components/Shell/AppRoot";

export default function Layout() {
    return <AppRoot />;
}
