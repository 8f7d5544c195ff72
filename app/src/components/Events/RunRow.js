import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";

import { colors } from "@/theme";
import { describeRun } from "@/utils/eventText";

import ListRow from "./ListRow";

/** Stands for a run of events with no person, and opens or closes it. */
const RunRow = ({ run, onToggle }) => {
    const title = describeRun(run);
    const Chevron = run.isOpen ? ChevronUp : ChevronDown;
    return (
        <ListRow
            event={run.events.find(({ label }) => label === "pet") ?? run.events[0]}
            title={title}
            hint={run.isOpen ? "Hide them" : "Show them"}
            label={title}
            aria-expanded={run.isOpen}
            onPress={() => onToggle(run)}
        >
            <Chevron size={20} color={colors.muted} />
        </ListRow>
    );
};

export default RunRow;
