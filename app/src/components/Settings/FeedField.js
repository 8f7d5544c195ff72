import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import Field from "@/components/Common/Field";
import { headlinesQuery, useHeadlines } from "@/hooks/useHeadlines";
import { useSetting } from "@/hooks/useSetting";
import { space } from "@/theme";
import { readFeedAddress } from "@/utils/feed/address";

/** A new address replaces the old one only once it has been read, so a slip costs nothing. */
const FeedField = () => {
    const queries = useQueryClient();
    const [url, setUrl] = useSetting("feedUrl");
    const [typed, setTyped] = useState(null);
    const { headlines, error: lastError } = useHeadlines(false);

    const saving = useMutation({
        mutationFn: async (text) => {
            if (!text.trim()) return null;
            const address = readFeedAddress(text);
            await queries.fetchQuery(headlinesQuery(address));
            return address;
        },
        onSuccess: (address, text) => {
            setUrl(address);
            setTyped((current) => (current === text ? null : current));
        }
    });
    const text = typed ?? url ?? "";
    const save = () => saving.mutate(text);
    const latest = typed === null && headlines?.[0];

    return (
        <View style={styles.feed}>
            <Field
                label="Headline feed URL"
                placeholder="example.com/feed.xml"
                hint={
                    latest
                        ? `Latest: ${latest.title}`
                        : "The address of an RSS or Atom feed."
                }
                error={(saving.error ?? (typed === null && lastError))?.message}
                value={text}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={(next) => {
                    saving.reset();
                    setTyped(next);
                }}
                onBlur={() => typed !== null && save()}
            />
            {typed !== null && (
                <Button label="Save feed" busy={saving.isPending} onPress={save} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    feed: { gap: space.sm, marginTop: space.sm }
});

export default FeedField;
