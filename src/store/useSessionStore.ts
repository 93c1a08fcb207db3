import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Account } from '@/api/generated';
import { zAccount } from '@/api/generated/zod.gen';

import { createCacheOptions } from './createCacheOptions';

const pendingSignInSchema = z.object({
  email: z.string(),
  sentAt: z.number(),
  serverUrl: z.string(),
});

/** The address to which a sign-in code was last sent, when (epoch ms), and by which server. */
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Persisted only by `TokenStorage`, never with the rest of this store. */
  token: string | null;
  sessionId: string | null;
  /** The server that issued the token. An entry of release 1.0.0 has none, which means the default. */
  serverUrl: string | null;
  account: Account | null;
  /** Persisted, because the OS may close the app while the user reads the e-mail. */
  pendingSignIn: PendingSignIn | null;
}

const cacheSchema = z.object({
  sessionId: z.string().nullable(),
  serverUrl: z.string().nullable().default(null),
  account: zAccount.nullable(),
  pendingSignIn: pendingSignInSchema.nullable().default(null),
});

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      status: 'restoring',
      token: null,
      sessionId: null,
      serverUrl: null,
      account: null,
      pendingSignIn: null,
    }),
    createCacheOptions({
      name: 'tepore.session',
      version: 1,
      schema: cacheSchema,
      partialize: ({ sessionId, serverUrl, account, pendingSignIn }: SessionState) => ({
        sessionId,
        serverUrl,
        account,
        pendingSignIn,
      }),
    }),
  ),
);

export function setAccount(account: Account): void {
  useSessionStore.setState({ account });
}
