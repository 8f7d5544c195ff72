import { randomBytes, webcrypto } from "node:crypto";
import { isIP } from "node:net";

import { AsnConvert } from "@peculiar/asn1-schema";
import * as asn1 from "@peculiar/asn1-x509";
import * as x509 from "@peculiar/x509";

import { DAY_MS } from "../limits.js";
import { PRIVATE_RANGES } from "./addresses.js";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
// iOS refuses a server's certificate that lasts over 825 days, or lacks serverAuth or a SAN.
const LIFETIME_MS = 820 * DAY_MS;
// Fixed dates, because a Raspberry Pi may start with its clock wrong.
const AUTHORITY_DATES = {
    notBefore: new Date("2020-01-01"),
    notAfter: new Date("2049-12-31")
};

const { subtle } = webcrypto;
const { KeyUsageFlags, PemConverter } = x509;

const forServers = () =>
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

/** A new key and its certificate. With no `issuer` it signs itself. */
const issue = async (subject, fields, issuer) => {
    const keys = await subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
    const signer = issuer ? new x509.X509Certificate(issuer.cert) : undefined;
    const signingKey = issuer
        ? await subtle.importKey(
              "pkcs8",
              PemConverter.decodeFirst(issuer.key),
              ALGORITHM,
              false,
              ["sign"]
          )
        : keys.privateKey;
    const extensions = [
        ...fields.extensions,
        await x509.SubjectKeyIdentifierExtension.create(keys.publicKey, false, webcrypto),
        await x509.AuthorityKeyIdentifierExtension.create(
            signer?.publicKey ?? keys.publicKey,
            false,
            webcrypto
        )
    ];
    const cert = await x509.X509CertificateGenerator.create(
        {
            ...fields,
            extensions,
            serialNumber: `01${randomBytes(15).toString("hex")}`,
            subject: `CN=${subject}`,
            issuer: signer?.subject ?? `CN=${subject}`,
            signingAlgorithm: ALGORITHM,
            publicKey: keys.publicKey,
            signingKey
        },
        webcrypto
    );
    const key = await subtle.exportKey("pkcs8", keys.privateKey);
    return {
        cert: `${cert.toString("pem")}\n`,
        key: `${PemConverter.encode(key, "PRIVATE KEY")}\n`
    };
};

const nameConstraints = (names) => {
    const bases = [
        ...PRIVATE_RANGES.map((iPAddress) => ({ iPAddress })),
        ...names.map((name) =>
            isIP(name)
                ? { iPAddress: `${name}/${isIP(name) === 4 ? 32 : 128}` }
                : { dNSName: name }
        )
    ];
    const permittedSubtrees = new asn1.GeneralSubtrees(
        bases.map((base) => new asn1.GeneralSubtree({ base: new asn1.GeneralName(base) }))
    );
    const value = AsnConvert.serialize(new asn1.NameConstraints({ permittedSubtrees }));
    return new x509.Extension(asn1.id_ce_nameConstraints, true, value);
};

/**
 * The `authority` for phones to trust, and the `signer` below it. The authority's key is dropped.
 * The signer's is kept, and can vouch only for `names` and private addresses. The limit is on the
 * signer because some systems ignore limits on an authority that the user installed.
 */
export const makeAuthority = async (names) => {
    const title = `Home Camera ${randomBytes(4).toString("hex")}`;
    const signs = (levelsBelow) => [
        new x509.BasicConstraintsExtension(true, levelsBelow, true),
        new x509.KeyUsagesExtension(KeyUsageFlags.keyCertSign, true)
    ];
    const root = await issue(title, { ...AUTHORITY_DATES, extensions: signs(1) });
    const extensions = [...signs(0), forServers(), nameConstraints(names)];
    const signer = await issue(
        `${title} signer`,
        { ...AUTHORITY_DATES, extensions },
        root
    );
    return { authority: root.cert, signer: { ...signer, names } };
};

/** `{ cert, key }` for a server at these names and addresses. `cert` includes the signer's. */
export const makeServerCertificate = async (signer, names, now) => {
    const altNames = names.map((value) => ({ type: isIP(value) ? "ip" : "dns", value }));
    const fields = {
        notBefore: new Date(now - DAY_MS),
        notAfter: new Date(now - DAY_MS + LIFETIME_MS),
        extensions: [
            new x509.BasicConstraintsExtension(false, undefined, true),
            new x509.KeyUsagesExtension(KeyUsageFlags.digitalSignature, true),
            forServers(),
            new x509.SubjectAlternativeNameExtension(altNames)
        ]
    };
    const { cert, key } = await issue("Home Camera server", fields, signer);
    return { cert: cert + signer.cert, key };
};
