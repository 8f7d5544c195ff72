import ShortcutSteps from "@/components/Shortcuts/ShortcutSteps";

export default function Page() {
    return <ShortcutSteps />;
}
