import { MAX_DISPLAY_NAME_LENGTH, ROLES, TRIAL_DAY_COUNT } from "@twotide/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { StepHeading } from "../common/StepHeading";
import { TextField } from "../common/TextField";
import { OnboardingProgress } from "../onboarding/OnboardingProgress";
import { ConsentCheckbox } from "./ConsentCheckbox";
import { RoleCard } from "./RoleCard";
import { useCreateAccountScreen } from "./useCreateAccountScreen";

export function CreateAccountScreen(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { form, updateForm, ...screen } = useCreateAccountScreen();

  const backButton = (
    <IconButton icon={ChevronLeft} label={t("common:actions.back")} onPress={screen.cancelSignup} />
  );

  return (
    <Screen
      header={
        <StackHeader leading={backButton}>
          {form.role !== "partner" && <OnboardingProgress step="account" />}
        </StackHeader>
      }
      footer={
        <>
          <ErrorText message={screen.errorMessage} />
          <Button
            label={screen.errorMessage ? t("common:actions.retry") : t("common:actions.continue")}
            isDisabled={!screen.isFormValid}
            isLoading={screen.isCreating}
            onPress={screen.submitForm}
          />
        </>
      }
    >
      <StepHeading title={t("account.title")}>{t("account.subtitle")}</StepHeading>
      {ROLES.map((role) => (
        <RoleCard
          key={role}
          role={role}
          isSelected={role === form.role}
          onPress={() => updateForm({ role })}
        />
      ))}
      <View className="pt-2">
        <TextField
          label={t("account.firstName")}
          defaultValue={form.displayName}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="given-name"
          enterKeyHint="done"
          onChangeText={(displayName) => updateForm({ displayName })}
        />
      </View>
      {form.role === "tracker" && (
        <ConsentCheckbox
          isChecked={form.hasConsented}
          onChange={(hasConsented) => updateForm({ hasConsented })}
        />
      )}
      {form.role !== null && (
        <Banner
          icon={Sparkles}
          tone="accentSoft"
          message={t(`account.roles.${form.role}.trial`, { days: TRIAL_DAY_COUNT })}
        />
      )}
    </Screen>
  );
}
