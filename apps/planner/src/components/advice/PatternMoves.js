import { Hint } from "@hourkept/ui";
import MoveNotice from "./MoveNotice";

/** `moves` is `{own, shared}`: a pattern's moves, and whether another card's answers it too. */
const PatternMoves = ({ moves: { own, shared } }) =>
  own.length ? (
    own.map((move) => <MoveNotice key={move.id} recommendation={move} />)
  ) : (
    <Hint>
      {shared
        ? "A move above helps with this too."
        : "No move qualifies right now."}
    </Hint>
  );

export default PatternMoves;
