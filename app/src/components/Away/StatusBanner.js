const StatusBanner = () => null;

export default StatusBanner;
