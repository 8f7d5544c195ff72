/** Whether news of home would reach the owner. */
import { isHomeAddress } from "@/utils/homeAddress";

import { GO, fine, problem, unknown } from "./findings";

const sending = ({ connection, syncToMain }) => {
    const topic = "Sending";
    const cost = "so events stay on the sub phone, and go with it if it is taken.";
    if (!connection.partnerId)
        return problem(
            topic,
            `The phones are not paired, ${cost} Pair them.`,
            GO.pairing
        );
    if (!syncToMain)
        return problem(
            topic,
            `Sending is off, ${cost} Turn on “Send records to main phone”.`,
            GO.settings
        );
    if (connection.prompt)
        return problem(
            topic,
            "The server refused this phone. Sign in again.",
            GO.pairing
        );
    if (connection.offline)
        return problem(
            topic,
            "The server is not answering. Check that it runs, and that its address has not changed.",
            GO.address
        );
    if (connection.quotaFull)
        return problem(
            topic,
            "The server is full. Delete events, or raise its QUOTA_MB.",
            GO.events
        );
    return fine(topic, "Events are sent to the main phone.");
};

const alerting = ({ connection, alerts }) => {
    const topic = "Alerts";
    if (!connection.id)
        return problem(topic, "Alerts need your server. Connect to it.", GO.pairing);
    if (!alerts || connection.offline)
        return unknown(topic, "The server has not said whether it sends alerts.");
    if (!alerts.channel)
        return problem(
            topic,
            "Nothing reaches you while the app is closed. Put NOTIFY_URL in the server's .env, then restart it."
        );
    if (alerts.lastFailure)
        return problem(
            topic,
            `An alert failed: ${alerts.lastFailure.message} Check NOTIFY_URL, then send a test.`,
            GO.settings
        );
    return fine(topic, "They are set up. Settings can send a test.");
};

const address = ({ connection, role }) => {
    const topic = "Server address";
    if (!connection.partnerId) return null;
    if (role === "sub")
        return unknown(
            topic,
            "The main phone needs one that works away from home. Open “Ready to leave?” there."
        );
    return isHomeAddress(connection.address)
        ? problem(
              topic,
              `${connection.address} works only at home. Keep your own VPN on while you are away, or move to an outside address.`,
              GO.address
          )
        : fine(
              topic,
              "It is not a home address. To be sure of it, open the app once with Wi-Fi off."
          );
};

/** The findings for `{ role, connection, syncToMain, alerts }`; `alerts` is the server's answer, if any. */
export const serverFindings = (facts) =>
    [sending, alerting, address].map((check) => check(facts)).filter(Boolean);
