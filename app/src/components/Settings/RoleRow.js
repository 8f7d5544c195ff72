import { router } from "expo-router";
import { useDispatch, useSelector } from "react-redux";

import { selectPhase } from "@/away/monitoringStatus";
import ConfirmedButton from "@/components/Common/ConfirmedButton";
import Row from "@/components/Common/Row";
import { selectPaired } from "@/state/connectionSlice";
import { roleChosen, selectRole } from "@/state/profileSlice";

const NAMES = { sub: "Sub phone", main: "Main phone" };
const QUESTION = {
    title: "Change this phone's role?",
    message:
        "Setup runs again. Tasks, settings and events stay on this phone, and events still expire after 7 days. A main phone does not detect, and shows only its sub phone's events.",
    confirmLabel: "Run setup"
};

const selectObstacle = (state) => {
    if (selectPhase(state) !== "idle") {
        return "Disarm away mode to change the role.";
    }
    return selectPaired(state) ? "Unpair the phones to change the role." : null;
};

const RoleRow = () => {
    const dispatch = useDispatch();
    const role = useSelector(selectRole);
    const obstacle = useSelector(selectObstacle);

    const restartSetup = () => {
        router.dismissTo("/");
        dispatch(roleChosen(null));
    };

    return (
        <Row label={NAMES[role]} hint={obstacle}>
            <ConfirmedButton
                label="Change role"
                disabled={Boolean(obstacle)}
                question={QUESTION}
                action={restartSetup}
                failure="The role is not changed"
            />
        </Row>
    );
};

export default RoleRow;
