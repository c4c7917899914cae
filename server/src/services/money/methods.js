/** The ways in which a club can be paid. */
export const paymentMethods = ({ settings }, club) =>
  [settings.paymentAdapter && 'card', club.paymentInstructions && 'direct'].filter(Boolean);
