import { useDispatch, useSelector } from "react-redux";

import { settingsChanged } from "@/state/settingsSlice";

/** One setting and its setter, like `useState`. */
export const useSetting = (name) => {
    const dispatch = useDispatch();
    const value = useSelector((state) => state.settings[name]);
    return [value, (next) => dispatch(settingsChanged({ [name]: next }))];
};
