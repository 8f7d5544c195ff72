const MainHome = () => null;

export default MainHome;
