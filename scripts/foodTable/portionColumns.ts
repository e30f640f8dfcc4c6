import { z } from "zod";
import { gramsSchema } from "@/domain/food";

function parseMeasures(cell: string) {
  const pairs = cell === "" ? [] : cell.split(" ").map((pair) => pair.split("="));
  return Object.fromEntries(pairs.map(([name, grams]) => [name, Number(grams)]));
}

/** The columns that give a default portion and household measures such as "slice=30 cup=110". */
export const portionColumns = {
  portion_g: z.string().transform(Number).pipe(gramsSchema),
  measures: z.string().transform(parseMeasures).pipe(z.record(z.string(), z.number().positive())),
};
