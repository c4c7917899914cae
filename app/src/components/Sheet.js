import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { OverlayActions, OverlayState } from './overlayContext';
import { Overlays } from './Overlays';
import { SheetFrame } from './SheetFrame';

/**
 * A bottom sheet on a phone and a dialog on a wide screen: `visible`, `title`, `subtitle`, `onClose`.
 * Its children scroll between `top` and `footer`, and `rows` takes their padding away.
 * `fill` gives a fixed height to a child that scrolls itself, such as a List.
 */
export function Sheet({ visible, ...frame }) {
  const id = useId();
  const { addSheet } = useContext(OverlayActions);
  const { question, topSheet = id } = useContext(OverlayState);
  const covered = Boolean(question) || topSheet !== id;
  // A link or a push can open another screen at any time. The sheet then waits with its own.
  const open = useIsFocused() && Boolean(visible);

  useEffect(() => (open ? addSheet(id) : undefined), [open, addSheet, id]);

  return open ? <SheetFrame {...frame} covered={covered} overlays={<Overlays sheet={id} />} /> : null;
}
