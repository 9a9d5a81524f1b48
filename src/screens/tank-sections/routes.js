export const TANK_ROUTES = {};
