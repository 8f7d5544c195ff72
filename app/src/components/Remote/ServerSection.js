const ServerSection = () => null;

export default ServerSection;
