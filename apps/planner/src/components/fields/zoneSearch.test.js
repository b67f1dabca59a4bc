import { findZones } from "./zoneSearch";

test.each([
  [" new YORK", "America/New_York"],
  ["sao paulo", "America/Sao_Paulo"],
  ["mumbai", "Asia/Kolkata"],
  ["japan", "Asia/Tokyo"],
  ["Europe/London", "Europe/London"],
  ["utc", "UTC"],
])("%s finds %s first", (query, zone) => {
  expect(findZones(query)[0].zone).toBe(zone);
});
