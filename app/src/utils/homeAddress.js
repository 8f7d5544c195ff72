const PRIVATE_IPV4 =
    /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
const LOCAL_NAME = /^[^.:]+$|\.local\.?$/;
const ROUTERS_NAME = /\.(localhost|lan|home|internal|home\.arpa)\.?$/;

/** Whether iOS lets an app use plain http at this address. It refuses names such as `nas.lan`. */
export const allowsPlainHttp = (address) => {
    const { hostname } = new URL(address);
    return [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some((kind) => kind.test(hostname));
};

/** Whether an address can be reached only from the home network. */
export const isHomeAddress = (address) =>
    allowsPlainHttp(address) || ROUTERS_NAME.test(new URL(address).hostname);
