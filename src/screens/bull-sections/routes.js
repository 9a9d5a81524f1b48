export const BULL_ROUTES = {};
