export const launchAddress = async () => window.location.pathname + window.location.search;

// A browser loads the page again for each link.
export const onLink = () => () => {};
