export const BREEDING_ROUTES = {};
