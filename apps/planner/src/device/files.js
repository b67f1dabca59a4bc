import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

// Loaded on a phone only: the file system module complains when a browser imports it.
const nativeFiles = () => import("expo-file-system");

const download = ({ name, text, mimeType }) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Hands a text file to the share sheet, or in a browser downloads it. */
export const shareFile = async ({ name, text, mimeType, UTI }) => {
  if (Platform.OS === "web") return download({ name, text, mimeType });
  const [{ File, Paths }, { shareAsync }] = await Promise.all([
    nativeFiles(),
    import("expo-sharing"),
  ]);
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return shareAsync(file.uri, { mimeType, UTI });
};

/** Asks for a file, and returns it unread as `{size, text()}`, or null if cancelled. */
export const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  if (Platform.OS === "web") return assets[0].file;
  const { File } = await nativeFiles();
  return new File(assets[0].uri);
};
