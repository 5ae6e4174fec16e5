/** The file cannot be used as a venue plan. The message says why, and in which feature. */
export class PlanError extends Error {}
