import { AUDIO } from "@/config";

let settling = null;

/**
 * The iPhone's one audio session. A video player switches it to playback in the background, and a
 * microphone that starts meanwhile finds no input.
 */
export const audioSession = {
    /** Call it whenever a player is made, shown, started or stopped. */
    noteTaken: () => {
        const mine = new Promise((resolve) => setTimeout(resolve, AUDIO.handOverMs)).then(
            () => {
                if (settling === mine) settling = null;
            }
        );
        settling = mine;
    },

    /** Resolves when no player is switching the session. */
    settled: async () => {
        while (settling) await settling;
    }
};
