export const PERIOD_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));
