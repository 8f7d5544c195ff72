const DetectionSection = () => null;

export default DetectionSection;
