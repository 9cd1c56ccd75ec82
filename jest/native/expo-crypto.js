const crypto = require("node:crypto");

exports.CryptoDigestAlgorithm = { SHA256: "SHA-256" };
exports.randomUUID = () => crypto.randomUUID();
exports.getRandomBytes = (count) => new Uint8Array(crypto.randomBytes(count));
exports.digest = (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes);
