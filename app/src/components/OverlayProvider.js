import { useMemo, useRef, useState } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { paperTheme } from '../theme';
import { OverlayActions, OverlayState } from './overlayContext';
import { Overlays } from './Overlays';
import { useNoticeTime } from './Snackbar';

/** Holds the app's one question and one snackbar. It goes inside SafeAreaProvider. */
export function OverlayProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [notice, setNotice] = useState(null);
  const [sheets, setSheets] = useState([]);
  const unanswered = useRef(null);

  const actions = useMemo(() => {
    function answer(agreed) {
      unanswered.current?.resolve(agreed);
      unanswered.current = null;
      setQuestion(null);
    }
    return {
      answer,
      confirm: (asked) =>
        new Promise((resolve) => {
          answer(false);
          unanswered.current = { ...asked, resolve };
          setQuestion(asked);
        }),
      withdraw(scope) {
        const isOfScope = (overlay) => overlay?.scopes?.includes(scope);
        if (isOfScope(unanswered.current)) answer(false);
        setNotice((shown) => (isOfScope(shown) ? null : shown));
      },
      snackbar: (message, options) => setNotice({ message, ...options }),
      dismissNotice: () => setNotice(null),
      addSheet(id) {
        setSheets((open) => [...open, id]);
        return () => setSheets((open) => open.filter((other) => other !== id));
      },
    };
  }, []);
  useNoticeTime(notice, actions.dismissNotice);
  const topSheet = sheets.at(-1);
  const state = useMemo(() => ({ question, notice, topSheet }), [question, notice, topSheet]);

  // PaperProvider would also bring the whole icon font into the web app.
  return (
    <ThemeProvider theme={paperTheme}>
      <OverlayActions value={actions}>
        <OverlayState value={state}>
          {children}
          <Overlays />
        </OverlayState>
      </OverlayActions>
    </ThemeProvider>
  );
}
