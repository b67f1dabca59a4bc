import {
  exportBackup,
  exportCsv,
  previewRestore,
  restoreBackup,
  selectToday,
} from "@hourkept/store";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { pickFile, shareFile } from "../../device/files";
import { useJob } from "../../hooks/useJob";
import { problemText } from "../../text/problems";

const RESTORING = "Restoring";

const EXPORTS = {
  csv: {
    build: exportCsv,
    name: "history",
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  },
  json: {
    build: exportBackup,
    name: "backup",
    mimeType: "application/json",
    UTI: "public.json",
  },
};

const problemOf = ({ error, result, last }) => {
  if (!error) return result?.error;
  return last === RESTORING
    ? "The restore was cut off. Check your connection, then choose the same file to carry on."
    : problemText(error);
};

/** Exporting and restoring, one job at a time, with progress. */
export const useOwnData = () => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const job = useJob();
  const [progress, setProgress] = useState({});

  const start = (name, work) => {
    setProgress({});
    job.run(name, work);
  };

  return {
    running: job.running,
    progress,
    steps: job.result?.steps,
    success: job.result?.success,
    problem: problemOf(job),
    handleCancel: () => job.giveUp(),
    handleExport: (extension) =>
      start("Collecting your history", async () => {
        const { build, name, ...type } = EXPORTS[extension];
        const text = await dispatch(build(setProgress));
        await shareFile({
          name: `hourkept-${name}-${today}.${extension}`,
          text,
          ...type,
        });
        return { success: "Your file is ready." };
      }),
    handlePick: () =>
      start("Checking the backup", async () => {
        const file = await pickFile();
        return file && dispatch(previewRestore(file, setProgress));
      }),
    handleRestore: () =>
      start(RESTORING, async () => {
        await dispatch(restoreBackup(job.result.steps, setProgress));
        return { success: "Backup restored." };
      }),
  };
};
