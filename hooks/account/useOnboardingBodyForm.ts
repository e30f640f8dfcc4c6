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
import type { UnitSystem } from "@/domain/units";
import { useSubmit } from "../useSubmit";

function getDeviceUnits(): UnitSystem {
  return getLocales()[0]?.measurementSystem === "us" ? "imperial" : "metric";
}

export function useOnboardingBodyForm(
  today: CalendarDate,
  onSubmit: (body: BodyMeasurements) => void,
) {
  const [units, setUnits] = useState(getDeviceUnits);
  // The exact values behind the text that the last change of units produced.
  const [converted, setConverted] = useState<MetricMeasurements>({});
  const form = useForm({
    resolver: zodResolver(createOnboardingFormSchema(units, today)),
    defaultValues: EMPTY_BODY_FORM,
  });

  function changeUnits(nextUnits: UnitSystem) {
    const measurements = parseMeasurements(form.getValues(), units, converted);
    form.reset(fillMeasurements(form.getValues(), measurements, nextUnits));
    setConverted(measurements);
    setUnits(nextUnits);
  }

  const submitBody = useSubmit(form, (values) => {
    const measurements = parseMeasurements(form.getValues(), units, converted);
    const { sex, birthYear, height, weight, targetWeight } = { ...values, ...measurements };
    onSubmit({ sex, birthYear, heightCm: height, weightKg: weight, targetWeightKg: targetWeight });
  });

  return { form, units, changeUnits, submitBody };
}
