import { zodResolver } from "@hookform/resolvers/zod";
import { getLocales } from "expo-localization";
import { useState } from "react";
import { useForm } from "react-hook-form";
import type { CalendarDate } from "@/domain/calendarDate";
import {
  createOnboardingFormSchema,
  EMPTY_BODY_FORM,
  fillMeasurements,
  parseMeasurements,
  type MetricMeasurements,
} from "@/domain/forms/bodyForm";
import type { BodyMeasurements } from "@/domain/goalSuggestion";
import type { BodyUnit } from "@/domain/units";
import { useSubmit } from "../useSubmit";

function getDeviceBodyUnit(): BodyUnit {
  return getLocales()[0]?.measurementSystem === "us" ? "lb" : "kg";
}

export function useOnboardingBodyForm(
  today: CalendarDate,
  onSubmit: (body: BodyMeasurements) => void,
) {
  const [bodyUnit, setBodyUnit] = useState(getDeviceBodyUnit);
  // The exact values behind the text that the last change of units produced.
  const [converted, setConverted] = useState<MetricMeasurements>({});
  const form = useForm({
    resolver: zodResolver(createOnboardingFormSchema(bodyUnit, today)),
    defaultValues: EMPTY_BODY_FORM,
  });

  function changeBodyUnit(nextUnit: BodyUnit) {
    const measurements = parseMeasurements(form.getValues(), bodyUnit, converted);
    form.reset(fillMeasurements(form.getValues(), measurements, nextUnit));
    setConverted(measurements);
    setBodyUnit(nextUnit);
  }

  const submitBody = useSubmit(form, (values) => {
    const measurements = parseMeasurements(form.getValues(), bodyUnit, converted);
    const { sex, birthYear, height, weight, targetWeight } = { ...values, ...measurements };
    onSubmit({ sex, birthYear, heightCm: height, weightKg: weight, targetWeightKg: targetWeight });
  });

  return { form, bodyUnit, changeBodyUnit, submitBody };
}
