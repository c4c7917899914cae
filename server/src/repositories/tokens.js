import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { accessTokens, refreshTokens } from '../db/schema/accounts.js';

export async function addTokens({ db }, { id: signInId, userId }, { tokenHash, expiresAt, refreshHash }) {
  await db.insert(accessTokens).values({ hash: tokenHash, signInId, userId, expiresAt });
  await db.insert(refreshTokens).values({ hash: refreshHash, signInId });
}

export async function findWorkingRefreshToken({ db, now }, hash) {
  const [token] = await db
    .select()
    .from(refreshTokens)
    .where(
      and(eq(refreshTokens.hash, hash), or(isNull(refreshTokens.endsAt), gt(refreshTokens.endsAt, now))),
    );
  return token;
}

export async function endRefreshTokensAt({ db }, signInId, endsAt) {
  await db
    .update(refreshTokens)
    .set({ endsAt })
    .where(and(eq(refreshTokens.signInId, signInId), isNull(refreshTokens.endsAt)));
}

export async function keepRefreshTokenInUse({ db }, hash) {
  await db.update(refreshTokens).set({ used: true, endsAt: null }).where(eq(refreshTokens.hash, hash));
}

export async function deleteEndedTokens({ db, now }) {
  await db.delete(accessTokens).where(lte(accessTokens.expiresAt, now));
  await db.delete(refreshTokens).where(lte(refreshTokens.endsAt, now));
}
