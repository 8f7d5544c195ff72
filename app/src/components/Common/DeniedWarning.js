import { OPEN_SETTINGS } from "@/utils/showError";

import Warning from "./Warning";

const IN_A_BROWSER = globalThis.isSecureContext
    ? " Allow it in this browser's settings for the site."
    : " Browsers allow that only over https: open the server's https link.";

/** Says what a refused permission costs, and leads to where it can be allowed. */
const DeniedWarning = ({ children }) => (
    <Warning action={OPEN_SETTINGS}>
        {OPEN_SETTINGS ? children : children + IN_A_BROWSER}
    </Warning>
);

export default DeniedWarning;
