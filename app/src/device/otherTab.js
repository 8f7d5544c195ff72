/** iOS runs one copy of the app and gives it every link, so there is nothing to hand over. */

export const takeShortcutLink = () => null;

export const handOver = async () => null;

export const onHandedOver = () => () => {};
