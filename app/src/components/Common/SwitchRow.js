import { Switch, View } from "react-native";

import { DISABLED, colors } from "@/theme";

import Row from "./Row";
import Touchable from "./Touchable";

const TRACK = { false: colors.line, true: colors.muted };

/** The whole row is the switch, since the switch alone is smaller than a thumb. */
const SwitchRow = ({ label, hint, value, onChange, disabled }) => (
    <Touchable
        role="switch"
        label={label}
        aria-checked={value}
        disabled={disabled}
        // The hint says why it is disabled, so only the switch is dimmed.
        disabledStyle={null}
        onPress={() => onChange(!value)}
    >
        <Row label={label} hint={hint}>
            <View aria-hidden inert pointerEvents="none" style={disabled && DISABLED}>
                <Switch
                    value={value}
                    trackColor={TRACK}
                    thumbColor={colors.white}
                    activeThumbColor={colors.white}
                />
            </View>
        </Row>
    </Touchable>
);

export default SwitchRow;
