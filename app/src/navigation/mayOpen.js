export const mayOpen = (route, club) => !route.needs || club.can.includes(route.needs);
