export const NOT_MEDICAL_STATEMENT =
  'Rallybeat is for teaching only. It is not a medical device and does not diagnose or monitor health.';
