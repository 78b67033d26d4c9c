import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {APPROVAL_TYPES, mayApprove, type ApprovalType} from '@workplace/core/approvals';
import {Rulebook, type Timetable} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {MemberField} from 'components/fields/MemberField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Icon} from 'components/Icon';
import {Notice} from 'components/Notice';
import {Row} from 'components/Row';
import {Screen} from 'layouts/Screen';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {requestApproval} from 'services/approvals';
import {useOwnBook} from 'services/attendance/ledger';
import {useMembers} from 'services/members';
import {useMe, useZone} from 'store';
import {TYPE_FIELDS} from './components/TypeFields';
import {proposedValues, requestFormSchema, type Prefill} from './requestForm';
import {TYPE_ICONS} from './wording';

interface Props {
  type: ApprovalType;
  prefill: Prefill;
}

function RequestForm({type, prefill, timetable}: Props & {timetable: Timetable}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const approvers = useMembers().data?.filter(member => mayApprove(type, me, member));
  const [initial] = useState(() => {
    const admins = approvers?.filter(member => member.role === 'admin') ?? [];
    return {
      ...proposedValues(type, prefill, timetable, Date.now()),
      approverId: me.superiorId ?? (admins.length === 1 ? admins[0]?.userId : null),
    };
  });
  const form = useForm(requestFormSchema, {
    initial,
    draft: ['approval', type, prefill.kind, prefill.at].join('|'),
    async onSubmit(request, id) {
      await requestApproval({...request, id});
      screens.replace('Approval', {id});
    },
  });
  const Fields = TYPE_FIELDS[type];
  const isCorrection = type === 'correction';
  return (
    <Screen
      title={t(`approvals.types.${type}`)}
      footer={<Button label={t('approvals.submit')} busy={form.busy} onPress={form.submit} />}>
      {approvers?.length === 0 && (
        <Notice tone="warn" text={t(isCorrection ? 'approvals.nobodyAdmin' : 'approvals.nobody')} />
      )}
      <Card>
        <Fields form={form} timetable={timetable} />
        <TextField
          multiline
          label={t('approvals.fields.reason')}
          {...form.field('fields.reason')}
        />
      </Card>
      <Card>
        <MemberField
          label={t('approvals.fields.approver')}
          hint={isCorrection ? t('approvals.seniorOnly') : undefined}
          among={member => mayApprove(type, me, member)}
          {...form.field('approverId')}
        />
      </Card>
    </Screen>
  );
}

/** Waits for what the form proposes. If that cannot be read, a draft can still be written. */
function PreparedForm(props: Props): ReactNode {
  const {t} = useTranslation();
  const timeZone = useZone();
  const {data: book, query} = useOwnBook();
  const members = useMembers();
  const timetable = useMemo(() => {
    const rulebook = book?.rulebook ?? new Rulebook({timeZone, rules: [], closures: []});
    return rulebook.timetable(book?.facts.assignments ?? []);
  }, [book, timeZone]);
  return [query, members].every(one => one.data || one.isFetched) ? (
    <RequestForm {...props} timetable={timetable} />
  ) : (
    <Screen title={t(`approvals.types.${props.type}`)} />
  );
}

export function NewApproval({route, navigation}: ScreenProps<'NewApproval'>): ReactNode {
  const {t} = useTranslation();
  const prefill = route.params ?? {};
  const chosen = APPROVAL_TYPES.find(type => type === prefill.type);
  return chosen ? (
    <PreparedForm key={JSON.stringify(prefill)} type={chosen} prefill={prefill} />
  ) : (
    <Screen title={t('approvals.add')}>
      <Card flush>
        {APPROVAL_TYPES.map(type => (
          <Row
            key={type}
            icon={TYPE_ICONS[type]}
            title={t(`approvals.types.${type}`)}
            detail={t(`approvals.purposes.${type}`)}
            trailing={<Icon name="chevron-right" />}
            onPress={() => navigation.setParams({type})}
          />
        ))}
      </Card>
    </Screen>
  );
}
