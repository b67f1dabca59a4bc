import Text from "./Text";

/** A quiet line of explanation. */
const Hint = (props) => <Text type="small" color="second" {...props} />;

export default Hint;
