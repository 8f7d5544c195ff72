import Label from "@/components/Common/Label";
import Warning from "@/components/Common/Warning";
import { CALENDAR_ACCESS } from "@/components/Setup/access";
import { usePermissions } from "@/hooks/usePermissions";
import { OPEN_SETTINGS } from "@/utils/showError";

/** Offers the way to allow Calendar and Reminders until both are allowed. */
const CalendarAccess = () => {
    const [{ [CALENDAR_ACCESS.name]: status }, ask] = usePermissions([CALENDAR_ACCESS]);

    if (!status || status === "granted") return null;
    if (status === "unavailable") {
        return (
            <Label size="small" tone="muted">
                A browser cannot read the calendar or reminders. The iPhone app can.
            </Label>
        );
    }
    const action =
        status === "denied"
            ? OPEN_SETTINGS
            : {
                  label: "Allow Calendar and Reminders",
                  onPress: () => ask(CALENDAR_ACCESS)
              };
    return (
        <Warning action={action}>
            Events need access to Calendar, and reminders need access to Reminders.
        </Warning>
    );
};

export default CalendarAccess;
