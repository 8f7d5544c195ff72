import { View } from "react-native";
import { toast } from "sonner-native";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Section from "@/components/Common/Section";
import { copyText } from "@/device/clipboard";
import { showError } from "@/utils/showError";

/** The verdict and what to do about it, with the figures under them. */
const TestResult = ({ result: { headline, problems, figures } }) => {
    const copy = () =>
        copyText(
            [headline, ...problems.map(({ problem }) => problem), ...figures].join("\n")
        ).then(
            () => toast.success("Report copied"),
            showError("The report was not copied")
        );

    return (
        <>
            <Label
                role="alert"
                size="heading"
                tone={problems.length > 0 ? "warning" : "monitoring"}
            >
                {headline}
            </Label>
            {problems.map(({ problem, remedy }) => (
                <View key={problem}>
                    <Label>{problem}</Label>
                    <Label tone="muted">{remedy}</Label>
                </View>
            ))}
            <Section title="Figures">
                <Label size="small" tone="muted" selectable>
                    {figures.join("\n")}
                </Label>
                <Button label="Copy the report" onPress={copy} />
            </Section>
        </>
    );
};

export default TestResult;
