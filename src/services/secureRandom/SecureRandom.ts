/** The operating system's cryptographic random number generator. */
export interface SecureRandom {
  getRandomBytes(byteCount: number): Uint8Array;
}
