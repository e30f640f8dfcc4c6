import { ImportDone } from "@/components/import/ImportDone";
import { ImportPreviewStep } from "@/components/import/ImportPreviewStep";
import { ImportStart } from "@/components/import/ImportStart";
import { useImportFlow } from "@/hooks/import/useImportFlow";

export default function ImportRoute() {
  const flow = useImportFlow();
  const { step } = flow;
  switch (step.name) {
    case "start":
      return <ImportStart flow={flow} />;
    case "preview":
      return <ImportPreviewStep flow={flow} history={step.history} />;
    case "done":
      return <ImportDone flow={flow} record={step.record} />;
  }
}
