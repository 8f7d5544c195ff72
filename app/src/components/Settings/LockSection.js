const LockSection = () => null;

export default LockSection;
