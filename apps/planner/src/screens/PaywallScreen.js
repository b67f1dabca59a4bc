import { FREE_BLOCKS_PER_DAY } from "@hourkept/engine";
import { selectPlus } from "@hourkept/store";
import { Icon, Notice, Row, Stack, Text, confirmWithToast } from "@hourkept/ui";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import RouteSheet from "../components/app/RouteSheet";
import LegalLinks from "../components/paywall/LegalLinks";
import Offer from "../components/paywall/Offer";
import { dateText } from "../text/times";

const BENEFITS = [
  "As many blocks a day as you like",
  "Every repeating task gets its place",
  "Your blocks stay yours if Plus ends",
];

/** Opens over whatever met the limit, so a draft is still there when it closes. */
const PaywallScreen = ({ route, navigation }) => {
  const fullDate = route.params?.fullDate;
  const plus = useSelector(selectPlus);

  useEffect(() => {
    if (!plus) return;
    navigation.goBack();
    confirmWithToast("Plus is active.");
  }, [plus, navigation]);

  return (
    <RouteSheet title="Hourkept Plus">
      {fullDate && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          title={`${dateText(fullDate)} is full`}
          detail={`The free plan holds ${FREE_BLOCKS_PER_DAY} blocks a day.`}
        />
      )}
      <Text type="headline">Plan without a limit</Text>
      <Stack>
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="checkmark-circle" color="success" />
            <Text grow>{benefit}</Text>
          </Row>
        ))}
      </Stack>
      <Offer />
      <LegalLinks />
    </RouteSheet>
  );
};

export default PaywallScreen;
