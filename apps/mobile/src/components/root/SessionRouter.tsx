import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useSession } from "../../contexts/SessionContext";
import { NavigationRoot } from "../../navigation/NavigationRoot";
import { SignInNavigator } from "../../navigation/SignInNavigator";
import { SignedInApp } from "./SignedInApp";
import { StartupErrorScreen } from "./StartupErrorScreen";

export function SessionRouter({ welcomeAccessory }: { welcomeAccessory: ReactNode }): ReactNode {
  const state = useStore(useSession().state);

  switch (state.status) {
    case "restoring":
      return null;
    case "failed":
      return <StartupErrorScreen failure={state.failure} />;
    case "signedIn":
      return <SignedInApp stores={state.stores} />;
    case "signedOut":
    case "needsAccount":
      return (
        <NavigationRoot>
          <SignInNavigator
            needsAccount={state.status === "needsAccount"}
            welcomeAccessory={welcomeAccessory}
          />
        </NavigationRoot>
      );
  }
}
