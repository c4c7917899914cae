// In this tab, as a browser blocks a new one that opens after a call. The provider sends it back to the result.
export const openCheckout = async (url) => window.location.assign(url);
