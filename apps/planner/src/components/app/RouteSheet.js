import { Sheet } from "@hourkept/ui";
import { useNavigation } from "@react-navigation/native";

/** A sheet that closes by leaving its route, once however often it is asked. */
const RouteSheet = (props) => {
  const navigation = useNavigation();
  return (
    <Sheet
      onClose={() => navigation.isFocused() && navigation.goBack()}
      {...props}
    />
  );
};

export default RouteSheet;
