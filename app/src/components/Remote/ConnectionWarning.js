import { useMutation } from "@tanstack/react-query";
import { shallowEqual, useSelector } from "react-redux";

import Warning from "@/components/Common/Warning";
import { signInAgain } from "@/sync/client/session";
import { describeTrouble } from "@/sync/client/wording";
import { syncNow } from "@/sync/syncCycle";
import { showError } from "@/utils/showError";

/** Why this phone cannot use its server now, with the way out. Nothing when all is well. */
const ConnectionWarning = () => {
    const trouble = useSelector(describeTrouble, shallowEqual);
    const { id, prompt, offline, untoldServers } = useSelector(
        (state) => state.connection
    );
    const mustSignIn = Boolean(id && prompt);
    const { mutate, isPending } = useMutation({
        mutationFn: () => (mustSignIn ? signInAgain().then(syncNow) : syncNow()),
        onError: showError("This phone is not signed in")
    });
    const action = (label) => ({ label, busy: isPending, onPress: () => mutate() });

    if (trouble) {
        return (
            <Warning action={mustSignIn && action("Sign in again")}>
                {trouble.body}
            </Warning>
        );
    }
    if (!id && untoldServers.length > 0) {
        return (
            <Warning>
                The server has not heard yet that this phone disconnected. This phone
                keeps trying while the app is open.
            </Warning>
        );
    }
    if (!offline) return null;
    return (
        <Warning action={action("Try again")}>
            The server is not answering. This phone keeps trying.
        </Warning>
    );
};

export default ConnectionWarning;
