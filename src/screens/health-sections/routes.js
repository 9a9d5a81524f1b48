export const HEALTH_ROUTES = {};
