import DeniedWarning from "@/components/Common/DeniedWarning";

/** One warning for all of the `refused` entries of access.js, or nothing. */
const AccessWarning = ({ refused }) =>
    refused.length > 0 && (
        <DeniedWarning>{refused.map(({ without }) => without).join(" ")}</DeniedWarning>
    );

export default AccessWarning;
