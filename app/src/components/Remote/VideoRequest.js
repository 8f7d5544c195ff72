const VideoRequest = () => null;

export default VideoRequest;
