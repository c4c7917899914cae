// In a browser the refresh token is an HttpOnly cookie, which the server sets and clears and no script reads.

export const TOKEN_DELIVERY = { cookie: true };

export const keepRefreshToken = async () => {};

export const refreshProof = async () => TOKEN_DELIVERY;

export const dropRefreshToken = async () => {};
