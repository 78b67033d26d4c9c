import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {PlaceMap} from 'components/map/PlaceMap';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useAction} from 'lib/useAction';
import {locate, type Fix} from 'services/position';
import {radiusWords} from '../words';
import type {RuleForm} from './draft';
import {fenceAt, SiteSheet, type SiteDraft} from './SiteSheet';

const USUAL_RADIUS_M = 200;

export function SitesCard({form}: {form: RuleForm}): ReactNode {
  const {t} = useTranslation();
  const {value: sites, onChange} = form.field('sites');
  const [editing, setEditing] = useState<(SiteDraft & {index: number}) | null>(null);

  function add(fix?: Fix): void {
    const index = sites.length;
    const name =
      index === 0 ? t('rules.sites.main') : t('rules.sites.numbered', {number: index + 1});
    const site = {name, fenceRadiusM: USUAL_RADIUS_M, ...(fix && fenceAt(fix))};
    setEditing({index, site, fix});
  }

  const locating = useAction(async () => add(await locate()));
  const last = sites.at(-1);

  return (
    <Card title={t('rules.aspects.sites')}>
      <Text ink="muted">{t(last ? 'rules.sites.some' : 'rules.sites.none')}</Text>
      {last && <PlaceMap sites={sites} />}
      {sites.map((site, index) => (
        <Stack key={index} row gap={0}>
          <Stack grow gap={0}>
            <Text bold size="medium">
              {site.name}
            </Text>
            <Text ink="muted">
              {t('rules.sites.within', {distance: radiusWords(site.fenceRadiusM)})}
            </Text>
          </Stack>
          <IconButton
            icon="pencil-outline"
            label={t('rules.sites.edit', {name: site.name})}
            onPress={() => setEditing({index, site})}
          />
          <IconButton
            icon="delete-outline"
            label={t('rules.sites.remove', {name: site.name})}
            onPress={() => onChange(sites.filter(other => other !== site))}
          />
        </Stack>
      ))}
      <Stack row wrap>
        <Button
          kind="outlined"
          icon="crosshairs-gps"
          label={t(last ? 'rules.sites.addHere' : 'rules.sites.useMyPosition')}
          busy={locating.busy}
          onPress={locating.run}
        />
        <Button kind="plain" label={t('rules.sites.elsewhere')} onPress={() => add()} />
      </Stack>
      {editing && (
        <SiteSheet
          {...editing}
          near={last}
          onDone={site => {
            onChange([...sites.slice(0, editing.index), site, ...sites.slice(editing.index + 1)]);
            setEditing(null);
          }}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
