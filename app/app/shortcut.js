import ShortcutRunner from "@/components/Shortcuts/ShortcutRunner";

export default function Page() {
    return <ShortcutRunner />;
}
