import Field from "./Field";

/** A field for a web address, which the keyboard must not capitalise or correct. */
const UrlField = (props) => (
    <Field autoCapitalize="none" autoCorrect={false} inputMode="url" {...props} />
);

export default UrlField;
