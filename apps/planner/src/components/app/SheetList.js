import { SPACE } from "@hourkept/ui";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

const Gap = () => <View style={styles.gap} />;

/** A long list that fills a bare sheet, with room at its end for a toast. */
const SheetList = ({ header, empty, spaced, ...list }) => (
  <FlashList
    ListHeaderComponent={
      header ? <View style={styles.header}>{header}</View> : null
    }
    ListEmptyComponent={empty}
    ItemSeparatorComponent={spaced ? Gap : undefined}
    maintainVisibleContentPosition={{ disabled: true }}
    contentContainerStyle={styles.content}
    {...list}
  />
);

const styles = StyleSheet.create({
  content: { padding: SPACE.md, paddingBottom: 3 * SPACE.xxl },
  header: { paddingBottom: SPACE.md },
  gap: { height: SPACE.md },
});

export default SheetList;
