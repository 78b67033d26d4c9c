import {z} from 'zod';
import {customerFields, customersApi, type Customer} from '@workplace/core/customers';

const TAG_SEPARATOR = /[,，、;；]/;

const fields = customersApi.create.body.extend({
  tags: z
    .string()
    .transform(typed => typed.split(TAG_SEPARATOR).filter(tag => tag.trim()))
    .pipe(customerFields.shape.tags.unwrap()),
});

type Fields = z.input<typeof fields>;

/** `base` is what the form opened with. It stays in the draft, so an old draft overwrites nothing. */
export const formSchema = fields.extend({base: z.custom<Fields>().optional()});
export type FormValues = z.input<typeof formSchema>;
type Checked = z.output<typeof formSchema>;

export function valuesOf(customer: Customer): FormValues {
  const {scope, name, managerIds, cadence} = customer;
  const base = {
    scope,
    name,
    managerIds,
    cadence,
    org: customer.org ?? '',
    title: customer.title ?? '',
    phone: customer.phone ?? '',
    email: customer.email ?? '',
    addressText: customer.addressText ?? '',
    tags: customer.tags.join(', '),
  };
  return {...base, base};
}

const EDITABLE = customerFields.keyof().options;

export const changedFields = (values: FormValues, base: Partial<FormValues>): typeof EDITABLE =>
  EDITABLE.filter(
    name => JSON.stringify(values[name] || null) !== JSON.stringify(base[name] || null),
  );

/** Only what the user changed, so that a colleague's edit of another field stands. */
export const editOf = (values: FormValues, checked: Checked): Partial<Checked> =>
  Object.fromEntries(changedFields(values, values.base ?? {}).map(name => [name, checked[name]]));
