import Field from "@/components/Common/Field";

const CodeField = (props) => (
    <Field
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        {...props}
    />
);

export default CodeField;
