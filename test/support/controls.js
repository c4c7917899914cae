/** The roles of everything that a person can press. */
export const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'combobox'];
