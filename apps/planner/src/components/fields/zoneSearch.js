import { foldText, isZone, sortedBy } from "@hourkept/engine";
import { rawTimeZones } from "@vvo/tzdb";
import { zoneText } from "../../text/times";

const MOST_RESULTS = 12;
const PLACE_NAME =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

const placesIn = ({
  name,
  group,
  mainCities,
  countryName,
  alternativeName,
}) => {
  const cities = [
    ...group.filter((zone) => PLACE_NAME.test(zone)).map(zoneText),
    ...mainCities,
  ];
  const byFoldedName = new Map(
    [zoneText(name), ...cities].map((city) => [foldText(city), city]),
  );
  return [...byFoldedName].map(([folded, city], rank) => ({
    zone: name,
    city,
    folded,
    rank,
    detail: `${countryName} · ${alternativeName}`,
    text: foldText(
      rank
        ? `${city} ${countryName}`
        : `${city} ${countryName} ${alternativeName} ${name}`,
    ),
  }));
};

const PLACES = [
  {
    zone: "UTC",
    city: "UTC",
    folded: "UTC",
    rank: 0,
    detail: "Coordinated Universal Time",
    text: "UTC GMT",
  },
  ...rawTimeZones.filter(({ name }) => PLACE_NAME.test(name)).flatMap(placesIn),
];

/** The places that match a city, a country or a zone's name, best first. */
export const findZones = (query) => {
  const folded = foldText(query);
  const words = folded.split(/[ ,]+/);
  const matches = PLACES.filter(({ text }) =>
    words.every((word) => text.includes(word)),
  );
  return sortedBy(
    matches,
    (place) => !place.folded.startsWith(folded),
    (place) => place.rank,
    (place) => place.folded,
  )
    .slice(0, MOST_RESULTS)
    .filter(({ zone }) => isZone(zone));
};
