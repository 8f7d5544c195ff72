import { Redirect, router } from "expo-router";
import { useEffect, useState } from "react";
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
    const [wantsTrial, setWantsTrial] = useState(false);

    // The route exists only once the navigator has been drawn for a sub phone.
    useEffect(() => {
        if (wantsTrial) router.navigate("/try");
    }, [wantsTrial]);

    const Component = BY_ROLE[role];
    if (!Component) return <Setup onTry={() => setWantsTrial(true)} />;
    return role === "sub" && away ? <Redirect href="/away" /> : <Component />;
};

export default FirstScreen;
