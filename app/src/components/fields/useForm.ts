import {useEffect, useState} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  get,
  useForm as useHookForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type {z} from 'zod';
import {wordedIn} from '@workplace/core';
import {Failure} from 'lib/failure';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {currentLanguage, t} from 'locales';
import {readDraft, saveDraft} from 'store/drafts';

interface Options<Input, Output> {
  initial: Partial<Input>;
  /** A name under which typing is kept, through errors and restarts, until it is submitted. */
  draft?: string;
  /** `id` stays the same until a submit succeeds: send it with a create, and a retry cannot double it. */
  onSubmit(values: Output, id: string): Promise<unknown>;
}

export interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

export interface Form<Input extends FieldValues> {
  values: Input;
  /** Props for a field component. */
  field<Name extends FieldPath<Input>>(name: Name): Binding<FieldPathValue<Input, Name>>;
  /** Validates, then submits. Faults appear beside their fields; other failures as a toast. */
  submit(): Promise<void>;
  /** Returns to the initial values, or to these, and forgets the draft. */
  reset(values?: Partial<Input>): void;
  busy: boolean;
}

interface Draft<Input> {
  id: string;
  values: Input;
}

/** A form checked by a schema of `core`, the same one that the server applies. */
export function useForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  {initial, draft, onSubmit}: Options<Input, Output>,
): Form<Input> {
  const [saved] = useState(() => (draft ? readDraft<Draft<Input>>(draft) : undefined));
  const [id, setId] = useState(() => saved?.id ?? uuid());
  const form = useHookForm<Input, unknown, Output>({
    defaultValues: {...initial, ...saved?.values} as DefaultValues<Input>,
    resolver: zodResolver(schema, wordedIn(currentLanguage())),
  });
  const values = useWatch({control: form.control}) as Input;
  const {errors, isSubmitted} = form.formState;
  const [edited, setEdited] = useState(false);
  const shown = new Set<string>();

  useEffect(() => {
    if (draft && edited) {
      saveDraft(draft, {id, values});
    }
  }, [draft, edited, id, values]);

  function forgetDraft(): void {
    setEdited(false);
    setId(uuid());
    if (draft) {
      saveDraft(draft, null);
    }
  }

  async function send(output: Output): Promise<void> {
    try {
      await onSubmit(output, id);
      forgetDraft();
    } catch (error) {
      const faults = Object.entries(error instanceof Failure ? error.fields : {});
      faults.forEach(([name, message]) => form.setError(name as FieldPath<Input>, {message}));
      if (!faults.some(([name]) => shown.has(name))) {
        throw error;
      }
    }
  }

  const action = useAction(() =>
    form.handleSubmit(send, () => {
      // On a long form the field at fault may be out of sight.
      if (shown.size > 3) {
        showToast(t('common.checkFields'));
      }
    })(),
  );

  return {
    values,
    field(name) {
      shown.add(name);
      const error = get(errors, name) as FieldError | undefined;
      return {
        value: get(values, name) as FieldPathValue<Input, typeof name>,
        onChange(value) {
          form.setValue(name, value);
          setEdited(true);
          if (isSubmitted) {
            form.trigger();
          }
        },
        error: error && (error.message ?? error.root?.message ?? t('common.checkFields')),
      };
    },
    submit: () => action.run(),
    reset(next = initial) {
      form.reset(next as DefaultValues<Input>);
      forgetDraft();
    },
    busy: action.busy,
  };
}
