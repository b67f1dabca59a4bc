import { StyleSheet } from "react-native";
import Icon from "../text/Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, size = 24, color, tone, ...rest }) => (
  <Touchable style={styles.button} {...rest}>
    <Icon name={icon} size={size} color={color} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: "center" } });

export default IconButton;
