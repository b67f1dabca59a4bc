/** Morning is 05–12, afternoon 12–17 and evening 17–05. */
export const partOfHour = (hour) => {
  if (hour >= 5 && hour < 12) return "morning";
  return hour >= 12 && hour < 17 ? "afternoon" : "evening";
};

export const prefersHour = ({ preferredPart }, hour) =>
  preferredPart === "any" || preferredPart === partOfHour(hour);
