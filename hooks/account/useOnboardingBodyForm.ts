import { zodResolver } from "@hookform/resolvers/zod";
import { getLocales } from "expo-localization";
import { useState } from "react";
import { useForm } from "react-hook-form";
import type { CalendarDate } from "@/domain/calendarDate";
import {
  convertBodyFormValues,
  createOnboardingFormSchema,
  EMPTY_BODY_FORM,
} from "@/domain/forms/bodyForm";
import type { UnitSystem } from "@/domain/units";

function getDeviceUnits(): UnitSystem {
  return getLocales()[0]?.measurementSystem === "us" ? "imperial" : "metric";
}

export function useOnboardingBodyForm(today: CalendarDate) {
  const [units, setUnits] = useState(getDeviceUnits);
  const form = useForm({
    resolver: zodResolver(createOnboardingFormSchema(units, today)),
    defaultValues: EMPTY_BODY_FORM,
  });

  function changeUnits(nextUnits: UnitSystem) {
    form.reset(convertBodyFormValues(form.getValues(), units, nextUnits));
    setUnits(nextUnits);
  }

  return { form, units, changeUnits };
}
