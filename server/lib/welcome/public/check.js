/** Runs in the welcome page, and finds out whether this phone can reach the server over https. */
const { document } = globalThis;

const TIMEOUT_MS = 6000;

const part = (id) => document.getElementById(id);

const say = (text, isWarning) => {
    part("verdict").textContent = text;
    part("verdict").className = isWarning ? "warning" : "";
};

// A browser tells a page nothing of certificates: an untrusted one just fails the request.
const answers = (address) => {
    const stop = new AbortController();
    setTimeout(() => stop.abort(), TIMEOUT_MS);
    return fetch(`${address}/auth/hello`, { method: "POST", signal: stop.signal }).then(
        (response) => response.ok,
        () => false
    );
};

const check = async () => {
    say("Checking…");
    const { addresses, fingerprint } = await (await fetch("/welcome/server.json")).json();
    part("fingerprint").textContent = fingerprint ?? "";
    for (const step of document.querySelectorAll("[data-certificate]")) {
        step.hidden = !fingerprint;
    }

    const answered = await Promise.all(addresses.map(answers));
    const address = addresses[answered.indexOf(true)];
    part("ready").hidden = !address;
    part("again").hidden = address === addresses[0];
    if (!address) {
        const cause = fingerprint
            ? "This phone does not trust the server yet. Step 3 is easy to miss. If it is done,"
            : `${addresses[0]} did not answer. If its certificate is valid,`;
        const port = new URL(addresses[0]).port || 443;
        return say(
            `${cause} check that the computer's firewall allows port ${port}.`,
            true
        );
    }
    part("continue").href = address;
    part("address").textContent = address;
    if (address === addresses[0]) return say("This phone trusts your server.");
    return say(
        `This phone trusts your server, but cannot find it as ${new URL(addresses[0]).hostname}. Its number works: have the router keep that fixed, and use the computer's link with that number.`,
        true
    );
};

const run = () =>
    check().catch(() => say("The server did not answer. Is it still running?", true));

part("again").addEventListener("click", run);
document.addEventListener("visibilitychange", () => document.hidden || run());
run();
