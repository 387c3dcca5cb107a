export const UNIT_OPTIONS = [
  ["us", "US"],
  ["metric", "Metric"],
];
