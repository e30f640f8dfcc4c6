import { SignJWT } from "jose";
import { issueCertificate } from "../support/certificates";

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const LEAF_OID = "1.2.840.113635.100.6.11.1";
const CA_EXTENSION = { extname: "basicConstraints", cA: true, critical: true };
const ASN1_NULL = "0500";

/** Signs payloads as the App Store does, under a new root certificate. */
export function createAppleSigner() {
  const root = issueCertificate("Root", [CA_EXTENSION]);
  const intermediateExtensions = [CA_EXTENSION, { extname: INTERMEDIATE_OID, extn: ASN1_NULL }];
  const intermediate = issueCertificate("Intermediate", intermediateExtensions, root);
  const leaf = issueCertificate("Leaf", [{ extname: LEAF_OID, extn: ASN1_NULL }], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString("base64"),
  );

  return {
    rootCertificate: root.certificate,
    signPayload: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.privateKey),
  };
}
