import { FREE_BLOCKS_PER_DAY, dateAt, todayOf } from "@hourkept/engine";
import { selectEntitlement } from "@hourkept/store";
import { ListRow, Section, Stack } from "@hourkept/ui";
import { Linking } from "react-native";
import { useSelector } from "react-redux";
import { APP_STORE } from "../../device/appStore";
import { openSheet } from "../../navigation/navigationRef";
import { monthDayText } from "../../text/times";
import PurchaseNotice from "../paywall/PurchaseNotice";
import { usePurchase } from "../paywall/usePurchase";

const PlanSection = ({ plan }) => {
  const entitlement = useSelector(selectEntitlement);
  const purchase = usePurchase();
  const paidUntil =
    entitlement?.expiresAt &&
    monthDayText(
      dateAt(entitlement.expiresAt, plan.user.timeZone),
      todayOf(plan),
    );

  return (
    <Stack>
      <Section title="Plan" gap="none">
        {plan.plus ? (
          <ListRow
            icon="star"
            title="Hourkept Plus"
            detail={paidUntil ? `Active until ${paidUntil}` : "Active"}
          />
        ) : (
          <ListRow
            icon="star-outline"
            title="Get Hourkept Plus"
            detail={`You're on the free plan: ${FREE_BLOCKS_PER_DAY} blocks a day`}
            onPress={() => openSheet("Paywall")}
          />
        )}

        <ListRow
          icon="card-outline"
          title="Manage subscription"
          onPress={() => Linking.openURL(APP_STORE.subscriptionsUrl)}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore purchases"
          detail={purchase.running && "Asking the store…"}
          onPress={purchase.handleRestore}
        />
      </Section>
      <PurchaseNotice {...purchase} />
    </Stack>
  );
};

export default PlanSection;
