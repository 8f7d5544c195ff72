import { SYNC } from "@/config";
import { whyUnreachable } from "@/device/reachability.web";

test("a silent site is named as such on Safari 15, which has no AbortSignal.timeout", async () => {
    jest.useFakeTimers();
    AbortSignal.timeout = undefined;
    globalThis.location = { protocol: "https:" };
    globalThis.fetch = () => new Promise(() => {});

    const reason = whyUnreachable("https://feed.example/rss");
    await jest.advanceTimersByTimeAsync(SYNC.timeoutMs);
    expect(await reason).toMatch(/did not answer/);
});
