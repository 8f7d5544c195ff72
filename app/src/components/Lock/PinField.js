import Field from "@/components/Common/Field";

const PinField = (props) => (
    <Field secureTextEntry inputMode="numeric" autoComplete="off" {...props} />
);

export default PinField;
