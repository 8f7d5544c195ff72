/** A page cannot ask for Face ID without a registered passkey, so the app asks for a PIN. */
export const USES_PIN = true;

export const canCheckOwner = async () => true;

export const checkOwner = null;
