import { router } from "expo-router";

import Button from "@/components/Common/Button";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";

const NotFound = () => (
    <Screen title="Home Camera">
        <Placeholder
            title="This link leads nowhere"
            hint="Check it for a typing mistake."
        >
            <Button
                kind="primary"
                label="Go to the first screen"
                onPress={() => router.dismissTo("/")}
            />
        </Placeholder>
    </Screen>
);

export default NotFound;
