import { selectZone } from "@hourkept/store";
import { Notice } from "@hourkept/ui";
import { useSelector } from "react-redux";
import { useTask } from "../../hooks/usePlan";
import { openSheet } from "../../navigation/navigationRef";
import { moveText } from "../../text/moves";

/** A recommended move, which opens its Explanation. */
const MoveNotice = ({ recommendation, ...rest }) => {
  const { taskId } = recommendation;
  return (
    <Notice
      icon="bulb-outline"
      title={moveText(recommendation, useTask(taskId), useSelector(selectZone))}
      onPress={() => openSheet("Explanation", { taskId })}
      {...rest}
    />
  );
};

export default MoveNotice;
