export const CHUTE_ROUTES = {};
