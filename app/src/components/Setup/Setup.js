import { useState } from "react";
import { useDispatch } from "react-redux";

import { roleChosen } from "@/state/profileSlice";

import AccessStep from "./AccessStep";
import NoticeStep from "./NoticeStep";
import RoleStep from "./RoleStep";

/** The role is stored last, so no screen can be reached before the notice is acknowledged. */
const Setup = () => {
    const dispatch = useDispatch();
    const [role, setRole] = useState(null);
    const [acknowledged, setAcknowledged] = useState(false);

    if (!role) return <RoleStep onChoose={setRole} />;
    if (!acknowledged) {
        return (
            <NoticeStep
                onBack={() => setRole(null)}
                onDone={() => setAcknowledged(true)}
            />
        );
    }
    return (
        <AccessStep
            role={role}
            onBack={() => setAcknowledged(false)}
            onDone={() => dispatch(roleChosen(role))}
        />
    );
};

export default Setup;
