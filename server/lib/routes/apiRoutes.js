import { Router, json } from "express";

import { accessController } from "../controllers/accessController.js";
import { commandController } from "../controllers/commandController.js";
import { eventController } from "../controllers/eventController.js";
import { feedController } from "../controllers/feedController.js";
import { journalController } from "../controllers/journalController.js";
import { CLIP, PHOTO, mediaController } from "../controllers/mediaController.js";
import { stateController } from "../controllers/stateController.js";
import { MAX_BYTES } from "../limits.js";
import { toIso } from "../time.js";
import { limitGuesses, limitUploads, signedIn } from "./guards.js";

/** Every route of the API. docs/reference/server.md describes them. */
export const apiRoutes = (context) => {
    const access = accessController(context);
    const state = stateController(context);
    const commands = commandController(context);
    const events = eventController(context);
    const feeds = feedController(context);
    const journal = journalController(context);
    const media = mediaController(context);

    const either = signedIn(context);
    const main = signedIn(context, "main");
    const sub = signedIn(context, "sub");
    const guesses = limitGuesses((request) =>
        request.route.path === "/auth/session"
            ? access.triesSetupCode(request)
            : request.method === "POST" || Boolean(request.get("Setup-Code"))
    );
    const uploads = limitUploads();
    const { alerts } = context;

    /** Sends what a controller returns, or 204 if that is nothing. */
    const answer = (controller) => async (request, response) => {
        const body = await controller(request, response);
        if (body) response.json({ ...body, serverTime: toIso(context.now()) });
        else response.status(204).end();
    };

    /** The same in one transaction. Files whose rows it deleted go before the answer. */
    const atomic = (controller) =>
        answer(async (request) => {
            const mark = context.media.discardMark();
            const body = context.db.transact(() => controller(request));
            await context.media.removeDiscarded(mark);
            return body;
        });

    return Router()
        .use(json({ limit: MAX_BYTES.json }))
        .post("/auth/session", guesses, atomic(access.signIn))
        .post("/pairing/join", guesses, atomic(access.join))
        .post("/auth/setup-code", guesses, atomic(access.checkSetupCode))
        .post("/pin/reset", main, atomic(access.resetPin))
        .post("/pairing/codes", either, atomic(access.issueCode))
        .put("/devices/:id/heartbeat", either, atomic(access.heartbeat))
        .delete("/devices/:id", either, guesses, atomic(access.unpair))
        .get("/state", either, atomic(state.poll))
        .put("/state", sub, atomic(state.report))
        .get("/settings", either, atomic(state.readSettings))
        .put("/settings", either, atomic(state.mergeSettings))
        .post("/commands", main, atomic(commands.issue))
        .get("/commands", either, atomic(commands.list))
        .put("/commands/:id", sub, atomic(commands.finish))
        .post("/events", sub, atomic(events.save))
        .get("/events", either, atomic(events.list))
        .get("/summary", either, atomic(events.summarise))
        .get("/events/:id/neighbours", either, atomic(events.neighbours))
        .get("/events/:id", either, atomic(events.read))
        .delete("/events/:id", either, atomic(events.remove))
        .put("/events/:id/photos/:index", sub, uploads, answer(media.upload(PHOTO)))
        .get("/events/:id/photos/:index", either, media.download(PHOTO))
        .put("/events/:id/clip", sub, uploads, answer(media.upload(CLIP)))
        .get("/events/:id/clip", either, media.download(CLIP))
        .post("/journal", sub, atomic(journal.record))
        .get("/gaps", either, atomic(journal.listGaps))
        .get(
            "/alerts",
            either,
            answer(({ device }) => alerts.status(device.accountId))
        )
        .post("/alerts/test", either, answer(alerts.sendTest))
        .post("/feed", either, answer(feeds.relay))
        .get("/weather", either, answer(context.weather.current));
};
