import { useWindowDimensions } from "react-native";

/** Whether the window is wider than tall. */
export const useSideways = () => {
    const { width, height } = useWindowDimensions();
    return width > height;
};
