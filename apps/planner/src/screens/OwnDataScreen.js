import { ListRow, Meter, Notice, Spinner, Stack } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import RestorePreview from "../components/settings/RestorePreview";
import { useOwnData } from "../components/settings/useOwnData";
import { countOf } from "../text/words";

const progressText = (job, { done, total }) => {
  if (total)
    return `${job}: ${done.toLocaleString("en")} of ${countOf(total, "record")}`;
  return done ? `${job}: ${countOf(done, "record")} so far` : `${job}…`;
};

const OwnDataScreen = () => {
  const {
    running,
    progress,
    steps,
    success,
    problem,
    handleExport,
    handlePick,
    handleRestore,
    handleCancel,
  } = useOwnData();
  return (
    <RouteSheet title="Your data">
      {running && <Spinner label={progressText(running, progress)} />}
      {running && progress.total > 0 && (
        <Meter to={progress.done / progress.total} />
      )}
      {success && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title={success}
        />
      )}
      {problem && (
        <Notice tone="danger" icon="alert-circle-outline" title={problem} />
      )}
      {steps && (
        <RestorePreview
          steps={steps}
          onRestore={handleRestore}
          onCancel={handleCancel}
        />
      )}
      {!running && !steps && (
        <Stack gap="none">
          <ListRow
            icon="grid-outline"
            title="Export history"
            detail="Every block, as a CSV for a spreadsheet"
            onPress={() => handleExport("csv")}
          />
          <ListRow
            icon="save-outline"
            title="Save a backup"
            detail="Your whole account, as one file"
            onPress={() => handleExport("json")}
          />
          <ListRow
            icon="folder-open-outline"
            title="Restore a backup"
            detail="Shows what it will change first"
            onPress={handlePick}
          />
        </Stack>
      )}
    </RouteSheet>
  );
};

export default OwnDataScreen;
