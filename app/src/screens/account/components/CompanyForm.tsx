import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {companiesApi} from '@workplace/core/companies';
import {Button} from 'components/Button';
import {ChoiceField} from 'components/fields/ChoiceField';
import {TextField} from 'components/fields/TextField';
import {TimeZoneField} from 'components/fields/TimeZoneField';
import {useForm} from 'components/fields/useForm';
import {deviceTimeZone} from 'services/device/locale';
import {createCompany, joinCompany} from 'services/members';
import type {OwnName} from '../useOwnName';

type StepProps = Pick<OwnName, 'introduce'>;

function Create({introduce}: StepProps): ReactNode {
  const {t} = useTranslation();
  const form = useForm(companiesApi.create.body, {
    initial: {name: '', timeZone: deviceTimeZone()},
    onSubmit: (company, id) => introduce().then(() => createCompany({...company, id})),
  });
  return (
    <>
      <TextField
        label={t('account.companyName')}
        autoComplete="organization"
        {...form.field('name')}
      />
      <TimeZoneField {...form.field('timeZone')} />
      <Button label={t('account.createCompany')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function Join({introduce}: StepProps): ReactNode {
  const {t} = useTranslation();
  const form = useForm(companiesApi.join.body, {
    initial: {inviteCode: ''},
    onSubmit: ({inviteCode}) => introduce().then(() => joinCompany(inviteCode)),
  });
  return (
    <>
      <TextField
        label={t('members.inviteCode')}
        hint={t('account.inviteHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('inviteCode')}
      />
      <Button label={t('account.joinCompany')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

const WAYS = ['join', 'create'] as const;

export function CompanyForm({name, setName, introduce}: OwnName): ReactNode {
  const {t} = useTranslation();
  const [way, setWay] = useState<(typeof WAYS)[number]>('join');
  return (
    <>
      <TextField
        label={t('settings.name')}
        autoComplete="name"
        maxLength={80}
        value={name}
        onChange={setName}
      />
      <ChoiceField
        label={t('account.way')}
        options={WAYS.map(value => ({value, label: t(`account.ways.${value}`)}))}
        value={way}
        onChange={setWay}
      />
      {way === 'create' ? <Create introduce={introduce} /> : <Join introduce={introduce} />}
    </>
  );
}
