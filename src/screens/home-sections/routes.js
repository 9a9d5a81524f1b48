export const HOME_ROUTES = {};
