import { Button } from "@hourkept/ui";
import { openSheet } from "../../navigation/navigationRef";
import { countOf } from "../../text/words";

/** Opens the blocks behind a figure. */
const CountedButton = ({ blockIds }) => (
  <Button
    kind="plain"
    title={`See the ${countOf(blockIds.length, "block")} counted`}
    onPress={() => openSheet("CountedBlocks", { blockIds })}
  />
);

export default CountedButton;
