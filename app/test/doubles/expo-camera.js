// Follows src/CameraView.tsx. The native half is support/phone/captureSession.js.
import { Component } from "react";
import { View } from "react-native";

import { CaptureSession } from "../support/phone/captureSession.js";
import { nativeCallAsync, permissionCalls } from "../support/phone/system.js";

const camera = permissionCalls("camera");
const microphone = permissionCalls("microphone");

// The package has no top-level export of these.
export const Camera = {
    getCameraPermissionsAsync: camera.get,
    requestCameraPermissionsAsync: camera.request,
    getMicrophonePermissionsAsync: microphone.get,
    requestMicrophonePermissionsAsync: microphone.request
};

const RECONFIGURING_PROPS = ["active", "facing", "mode", "mute", "videoQuality"];

export class CameraView extends Component {
    session = null;

    componentDidMount() {
        this.session = new CaptureSession(this);
    }

    componentDidUpdate(before) {
        if (RECONFIGURING_PROPS.some((name) => before[name] !== this.props[name])) {
            this.session.interrupt();
        }
    }

    componentWillUnmount() {
        this.session.close();
        this.session = null;
    }

    /** Resolves to undefined, at once, on a view that is not mounted. */
    async recordAsync(options = {}) {
        const { session, props } = this;
        if (!session) return undefined;
        return nativeCallAsync("camera.record", { options, props }, () =>
            this.session?.record(options)
        );
    }

    stopRecording() {
        const { session } = this;
        if (session) nativeCallAsync("camera.stop", null, () => session.finish());
    }

    render() {
        return <View testID="CameraView" style={this.props.style} />;
    }
}
