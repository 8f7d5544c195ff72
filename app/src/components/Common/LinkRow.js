import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { colors } from "@/theme";

import Row from "./Row";
import Touchable from "./Touchable";

const LinkRow = ({ label, hint, href }) => (
    <Touchable label={label} onPress={() => router.navigate(href)}>
        <Row label={label} hint={hint}>
            <ChevronRight size={20} color={colors.muted} />
        </Row>
    </Touchable>
);

export default LinkRow;
