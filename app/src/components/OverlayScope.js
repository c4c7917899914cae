import { useContext, useEffect, useState } from 'react';
import { OverlayActions } from './overlayContext';

function createScope(outer, name) {
  let ended = false;
  const tagged = (overlay) => ({ ...overlay, scopes: [scope, ...(overlay?.scopes ?? [])] });
  const scope = {
    ...outer,
    confirm: async (question) => !ended && outer.confirm(tagged(question)),
    snackbar(message, options) {
      // Once a person has gone, nothing more is told of their clubs.
      if (ended && options?.scopes) return;
      outer.snackbar(ended && name ? `${name}: ${message}` : message, tagged(options));
    },
    begin() {
      ended = false;
      return () => {
        ended = true;
        outer.withdraw(scope);
      };
    },
  };
  return scope;
}

/**
 * Goes round a club's screens, or a person's, so that their question and snackbar leave with them.
 * The result of a call that is answered later is still told, under the club's `name`.
 */
export function OverlayScope({ name, children }) {
  const outer = useContext(OverlayActions);
  const [scope] = useState(() => createScope(outer, name));
  useEffect(() => scope.begin(), [scope]);
  return <OverlayActions value={scope}>{children}</OverlayActions>;
}
