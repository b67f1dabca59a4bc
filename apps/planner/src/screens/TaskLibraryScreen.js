import { WINDOW_DAYS, isLive, taskSearch } from "@hourkept/engine";
import { historyFor } from "@hourkept/store";
import {
  EmptyState,
  IconButton,
  SPACE,
  SearchField,
  Segments,
  Stack,
  TitleBar,
} from "@hourkept/ui";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import SyncNotices from "../components/app/SyncNotices";
import TaskRow from "../components/tasks/TaskRow";
import { usePlan } from "../hooks/usePlan";
import { openSheet } from "../navigation/navigationRef";

const FILTERS = Object.entries({ active: "Active", archived: "Archived" });

const handleNew = () => openSheet("TaskEditor", {});

const EMPTY = {
  active: {
    icon: "albums-outline",
    title: "No tasks yet",
    detail: "A task is anything you make time for, once or on a schedule.",
    action: "Create a task",
    onAction: handleNew,
  },
  archived: {
    icon: "archive-outline",
    title: "Nothing archived",
    detail: "Archive a task to pause it and keep its history.",
  },
  search: {
    icon: "search-outline",
    title: "No task matches",
    detail: "Try fewer words, or the other list.",
  },
};

const TaskLibraryScreen = () => {
  const plan = usePlan();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState("active");
  const search = useMemo(
    () => taskSearch(plan.tasks.filter(isLive)),
    [plan.tasks],
  );
  const tasks = search(query).filter(
    ({ archived }) => archived === (filter === "archived"),
  );
  const { ofTask } = historyFor(plan);

  return (
    <>
      <TitleBar
        title="Task library"
        subline={`With each task's record over ${WINDOW_DAYS} days`}
      >
        <IconButton
          icon="add-circle"
          size={36}
          color="accent"
          label="New task"
          onPress={handleNew}
        />
      </TitleBar>
      <SyncNotices />
      <Stack style={styles.controls}>
        <SearchField label="Search tasks" value={query} onChange={setQuery} />
        <Segments options={FILTERS} value={filter} onChange={setFilter} />
      </Stack>
      <FlashList
        data={tasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TaskRow task={item} outcomes={ofTask(item.id)} />
        )}
        ListEmptyComponent={
          <EmptyState {...EMPTY[query.trim() ? "search" : filter]} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
};

const styles = StyleSheet.create({
  controls: { padding: SPACE.md, paddingBottom: SPACE.sm },
});

export default TaskLibraryScreen;
