const STEPS = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function radioBeside(radio, step) {
  const group = radio.closest('[role=radiogroup]');
  const radios = [...group.querySelectorAll('[role=radio]:not([aria-disabled=true])')];
  return radios.at((radios.indexOf(radio) + step) % radios.length);
}

function chosenBy({ key, currentTarget: control }) {
  if (key === ' ') return control;
  return STEPS[key] && control.getAttribute('role') === 'radio' && radioBeside(control, STEPS[key]);
}

/** Space presses a toggle, and the arrows move through a radio group. React Native for Web does neither. */
export function onToggleKey(event) {
  const chosen = !event.altKey && !event.metaKey && chosenBy(event);
  if (!chosen) return;
  event.preventDefault();
  chosen.focus();
  chosen.click();
}
