export const startAfresh = () => window.location.assign('/');
