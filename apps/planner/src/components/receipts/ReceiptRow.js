import { selectToday } from "@hourkept/store";
import { SPACE, Touchable } from "@hourkept/ui";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { openSheet } from "../../navigation/navigationRef";
import { dayText } from "../../text/times";
import ReceiptFigures from "./ReceiptFigures";

const ReceiptRow = ({ receipt }) => (
  <Touchable
    style={styles.row}
    onPress={() => openSheet("DayReceipt", { date: receipt.date })}
  >
    <ReceiptFigures
      title={dayText(receipt.date, useSelector(selectToday))}
      receipt={receipt}
    />
  </Touchable>
);

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });

export default ReceiptRow;
