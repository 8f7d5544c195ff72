import { Redirect } from "expo-router";
import { useSelector } from "react-redux";

import { selectPhase } from "@/away/monitoringStatus";
import Dashboard from "@/components/Dashboard/Dashboard";
import MainHome from "@/components/Remote/MainHome";
import Setup from "@/components/Setup/Setup";
import { selectRole } from "@/state/profileSlice";

const BY_ROLE = { sub: Dashboard, main: MainHome };

const FirstScreen = () => {
    const role = useSelector(selectRole);
    const away = useSelector(selectPhase) !== "idle";
    const Component = BY_ROLE[role] ?? Setup;
    return role === "sub" && away ? <Redirect href="/away" /> : <Component />;
};

export default FirstScreen;
