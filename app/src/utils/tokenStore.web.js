// In a browser the refresh token is an HttpOnly cookie, which the server sets and clears and no script reads.
// The token has nowhere as safe, so it stays in memory.

export const TOKEN_DELIVERY = { cookie: true };

export const keepTokens = async () => {};

export const keptToken = async () => null;

export const refreshProof = async () => TOKEN_DELIVERY;

export const dropTokens = async () => {};
