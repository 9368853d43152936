// Cuts the fonts down to the characters the app shows. Run `npm run fonts -w @tavola/mobile` after adding rare kanji.
import { copyFile, glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import subsetFont from 'subset-font';

const appDir = join(import.meta.dirname, '..');

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Rows of JIS X 0208: 1 to 5 hold punctuation and kana, 16 to 47 the 2,965 kanji in common use. */
function jisRows(rows: number[]): string {
  const bytes = rows.flatMap((row) => range(1, 94).flatMap((cell) => [0xa0 + row, 0xa0 + cell]));
  return new TextDecoder('euc-jp').decode(Uint8Array.from(bytes));
}

async function textInUse(): Promise<string> {
  const files = await Array.fromAsync(glob(['src/**/*.ts', '../../catalogue/**/*.yaml'], { cwd: appDir }));
  const texts = await Promise.all(files.map((file) => readFile(join(appDir, file), 'utf8')));
  return texts.join('');
}

const latin = String.fromCodePoint(...range(0x20, 0x17f), ...range(0x2010, 0x2044)) + '←→−≈€℃⅓⅔';
const japanese = latin + jisRows([...range(1, 5), ...range(16, 47)]) + (await textInUse());

const fonts = [
  {
    name: 'fraunces-semibold',
    family: 'fraunces',
    file: '600SemiBold/Fraunces_600SemiBold.ttf',
    text: latin,
  },
  {
    name: 'source-sans-regular',
    family: 'source-sans-3',
    file: '400Regular/SourceSans3_400Regular.ttf',
    text: latin,
  },
  {
    name: 'source-sans-semibold',
    family: 'source-sans-3',
    file: '600SemiBold/SourceSans3_600SemiBold.ttf',
    text: latin,
  },
  {
    name: 'shippori-mincho-semibold',
    family: 'shippori-mincho',
    file: '600SemiBold/ShipporiMincho_600SemiBold.ttf',
    text: japanese,
  },
];

for (const { name, family, file, text } of fonts) {
  const packageDir = fileURLToPath(
    new URL('.', import.meta.resolve(`@expo-google-fonts/${family}/package.json`)),
  );
  const whole = await readFile(join(packageDir, file));
  const characters = [...new Set(text)].join('');
  await writeFile(
    join(appDir, `assets/fonts/${name}.ttf`),
    await subsetFont(whole, characters, { targetFormat: 'sfnt' }),
  );
  await writeFile(
    join(appDir, `public/fonts/${name}.woff2`),
    await subsetFont(whole, characters, { targetFormat: 'woff2' }),
  );
  await copyFile(join(packageDir, 'LICENSE_FONT'), join(appDir, `public/fonts/${family}-licence.txt`));
}
