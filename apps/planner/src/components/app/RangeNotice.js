import { Notice, Spinner } from "@hourkept/ui";

/** Stands in for history that is not on the phone yet. Takes what `useRange` returns. */
const RangeNotice = ({ status, onRetry }) => {
  if (status === "whole") return null;
  if (status === "loading") return <Spinner label="Loading these days…" />;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title="These days aren't on this phone"
      detail="They load when you're connected."
      action="Retry"
      onPress={onRetry}
    />
  );
};

export default RangeNotice;
