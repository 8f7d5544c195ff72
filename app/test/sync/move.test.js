import { network } from "../support/network.js";
import {
    POLL,
    change,
    detect,
    launch,
    pair,
    pass,
    quiet,
    requests,
    restoreNetwork,
    rig,
    startServer,
    state
} from "./support/rig.js";

const moveTo = async (address) => {
    await require("@/sync/client/move").moveTo(address);
    await quiet();
};

/** The same server by another name. */
const otherAddress = () => rig.server.url.replace("127.0.0.1", "localhost");

const eventIdsOnServer = async () =>
    (await rig.other.call("GET /events")).events.map(({ id }) => id);

afterEach(restoreNetwork);

test("a phone whose address has died moves, stays paired and sends what waited", async () => {
    await pair("sub");
    await change({ syncToMain: true });
    await pass(POLL);
    const { id, partnerId } = state().connection;
    network.shape = ({ url }) => (url.startsWith(rig.server.url) ? "down" : null);
    const event = await detect();
    await pass(POLL);
    expect(await eventIdsOnServer()).toEqual([]);

    await moveTo(otherAddress());
    await pass(POLL);
    expect(await eventIdsOnServer()).toEqual([event.id]);

    await launch();
    await pass(POLL);
    expect(state().connection).toMatchObject({
        id,
        partnerId,
        address: otherAddress(),
        offline: false
    });
});

test("another server is refused, and is sent neither the secret nor the token", async () => {
    await pair("main");
    const stranger = await startServer();
    await expect(moveTo(stranger.url)).rejects.toThrow(/does not know this phone/);
    expect(state().connection.address).toBe(rig.server.url);

    const sent = requests(/./).filter(({ url }) => url.startsWith(stranger.url));
    expect(sent.map(({ line }) => line)).toEqual(["POST /auth/hello"]);
    expect(Object.keys(JSON.parse(sent[0].text))).toEqual(["deviceId", "challenge"]);
    expect(JSON.stringify(sent[0].headers)).not.toMatch(/authorization/i);
});
