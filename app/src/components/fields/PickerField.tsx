import {useState, type ReactNode} from 'react';
import {formatList} from 'lib/format';
import {toggled, type FieldProps, type Labelled} from './field';
import {FieldFrame} from './FieldFrame';
import {Opener} from './Opener';
import {OptionSheet, type ListOption} from './OptionSheet';

interface Listing<Value> {
  options: readonly ListOption<Value>[];
}

interface PickerProps<Value> extends Labelled, Listing<Value> {
  chosen: readonly Value[];
  several?: boolean;
  onPick(value: Value): void;
}

function Picker<Value>({
  options,
  chosen,
  several,
  onPick,
  ...frame
}: PickerProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const picked = new Set(chosen);
  const labels = options.filter(option => picked.has(option.value)).map(option => option.label);
  return (
    <FieldFrame {...frame}>
      <Opener
        label={frame.label}
        shown={formatList(labels)}
        faulty={Boolean(frame.error)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={frame.label}
          options={options}
          chosen={chosen}
          several={several}
          onPick={value => {
            onPick(value);
            setOpen(Boolean(several));
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** One of many. For a few, use `ChoiceField`. */
export function PickerField<Value>({
  value,
  onChange,
  ...rest
}: FieldProps<Value> & Listing<Value>): ReactNode {
  return <Picker chosen={[(value ?? null) as Value]} onPick={onChange} {...rest} />;
}

export function MultiPickerField<Value>({
  value,
  onChange,
  ...rest
}: FieldProps<Value[]> & Listing<Value>): ReactNode {
  return (
    <Picker
      several
      chosen={value ?? []}
      onPick={picked => onChange(toggled(value ?? [], picked))}
      {...rest}
    />
  );
}
