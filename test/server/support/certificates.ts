import { generateKeyPairSync, X509Certificate, type KeyObject } from "node:crypto";
import { KJUR } from "jsrsasign";

type Identity = { name: string; privateKey: KeyObject; certificate: X509Certificate };

/** A new key pair and its certificate, which is self-signed without `issuer`. */
export function issueCertificate(name: string, extensions: object[], issuer?: Identity): Identity {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: "200101000000Z",
    notafter: "490101000000Z",
    sbjpubkey: publicKey.export({ type: "spki", format: "pem" }),
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: (issuer?.privateKey ?? privateKey).export({ type: "pkcs8", format: "pem" }),
  }).getPEM();
  return { name, privateKey, certificate: new X509Certificate(pem) };
}
