import {plain, type Writer} from './sheet';

const FORMULA = /^[\s]*[=+\-@]|^[\t\r]/;
/** Without it, Excel reads a CSV in the machine's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** One file a sheet. */
export async function csvWriter(): Promise<Writer> {
  const {default: papa} = await import('papaparse');
  const files: {name: string; chunks: Buffer[]}[] = [];
  let size = 0;
  const linesOf = (rows: (string | number)[][]): string =>
    rows.length > 0 ? `${papa.unparse(rows, {escapeFormulae: FORMULA})}\r\n` : '';

  return {
    async add({place, name, headers, rows}) {
      const {chunks} = (files[place] ??= {name, chunks: []});
      const head = chunks.length === 0 ? BYTE_ORDER_MARK + linesOf([headers]) : '';
      const chunk = Buffer.from(head + linesOf(rows.map(row => row.map(plain))));
      chunks.push(chunk);
      size += chunk.length;
    },
    size: () => size,
    finish: async stem =>
      files.map(({name, chunks}) => ({
        filename: files.length > 1 ? `${stem}-${name}.csv` : `${stem}.csv`,
        bytes: Buffer.concat(chunks),
      })),
  };
}
