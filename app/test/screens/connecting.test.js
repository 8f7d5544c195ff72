import { once } from "node:events";
import { createServer } from "node:http";

import { fireEvent, screen } from "@testing-library/react-native";
import { spawnServer } from "home-camera-server/testing";

import { SECOND } from "@/config";

import { network } from "../support/network.js";
import { phone } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";

const MOST_TURNS = 2000;

let server;
beforeAll(async () => {
    server = await spawnServer();
});
afterAll(() => server.stop());

const connectTo = async (address, shape) => {
    const app = await renderApp({ role: "main", url: "/pairing" });
    Object.assign(network, { log: [], shape });
    await app.perform(() =>
        fireEvent.changeText(
            screen.getByLabelText("Server address"),
            `${address}/#setup=${server.setupCode}`
        )
    );
    await app.press("Connect");
    return app;
};

const shown = async (text) => {
    for (let turn = 0; turn < MOST_TURNS && !screen.queryByText(text); turn++) {
        await phone.advance(network.busy.size > 0 ? 1 : 100);
    }
    return screen.getByText(text);
};

test("a Connect that fails behind the Local Network question goes through once it is allowed", async () => {
    const app = await connectTo(server.url, () => "down");
    await app.setAppState("inactive");
    await phone.advance(30 * SECOND);
    expect(screen.queryByText(/cannot be reached/)).toBeNull();

    network.shape = () => null;
    await app.setAppState("active");
    expect(await shown("Show a pairing code")).toBeOnTheScreen();
});

test("a refusal names the setting, and offers the way there", async () => {
    await connectTo(server.url, () => "down");
    expect(await shown(/Turn on Local Network/)).toBeOnTheScreen();
    expect(
        screen.getByRole("button", { name: "Open system settings" })
    ).toBeOnTheScreen();
});

test("an outside address that fails is not put down to that setting", async () => {
    await connectTo("https://camera.example.org", () => "down");
    expect(await shown(/cannot be reached/)).toBeOnTheScreen();
    expect(screen.queryByText(/Local Network/)).toBeNull();
});

test("the code is not sent to a port that asks for https", async () => {
    const error = {
        code: "unreachable",
        message: "This server takes phones only over https."
    };
    const welcomePort = createServer((request, response) =>
        response
            .writeHead(503, { "Content-Type": "application/json" })
            .end(JSON.stringify({ error }))
    );
    await once(welcomePort.listen(0, "127.0.0.1"), "listening");
    try {
        await connectTo(`http://127.0.0.1:${welcomePort.address().port}`, () => null);
        expect(await shown(error.message)).toBeOnTheScreen();
        expect(network.log.map(({ line, text }) => [line, text])).toEqual([
            ["POST /auth/hello", "{}"]
        ]);
    } finally {
        welcomePort.close();
    }
});
