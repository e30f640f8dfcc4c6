import { createPrivateKey, X509Certificate } from "node:crypto";
import { z } from "zod";

export const textSchema = z.string("Required").trim().min(1, "Required");
export const limitSchema = z.coerce.number().int().min(1).max(1_000_000_000);

/** PEM text, whose line breaks may be written as `\n`. */
function createPemSchema<Value>(parsePem: (pem: string) => Value, description: string) {
  return z.string().transform((pem, context) => {
    try {
      return parsePem(pem.replaceAll("\\n", "\n"));
    } catch {
      context.addIssue(`Expected the PEM text of ${description}`);
      return z.NEVER;
    }
  });
}

export const es256KeySchema = createPemSchema(createPrivateKey, "a .p8 private key").refine(
  (key) => key.asymmetricKeyDetails?.namedCurve === "prime256v1",
  "Expected a key on the P-256 curve",
);

export const rsaKeySchema = createPemSchema(createPrivateKey, "a private key").refine(
  (key) => key.asymmetricKeyType === "rsa",
  "Expected an RSA key",
);

export const certificateSchema = createPemSchema(
  (pem) => new X509Certificate(pem),
  "a certificate",
);
