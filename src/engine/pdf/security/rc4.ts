/** The RC4 stream cipher, which files before PDF 1.6 use (ISO 32000-2, 7.6.3) and @noble lacks. */

/** Returns a function that enciphers, or deciphers, one message in as many pieces as it is given. */
export function rc4(key: Uint8Array): (piece: Uint8Array) => Uint8Array {
  const state = new Uint8Array(256);
  for (let at = 0; at < 256; at++) {
    state[at] = at;
  }
  for (let at = 0, other = 0; at < 256; at++) {
    const held = state[at] as number;
    other = (other + held + (key[at % key.length] as number)) & 0xff;
    state[at] = state[other] as number;
    state[other] = held;
  }

  let i = 0;
  let j = 0;
  return (piece) => {
    const output = new Uint8Array(piece.length);
    for (let at = 0, end = piece.length; at < end; at++) {
      i = (i + 1) & 0xff;
      const first = state[i] as number;
      j = (j + first) & 0xff;
      const second = state[j] as number;
      state[i] = second;
      state[j] = first;
      output[at] = (piece[at] as number) ^ (state[(first + second) & 0xff] as number);
    }
    return output;
  };
}
