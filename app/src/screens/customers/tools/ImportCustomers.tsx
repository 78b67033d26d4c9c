import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SCOPES, type Scope} from '@workplace/core/customers';
import {MAX_IMPORT_ROWS, type ImportResult} from '@workplace/core/customers/tools';
import {Awaiting} from 'components/Awaiting';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {ChoiceField} from 'components/fields/ChoiceField';
import {SwitchField} from 'components/fields/SwitchField';
import {Notice} from 'components/Notice';
import {Screen} from 'layouts/Screen';
import {isRefusal} from 'lib/failure';
import type {ScreenProps} from 'lib/navigation';
import {useAction} from 'lib/useAction';
import {keepFile} from 'services/api/media';
import {runImport, useImportPreview} from 'services/customerTools';
import {chooseDocument} from 'services/device/documents';
import {useMe} from 'store';
import {ImportOutcome} from './components/ImportOutcome';

const EXTENSIONS = ['csv', 'tsv', 'txt', 'xlsx', 'xls', 'vcf', 'vcard'];

export function ImportCustomers({route, navigation}: ScreenProps<'ImportCustomers'>): ReactNode {
  const {t} = useTranslation();
  const {company} = useMe();
  const [file, setFile] = useState<{name: string; kept: string}>();
  const [scope, setScope] = useState<Scope>((company && route.params?.scope) ?? 'personal');
  const [sharing, setSharing] = useState(false);
  const [result, setResult] = useState<ImportResult>();
  const choices = {scope, allowDuplicate: sharing ? 'true' : 'false'} as const;
  const query = useImportPreview(file?.kept, choices);
  const {data: preview, error} = query;
  const title = t('customerTools.import.title');

  const choose = useAction(async () => {
    const picked = await chooseDocument(EXTENSIONS);
    if (picked) {
      setFile({name: picked.name, kept: await keepFile(picked.uri, 'import')});
      setSharing(false);
    }
  });
  const save = useAction(async (kept: string) => setResult(await runImport(kept, choices)));

  if (result) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <Notice tone="good" text={t('customerTools.import.done', {count: result.created})} />
        <ImportOutcome result={result} finished />
      </Screen>
    );
  }

  if (!file) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            icon="file-outline"
            label={t('customerTools.import.choose')}
            onPress={choose.run}
          />
        }>
        <Card>
          <EmptyState
            icon="file-import-outline"
            title={t('customerTools.import.summary')}
            hint={t('customerTools.import.hint', {limit: MAX_IMPORT_ROWS})}
          />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {preview && preview.created > 0 && (
            <Button
              label={t('customerTools.import.run', {count: preview.created})}
              busy={save.busy}
              onPress={() => save.run(file.kept)}
            />
          )}
          <Button
            kind={preview?.created || query.isFetching ? 'plain' : 'main'}
            label={t('customerTools.import.another')}
            disabled={save.busy}
            onPress={choose.run}
          />
        </>
      }>
      <Card title={file.name}>
        {company && (
          <ChoiceField
            label={t('customers.form.scope')}
            hint={t(`customerTools.import.${scope}Hint`)}
            options={SCOPES.map(value => ({value, label: t(`customers.scopes.${value}`)}))}
            value={scope}
            onChange={setScope}
          />
        )}
        {(sharing || Boolean(preview?.sharingPhones)) && (
          <SwitchField
            label={t('customerTools.import.sharing')}
            hint={t('customerTools.import.sharingHint')}
            value={sharing}
            onChange={setSharing}
          />
        )}
        {preview && (
          <Notice
            tone={preview.created > 0 ? 'info' : 'warn'}
            text={t(`customerTools.import.${preview.created > 0 ? 'notYet' : 'nothingNew'}`)}
          />
        )}
        {isRefusal(error) ? (
          <Notice tone="bad" text={error.message} />
        ) : (
          !preview && <Awaiting query={query} />
        )}
      </Card>
      {preview && <ImportOutcome result={preview} />}
    </Screen>
  );
}
