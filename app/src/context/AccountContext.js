import { createContext, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useConfirm } from '../components/useConfirm';
import { createAccountStore } from '../services/accountStore';

const Account = createContext(null);
const Connection = createContext(null);
const SignOutWarnings = createContext(null);

export function AccountProvider({ children }) {
  const confirm = useConfirm();
  const [store] = useState(createAccountStore);
  const [warnings] = useState(() => new Set());
  const { ready, user, expired, connection } = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => store.start(), [store]);

  const account = useMemo(() => {
    async function signOut() {
      const message = [...warnings].join('\n\n');
      const question = { title: 'Sign out?', message, confirmLabel: 'Sign out anyway', danger: true };
      if (!message || (await confirm(question))) await store.actions.signOut();
    }
    return { ready, user, expired, ...store.actions, signOut };
  }, [ready, user, expired, store, warnings, confirm]);

  return (
    <Account value={account}>
      <Connection value={connection}>
        <SignOutWarnings value={warnings}>{children}</SignOutWarnings>
      </Connection>
    </Account>
  );
}

/**
 * Gives `user` (null when signed out), `expired` (the last sign-in ended without a sign-out here), and:
 * signIn({ email, password }), register({ name, email, password }), verify({ code }), resend(),
 * forgot({ email }), reset({ email, code, password }), reloadUser(), signOut(), deleteAccount({ password }).
 * The app moves to the right screen by itself after each.
 */
export const useAccount = () => useContext(Account);

/** The signed-in person's `{ userId, request, caches, socket, marks }`, for work that no query hook covers. */
export const useConnection = () => useContext(Connection);

/** While `message` is set, signing out shows it and asks first. */
export function useSignOutWarning(message) {
  const warnings = useContext(SignOutWarnings);
  useEffect(() => {
    if (!message) return undefined;
    warnings.add(message);
    return () => warnings.delete(message);
  }, [message, warnings]);
}
