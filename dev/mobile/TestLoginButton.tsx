import { createDevClient } from "@twotide/dev-backend/devClient";
import type { TestLogin } from "@twotide/dev-backend/devSchemas";
import { BottomSheet } from "@twotide/mobile/src/components/common/BottomSheet";
import { Button } from "@twotide/mobile/src/components/common/Button";
import { ErrorText } from "@twotide/mobile/src/components/common/ErrorText";
import { ListRow } from "@twotide/mobile/src/components/common/ListRow";
import { RowList } from "@twotide/mobile/src/components/common/RowGroup";
import { useServices } from "@twotide/mobile/src/contexts/ServicesContext";
import { useSession } from "@twotide/mobile/src/contexts/SessionContext";
import { useAsyncAction } from "@twotide/mobile/src/hooks/useAsyncAction";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export function TestLoginButton(): ReactNode {
  const { http } = useServices();
  const session = useSession();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [logins, setLogins] = useState<TestLogin[]>([]);

  const devClient = createDevClient((request) => http.sendRequest(request, null));
  const openSheet = useAsyncAction(async () => {
    setIsSheetOpen(true);
    setLogins(await devClient.getTestLogins());
  });
  const signIn = useAsyncAction(async (email: string) =>
    session.startSession(await devClient.signIn(email)),
  );

  return (
    <View className="absolute right-4" style={{ top: insets.top + 60 }}>
      <Button
        variant="secondary"
        size="compact"
        label="Test logins"
        onPress={openSheet.runAction}
      />
      {isSheetOpen && (
        <BottomSheet title="Test logins" onClose={() => setIsSheetOpen(false)}>
          <RowList>
            {logins.map(({ email, displayName, description }) => (
              <ListRow
                key={email}
                title={displayName}
                subtitle={description}
                onPress={() => signIn.runAction(email)}
              />
            ))}
          </RowList>
          <ErrorText
            message={openSheet.error || signIn.error ? "The dev API did not answer." : undefined}
          />
        </BottomSheet>
      )}
    </View>
  );
}
