import { createHmac } from "node:crypto";

import { Router, json } from "express";
import { z } from "zod";

import { MAX_BYTES } from "../limits.js";
import { toIso } from "../time.js";

const helloBody = z
    .object({ deviceId: z.guid(), challenge: z.string().min(16).max(200) })
    .partial();

/**
 * What a phone asks of an address before it sends a code or its secret there. To a `challenge`,
 * the `proof` shows that this is the server that admitted the phone.
 */
export const helloRoute = ({ devices, now }) =>
    Router().post("/auth/hello", json({ limit: MAX_BYTES.json }), (request, response) => {
        const { deviceId, challenge } = helloBody.parse(request.body ?? {});
        const device = deviceId && challenge && devices.find(deviceId);
        const proof = device
            ? createHmac("sha256", device.secretHash).update(challenge).digest("hex")
            : null;
        response.json({ proof, serverTime: toIso(now()) });
    });
