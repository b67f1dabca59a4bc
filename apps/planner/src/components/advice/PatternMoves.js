import { Hint } from "@hourkept/ui";
import MoveNotice from "./MoveNotice";

/** A pattern's `own` moves or, with none, the `note` that says why. */
const PatternMoves = ({ moves: { own, note } }) =>
  own.length ? (
    own.map((move) => <MoveNotice key={move.id} recommendation={move} />)
  ) : (
    <Hint>{note}</Hint>
  );

export default PatternMoves;
