import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Text from "../text/Text";

const FieldError = ({ message }) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <Text type="small" color="danger" role="alert">
      {message}
    </Text>
  ) : null;
};

export default FieldError;
