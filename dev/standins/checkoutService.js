// Pay gives failed, then pending, then paid, and tells the server nothing.
// In the debugger's console, checkoutStandIn.give('paid') fixes the result, and give(null) goes back to that round.

const RESULTS = ['failed', 'pending', 'paid'];

let tries = 0;
let fixed = null;

globalThis.checkoutStandIn = { give: (status) => (fixed = status) };

export const checkoutServiceFor = () => ({
  startPayment: async () => ({ status: fixed ?? RESULTS[tries++ % RESULTS.length] }),
});
