import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useEdit } from "./useEdit";

/** An edit that closes its sheet. Once it has saved, a second tap does nothing. */
export const useClosingEdit = () => {
  const navigation = useNavigation();
  const edit = useEdit();
  const saved = useRef(false);

  const editAndClose = (...args) => {
    if (saved.current) return false;
    saved.current = edit(...args);
    if (saved.current) navigation.goBack();
    return saved.current;
  };
  return { editAndClose, hasSaved: () => saved.current };
};
