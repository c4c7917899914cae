import { useContext } from 'react';
import { Button } from './Button';
import { OverlayActions, OverlayState } from './overlayContext';
import { SheetFrame } from './SheetFrame';
import { Snackbar } from './Snackbar';
import { Text } from './Text';

function Question({ title, message, confirmLabel = 'OK', cancelLabel = 'Cancel', danger, onAnswer }) {
  const buttons = (
    <>
      <Button kind={danger ? 'destroy' : 'primary'} label={confirmLabel} onPress={() => onAnswer(true)} />
      <Button kind="secondary" label={cancelLabel} onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={() => onAnswer(false)} footer={buttons}>
      {message ? <Text>{message}</Text> : null}
    </SheetFrame>
  );
}

/**
 * Draws the question and the snackbar inside the top sheet, or over the page when none is open.
 * A sheet covers whatever is outside it, and iOS opens a second modal only from within the first.
 */
export function Overlays({ sheet }) {
  const { answer, dismissNotice } = useContext(OverlayActions);
  const { question, notice, topSheet } = useContext(OverlayState);
  if (sheet !== topSheet) return null;
  return (
    <>
      <Snackbar notice={notice} atTop={Boolean(sheet)} onDismiss={dismissNotice} />
      {question && <Question {...question} onAnswer={answer} />}
    </>
  );
}
