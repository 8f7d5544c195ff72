const SensorHost = () => null;

export default SensorHost;
