import { useDispatch, useSelector } from "react-redux";

import { arm } from "@/away/arming";
import { selectIsBackingOff } from "@/away/autoResume";
import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import { showError } from "@/utils/showError";

import Banner from "./Banner";
import BannerFigures from "./BannerFigures";

const PausedBanner = () => {
    const dispatch = useDispatch();
    const seconds = useSelector((state) => state.sensors.resumingInSec);
    const isBackingOff = useSelector(selectIsBackingOff);
    const resume = () => dispatch(arm("manual")).catch(showError("Cannot resume"));

    return (
        <Banner
            tone="warning"
            title="Paused – not watching"
            action={<Button kind="primary" label="Resume" onPress={resume} />}
        >
            {seconds !== null && (
                <Label tone="warning">
                    {isBackingOff
                        ? `The app keeps closing, so it resumes in ${seconds} s`
                        : `Resumes in ${seconds} s`}
                </Label>
            )}
            <BannerFigures />
        </Banner>
    );
};

export default PausedBanner;
