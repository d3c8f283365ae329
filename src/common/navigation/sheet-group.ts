/** The routes in this directory of `src/app` are presented as sheets. */
export const SHEET_GROUP = '(sheets)';
