import { useSelector } from "react-redux";

import Dashboard from "@/components/Dashboard/Dashboard";
import MainHome from "@/components/Remote/MainHome";
import Setup from "@/components/Setup/Setup";
import { selectRole } from "@/state/profileSlice";

const BY_ROLE = { sub: Dashboard, main: MainHome };

const FirstScreen = () => {
    const Component = BY_ROLE[useSelector(selectRole)] ?? Setup;
    return <Component />;
};

export default FirstScreen;
