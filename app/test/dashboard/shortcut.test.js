import { render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import ShortcutRunner from "@/components/Shortcuts/ShortcutRunner";
import { store } from "@/state";
import { disarm } from "@/state/awayMode";
import { armed } from "@/state/monitorSlice";
import { roleChosen } from "@/state/profileSlice";

import { phone } from "../support/phone/index.js";

let mockParams;
jest.mock("expo-router", () => ({
    useLocalSearchParams: () => mockParams,
    router: { canGoBack: () => true, back: () => {} }
}));

const secret = store.getState().profile.shortcutSecret;

const openLink = async (params) => {
    mockParams = params;
    render(
        <Provider store={store}>
            <ShortcutRunner />
        </Provider>
    );
    await phone.advance(1000);
};

beforeEach(() => {
    phone.switchOn();
    store.dispatch(roleChosen("sub"));
});

test("a link that arrives before the app is active arms it then, and only once", async () => {
    phone.setAppState("background");
    await openLink({ command: "arm", secret });
    expect(store.getState().monitor.state).toBe("idle");

    phone.setAppState("active");
    await phone.advance(1000);
    expect(store.getState().monitor).toMatchObject({ state: "armed", changedBy: "siri" });

    store.dispatch(disarm("manual"));
    phone.setAppState("inactive");
    phone.setAppState("active");
    await phone.advance(1000);
    expect(store.getState().monitor.state).toBe("idle");
});

test.each([
    ["no secret", { command: "disarm" }],
    ["another secret", { command: "disarm", secret: "guess" }],
    ["a list of secrets", { command: "disarm", secret: ["guess", secret] }],
    ["an unknown command", { command: "toString", secret }]
])("a link with %s changes nothing", async (_name, params) => {
    store.dispatch(armed("manual"));
    await openLink(params);
    expect(screen.getByText("This link is not from this phone")).toBeOnTheScreen();
    expect(store.getState().monitor).toMatchObject({
        state: "armed",
        changedBy: "manual"
    });
});
