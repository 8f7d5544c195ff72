const Setup = () => null;

export default Setup;
