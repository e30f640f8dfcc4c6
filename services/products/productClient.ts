export type ProductClient = object;
