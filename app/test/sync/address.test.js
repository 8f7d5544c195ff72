import { codeInLink, readAddress, readCode } from "@/sync/client/address";
import { isHomeAddress } from "@/utils/homeAddress";

test.each([
    ["192.168.1.20:5000", "http://192.168.1.20:5000"],
    ["  HTTP://Study.local:5000/ \n", "http://study.local:5000"],
    ["１９２．１６８．１．２０：５０００", "http://192.168.1.20:5000"],
    ["http://10.0.0.5:5000/#setup=K7QM-2XPD-99AB", "http://10.0.0.5:5000"],
    ["Open https://10.0.0.5:5443/#setup=K7QM-2XPD-99AB now", "https://10.0.0.5:5443"],
    ["nas:5000", "http://nas:5000"],
    ["[fd00::5]:5000", "http://[fd00::5]:5000"],
    ["study.local:5443", "https://study.local:5443"],
    ["192.168.1.20:5443", "https://192.168.1.20:5443"],
    ["http://192.168.1.20:8080", "http://192.168.1.20:8080"],
    ["nas.lan:5000", "https://nas.lan:5000"],
    ["nas.home.arpa", "https://nas.home.arpa"],
    ["camera.example.org", "https://camera.example.org"],
    ["camera.example.org:443/events", "https://camera.example.org"]
])("the address %j is read as %s", (typed, origin) => {
    expect(readAddress(typed)).toBe(origin);
});

test.each([
    [" ", /Enter the server's address/],
    ["my server", /not an address/],
    ["ftp://nas", /not an address/],
    ["nas:port", /not an address/],
    ...["lan", "home", "internal", "home.arpa"].map((ending) => [
        `http://nas.${ending}:5000`,
        /An iPhone refuses http/
    ]),
    ["http://camera.example.org", /must start with https/],
    ["http://192.168.1.20.example.org", /must start with https/]
])("the address %j is refused with its cause", (typed, message) => {
    expect(() => readAddress(typed)).toThrow(message);
});

test.each([
    ["http://172.16.0.1", true],
    ["http://172.31.9.9", true],
    ["https://nas.home.arpa", true],
    ["http://[::1]:5000", true],
    ["https://172.32.0.1", false],
    ["https://[2001:db8::1]", false],
    ["https://local.example.org", false]
])("%s is a home address: %s", (address, isHome) => {
    expect(isHomeAddress(address)).toBe(isHome);
});

test("a code is the same however it is typed or pasted", () => {
    const link = "http://nas:5000/#setup=K7QM-2XPD";
    for (const typed of [
        "K7QM-2XPD",
        " k7qm 2xpd\n",
        "k7qm—2xpd",
        "Ｋ７ＱＭ－２ＸＰＤ",
        link
    ]) {
        expect(readCode(typed)).toBe("K7QM2XPD");
    }
    expect(codeInLink("nas:5000")).toBe("");
});
