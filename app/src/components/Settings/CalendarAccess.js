import { useMutation, useQuery } from "@tanstack/react-query";

import Label from "@/components/Common/Label";
import Warning from "@/components/Common/Warning";
import { calendarPermission } from "@/device/calendar";
import { OPEN_SETTINGS, showError } from "@/utils/showError";

/** Offers the way to allow Calendar and Reminders until both are allowed. */
const CalendarAccess = () => {
    // iOS restarts the app when this access changes in its own settings.
    const { data: status, refetch } = useQuery({
        queryKey: ["calendarPermission"],
        queryFn: () => calendarPermission()
    });
    const { mutate: ask } = useMutation({
        mutationFn: () => calendarPermission({ ask: true }),
        onError: showError("The calendar could not be opened"),
        onSettled: () => refetch()
    });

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
            : { label: "Allow Calendar and Reminders", onPress: () => ask() };
    return (
        <Warning action={action}>
            Events need access to Calendar, and reminders need access to Reminders.
        </Warning>
    );
};

export default CalendarAccess;
