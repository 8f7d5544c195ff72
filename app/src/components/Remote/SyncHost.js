const SyncHost = () => null;

export default SyncHost;
