/** The payment adapter for the stand-in provider at `url`. */
export function adapterFor(url) {
  async function call(method, path, body) {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    if (response.ok) return response.json();
    throw Object.assign(new Error(`The card provider answered ${response.status}`), {
      code: response.status,
    });
  }

  return {
    async start(payment) {
      const { id, status, checkoutUrl } = await call('POST', '/charges', payment);
      return { status, providerRef: id, checkoutUrl };
    },
    async check(providerRef) {
      const { status } = await call('GET', `/charges/${providerRef}`);
      return { status };
    },
    async refund(providerRef) {
      await call('POST', `/charges/${providerRef}/refund`);
    },
  };
}
