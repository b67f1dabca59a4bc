import {
  FREE_BLOCKS_PER_DAY,
  blocksPlannedOn,
  findById,
  isLive,
} from "@hourkept/engine";
import { EmptyState, Hint } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import BlockSummary from "../components/blocks/BlockSummary";
import NotPlacedActions from "../components/blocks/NotPlacedActions";
import OutcomeActions from "../components/blocks/OutcomeActions";
import PlanActions from "../components/blocks/PlanActions";
import { useClosingEdit } from "../hooks/useClosingEdit";
import { usePlan, useTask } from "../hooks/usePlan";
import { shownStatusOf } from "../text/statuses";

/** The block as it is now: stored, or a far date's occurrence that is not stored yet. */
const currentVersionOf = (plan, { id, planDate }) =>
  findById(plan.blocks.filter(isLive), id) ??
  findById(blocksPlannedOn(plan, planDate), id);

const BlockScreen = ({ route: { params }, navigation }) => {
  const plan = usePlan();
  const { editAndClose, hasSaved } = useClosingEdit();
  const block =
    currentVersionOf(plan, params.block) ?? (hasSaved() ? params.block : null);
  const task = useTask(block?.taskId);

  if (!block) {
    return (
      <RouteSheet title="Block">
        <EmptyState icon="trash-outline" title="This block was deleted" />
      </RouteSheet>
    );
  }

  const status = shownStatusOf(block, plan.now);
  const shared = { plan, block, task, status };
  const handleOpen = (sheet, more) =>
    navigation.replace(sheet, { block, ...more });
  return (
    <RouteSheet title="Block">
      <BlockSummary
        {...shared}
        onOpenLinked={(linked) => navigation.setParams({ block: linked })}
      />
      {status === "notPlaced" ? (
        <>
          <Hint>
            Its day already has {FREE_BLOCKS_PER_DAY} blocks, the most on the
            free plan.
          </Hint>
          <NotPlacedActions
            block={block}
            onMove={() => handleOpen("BlockEditor", { mode: "edit" })}
          />
        </>
      ) : (
        <OutcomeActions
          block={block}
          status={status}
          now={plan.now}
          onEdit={editAndClose}
          onSkip={() => handleOpen("Skip")}
        />
      )}
      <PlanActions {...shared} onEdit={editAndClose} onOpen={handleOpen} />
    </RouteSheet>
  );
};

export default BlockScreen;
