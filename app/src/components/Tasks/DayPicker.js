import DateTimePicker from "@react-native-community/datetimepicker";
import moment from "moment";

import { dayOf } from "@/utils/time";

/** The system's date picker. `day` is like "2027-01-06". */
const DayPicker = ({ label, day, onChange }) => (
    <DateTimePicker
        accessibilityLabel={label}
        mode="date"
        display="compact"
        themeVariant="dark"
        value={moment(day).toDate()}
        onValueChange={(_event, date) => onChange(dayOf(date))}
    />
);

export default DayPicker;
