import { isLive, sortedBy } from "@hourkept/engine";
import { Hint } from "@hourkept/ui";
import { useSelector } from "react-redux";
import RouteSheet from "../components/app/RouteSheet";
import SheetList from "../components/app/SheetList";
import BlockRow from "../components/blocks/BlockRow";

const CountedBlocksScreen = ({ route }) => {
  const byId = useSelector((state) => state.records.blocks);
  const blocks = route.params.blockIds.map((id) => byId[id]).filter(isLive);
  return (
    <RouteSheet bare title="Blocks counted">
      <SheetList
        header={
          <Hint>Tap a block to correct it. The advice follows at once.</Hint>
        }
        data={sortedBy(blocks, (block) => -block.start)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockRow block={item} />}
      />
    </RouteSheet>
  );
};

export default CountedBlocksScreen;
