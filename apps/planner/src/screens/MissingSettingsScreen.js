import { EmptyState, Page, Scroller, Text } from "@hourkept/ui";

/** What a build shows in place of the app when it has no Firebase project. */
const MissingSettingsScreen = ({ names }) => (
  <Page>
    <Scroller centered>
      <EmptyState
        icon="construct-outline"
        title="This build isn't configured"
        detail="Set these in apps/planner/.env, then build again."
      />
      {names.map((name) => (
        <Text key={name} type="small" centered selectable>
          {name}
        </Text>
      ))}
    </Scroller>
  </Page>
);

export default MissingSettingsScreen;
