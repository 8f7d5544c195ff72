import Warning from "@/components/Common/Warning";
import { OPEN_SETTINGS } from "@/utils/showError";

/** Names the permission that may be behind an `error` of `greet`. */
const LocalNetworkWarning = ({ error }) =>
    error?.mayBeRefused ? (
        <Warning action={OPEN_SETTINGS}>
            If the address is right, iOS may be blocking it. Turn on Local Network in this
            app&apos;s system settings, then try again.
        </Warning>
    ) : null;

export default LocalNetworkWarning;
