// Bad inputs, made from a route's JSON schemas and one input that is known to be good.

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const cursorOf = key => Buffer.from(JSON.stringify(key)).toString('base64url');

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [[null]], {}, {toString: 1}];
const TEXTS = ['', ' ', 'a\0b', 'a\ud800', '\udc00b', "'%_\\{name}", 'constructor', '\u202e😀ﷺ'];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308];
const DATES = ['0000-01-01', '1999-12-31', '2000-01-01', '2026-02-30', '2199-12-31', '9999-12-31'];
const INSTANTS = [
  ...DATES.map(date => `${date}T23:59:59.999Z`),
  '2000-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59-23:59',
  '2026-06-01T09:00:00.1234567890123Z',
  '2026-06-01T24:00:00Z',
];
const BY_FORMAT = {uuid: [UNKNOWN_ID, `${UNKNOWN_ID}\0`], date: DATES, 'date-time': INSTANTS};
const BY_NAME = {
  month: DATES.map(date => date.slice(0, 7)),
  timeZone: ['Pacific/Kiritimati', 'Etc/GMT+12', '__proto__'],
  cursor: [0, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308, 'a', '\0', '\ud800', null].map(key =>
    cursorOf([key, UNKNOWN_ID]),
  ),
};

const variantsOf = schema => (schema.anyOf ?? schema.oneOf)?.flatMap(variantsOf) ?? [schema];

/** Values at and beyond the edges of one schema. */
function edgesOf(schema, name, good) {
  const {type, format, minimum = 0, maximum = 0, maxLength = 300, maxItems = 200} = schema;
  if (schema.enum) {
    return [...schema.enum, 'constructor'];
  }
  if (type === 'string') {
    const longest = ['汉', 'ﷺ'].map(letter => letter.repeat(maxLength));
    return [
      ...(BY_NAME[name] ?? []),
      ...(BY_FORMAT[format] ?? [...TEXTS, ...longest, `${longest[0]}x`]),
    ];
  }
  if (type === 'array') {
    const item = good?.[0] ?? exampleOf(schema.items);
    return [Array(Math.min(maxItems, 200) + 1).fill(item), [item, item], Array(200_000).fill({})];
  }
  return ['number', 'integer'].includes(type)
    ? [...NUMBERS, minimum, minimum - 1, maximum, maximum + 1]
    : [];
}

const EXAMPLES = {uuid: UNKNOWN_ID, date: '2026-06-01', 'date-time': '2026-06-01T12:00:00Z'};

/** A plausible value, for a part that the good input leaves out. */
function exampleOf(whole, known = {}) {
  const [schema] = variantsOf(whole);
  const {type, format, properties = {}, required = []} = schema;
  if (type === 'object') {
    const entries = Object.entries(properties).flatMap(([name, part]) => {
      const value = part.const ?? part.enum?.[0] ?? known[name];
      return required.includes(name) || name in known ? [[name, value ?? exampleOf(part)]] : [];
    });
    return Object.fromEntries(entries);
  }
  const plain = {string: EXAMPLES[format] ?? '09:30', array: [], boolean: true};
  return schema.enum?.[0] ?? plain[type] ?? Math.max(1, schema.minimum ?? 1);
}

/** Copies of `good` with one part, at any depth, replaced. `pick` thins out the wrong types. */
export function mutationsOf(whole, good, pick, name = '') {
  const variants = variantsOf(whole);
  return variants.flatMap(schema => {
    const parts = [];
    if (schema.type === 'object') {
      const isOther = variants.filter(one => one.properties).length > 1;
      const base = good && !isOther ? good : exampleOf(schema, good);
      for (const [key, part] of Object.entries(schema.properties ?? {})) {
        const values = [...pick(WRONG_TYPES), ...mutationsOf(part, base[key], pick, key)];
        parts.push(...values.map(value => ({...base, [key]: value})));
      }
    } else if (schema.type === 'array') {
      parts.push(...mutationsOf(schema.items, good?.[0], pick).map(value => [value]));
    }
    return [...parts, ...edgesOf(schema, name, good)];
  });
}

/** The schemas of an OpenAPI operation, under the names that an input has for them. */
export function schemasOf({parameters = [], requestBody}) {
  const inPlace = place => ({
    type: 'object',
    properties: Object.fromEntries(
      parameters.filter(one => one.in === place).map(one => [one.name, one.schema]),
    ),
  });
  const body = requestBody?.content['application/json']?.schema ?? {};
  return {params: inPlace('path'), query: inPlace('query'), body};
}
