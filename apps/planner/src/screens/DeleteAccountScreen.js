import { deleteAccount } from "@hourkept/store";
import { Button, Notice, PasswordField, Text } from "@hourkept/ui";
import { useDispatch } from "react-redux";
import RouteSheet from "../components/app/RouteSheet";
import { APP_STORE } from "../device/appStore";
import { useFields } from "../hooks/useFields";
import { useJob } from "../hooks/useJob";
import { problemText } from "../text/problems";

const DeleteAccountScreen = () => {
  const dispatch = useDispatch();
  const { values, field, setErrors } = useFields({ password: "" });
  const { running, run } = useJob();

  const explain = (error) =>
    setErrors({
      password:
        error.reason === "wrongPassword"
          ? "That isn't your password."
          : problemText(error, "Deleting didn't finish. Please try again."),
    });
  const handleDelete = () =>
    values.password
      ? run("delete", () =>
          dispatch(deleteAccount(values.password)).catch(explain),
        )
      : setErrors({ password: "Enter your password." });

  return (
    <RouteSheet title="Delete account">
      <Text>
        This removes your login and every task, block and receipt, on all your
        devices. It can&apos;t be undone.
      </Text>
      <Notice
        tone="warning"
        icon="card-outline"
        title="This doesn't cancel a subscription"
        detail={`If you have Plus, cancel it in ${APP_STORE.name}.`}
      />
      <PasswordField returnKeyType="done" {...field("password")} />
      <Button
        title="Delete my account"
        color="danger"
        busy={Boolean(running)}
        onPress={handleDelete}
      />
    </RouteSheet>
  );
};

export default DeleteAccountScreen;
