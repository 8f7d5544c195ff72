import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";

import AutoSwitchRow from "@/components/Remote/AutoSwitchRow";
import { store } from "@/state";
import { connectionReset } from "@/state/connectionSlice";
import { settingsChanged } from "@/state/settingsSlice";
import { queryClient } from "@/utils/queryClient";

import { resetServices, services } from "../support/services.js";

jest.useFakeTimers();

const HOME_NETWORK = /cannot reach it once you have left/;

const switchOn = async ({ address, latitude = 51.5, ...answers }) => {
    Object.assign(resetServices(), answers);
    queryClient.clear();
    store.dispatch(connectionReset({ id: "account", partnerId: "sub", address }));
    store.dispatch(settingsChanged({ latitude, longitude: 0, autoSwitch: false }));
    render(
        <Provider store={store}>
            <QueryClientProvider client={queryClient}>
                <AutoSwitchRow />
            </QueryClientProvider>
        </Provider>
    );
    fireEvent.press(await screen.findByRole("switch", { name: "Auto switching" }));
};

const isOn = () => store.getState().settings.autoSwitch;

test("it asks for both permissions, and needs no warning with an outside address", async () => {
    await switchOn({ address: "https://camera.example.org" });
    await waitFor(() => expect(isOn()).toBe(true));
    expect(services).toMatchObject({
        locationAccess: "always",
        notificationAccess: "granted"
    });
    expect(screen.queryByText(HOME_NETWORK)).toBeNull();
});

test("a home-network address is explained", async () => {
    await switchOn({ address: "http://192.168.1.20:5000" });
    expect(await screen.findByText(HOME_NETWORK)).toBeTruthy();
});

test('without "always" it stays off, and says why', async () => {
    await switchOn({
        address: "https://camera.example.org",
        locationAnswer: "whenInUse"
    });
    expect(await screen.findByText(/needs location access set to Always/)).toBeTruthy();
    expect(isOn()).toBe(false);
});

test("without a home it stays off, and says why", async () => {
    await switchOn({ address: "https://camera.example.org", latitude: null });
    expect(await screen.findByText("Set the home location first.")).toBeTruthy();
    expect(isOn()).toBe(false);
});
