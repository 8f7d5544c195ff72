import { useMutation } from "@tanstack/react-query";
import { toast } from "sonner-native";

import Button from "@/components/Common/Button";
import { saveToPhotos } from "@/device/photoLibrary";
import { bundleNameOf, exportOf } from "@/events/mediaExport";
import { useEventSource } from "@/hooks/useEventSource";
import { showError } from "@/utils/showError";

/** Copies some of an event's photos, or its clip, out of the app. The event still expires. */
const SaveButton = ({ event, assets, ...props }) => {
    const source = useEventSource();
    // They are on show and so already on this phone, which matters: Safari gives its share sheet
    // only shortly after a tap.
    const read = async (asset) =>
        exportOf(event, asset, await source.readMedia(event, asset));
    const { mutate, isPending } = useMutation({
        mutationFn: async () =>
            saveToPhotos(await Promise.all(assets.map(read)), bundleNameOf(event)),
        onSuccess: (outcome) => outcome && toast(outcome),
        onError: showError("Not saved")
    });

    return <Button {...props} busy={isPending} onPress={() => mutate()} />;
};

export default SaveButton;
