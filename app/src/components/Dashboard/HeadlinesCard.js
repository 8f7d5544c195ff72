import Label from "@/components/Common/Label";
import { useHeadlines } from "@/hooks/useHeadlines";
import { type } from "@/theme";

import Card from "./Card";
import { rowsThatFit } from "./rows";

const LINES = 2;
const ERROR_LINES = 3;

const HeadlinesCard = ({ inView, height }) => {
    const { url, headlines, error } = useHeadlines(inView);

    if (!headlines?.length) {
        const note = url ? error?.message : "Add a news feed in Settings.";
        const waiting = url && !headlines && !error;
        return (
            <Card
                title="Headlines"
                message={waiting ? "Loading…" : "No headlines"}
                note={note}
            />
        );
    }
    const room = error ? height - (ERROR_LINES - 1) * type.small.lineHeight : height;
    const rows = rowsThatFit(room, LINES * type.body.lineHeight);
    return (
        <Card title="Headlines" note={error?.message}>
            {headlines.slice(0, rows).map(({ title }, index) => (
                <Label key={index} numberOfLines={LINES}>
                    {title}
                </Label>
            ))}
        </Card>
    );
};

export default HeadlinesCard;
