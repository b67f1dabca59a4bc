import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { pickFile, shareFile } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  const disk = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    create = () => disk.set(this.uri, "");
    write = (text) => disk.set(this.uri, text);
    text = async () => disk.get(this.uri);
  }
  return { File, Paths: { cache: "file:///cache" } };
});

test("a shared file reaches the share sheet, and can be picked again", async () => {
  await shareFile({
    name: "backup.json",
    text: "晨跑",
    mimeType: "application/json",
    UTI: "public.json",
  });
  const uri = "file:///cache/backup.json";
  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: "application/json",
    UTI: "public.json",
  });

  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri }],
  });
  expect(await (await pickFile()).text()).toBe("晨跑");
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
