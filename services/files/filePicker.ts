import type { ChosenFile } from "@/domain/import/readTables";

export type FilePicker = {
  /** Lets the user choose one or several files. Resolves to an empty list if they cancel. */
  pickFiles(): Promise<ChosenFile[]>;
};
