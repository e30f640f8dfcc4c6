// saxen ships no types. These cover the part of its README's API that the app uses.
declare module "saxen" {
  export function decode(text: string): string;

  export class Parser {
    on(
      event: "openTag",
      listener: (
        name: string,
        getAttributes: () => Attributes,
        decodeEntities: typeof decode,
        isSelfClosing: boolean,
      ) => void,
    ): this;
    on(event: "closeTag" | "text", listener: (nameOrText: string) => void): this;
    on(event: "error", listener: (error: Error) => void): this;
    write(xml: string): this;
    end(): Error | null;
  }

  export type Attributes = Record<string, string | undefined>;
}
