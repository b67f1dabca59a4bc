import { EmptyState, Page, Scroller } from "@hourkept/ui";
import { Component } from "react";

/** Offers a way back when a screen fails to draw. The store, and so every edit, lives on. */
class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <Scroller centered>
          <EmptyState
            icon="bandage-outline"
            title="Something went wrong"
            detail="Your plan is safe on this phone."
            action="Try again"
            onAction={() => this.setState({ crashed: false })}
          />
        </Scroller>
      </Page>
    );
  }
}

export default CrashGuard;
