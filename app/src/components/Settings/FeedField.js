import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import UrlField from "@/components/Common/UrlField";
import { useHeadlines } from "@/hooks/useHeadlines";
import { space } from "@/theme";
import { showError } from "@/utils/showError";

import { saveFeed } from "./saveFeed";

/** A new address replaces the old one only once it has been read, so a slip costs nothing. */
const FeedField = () => {
    const dispatch = useDispatch();
    const [typed, setTyped] = useState(null);
    const { url, headlines, error: lastError } = useHeadlines(false);

    const saving = useMutation({
        mutationFn: (text) => dispatch(saveFeed(text)),
        onSuccess: (isSaved, text) =>
            isSaved && setTyped((current) => (current === text ? null : current))
    });

    // Leaving saves too, and then there is no field to show a failure under.
    const saveOnLeaving = useEffectEvent(() => {
        if (typed === null) return;
        dispatch(saveFeed(typed)).catch(showError("The feed was not saved"));
    });
    useEffect(() => () => saveOnLeaving(), []);

    const text = typed ?? url ?? "";
    const save = () => saving.mutate(text);
    const latest = typed === null && headlines?.[0];

    return (
        <View style={styles.feed}>
            <UrlField
                label="Headline feed URL"
                placeholder="example.com/feed.xml"
                hint={
                    latest
                        ? `Latest: ${latest.title}`
                        : "The address of an RSS or Atom feed."
                }
                error={(saving.error ?? (typed === null && lastError))?.message}
                value={text}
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
