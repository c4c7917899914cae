/** A phone works a tick box, a switch or a radio button from an attached keyboard by itself. */
export const onToggleKey = undefined;
