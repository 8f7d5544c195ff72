import Label from "@/components/Common/Label";
import { useRestlessBlocks } from "@/hooks/useMeter";

const RestlessNote = () =>
    useRestlessBlocks().length > 0 && (
        <Label size="small" tone="muted">
            The hatched area keeps moving, like a curtain. Only a person or a large
            movement there makes an event.
        </Label>
    );

export default RestlessNote;
