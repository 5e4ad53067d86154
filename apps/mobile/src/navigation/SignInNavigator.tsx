import type { ReactNode } from "react";

import { CreateAccountScreen } from "../components/auth/CreateAccountScreen";
import { EmailCodeScreen } from "../components/auth/EmailCodeScreen";
import { EmailScreen } from "../components/auth/EmailScreen";
import { WelcomeScreen } from "../components/auth/WelcomeScreen";
import { LegalScreen } from "../components/legal/LegalScreen";
import { Stack } from "./routes";

type SignInNavigatorProps = { needsAccount: boolean; welcomeAccessory: ReactNode };

export function SignInNavigator({
  needsAccount,
  welcomeAccessory,
}: SignInNavigatorProps): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {needsAccount ? (
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome">
            {() => (
              <>
                <WelcomeScreen />
                {welcomeAccessory}
              </>
            )}
          </Stack.Screen>
          <Stack.Screen name="Email" component={EmailScreen} />
          <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
        </Stack.Group>
      )}
      {/* Without the key, this screen would outlive those below it and have no way back. */}
      <Stack.Screen
        name="Legal"
        component={LegalScreen}
        navigationKey={needsAccount ? "needsAccount" : "signedOut"}
      />
    </Stack.Navigator>
  );
}
