import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "@/components/Common/Button";
import { useMedia } from "@/hooks/useMedia";

import MediaBox from "./MediaBox";

const Photo = ({ event, photo, label, onAspect }) => {
    const { uri, error, retry } = useMedia(event, photo);
    const [damaged, setDamaged] = useState(false);

    return (
        <MediaBox
            busy={!uri && !error}
            message={damaged ? "This photo is damaged." : error?.message}
            style={styles.photo}
        >
            {error && <Button label="Try again" onPress={retry} />}
            {uri && !damaged && (
                <Image
                    accessible
                    accessibilityLabel={label}
                    source={uri}
                    cachePolicy="none"
                    contentFit="contain"
                    draggable={false}
                    onLoad={({ source }) => onAspect(source.width / source.height)}
                    onError={() => setDamaged(true)}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </MediaBox>
    );
};

const styles = StyleSheet.create({
    photo: { flex: 1 }
});

export default Photo;
