import { selectNow, selectZone } from "@hourkept/store";
import { Badge, ListRow } from "@hourkept/ui";
import { useSelector } from "react-redux";
import { useTask } from "../../hooks/usePlan";
import { openSheet } from "../../navigation/navigationRef";
import { STATUSES, shownStatusOf } from "../../text/statuses";
import { momentText } from "../../text/times";
import { titleOf } from "../../text/words";

/** A block in a list, in the zone it was lived in. It opens the Block Sheet. */
const BlockRow = ({ block, detail, footer }) => {
  const now = useSelector(selectNow);
  const accountZone = useSelector(selectZone);
  return (
    <ListRow
      title={titleOf(useTask(block.taskId))}
      detail={detail ?? momentText(block.start, block.timeZone ?? accountZone)}
      footer={footer}
      onPress={() => openSheet("Block", { block })}
    >
      <Badge {...STATUSES[shownStatusOf(block, now)]} />
    </ListRow>
  );
};

export default BlockRow;
