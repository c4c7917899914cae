import { useContext, useEffect, useId } from 'react';
import { OverlayActions } from './overlayContext';
import { Overlays } from './Overlays';
import { SheetFrame } from './SheetFrame';

/**
 * A bottom sheet on a phone and a dialog on a wide screen. Its children scroll between `top` and `footer`.
 * `rows` takes their padding away. `fill` gives a fixed height to a child that scrolls itself, such as a List.
 */
export function Sheet({ visible, ...frame }) {
  const id = useId();
  const { addSheet } = useContext(OverlayActions);
  const open = Boolean(visible);

  useEffect(() => (open ? addSheet(id) : undefined), [open, addSheet, id]);

  return open ? <SheetFrame {...frame} overlays={<Overlays sheet={id} />} /> : null;
}
