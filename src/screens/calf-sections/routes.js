export const CALF_ROUTES = {};
