import { router } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Confirm from "@/components/Common/Confirm";
import Row from "@/components/Common/Row";
import { selectPaired } from "@/state/linkSlice";
import { roleChosen, selectRole } from "@/state/profileSlice";
import { selectPhase } from "@/state/watchStatus";

const NAMES = { sub: "Sub phone", main: "Main phone" };
const KEPT =
    "Setup runs again. Tasks, settings and events stay on this phone, and events still expire after 7 days. A main phone does not detect, and shows only its sub phone's events.";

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
    const [asking, setAsking] = useState(false);

    const restartSetup = () => {
        setAsking(false);
        router.dismissTo("/");
        dispatch(roleChosen(null));
    };

    return (
        <Row label={NAMES[role]} hint={obstacle}>
            <Button
                label="Change role"
                disabled={Boolean(obstacle)}
                onPress={() => setAsking(true)}
            />
            {asking && !obstacle && (
                <Confirm
                    title="Change this phone's role?"
                    message={KEPT}
                    confirmLabel="Run setup"
                    onConfirm={restartSetup}
                    onCancel={() => setAsking(false)}
                />
            )}
        </Row>
    );
};

export default RoleRow;
