import { todayOf, windowStart } from "@hourkept/engine";
import { Button, EmptyState, SPACE, Section, TitleBar } from "@hourkept/ui";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import OverloadCard from "../components/advice/OverloadCard";
import PatternCard from "../components/advice/PatternCard";
import RangeNotice from "../components/app/RangeNotice";
import SyncNotices from "../components/app/SyncNotices";
import HoursChart from "../components/receipts/HoursChart";
import { receiptItems } from "../components/receipts/receiptItems";
import ReceiptRow from "../components/receipts/ReceiptRow";
import ResultCard from "../components/receipts/ResultCard";
import { useEarlierDays } from "../components/receipts/useEarlierDays";
import WeekCard from "../components/receipts/WeekCard";
import { usePlan } from "../hooks/usePlan";

const ITEMS = {
  week: WeekCard,
  heading: Section,
  pattern: PatternCard,
  overload: OverloadCard,
  result: ResultCard,
  hours: HoursChart,
  day: ReceiptRow,
};

const renderItem = ({ item: { type, props } }) => {
  const Item = ITEMS[type];
  return (
    <View style={type === "heading" ? styles.heading : styles.item}>
      <Item {...props} />
    </View>
  );
};

const ReceiptsScreen = () => {
  const plan = usePlan();
  const { from, range, onMore } = useEarlierDays(windowStart(todayOf(plan)));
  const items = useMemo(() => receiptItems(plan, from), [plan, from]);
  const list = useRef(null);
  const firstDay = items.findIndex(({ type }) => type === "day");
  const isEmpty = !onMore && range.status === "whole" && firstDay < 0;

  const footer = (
    <View style={styles.heading}>
      <RangeNotice {...range} />
      {onMore && (
        <Button kind="outline" title="Show earlier days" onPress={onMore} />
      )}
      {isEmpty && (
        <EmptyState
          icon="receipt-outline"
          title="No receipts yet"
          detail="Plan a block and record what happened. Each day gets a receipt here."
        />
      )}
    </View>
  );

  return (
    <>
      <TitleBar title="Receipts" subline="What you planned, and what happened">
        {firstDay > 0 && (
          <Button
            kind="plain"
            icon="arrow-down"
            title="Days"
            label="Jump to the days"
            onPress={() =>
              list.current.scrollToIndex({
                index: firstDay - 1,
                animated: false,
              })
            }
          />
        )}
      </TitleBar>
      <SyncNotices />
      <FlashList
        ref={list}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACE.md, paddingTop: SPACE.sm },
  heading: { paddingTop: SPACE.lg },
  item: { paddingTop: SPACE.sm },
});

export default ReceiptsScreen;
