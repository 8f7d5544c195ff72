import { useMutation } from "@tanstack/react-query";
import moment from "moment";
import { toast } from "sonner-native";

import Button from "@/components/Common/Button";
import { saveToPhotos } from "@/device/photoLibrary";
import { useMedia } from "@/hooks/useMedia";
import { showError } from "@/utils/showError";

const nameOf = (event, asset) => {
    const ending = asset === event.clip ? ".mp4" : `-${asset.index + 1}.jpg`;
    return `home-camera-${moment(event.detectedAt).format("YYYY-MM-DD-HHmmss")}${ending}`;
};

/** Copies a photo or the clip out of the app. The event still expires. */
const SaveButton = ({ label, event, asset }) => {
    // Opened ahead, because Safari shows its share sheet only straight after a tap.
    const { uri } = useMedia(event, asset);
    const { mutate, isPending } = useMutation({
        mutationFn: () => saveToPhotos({ uri, name: nameOf(event, asset) }),
        onSuccess: (outcome) => outcome && toast(outcome),
        onError: showError("Not saved")
    });

    return (
        <Button label={label} disabled={!uri} busy={isPending} onPress={() => mutate()} />
    );
};

export default SaveButton;
