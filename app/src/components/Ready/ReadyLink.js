import LinkRow from "@/components/Common/LinkRow";

const ReadyLink = () => (
    <LinkRow
        label="Ready to leave?"
        hint="Check what could spoil an absence."
        href="/ready"
    />
);

export default ReadyLink;
