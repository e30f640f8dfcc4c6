import type { ReactNode } from "react";
import { View } from "react-native";
import type { ImportFlow } from "@/hooks/import/useImportFlow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FormScreen } from "../ui/FormScreen";
import { LinearProgress } from "../ui/LinearProgress";
import { Notice } from "../ui/Notice";

type ImportScreenProps = {
  flow: ImportFlow;
  headline: string;
  actions: ReactNode;
  children: ReactNode;
};

/** The frame of each step. While a task runs, its progress takes the place of the step. */
export function ImportScreen({ flow, headline, actions, children }: ImportScreenProps) {
  const { progress, errorMessage, cancelTask } = flow;
  const footer = progress ? (
    // Without its own key it would reuse the step's button, which ignores presses until the task ends.
    <Button key="cancel" variant="neutral" title="Cancel" onPress={cancelTask} />
  ) : (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {actions}
    </>
  );

  return (
    <FormScreen title="Import" exit={progress ? "none" : "close"} footer={footer}>
      <View className="gap-3">
        <AppText role="heading" variant="heading" aria-live="polite">
          {progress?.title ?? headline}
        </AppText>
        {progress ? (
          <Card>
            <LinearProgress label={progress.title} progress={progress.fraction} />
            <AppText variant="small" color="subtle">
              Keep Wheypoint open. If you cancel, your diary stays as it was.
            </AppText>
          </Card>
        ) : (
          children
        )}
      </View>
    </FormScreen>
  );
}
