import { Button, Row } from "@hourkept/ui";
import { openSheet } from "../../navigation/navigationRef";

const NotPlacedActions = ({ block, onMove, children }) => (
  <Row wrap>
    <Button grow kind="outline" title="Move" onPress={onMove} />
    {children}
    <Button
      grow
      title="Upgrade"
      onPress={() => openSheet("Paywall", { fullDate: block.planDate })}
    />
  </Row>
);

export default NotPlacedActions;
