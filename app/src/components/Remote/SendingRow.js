import SwitchRow from "@/components/Common/SwitchRow";
import { useSetting } from "@/hooks/useSetting";

const SendingRow = () => {
    const [sending, setSending] = useSetting("syncToMain");
    return (
        <SwitchRow
            label="Send records to main phone"
            hint={
                sending
                    ? "Photos go through your server at once, and a clip when you ask for it."
                    : "Nothing about events leaves the sub phone. Turning this on also sends the photos that it holds now."
            }
            value={sending}
            onChange={setSending}
        />
    );
};

export default SendingRow;
