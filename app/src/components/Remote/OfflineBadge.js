const OfflineBadge = () => null;

export default OfflineBadge;
