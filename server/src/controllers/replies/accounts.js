import { z } from 'zod';
import { out } from '#rules/schemas/common.js';

export const user = z.object({
  id: out.id,
  authId: out.text,
  name: out.text,
  email: out.text,
  verified: out.flag,
  createdAt: out.instant,
});

export const grant = z.object({ token: out.text, refreshToken: out.text.optional(), user });

export const signIn = z.object({
  id: out.id,
  deviceName: out.text,
  createdAt: out.instant,
  lastUsedAt: out.instant,
  current: out.flag,
});
