const KeepAwakeRow = () => null;

export default KeepAwakeRow;
