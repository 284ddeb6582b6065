export const CHECKLIST_ROUTES = {};
