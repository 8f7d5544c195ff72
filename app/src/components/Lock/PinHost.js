import { useSyncExternalStore } from "react";

import { pinPrompt } from "@/lock/askOwner";

import PinDialog from "./PinDialog";

/** Shows the PIN prompt whenever something asks for it. */
const PinHost = () => {
    const prompt = useSyncExternalStore(pinPrompt.subscribe, pinPrompt.get);
    return prompt && <PinDialog key={prompt.title} {...prompt} />;
};

export default PinHost;
