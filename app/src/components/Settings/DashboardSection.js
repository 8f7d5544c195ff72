import { CARDS, ROTATE_SEC } from "home-camera-server/contract";
import { View } from "react-native";

import Section from "@/components/Common/Section";
import Stepper from "@/components/Common/Stepper";
import SwitchRow from "@/components/Common/SwitchRow";
import { useCards } from "@/hooks/useCards";
import { useSetting } from "@/hooks/useSetting";

import CalendarAccess from "./CalendarAccess";
import FeedField from "./FeedField";
import KeepAwakeRow from "./KeepAwakeRow";
import WeatherSource from "./WeatherSource";

// Each card's name, and what it needs while it is chosen.
const ROWS = {
    weather: ["Weather", WeatherSource],
    calendar: ["Today's events", CalendarAccess],
    tasks: ["To-dos"],
    headlines: ["Headlines", FeedField]
};

const DashboardSection = () => {
    const [cards, choose] = useCards();
    const [rotateSec, setRotateSec] = useSetting("rotateSec");

    return (
        <Section title="Dashboard">
            <KeepAwakeRow />
            <Stepper
                label="Time for each card"
                unit="s"
                range={ROTATE_SEC}
                step={5}
                value={rotateSec}
                onChange={setRotateSec}
            />
            {CARDS.map((card) => {
                const [label, Needs] = ROWS[card];
                const chosen = cards.includes(card);
                return (
                    <View key={card}>
                        <SwitchRow
                            label={label}
                            value={chosen}
                            onChange={(on) => choose(card, on)}
                        />
                        {chosen && Needs && <Needs />}
                    </View>
                );
            })}
        </Section>
    );
};

export default DashboardSection;
