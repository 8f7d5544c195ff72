const AutoSwitchRow = () => null;

export default AutoSwitchRow;
