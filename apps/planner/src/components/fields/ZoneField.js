import { selectNow } from "@hourkept/store";
import {
  Button,
  Card,
  Hint,
  ListRow,
  SearchField,
  Spinner,
  Stack,
  Text,
} from "@hourkept/ui";
import { useState } from "react";
import { useSelector } from "react-redux";
import { phoneLocale } from "../../device/locale";
import { lazyModule } from "../../hooks/lazyModule";
import { timeText, zoneText } from "../../text/times";

const { useModule: useZoneSearch } = lazyModule(() => import("./zoneSearch"));

const ZoneField = ({ value, onChange }) => {
  const now = useSelector(selectNow);
  const search = useZoneSearch();
  const [query, setQuery] = useState("");
  const searching = query.trim() !== "";
  const places = searching ? search?.findZones(query) : [];
  const phoneZone = phoneLocale().zone;

  const handlePick = (zone) => {
    onChange(zone);
    setQuery("");
  };

  return (
    <Stack>
      <Card>
        <Text type="label">{zoneText(value)}</Text>
        <Hint>
          It&apos;s {timeText(now, value)} there
          {value === phoneZone && ", as on your phone"}.
        </Hint>
      </Card>
      <SearchField label="Search by city" value={query} onChange={setQuery} />
      {!places && <Spinner label="Loading cities…" />}
      {searching && places?.length === 0 && (
        <Hint>No match. Try the nearest large city, or your country.</Hint>
      )}
      <Stack gap="none">
        {places?.map(({ zone, city, detail }) => (
          <ListRow
            key={zone + city}
            title={city}
            detail={detail}
            onPress={() => handlePick(zone)}
          >
            <Hint>{timeText(now, zone)}</Hint>
          </ListRow>
        ))}
      </Stack>
      {value !== phoneZone && (
        <Button
          kind="plain"
          title={`Use my phone's zone, ${zoneText(phoneZone)}`}
          onPress={() => handlePick(phoneZone)}
        />
      )}
    </Stack>
  );
};

export default ZoneField;
