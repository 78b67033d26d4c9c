import {useMemo, type ReactNode} from 'react';
import type {Member} from '@workplace/core/companies';
import {messageOf} from 'lib/failure';
import {useMembers} from 'services/members';
import {Avatar} from '../Avatar';
import type {FieldProps} from './field';
import type {ListOption} from './OptionSheet';
import {MultiPickerField, PickerField} from './PickerField';

interface Among {
  /** Which members can be chosen. All of them by default. */
  among?(member: Member): boolean;
}

export function useMemberOptions(among?: Among['among']): {
  options: ListOption<string>[];
  fault?: string;
} {
  const {data, error} = useMembers();
  const options = useMemo(
    () =>
      (data ?? []).filter(among ?? Boolean).map(member => ({
        value: member.userId,
        label: member.name,
        detail: member.email,
        leading: <Avatar {...member} />,
      })),
    [data, among],
  );
  return {options, fault: error && !data ? messageOf(error) : undefined};
}

/** With `noneLabel`, choosing nobody is offered too, and gives null. */
export function MemberField({
  among,
  noneLabel,
  ...field
}: FieldProps<string | null> & Among & {noneLabel?: string}): ReactNode {
  const {options, fault} = useMemberOptions(among);
  const nobody = noneLabel ? [{value: null, label: noneLabel}] : [];
  return (
    <PickerField<string | null>
      {...field}
      error={field.error ?? fault}
      options={[...nobody, ...options]}
    />
  );
}

export function MembersField({among, ...field}: FieldProps<string[]> & Among): ReactNode {
  const {options, fault} = useMemberOptions(among);
  return <MultiPickerField {...field} error={field.error ?? fault} options={options} />;
}
