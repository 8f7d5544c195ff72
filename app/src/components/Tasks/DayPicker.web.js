import { FONT, RADIUS, TOUCH, colors, space, type } from "@/theme";

/** The browser's date picker. Its value is empty while a date is half typed. */
const DayPicker = ({ label, day, onChange }) => (
    <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        defaultValue={day}
        onChange={({ target }) => target.value && onChange(target.value)}
        onBlur={({ target }) => target.value || onChange(null)}
        style={style}
    />
);

const style = {
    height: TOUCH,
    padding: `0 ${space.md}px`,
    border: 0,
    borderRadius: RADIUS,
    background: colors.control,
    color: colors.text,
    colorScheme: "dark",
    fontFamily: FONT,
    fontSize: type.body.fontSize
};

export default DayPicker;
