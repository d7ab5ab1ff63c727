import { codePageOf, isMostlyValid, type Encoding } from '../../../contract/text-encodings';

/** What is not UTF-8, a stray byte aside, is taken for what Windows saves in the user's language. */
export async function decode(bytes: Uint8Array, known: Encoding | null, language: string) {
  if (!known || known === 'UTF-8') {
    const text = new TextDecoder().decode(bytes);
    if (known || isMostlyValid(text)) return { text, encoding: 'UTF-8' as Encoding };
  }
  const encoding = known ?? codePageOf(language);
  const { decodeLegacy } = await import('../code-pages');
  return { text: decodeLegacy(bytes, encoding), encoding };
}
