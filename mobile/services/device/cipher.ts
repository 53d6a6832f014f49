// expo-crypto runs on Web Crypto in a browser, so this file needs no twin.
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

/** A 256-bit key, in hex. */
export async function newCipherKey(): Promise<string> {
  return (await AESEncryptionKey.generate()).encoded('hex');
}

/** AES-GCM. The result opens only under the same `label`. */
export async function seal(text: string, key: string, label: string): Promise<Uint8Array> {
  const sealed = await aesEncryptAsync(bytesOf(text), await AESEncryptionKey.import(key, 'hex'), {
    additionalData: bytesOf(label),
  });
  return sealed.combined();
}

export async function unseal(sealed: Uint8Array, key: string, label: string): Promise<string> {
  const bytes = await aesDecryptAsync(
    AESSealedData.fromCombined(sealed),
    await AESEncryptionKey.import(key, 'hex'),
    { additionalData: bytesOf(label) },
  );
  return new TextDecoder().decode(bytes);
}
