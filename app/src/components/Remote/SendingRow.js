import { useSelector } from "react-redux";

import SwitchRow from "@/components/Common/SwitchRow";
import Warning from "@/components/Common/Warning";
import { useSetting } from "@/hooks/useSetting";
import { isCutOff, selectIsOffUnsent } from "@/state/connectionSlice";
import { selectRole } from "@/state/profileSlice";

const HINTS = {
    on: "Photos go through your server at once, and a clip when you ask for it.",
    off: "Nothing about events leaves the sub phone. Turning this on also sends the photos that it holds now.",
    unsent: "Telling the server…"
};

const UNHEARD = {
    main: "The server has not heard that sending is off, so the sub phone may still be sending.",
    sub: "This phone has stopped sending, but the server and the main phone have not heard yet."
};

const SendingRow = () => {
    const [sending, setSending] = useSetting("syncToMain");
    const role = useSelector(selectRole);
    const isOffUnsent = useSelector(selectIsOffUnsent);
    const isCut = useSelector(({ connection }) => isCutOff(connection));
    const offHint = isOffUnsent ? HINTS.unsent : HINTS.off;
    return (
        <>
            <SwitchRow
                label="Send records to main phone"
                hint={sending ? HINTS.on : offHint}
                value={sending}
                onChange={setSending}
            />
            {isOffUnsent && isCut && <Warning>{UNHEARD[role]}</Warning>}
        </>
    );
};

export default SendingRow;
